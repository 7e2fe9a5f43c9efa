import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageProgress } from '../../components/progress/CoverageProgress';
import { ExpenditureDetails } from '../../components/progress/ExpenditureDetails';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { useExpenditure } from '../../hooks/progress/useExpenditure';

export function ExpenditureScreen(): ReactNode {
  const { t } = useTranslation('progress');
  const expenditure = useExpenditure();
  return (
    <Screen header={<ScreenHeader title={t('expenditure.title')} />}>
      {expenditure === undefined && <SkeletonList />}
      {expenditure?.measured === null && <CoverageProgress coverage={expenditure.coverage} />}
      {expenditure?.measured && <ExpenditureDetails {...expenditure} measured={expenditure.measured} />}
    </Screen>
  );
}
