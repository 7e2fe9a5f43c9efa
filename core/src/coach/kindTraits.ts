import type { LogSection } from './coachLog';
import { type ComputedKind, hasFixedReply, type IntentKind } from './intent';
import type { Metric } from './metric';
import { EXPENDITURE_WINDOW_DAYS } from '../progress/expenditure';

export type Parameter = 'metric' | 'period' | 'day' | 'subject';

interface KindTraits {
  /** What a question of this kind, or a follow-up to it, can set. "day" is a period of one day only. */
  parameters: Parameter[];
  /** How many days up to today the answer covers when no period is set. */
  defaultDayCount: number;
  /** What the phone must read for the answer. */
  sections: LogSection[];
  /** What the section "samples" holds, when it is not the metric of the question. */
  sampledMetrics?: Metric[];
}

const METRIC_TODAY: KindTraits = {
  parameters: ['metric', 'period'],
  defaultDayCount: 1,
  sections: ['day', 'samples'],
};
const METRIC_WEEK: KindTraits = { ...METRIC_TODAY, defaultDayCount: 7, sections: ['samples'] };
const METRIC_MONTH: KindTraits = { ...METRIC_WEEK, defaultDayCount: 30 };
const WEIGHT: KindTraits = { parameters: [], defaultDayCount: 30, sections: ['weights'] };
const FOOD: KindTraits = {
  parameters: ['metric', 'subject'],
  defaultDayCount: 1,
  sections: ['personalFoods'],
};
const IDEAS: KindTraits = {
  parameters: ['metric', 'day'],
  defaultDayCount: 1,
  sections: ['day', 'facts', 'personalFoods'],
};
const FACT: KindTraits = { parameters: [], defaultDayCount: 1, sections: ['facts'] };
const FOOD_FACT: KindTraits = {
  parameters: ['subject'],
  defaultDayCount: 1,
  sections: ['facts', 'personalFoods'],
};
const FIXED_REPLY: KindTraits = { parameters: [], defaultDayCount: 1, sections: [] };

const KIND_TRAITS: Record<ComputedKind, KindTraits> = {
  remaining: METRIC_TODAY,
  target: { ...METRIC_TODAY, parameters: ['metric', 'day'] },
  amount: METRIC_TODAY,
  average: METRIC_WEEK,
  total: METRIC_WEEK,
  highestDay: METRIC_MONTH,
  lowestDay: METRIC_MONTH,
  bestDay: METRIC_MONTH,
  worstDay: METRIC_MONTH,
  comparison: METRIC_WEEK,
  daysOnTarget: METRIC_WEEK,
  review: {
    parameters: ['period'],
    defaultDayCount: 7,
    sections: ['day', 'samples', 'weights'],
    sampledMetrics: ['kcal', 'proteinGrams', 'waterMl', 'workoutCount'],
  },
  streak: { ...FIXED_REPLY, sections: ['streak'] },
  eatenFoods: { parameters: ['period'], defaultDayCount: 1, sections: ['eatenFoods'] },
  mealTotals: { ...METRIC_TODAY, sections: ['eatenFoods'] },
  topSources: { ...METRIC_WEEK, sections: ['eatenFoods'] },
  foodFrequency: {
    parameters: ['metric', 'period', 'subject'],
    defaultDayCount: 30,
    sections: ['eatenFoods'],
  },
  currentWeight: { ...WEIGHT, parameters: ['period'], defaultDayCount: 1 },
  weightChange: { ...WEIGHT, parameters: ['period'] },
  goalDate: WEIGHT,
  weightStall: {
    parameters: [],
    defaultDayCount: 28,
    sections: ['days', 'samples', 'weights'],
    sampledMetrics: ['kcal'],
  },
  bodyMassIndex: WEIGHT,
  expenditure: {
    parameters: [],
    defaultDayCount: EXPENDITURE_WINDOW_DAYS + 1,
    sections: ['days', 'weights'],
  },
  plannedWorkout: { parameters: ['day'], defaultDayCount: 1, sections: ['plan', 'lastWorkout'] },
  lastWorkout: { parameters: ['period'], defaultDayCount: 365, sections: ['lastWorkout'] },
  liftRecord: { parameters: ['subject'], defaultDayCount: 1, sections: ['exercise'] },
  strength: { ...FIXED_REPLY, sections: ['bestLifts'] },
  foodNutrition: FOOD,
  foodComparison: { ...FOOD, parameters: ['metric'] },
  foodFit: { parameters: ['day', 'subject'], defaultDayCount: 1, sections: IDEAS.sections },
  mealIdeas: IDEAS,
  recipeIdeas: IDEAS,
  richFoods: IDEAS,
  avoidFood: FOOD_FACT,
  allergy: FOOD_FACT,
  likeFood: FOOD_FACT,
  vegetarian: FACT,
  vegan: FACT,
  forgetDiet: FACT,
  forgetFood: { ...FACT, parameters: ['subject'] },
  forgetAll: FACT,
  listFacts: FACT,
  recall: { parameters: ['metric', 'period', 'subject'], defaultDayCount: 90, sections: ['pastQuestions'] },
};

export function getKindTraits(kind: IntentKind): KindTraits {
  return hasFixedReply(kind) ? FIXED_REPLY : KIND_TRAITS[kind];
}
