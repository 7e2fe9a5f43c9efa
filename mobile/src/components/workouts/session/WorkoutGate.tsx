import type { Workout, WorkoutAddress } from '@dayring/core/workouts/workout';
import clipboardArt from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkout } from '../../../hooks/workouts/useWorkouts';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SkeletonList } from '../../ui/Skeleton';
import { StateMessage } from '../../ui/StateMessage';

interface WorkoutGateProps {
  address: WorkoutAddress;
  children: (workout: Workout) => ReactNode;
}

/** Renders a workout's screen once the workout has loaded, and says so when it no longer exists. */
export function WorkoutGate({ address, children }: WorkoutGateProps): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const workout = useWorkout(address);
  if (workout) return children(workout);

  return (
    <Screen header={<ScreenHeader title={t('focus.custom')} />}>
      {workout === undefined ? (
        <SkeletonList />
      ) : (
        <StateMessage
          art={clipboardArt}
          title={t('session.missingTitle')}
          message={t('session.missingMessage')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
