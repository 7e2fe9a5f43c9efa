import { z } from 'zod';

import { datedValueSchema } from './coachLog';
import { factSchema } from './fact';
import { fixedReplyKindSchema } from './intent';
import { type Metric, metricSchema } from './metric';
import { createDayPeriod, type Period, periodSchema } from './period';
import { mealSlotSchema } from '../diary/mealSlot';
import { DOTS_LIFTS } from '../exercises/exercise';
import { amountSchema } from '../food/amount';
import { foodSchema } from '../food/food';
import { nutrientsSchema } from '../food/nutrients';
import { mealDraftSchema } from '../meals/mealDraft';
import { type LocalDate, localDateSchema } from '../time/localDate';

// prettier-ignore
const sentenceKeySchema = z.enum([
  ...fixedReplyKindSchema.options, 'notUnderstood', 'oneQuestionAtATime', 'nothingLogged', 'noSteps', 'noDeficit',
  'draft', 'draftCorrected', 'draftIncomplete', 'draftUnresolved', 'draftEmptied',
  'remaining', 'remained', 'exceeded', 'targetMet', 'target', 'targetWithActivity', 'noTarget', 'proteinPerKg', 'waterTargetBasis',
  'dayAmount', 'dayAmountOfTarget', 'average', 'averageOnTarget', 'averageUnder', 'averageOver', 'averageWeight', 'todayNotCounted',
  'partialNutrient', 'bestWas', 'total', 'workoutTotal', 'highestDay', 'lowestDay', 'bestDay', 'worstDay',
  'comparison', 'averageComparison', 'comparisonHigher', 'comparisonLower', 'comparisonEqual', 'daysOnTarget', 'daysOverTarget',
  'review', 'reviewWeightDown', 'reviewWeightUp', 'reviewWeightSteady', 'reviewLogMore', 'reviewProtein', 'reviewWater', 'reviewCalories', 'reviewPraise',
  'streak', 'noStreak', 'streakDetails', 'streakAtRisk',
  'eatenFoods', 'eatenInSlot', 'slotAmount', 'emptySlot', 'largestShown', 'slotAverage', 'largestMeal', 'topSource', 'foodFrequency', 'foodTotal', 'foodAmount', 'foodNotEaten', 'mostFrequentFood',
  'noWeight', 'currentWeight', 'trendWeight', 'weightDown', 'weightUp', 'weightSteady', 'tooFewWeighIns',
  'goalDate', 'goalReached', 'goalOffCourse', 'goalDistance',
  'notStalled', 'steadyAsPlanned', 'stalled', 'movingAway', 'stallGaps', 'stallOver', 'stallUnder', 'stallWeekends', 'stallTarget',
  'bodyMassIndex', 'measuredExpenditure', 'estimatedExpenditure',
  'noPlan', 'restDay', 'nextWorkout', 'plannedWorkout', 'lastWorkout', 'noWorkout', 'noSets', 'liftRecord', 'heaviestSet', 'bestSet', 'latestSet', 'latestLoadedSet', 'liftGain',
  'noLifts', 'strength', 'partialStrength',
  'unknownFood', 'amountOutOfRange', 'foodNutrition', 'mealNutrition', 'unknownNutrient', 'foodComparison', 'foodsEqual',
  'foodFits', 'foodExceeds', 'smallerPortion', 'avoidedFood',
  'mealIdeas', 'lightIdeas', 'richFoods', 'noIdeas', 'factsApplied', 'checkLabels',
  'avoidFood', 'allergy', 'likeFood', 'vegetarian', 'vegan', 'memoryFull', 'forgotten', 'nothingToForget', 'facts', 'noFacts',
  'recall', 'recallReply', 'recallEarlier', 'nothingRecalled',
]);
export type SentenceKey = z.infer<typeof sentenceKeySchema>;

/** Below this, grams are worded with a decimal. */
export const MAX_FRACTIONAL_GRAMS = 10;

const quantityUnitSchema = z.enum([
  ...metricSchema.options,
  'number',
  'percent',
  'days',
  'times',
  'sets',
  'reps',
  'minutes',
  'seconds',
  'load',
]);
export type QuantityUnit = z.infer<typeof quantityUnitSchema>;

