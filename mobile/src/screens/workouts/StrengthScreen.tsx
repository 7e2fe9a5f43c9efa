import { DOTS_LIFTS } from '@dayring/core/exercises/exercise';
import { getBestLifts } from '@dayring/core/workouts/strength/liftHistory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { DotsCard } from '../../components/workouts/strength/DotsCard';
import { LiftCard } from '../../components/workouts/strength/LiftCard';
import { useToday } from '../../hooks/app/useClock';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { useLiftHistories } from '../../hooks/workouts/useBests';

export function StrengthScreen(): ReactNode {
  const { t } = useTranslation('workouts');
  const { sex } = useProfile();
  const bodyweightKg = useLatestWeightKg(useToday());
  const histories = useLiftHistories();
  const lifter = { sex, bodyweightKg };

  return (
    <Screen header={<ScreenHeader title={t('strength.title')} />}>
      {histories === undefined ? (
        <SkeletonList />
      ) : (
        <>
          <DotsCard lifter={lifter} bestLifts={getBestLifts(histories)} />
          {DOTS_LIFTS.map((lift) => (
            <LiftCard key={lift} lifter={lifter} lift={lift} history={histories[lift]} />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('strength.basis')}
          </Text>
        </>
      )}
    </Screen>
  );
}
