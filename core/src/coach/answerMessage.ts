import { answerWithFixedReply } from './answerOffline';
import { answerAmount, answerRemaining, answerStreak, answerTarget } from './answers/dayAnswers';
import {
  answerEatenFoods,
  answerFoodFrequency,
  answerMealTotals,
  answerTopSources,
} from './answers/eatenAnswers';
import { answerFoodComparison, answerFoodFit, answerFoodNutrition } from './answers/foodAnswers';
import { answerMealIdeas, answerRecipeIdeas, answerRichFoods } from './answers/ideaAnswers';
import { answerCorrection, answerMeal } from './answers/mealAnswers';
import {
  answerDietFact,
  answerFoodFact,
  answerForgetAll,
  answerForgetDiet,
  answerForgetFood,
  answerListFacts,
  answerRecall,
} from './answers/memoryAnswers';
import {
  answerAverage,
  answerComparison,
  answerDaysOnTarget,
  answerExtremeDay,
  answerTotal,
} from './answers/periodAnswers';
import type { CoachCatalog, Question } from './answers/question';
import { answerReview } from './answers/reviewAnswer';
import {
  answerLastWorkout,
  answerLiftRecord,
  answerPlannedWorkout,
  answerStrength,
} from './answers/trainingAnswers';
import {
  answerBodyMassIndex,
  answerExpenditure,
  answerGoalDate,
  answerWeight,
  answerWeightStall,
} from './answers/weightAnswers';
import type { CoachRequest } from './coachContract';
import { type ComputedKind, hasFixedReply, type IntentKind, isConcern } from './intent';
import { createReply, createSentence, type Reply } from './reply';
import { findDeficitRestriction } from '../profile/goalWeight';

const DEFICIT_TOPICS: readonly IntentKind[] = ['loseWeight', 'spotReduction', 'fasting', 'lowCarb'];

type Answer = (question: Question, catalog: CoachCatalog) => Reply | Promise<Reply>;

const ANSWERS: Record<ComputedKind, Answer> = {
  remaining: answerRemaining,
  target: answerTarget,
  amount: answerAmount,
  average: answerAverage,
  total: answerTotal,
  highestDay: (question) => answerExtremeDay(question, 'highestDay'),
  lowestDay: (question) => answerExtremeDay(question, 'lowestDay'),
  bestDay: (question) => answerExtremeDay(question, 'bestDay'),
  worstDay: (question) => answerExtremeDay(question, 'worstDay'),
  comparison: answerComparison,
  daysOnTarget: answerDaysOnTarget,
  review: answerReview,
  streak: answerStreak,
  eatenFoods: answerEatenFoods,
  mealTotals: answerMealTotals,
  topSources: answerTopSources,
  foodFrequency: answerFoodFrequency,
  currentWeight: answerWeight,
  weightChange: answerWeight,
  goalDate: answerGoalDate,
  weightStall: answerWeightStall,
  bodyMassIndex: answerBodyMassIndex,
  expenditure: answerExpenditure,
  plannedWorkout: answerPlannedWorkout,
  lastWorkout: answerLastWorkout,
  liftRecord: answerLiftRecord,
  strength: answerStrength,
  foodNutrition: answerFoodNutrition,
  foodComparison: answerFoodComparison,
  foodFit: answerFoodFit,
  mealIdeas: answerMealIdeas,
  recipeIdeas: answerRecipeIdeas,
  richFoods: answerRichFoods,
  avoidFood: (question, catalog) => answerFoodFact(question, catalog, 'avoidFood'),
  allergy: (question, catalog) => answerFoodFact(question, catalog, 'allergy'),
  likeFood: (question, catalog) => answerFoodFact(question, catalog, 'likeFood'),
  vegetarian: (question) => answerDietFact(question, 'vegetarian'),
  vegan: (question) => answerDietFact(question, 'vegan'),
  forgetFood: answerForgetFood,
  forgetDiet: answerForgetDiet,
  forgetAll: answerForgetAll,
  listFacts: answerListFacts,
  recall: answerRecall,
};

/** Replies from `request` and `catalog` alone. It tries a correction of the open draft, then the intent, then a meal. */
export async function answerMessage(request: CoachRequest, catalog: CoachCatalog): Promise<Reply> {
  const { intent, profile, today } = request;
  if (intent !== null && isConcern(intent.kind)) return answerWithFixedReply(intent.kind);

  const correctionReply = await answerCorrection(request, catalog);
  if (correctionReply !== null) return correctionReply;
  if (intent === null) return (await answerMeal(request, catalog)) ?? createReply('notUnderstood');
  if (DEFICIT_TOPICS.includes(intent.kind) && findDeficitRestriction({ ...profile, today }) !== null)
    return createReply('noDeficit');

  const reply = hasFixedReply(intent.kind)
    ? answerWithFixedReply(intent.kind)
    : await ANSWERS[intent.kind]({ ...request, ...intent }, catalog);
  return intent.isPartial
    ? { ...reply, sentences: [...reply.sentences, createSentence('oneQuestionAtATime')] }
    : reply;
}