/** A figure or a name in a reply. The phone words it in the user's language and units. */
const valueSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  /** "Omelette, Apple and more". */
  z.object({ type: z.literal('names'), names: z.array(z.string()), hasMore: z.boolean() }),
  /** "112 g". */
  z.object({ type: z.literal('quantity'), unit: quantityUnitSchema, value: z.number() }),
  /** "112 g of protein". */
  z.object({ type: z.literal('metricAmount'), metric: metricSchema, value: z.number() }),
  z.object({ type: z.literal('portion'), amount: amountSchema, isLiquid: z.boolean() }),
  /** "last week" or "on 5 Jan". */
  z.object({ type: z.literal('period'), period: periodSchema }),
  z.object({ type: z.literal('date'), date: localDateSchema }),
  z.object({ type: z.literal('slot'), slot: mealSlotSchema }),
  z.object({ type: z.literal('lift'), lift: z.enum(DOTS_LIFTS) }),
]);
export type ReplyValue = z.infer<typeof valueSchema>;

const sentenceSchema = z.object({ key: sentenceKeySchema, values: z.record(z.string(), valueSchema) });
export type Sentence = z.infer<typeof sentenceSchema>;

export const cardSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('bars'),
    metric: metricSchema,
    interval: z.enum(['day', 'month']),
    /** A bar of 0 has nothing logged. */
    bars: z.array(datedValueSchema),
    highlightedDate: localDateSchema.nullable(),
  }),
  z.object({ type: z.literal('line'), unit: quantityUnitSchema, points: z.array(datedValueSchema) }),
  z.object({
    type: z.literal('progress'),
    rows: z.array(z.object({ metric: metricSchema, value: z.number(), target: z.number() })),
  }),
  z.object({
    type: z.literal('shares'),
    metric: metricSchema,
    rows: z.array(z.object({ label: valueSchema, value: z.number() })),
  }),
  z.object({
    type: z.literal('list'),
    rows: z.array(z.object({ art: foodSchema.shape.art.nullable(), title: valueSchema, value: valueSchema })),
  }),
  z.object({ type: z.literal('nutrients'), nutrients: nutrientsSchema }),
  z.object({
    type: z.literal('ideas'),
    foods: z.array(z.object({ food: foodSchema, amount: amountSchema })),
    recipeIds: z.array(z.string()),
  }),
  z.object({ type: z.literal('facts') }),
  z.object({ type: z.literal('helpline') }),
]);
export type ReplyCard = z.infer<typeof cardSchema>;
export type CardOfType<Type extends ReplyCard['type']> = Extract<ReplyCard, { type: Type }>;

export const replySchema = z.object({
  /** The first sentence is the answer by itself, and the one that is spoken. */
  sentences: z.array(sentenceSchema).min(1),
  card: cardSchema.optional(),
  draft: mealDraftSchema.optional(),
  /** Whether the reply takes the place of the request's `openDraft`. */
  replacesDraft: z.boolean().optional(),
  rememberedFacts: z.array(factSchema).optional(),
  forgottenFactIds: z.array(z.string()).optional(),
});
export type Reply = z.infer<typeof replySchema>;

export function createSentence(key: SentenceKey, values: Sentence['values'] = {}): Sentence {
  return { key, values };
}

/** Returns a reply of one sentence. */
export function createReply(key: SentenceKey, values?: Sentence['values']): Reply {
  return { sentences: [createSentence(key, values)] };
}

export function asText(text: string): ReplyValue {
  return { type: 'text', text };
}

export function asQuantity(unit: QuantityUnit, value: number): ReplyValue {
  return { type: 'quantity', unit, value };
}

export function asMetricAmount(metric: Metric, value: number): ReplyValue {
  return { type: 'metricAmount', metric, value };
}

export function asPeriod(period: Period): ReplyValue {
  return { type: 'period', period };
}

export function asDayPeriod(date: LocalDate): ReplyValue {
  return asPeriod(createDayPeriod(date));
}

export function asDate(date: LocalDate): ReplyValue {
  return { type: 'date', date };
}
