import type { Workout } from '@dayring/core/workouts/workout';
import { summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkoutExits } from '../../../hooks/workouts/useWorkoutActions';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

/** Asks before finishing a workout that has open sets, and offers to discard one without any set. */
export function FinishDialog({ workout, onCancel }: { workout: Workout; onCancel: () => void }): ReactNode {
  const { t } = useTranslation('workouts');
  const { completeWorkout, discardWorkout } = useWorkoutExits(workout);
  const { setCount, plannedSetCount } = summarizeWorkout(workout);
  const cancelProps = { cancelLabel: t('session.keepGoing'), onCancel };

  return workout.sets.length === 0 ? (
    <ConfirmDialog
      {...cancelProps}
      isDestructive
      title={t('session.discardTitle')}
      message={t('session.discardMessage')}
      confirmLabel={t('session.discard')}
      onConfirm={discardWorkout}
    />
  ) : (
    <ConfirmDialog
      {...cancelProps}
      title={t('session.finishTitle')}
      message={t('session.finishMessage', { done: setCount, total: plannedSetCount })}
      confirmLabel={t('session.finish')}
      onConfirm={completeWorkout}
    />
  );
}
