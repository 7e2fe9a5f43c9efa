import { addSetRows, clearSet, logSet, removeSetRow } from '@dayring/core/workouts/editSets';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { PersonalRecord } from '@dayring/core/workouts/personalRecords';
import { getProgressionStep, type ProgressionStep } from '@dayring/core/workouts/progression';
import { findPreviousSets, recentSetsIndex } from '@dayring/core/workouts/recentSets';
import { createRestTimer, getRestSeconds } from '@dayring/core/workouts/restTimer';
import type { PlannedExercise } from '@dayring/core/workouts/routine';
import {
  selectWorkingSets,
  type SetKind,
  type SetPosition,
  type SetValues,
} from '@dayring/core/workouts/setLog';
import { listSetRows, type SetRow } from '@dayring/core/workouts/setRows';
import type { Workout } from '@dayring/core/workouts/workout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveRestTimer } from './useRestTimer';
import { useEditWorkout } from './useWorkoutActions';
import { useIsWorkoutActive } from './useWorkouts';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { readSetRecord } from '../../stores/workouts/readSetRecord';
import { useFormat } from '../app/useFormat';
import { useIndex } from '../diary/useRecords';

export interface SetActions {
  /** Logs an open row, starts the rest timer and checks for a record. Resolves to whether it was stored. */
  completeSet: (position: SetPosition, values: SetValues) => Promise<boolean>;
  correctSet: (position: SetPosition, values: SetValues) => Promise<boolean>;
  reopenSet: (position: SetPosition) => Promise<boolean>;
  removeRow: (position: SetPosition) => Promise<boolean>;
  addRows: (kind: SetKind, count: number) => Promise<boolean>;
}

interface ExerciseLog {
  /** Undefined while the previous sets load. */
  rows: SetRow[] | undefined;
  progressionStep: ProgressionStep | undefined;
  actions: SetActions;
  /** The record that the latest set broke, until it is dismissed. */
  newRecord: PersonalRecord | null;
  dismissRecord: () => void;
}

export function useExerciseLog(
  workout: Workout,
  planned: PlannedExercise,
  exercise: LibraryExercise,
): ExerciseLog {
  const { t } = useTranslation('workouts');
  const { clock } = useServices();
  const { unitSystem } = useFormat();
  const diary = useDiary();
  const editWorkout = useEditWorkout(workout);
  const saveRestTimer = useSaveRestTimer();
  const isActive = useIsWorkoutActive(workout);
  const [newRecord, setNewRecord] = useState<PersonalRecord | null>(null);
  const previousSets = useIndex(recentSetsIndex, [exercise.id], (bucket) =>
    findPreviousSets(bucket, workout.startedAt),
  );
  const input = { workout, planned, exercise, unitSystem };

  function correctSet(position: SetPosition, values: SetValues): Promise<boolean> {
    return editWorkout((storedWorkout) => logSet(storedWorkout, position, values, clock.getNow()));
  }

  async function completeSet(position: SetPosition, values: SetValues): Promise<boolean> {
    const isStored = await correctSet(position, values);
    if (isStored && isActive) {
      await saveRestTimer(createRestTimer(getRestSeconds(planned, position.kind), clock.getNow()));
      setNewRecord(await readSetRecord(diary, workout, position, exercise.measure));
    }
    return isStored;
  }

  return {
    rows: previousSets && listSetRows({ ...input, previousSets }),
    progressionStep:
      previousSets && isActive
        ? getProgressionStep({ ...input, previousSets: selectWorkingSets(previousSets) })
        : undefined,
    actions: {
      completeSet,
      correctSet,
      reopenSet: (position) => editWorkout((storedWorkout) => clearSet(storedWorkout, position)),
      removeRow: (position) =>
        editWorkout((storedWorkout) => removeSetRow(storedWorkout, position), t('sets.removed')),
      addRows: (kind, count) =>
        editWorkout((storedWorkout) => addSetRows(storedWorkout, exercise.id, kind, count)),
    },
    newRecord,
    dismissRecord: () => setNewRecord(null),
  };
}
