import { createExercise, type Exercise } from '@dayring/core/exercises/exercise';
import type { Movement } from '@dayring/core/exercises/movement';
import { memoize } from 'es-toolkit';

import { buildMovement } from './buildMovement';
import { EXERCISE_RECORDS } from '../../data/exercises/exerciseRecords';

const EXERCISES = EXERCISE_RECORDS.map(createExercise);
const EXERCISES_BY_ID = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

export function listExercises(): readonly Exercise[] {
  return EXERCISES;
}

export function getExercise(id: string): Exercise | undefined {
  return EXERCISES_BY_ID.get(id);
}

/** Returns the movement for an exercise's `movementId`. It is built on first use. */
export const getMovement: (movementId: string) => Movement = memoize(buildMovement);
