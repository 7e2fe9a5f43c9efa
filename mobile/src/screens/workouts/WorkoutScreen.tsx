import {
  findCurrentExercise,
  getWorkoutAddress,
  type Workout,
  type WorkoutAddress,
} from '@dayring/core/workouts/workout';
import { summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import lifterArt from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { ExerciseLogger } from '../../components/workouts/session/ExerciseLogger';
import { FinishDialog } from '../../components/workouts/session/FinishDialog';
import { RestPermissionNotice } from '../../components/workouts/session/RestPermissionNotice';
import { WorkoutFooter } from '../../components/workouts/session/WorkoutFooter';
import { WorkoutGate } from '../../components/workouts/session/WorkoutGate';
import { WorkoutHeader } from '../../components/workouts/session/WorkoutHeader';
import { useWorkoutExits } from '../../hooks/workouts/useWorkoutActions';

/** Logs the workout in progress, or edits the sets of a past one. */
export function WorkoutScreen({
  route,
}: StaticScreenProps<WorkoutAddress & { exerciseIndex?: number }>): ReactNode {
  return (
    <WorkoutGate address={route.params}>
      {(workout) => (
        <WorkoutContent
          key={workout.sessionId}
          workout={workout}
          selectedIndex={route.params.exerciseIndex}
        />
      )}
    </WorkoutGate>
  );
}

function WorkoutContent({ workout, selectedIndex }: { workout: Workout; selectedIndex?: number }): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const { completeWorkout } = useWorkoutExits(workout);
  const [isFinishDialogOpen, setIsFinishDialogOpen] = useState(false);
  const [resumedIndex] = useState(() =>
    workout.exercises.findIndex((planned) => planned === findCurrentExercise(workout)),
  );
  const exerciseIndex = Math.max(0, Math.min(selectedIndex ?? resumedIndex, workout.exercises.length - 1));
  const planned = workout.exercises[exerciseIndex];

  async function requestFinish(): Promise<void> {
    const { setCount, plannedSetCount } = summarizeWorkout(workout);
    if (setCount > 0 && setCount >= plannedSetCount) await completeWorkout();
    else setIsFinishDialogOpen(true);
  }

  const barProps = { workout, exerciseIndex, onFinish: requestFinish };
  return (
    <Screen
      key={planned?.exerciseId}
      header={<WorkoutHeader {...barProps} />}
      footer={planned && <WorkoutFooter {...barProps} />}
    >
      {planned ? (
        <ExerciseLogger workout={workout} planned={planned} />
      ) : (
        <StateMessage
          art={lifterArt}
          title={t('session.emptyTitle')}
          message={t('session.emptyMessage')}
          action={{
            label: t('routine.add'),
            onPress: () => navigation.navigate('ExercisePicker', { address: getWorkoutAddress(workout) }),
          }}
        />
      )}
      <RestPermissionNotice />
      {isFinishDialogOpen && <FinishDialog workout={workout} onCancel={() => setIsFinishDialogOpen(false)} />}
    </Screen>
  );
}
