import { z } from 'zod';

import {
  EQUIPMENT,
  type Equipment,
  EXERCISE_LEVELS,
  EXERCISE_LOCATIONS,
  type ExerciseLocation,
} from '../../exercises/exercise';
import { defineSetting } from '../../settings/setting';
import type { NumberRange } from '../../units/numberRange';

export const TRAINING_GOALS = ['muscle', 'strength', 'fitness'] as const;
export type TrainingGoal = (typeof TRAINING_GOALS)[number];

export const TRAINING_DAY_COUNT_RANGE: NumberRange = { min: 2, max: 6 };

const planOptionsSchema = z.object({
  location: z.enum(EXERCISE_LOCATIONS),
  equipment: z.array(z.enum(EQUIPMENT)),
  goal: z.enum(TRAINING_GOALS),
  experience: z.enum(EXERCISE_LEVELS),
  /** ISO weekdays. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(TRAINING_DAY_COUNT_RANGE.min)
    .max(TRAINING_DAY_COUNT_RANGE.max),
});
export type PlanOptions = z.infer<typeof planOptionsSchema>;

/** The answers behind the current plan, which prefill the next set-up. */
export const planOptionsSetting = defineSetting('planOptions', planOptionsSchema.nullable(), null);

/** The equipment that the set-up asks about. */
export const PLAN_EQUIPMENT: Record<ExerciseLocation, Equipment[]> = {
  home: [
    'dumbbell',
    'kettlebell',
    'bands',
    'pullUpBar',
    'dipBars',
    'bench',
    'inclineBench',
    'suspensionTrainer',
    'exerciseBall',
    'abWheel',
    'barbell',
    'rack',
  ],
  gym: [
    'barbell',
    'rack',
    'dumbbell',
    'bench',
    'inclineBench',
    'cable',
    'machine',
    'smithMachine',
    'ezBar',
    'pullUpBar',
    'dipBars',
    'kettlebell',
  ],
};

export function getDefaultEquipment(location: ExerciseLocation): Equipment[] {
  return location === 'gym' ? PLAN_EQUIPMENT.gym : [];
}

export function createDefaultPlanOptions(location: ExerciseLocation): PlanOptions {
  return {
    location,
    equipment: getDefaultEquipment(location),
    goal: 'muscle',
    experience: 'beginner',
    weekdays: [1, 3, 5],
  };
}
