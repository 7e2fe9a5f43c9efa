import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { deleteWorkout, finishWorkout } from '@dayring/core/workouts/editWorkout';
import type { Routine } from '@dayring/core/workouts/routine';
import { getWorkoutAddress, type Workout, type WorkoutAddress } from '@dayring/core/workouts/workout';
import { StackActions, useNavigation } from '@react-navigation/native';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useSaveRestTimer } from './useRestTimer';
import { useActiveWorkout } from './useWorkouts';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { startWorkout, updateWorkout } from '../../stores/workouts/workoutCommands';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useReportWrite } from '../diary/useSave';

/** Resolves to whether the edit was stored. A failure has already been shown to the user. */
export type EditWorkout = (
  getChanges: (workout: Workout) => RecordChange[],
  undoMessage?: string,
) => Promise<boolean>;

interface WorkoutExits {
  /** Finishes the workout and shows its summary. */
  completeWorkout: () => Promise<void>;
  /** Deletes the workout, with Undo, and leaves its screen. */
  discardWorkout: () => Promise<void>;
}

export function useEditWorkout(address: WorkoutAddress): EditWorkout {
  const diary = useDiary();
  const reportWrite = useReportWrite();
  return (getChanges, undoMessage) => reportWrite(updateWorkout(diary, address, getChanges), { undoMessage });
}

/** Returns a function that opens the workout in progress, or else a new one of `routine`. */
export function useOpenWorkout(): (routine: Routine) => Promise<void> {
  const showSaveFailure = useShowSaveFailure();
  const { clock, createId } = useServices();
  const diary = useDiary();
  const navigation = useNavigation();

  return async (routine) => {
    const [, address] = await attemptAsync(() => startWorkout({ diary, clock, createId }, routine));
    if (address === null) showSaveFailure();
    else navigation.navigate('Workout', address);
  };
}

export function useWorkoutExits(address: WorkoutAddress): WorkoutExits {
  const { t } = useTranslation('workouts');
  const { clock } = useServices();
  const navigation = useNavigation();
  const editWorkout = useEditWorkout(address);
  const saveRestTimer = useSaveRestTimer();
  const isActive = useActiveWorkout()?.sessionId === address.sessionId;

  return {
    async completeWorkout() {
      if (!(await editWorkout((workout) => finishWorkout(workout, clock.getNow())))) return;
      navigation.dispatch(
        StackActions.replace('WorkoutSummary', { ...getWorkoutAddress(address), isJustFinished: true }),
      );
      await saveRestTimer(null);
    },
    async discardWorkout() {
      if (!(await editWorkout(deleteWorkout, t('session.deleted')))) return;
      navigation.goBack();
      if (isActive) await saveRestTimer(null);
    },
  };
}
