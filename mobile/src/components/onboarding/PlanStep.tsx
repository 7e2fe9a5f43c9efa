import type { Answers } from '@dayring/core/onboarding/answers';
import { calculateExpenditureKcal, calculateTargets } from '@dayring/core/profile/calculateTargets';
import type { Targets } from '@dayring/core/profile/targets';
import { calculateWaterTargetMl } from '@dayring/core/water/waterTarget';
import flameArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useTargetsForm } from '../../hooks/profile/useTargetsForm';
import { TrialRow } from '../billing/TrialRow';
import { TargetFields } from '../profile/TargetFields';
import { Button } from '../ui/Button';
import { ListGroup, ListRow } from '../ui/List';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';

interface PlanStepProps {
  header: ReactNode;
  answers: Answers;
  /** The targets in force, which the user may keep. There are none during onboarding. */
  currentTargets?: Targets;
  onFinish: (targets: Targets) => Promise<unknown>;
}

export function PlanStep({ header, answers, currentTargets, onFinish }: PlanStepProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { formatKcal, formatMeasure } = useFormat();
  const targetsInput = { ...answers, today: useToday() };
  const targetsForm = useTargetsForm(calculateTargets(targetsInput), answers);
  const waterMl = calculateWaterTargetMl({ ...answers, workoutCount: 0 });

  const footer = (
    <>
      <Button
        label={t(currentTargets ? 'plan.useTargets' : 'plan.start')}
        onPress={targetsForm.form.handleSubmit(onFinish)}
      />
      {currentTargets && (
        <Button
          isCompact
          variant="plain"
          label={t('plan.keepTargets')}
          onPress={() => onFinish(currentTargets)}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PageTitle title={t('plan.title')} subtitle={t('plan.subtitle')} />
      <TargetFields targetsForm={targetsForm} />
      <ListGroup>
        <ListRow
          art={flameArt}
          title={t('plan.expenditure', { kcal: formatKcal(calculateExpenditureKcal(targetsInput)) })}
          subtitle={t('plan.method')}
        />
        <ListRow
          art={FOOD_ART.water}
          title={t('plan.water', { amount: formatMeasure('volume', waterMl) })}
          subtitle={t('plan.waterNote')}
        />
        {!currentTargets && <TrialRow />}
      </ListGroup>
    </Screen>
  );
}
