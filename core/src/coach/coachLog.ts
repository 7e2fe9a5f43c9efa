import { z } from 'zod';

import { factSchema } from './fact';
import { metricSchema } from './metric';
import { mealSlotSchema } from '../diary/mealSlot';
import { DOTS_LIFTS } from '../exercises/exercise';
import { foodSchema } from '../food/food';
import { nutrientsSchema } from '../food/nutrients';
import { targetsSchema } from '../profile/targets';
import { localDateSchema } from '../time/localDate';
import { setValuesSchema } from '../workouts/setLog';

export const MAX_PERSONAL_FOOD_COUNT = 500;
export const MAX_FACT_COUNT = 200;

const coachDaySchema = z.object({
  eaten: nutrientsSchema,
  loggedSlots: z.array(mealSlotSchema),
  targets: targetsSchema,
  activeKcal: z.number(),
  steps: z.number().nullable(),
  waterMl: z.number(),
  waterTargetMl: z.number(),
  workoutCount: z.int(),
  volumeKg: z.number(),
  weightKg: z.number().nullable(),
});
export type CoachDay = z.infer<typeof coachDaySchema>;

/** One food in one meal slot, added up over a period. */
const eatenFoodSchema = foodSchema.pick({ name: true, art: true }).extend({
  slot: mealSlotSchema,
  nutrients: nutrientsSchema,
  /** The date of each entry. */
  dates: z.array(localDateSchema),
});
export type EatenFood = z.infer<typeof eatenFoodSchema>;

export const datedValueSchema = z.object({ date: localDateSchema, value: z.number() });

/** A metric on a day that has it logged. */
const sampleSchema = datedValueSchema.extend({ target: z.number().nullable() });
export type Sample = z.infer<typeof sampleSchema>;

/** The parts of the diary that a reply can draw on. A request has only those that its intent needs. */
export const coachLogSchema = z.object({
  /** The intent's day, or null when its period is longer. */
  day: coachDaySchema.nullable().default(null),
  /** The metrics that the intent needs, over its periods and up to today, in date order. */
  samples: z.partialRecord(metricSchema, z.array(sampleSchema)).default({}),
  /** Every date of the intent's period. */
  days: z.record(localDateSchema, coachDaySchema).default({}),
  weights: z.record(localDateSchema, z.number()).default({}),
  eatenFoods: z.array(eatenFoodSchema).default([]),
  personalFoods: z
    .array(z.object({ food: foodSchema, useCount: z.int() }))
    .max(MAX_PERSONAL_FOOD_COUNT)
    .default([]),
  facts: z.array(factSchema).max(MAX_FACT_COUNT).default([]),
  /** The latest first. */
  pastQuestions: z
    .array(
      z.object({
        date: localDateSchema,
        text: z.string(),
        replyText: z.string(),
        metric: metricSchema.nullable(),
      }),
    )
    .default([]),
  streak: z
    .object({ current: z.int(), best: z.int(), shields: z.int(), isTodaySuccessful: z.boolean() })
    .default({ current: 0, best: 0, shields: 0, isTodaySuccessful: false }),
  /** The first planned workout from the intent's day on, or null without a weekly plan. */
  plan: z
    .object({
      date: localDateSchema,
      title: z.string(),
      minutes: z.number(),
      exercises: z.array(z.object({ name: z.string(), setCount: z.int() })),
    })
    .nullable()
    .default(null),
  /** The latest workout in the intent's period. */
  lastWorkout: z
    .object({ date: localDateSchema, title: z.string(), setCount: z.int(), minutes: z.number() })
    .nullable()
    .default(null),
  /** The exercise that the intent's subject names, with each day's best in date order. */
  exercise: z
    .object({
      name: z.string(),
      unit: z.enum(['load', 'reps', 'seconds']),
      bests: z.array(datedValueSchema),
      heaviestKg: z.number(),
      /** The top working set of the latest day, when the intent asks for it. */
      latestSet: setValuesSchema.extend({ date: localDateSchema, setCount: z.int() }).optional(),
    })
    .nullable()
    .default(null),
  bestLifts: z.record(z.enum(DOTS_LIFTS), z.number()).default({ squat: 0, bench: 0, deadlift: 0 }),
});
export type CoachLog = z.infer<typeof coachLogSchema>;
export type LogSection = keyof CoachLog;
