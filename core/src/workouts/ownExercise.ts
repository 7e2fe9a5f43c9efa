import { z } from 'zod';

import { MAX_NAME_LENGTH } from './routine';
import {
  EQUIPMENT,
  type Exercise,
  EXERCISE_MEASURES,
  hasRequiredEquipment,
  HOME_EQUIPMENT,
  MUSCLES,
} from '../exercises/exercise';
import { defineRecordType, type DiaryRecord, selectRecords } from '../records/diaryRecord';

export const ownExerciseSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  muscle: z.enum(MUSCLES),
  equipment: z.array(z.enum(EQUIPMENT)),
  measure: z.enum(EXERCISE_MEASURES),
  /** A deleted exercise leaves the library but keeps its record, which past workouts refer to. */
  isArchived: z.boolean(),
});
export type OwnExercise = z.infer<typeof ownExerciseSchema>;

export const ownExerciseRecordType = defineRecordType('ownExercise', ownExerciseSchema);

/** An exercise of the catalogue, or the user's own, which has no movement. */
export type LibraryExercise = Exercise | (Omit<Exercise, 'movementId'> & { movementId: null });

export function convertOwnExercise(
  id: string,
  { name, muscle, equipment, measure }: OwnExercise,
): LibraryExercise {
  return {
    id,
    name: { en: name, ru: name },
    primaryMuscles: [muscle],
    secondaryMuscles: [],
    equipment,
    location: hasRequiredEquipment({ equipment }, HOME_EQUIPMENT) ? 'home' : 'gym',
    level: 'beginner',
    category: 'strength',
    mechanic: 'compound',
    measure,
    dotsLift: null,
    movementId: null,
  };
}

export function selectOwnExercises(libraryRecords: readonly DiaryRecord[]): LibraryExercise[] {
  return selectRecords(libraryRecords, ownExerciseRecordType)
    .filter(({ data }) => !data.isArchived)
    .map(({ id, data }) => convertOwnExercise(id, data));
}
