import { isInRange } from '@dayring/core/units/numberRange';
import type { SetCommand } from '@dayring/core/voice/voiceCommand';
import { getLoadRange } from '@dayring/core/workouts/load';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import {
  createRepSet,
  createTimedSet,
  DURATION_SECONDS_RANGE,
  REPS_RANGE,
} from '@dayring/core/workouts/setLog';
import { findCurrentExercise } from '@dayring/core/workouts/workout';
import { compact } from 'es-toolkit';

import { type CommandResult, describeRange } from './commandResult';
import { getI18n } from '../../locales/i18n';
import { type CoachDependencies, getUserFormatter } from '../coach/coachDependencies';
import { findExerciseById } from '../coach/readTraining';
import { logNextSet, readActiveWorkout } from '../workouts/workoutCommands';

async function readCurrentExercise(dependencies: CoachDependencies): Promise<LibraryExercise | undefined> {
  const workout = await readActiveWorkout(dependencies);
  const planned = workout === null ? undefined : findCurrentExercise(workout);
  return planned && findExerciseById(dependencies, planned.exerciseId);
}

/** Returns the line that says what `command` lacks or has out of range for `exercise`, or null when it is valid. */
function describeSetError(
  dependencies: CoachDependencies,
  { weightKg, reps, durationSeconds }: SetCommand,
  exercise: LibraryExercise,
): string | null {
  const { locale, formatMeasure, formatNumber } = getUserFormatter(dependencies);
  const { t } = getI18n(locale);
  if (exercise.measure === 'time') {
    if (durationSeconds === null) return t('voice:replies.needsDuration');
    if (isInRange(durationSeconds, DURATION_SECONDS_RANGE)) return null;
    return describeRange(locale, DURATION_SECONDS_RANGE, (seconds) =>
      t('coach:seconds', { value: formatNumber(seconds) }),
    );
  }

  if (exercise.measure === 'weightReps' && weightKg === null) return t('voice:replies.needsLoad');
  if (reps === null || !Number.isInteger(reps)) return t('voice:replies.needsReps');
  if (!isInRange(reps, REPS_RANGE)) return describeRange(locale, REPS_RANGE, formatNumber);
  const loadRange = getLoadRange(exercise);
  return isInRange(weightKg ?? 0, loadRange)
    ? null
    : describeRange(locale, loadRange, (kg) => formatMeasure('bodyWeight', kg));
}

export async function logSpokenSet(
  dependencies: CoachDependencies,
  command: SetCommand,
): Promise<CommandResult> {
  const { locale, formatMeasure, formatNumber } = getUserFormatter(dependencies);
  const { t } = getI18n(locale);
  const exercise = command.exercise ?? (await readCurrentExercise(dependencies));
  if (exercise === undefined) return { text: t('voice:replies.needsExercise') };
  const errorText = describeSetError(dependencies, command, exercise);
  if (errorText !== null) return { text: errorText };

  const values =
    exercise.measure === 'time'
      ? createTimedSet(Math.round(command.durationSeconds ?? 0))
      : createRepSet(command.weightKg ?? 0, command.reps ?? 0);
  const loggedSet = await logNextSet(dependencies, values, exercise);
  const setText = compact([
    values.weightKg > 0 && formatMeasure('bodyWeight', values.weightKg),
    values.reps > 0 && t('workouts:repCount', { count: values.reps }),
    values.durationSeconds > 0 && t('coach:seconds', { value: formatNumber(values.durationSeconds) }),
  ]).join(', ');
  return {
    text: t('voice:replies.setLogged', { name: exercise.name[locale], set: setText }),
    undoChanges: loggedSet?.undoChanges,
  };
}
