import type { ExerciseMeasure } from '@dayring/core/exercises/exercise';
import { isInRange } from '@dayring/core/units/numberRange';
import { getLoadRange } from '@dayring/core/workouts/load';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import {
  createRepSet,
  createTimedSet,
  DURATION_SECONDS_RANGE,
  REPS_RANGE,
  SECONDS_PER_MINUTE,
  type SetValues,
} from '@dayring/core/workouts/setLog';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useWorkoutFormat } from './useWorkoutFormat';
import { useFormat } from '../app/useFormat';
import { allowEmpty, useNumberSchema } from '../app/useNumberSchema';

export type SetField = 'weightKg' | 'reps' | 'minutes' | 'seconds';

/** The text of the fields that the user has typed in. */
export type SetTexts = Partial<Record<SetField, string>>;

type ParsedSet =
  { values: SetValues; error: null } | { values: null; error: { field: SetField; message: string } };

interface SetFields {
  formatFields: (values: SetValues) => Record<SetField, string>;
  /** A field without text keeps its value in `values`, so showing it in pounds never rounds it. */
  parseFields: (texts: SetTexts, values: SetValues) => ParsedSet;
}

export const SET_FIELDS: Record<ExerciseMeasure, SetField[]> = {
  weightReps: ['weightKg', 'reps'],
  bodyweightReps: ['weightKg', 'reps'],
  time: ['minutes', 'seconds'],
};

const MAX_MINUTES = DURATION_SECONDS_RANGE.max / SECONDS_PER_MINUTE;

function splitValues({ weightKg, reps, durationSeconds }: SetValues): Record<SetField, number> {
  return {
    weightKg,
    reps,
    minutes: Math.floor(durationSeconds / SECONDS_PER_MINUTE),
    seconds: durationSeconds % SECONDS_PER_MINUTE,
  };
}

export function useSetFields(exercise: LibraryExercise): SetFields {
  const { t } = useTranslation('workouts');
  const { formatInput } = useFormat();
  const { loadUnit } = useWorkoutFormat();
  const createSchema = useNumberSchema();

  function createFieldSchema(field: SetField): z.ZodType<number | undefined, string> {
    if (field === 'reps') return createSchema(REPS_RANGE, { isInteger: true });
    if (field === 'minutes') return allowEmpty(createSchema({ min: 0, max: MAX_MINUTES }));
    if (field === 'seconds')
      return allowEmpty(createSchema({ min: 0, max: DURATION_SECONDS_RANGE.max }, { isInteger: true }));
    const weightSchema = createSchema(getLoadRange(exercise), { unit: loadUnit });
    return exercise.measure === 'weightReps' ? weightSchema : allowEmpty(weightSchema);
  }

  return {
    formatFields: (values) => ({
      ...mapValues(splitValues(values), String),
      weightKg: values.weightKg > 0 ? formatInput(values.weightKg, loadUnit) : '',
    }),
    parseFields: (texts, values) => {
      const numbers = splitValues(values);
      for (const field of SET_FIELDS[exercise.measure].filter((name) => texts[name] !== undefined)) {
        const { data, error } = createFieldSchema(field).safeParse(texts[field]);
        if (error)
          return { values: null, error: { field, message: z.flattenError(error).formErrors.join(' ') } };
        numbers[field] = data ?? 0;
      }
      if (exercise.measure !== 'time')
        return { values: createRepSet(numbers.weightKg, numbers.reps), error: null };

      const durationSeconds = Math.round(numbers.minutes * SECONDS_PER_MINUTE + numbers.seconds);
      return isInRange(durationSeconds, DURATION_SECONDS_RANGE)
        ? { values: createTimedSet(durationSeconds), error: null }
        : {
            values: null,
            error: { field: 'seconds', message: t('sets.durationError', { max: MAX_MINUTES }) },
          };
    },
  };
}
