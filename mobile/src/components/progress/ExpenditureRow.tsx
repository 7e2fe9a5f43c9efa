import { COVERAGE_NAMES, REQUIRED_COVERAGE } from '@dayring/core/progress/expenditure';
import boltArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { type Expenditure, useExpenditure } from '../../hooks/progress/useExpenditure';
import { ListRow } from '../ui/List';

export function ExpenditureRow(): ReactNode {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { formatKcal } = useFormat();
  const expenditure = useExpenditure();

  function describeExpenditure({ coverage, measured, proposal }: Expenditure): string {
    if (measured)
      return t(proposal ? 'expenditure.hasProposal' : 'expenditure.perDay', {
        kcal: formatKcal(measured.kcal),
      });
    const progress = Math.min(...COVERAGE_NAMES.map((name) => coverage[name] / REQUIRED_COVERAGE[name]));
    return t('expenditure.measuring', { percent: Math.floor(100 * progress) });
  }

  return (
    <ListRow
      art={boltArt}
      title={t('expenditure.title')}
      subtitle={expenditure && describeExpenditure(expenditure)}
      onPress={() => navigation.navigate('Expenditure')}
    />
  );
}
