import { z } from 'zod';

import { metricSchema } from './metric';
import { periodSchema } from './period';
import { mealSlotSchema } from '../diary/mealSlot';
import { MAX_MEAL_TEXT_LENGTH } from '../meals/mealDraft';

export const MAX_MESSAGE_LENGTH = MAX_MEAL_TEXT_LENGTH;

/** Messages that get a pointer to professional help in place of an answer, the most urgent first. */
export const CONCERNS = ['selfHarm', 'disorderedEating', 'medical'] as const;
export type Concern = (typeof CONCERNS)[number];

// prettier-ignore
export const ADVICE_TOPICS = [
  'loseWeight', 'buildMuscle', 'spotReduction', 'weightFluctuation', 'overeating', 'hunger', 'cravings',
  'lateEating', 'lowCarb', 'fasting', 'mealFrequency', 'alcohol', 'supplements', 'workoutMeals', 'soreness',
  'restDays', 'repRange', 'cardio', 'warmUp', 'sleep',
] as const;
export type AdviceTopic = (typeof ADVICE_TOPICS)[number];

/** Kinds whose reply is one fixed text, which has the kind as its key. */
export const fixedReplyKindSchema = z.enum([
  ...CONCERNS,
  ...ADVICE_TOPICS,
  'greeting',
  'thanks',
  'help',
  'oneFactAtATime',
]);
export type FixedReplyKind = z.infer<typeof fixedReplyKindSchema>;

// prettier-ignore
const COMPUTED_KINDS = [
  'remaining', 'target', 'amount', 'average', 'total', 'highestDay', 'lowestDay', 'bestDay', 'worstDay',
  'comparison', 'daysOnTarget', 'review', 'streak',
  'eatenFoods', 'mealTotals', 'topSources', 'foodFrequency',
  'currentWeight', 'weightChange', 'goalDate', 'weightStall', 'bodyMassIndex', 'expenditure',
  'plannedWorkout', 'lastWorkout', 'liftRecord', 'strength',
  'foodNutrition', 'foodComparison', 'foodFit', 'mealIdeas', 'recipeIdeas', 'richFoods',
  'avoidFood', 'allergy', 'likeFood', 'vegetarian', 'vegan', 'forgetFood', 'forgetDiet',
  'forgetAll', 'listFacts', 'recall',
] as const;
export type ComputedKind = (typeof COMPUTED_KINDS)[number];

export const intentKindSchema = z.enum([...COMPUTED_KINDS, ...fixedReplyKindSchema.options]);
export type IntentKind = z.infer<typeof intentKindSchema>;

/** What a message asks or states, with follow-ups and default periods resolved. */
export const intentSchema = z.object({
  kind: intentKindSchema,
  metric: metricSchema.nullable(),
  period: periodSchema,
  comparedPeriod: periodSchema.nullable(),
  slot: mealSlotSchema.nullable(),
  /** The most calories that an idea may have, when the message sets a limit. */
  maxKcal: z.number().optional(),
  /** Whether a question about an exercise asks for the latest set, and not the best. */
  isLatest: z.boolean().optional(),
  /** Whether the message asks something else too, which the answer leaves out. */
  isPartial: z.boolean().optional(),
  /** The user's words for a food or an exercise, or an empty string. */
  subject: z.string().max(MAX_MESSAGE_LENGTH),
});
export type Intent = z.infer<typeof intentSchema>;

export function hasFixedReply(kind: IntentKind): kind is FixedReplyKind {
  return fixedReplyKindSchema.safeParse(kind).success;
}

export function isConcern(kind: IntentKind): kind is Concern {
  return CONCERNS.some((concern) => concern === kind);
}
