import type { MeasuredExpenditure } from '@dayring/core/progress/expenditure';
import targetArt from '@lobehub/fluent-emoji-3d/assets/1f3af.webp';
import boltArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';
import type { Expenditure } from '../../hooks/progress/useExpenditure';
import { useWeightFormat } from '../../hooks/progress/useWeightFormat';
import { useCurrentTrend } from '../../hooks/progress/useWeightTrend';
import { HeroCard } from '../ui/HeroCard';
import { ListGroup, ListRow } from '../ui/List';
import { Notice } from '../ui/Notice';

interface ExpenditureDetailsProps extends Expenditure {
  measured: MeasuredExpenditure;
}

export function ExpenditureDetails({
  measured,
  formulaKcal,
  activeKcal,
  proposal,
}: ExpenditureDetailsProps): ReactNode {
  const { t } = useTranslation('progress');
  const { formatKcal, formatNumber } = useFormat();
  const { formatWeightChange } = useWeightFormat();
  const { weeklyRateKg } = useCurrentTrend();
  const saveProfile = useSaveProfile();
  const currentTarget = formatKcal(useProfile().targets.kcal);

  return (
    <>
      <HeroCard
        art={boltArt}
        value={Math.round(measured.kcal)}
        unit={t('expenditure.unit', { margin: formatNumber(measured.marginKcal) })}
      />
      {proposal ? (
        <Notice
          art={targetArt}
          title={t('expenditure.proposalTitle', { kcal: formatKcal(proposal.targets.kcal) })}
          message={t('expenditure.proposalMessage', { kcal: currentTarget })}
          action={{
            label: t('expenditure.accept'),
            onPress: () => saveProfile(proposal, t('expenditure.saved')),
          }}
        />
      ) : (
        <Notice
          art={targetArt}
          title={t('expenditure.fitsTitle')}
          message={t('expenditure.fitsMessage', { kcal: currentTarget })}
        />
      )}
      <ListGroup footnote={t('expenditure.method')}>
        <ListRow
          icon="restaurant-outline"
          title={t('expenditure.intake')}
          subtitle={t('expenditure.perDay', { kcal: formatKcal(measured.intakeKcal) })}
        />
        {weeklyRateKg !== null && (
          <ListRow
            icon="scale-outline"
            title={t('expenditure.weightChange')}
            subtitle={t('trend.rate', { change: formatWeightChange(weeklyRateKg) })}
          />
        )}
        <ListRow
          icon="calculator-outline"
          title={t('expenditure.formula')}
          subtitle={t('expenditure.perDay', { kcal: formatKcal(formulaKcal) })}
        />
        {activeKcal > 0 && (
          <ListRow
            icon="walk-outline"
            title={t('expenditure.active')}
            subtitle={t('expenditure.activeDetail', { kcal: formatKcal(activeKcal) })}
          />
        )}
      </ListGroup>
    </>
  );
}
