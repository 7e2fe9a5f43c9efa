import { compact } from 'es-toolkit';

import type { CoachCatalog, Question } from './question';
import { roundAsShown } from './samples';
import { calculateRemainder } from '../../diary/dayBudget';
import { type Amount, createGramsAmount, getDefaultAmount } from '../../food/amount';
import type { Food } from '../../food/food';
import { calculateNutrients } from '../../food/nutrients';
import { MIN_COMPLETE_MATCH_QUALITY } from '../../food/search/findMatches';
import { createMealDraft } from '../../meals/createMealDraft';
import { sumDraftLines } from '../../meals/mealDraft';
import { parseFoodQuery } from '../../meals/parseFoodQuery';
import { resolveAmount } from '../../meals/resolveAmount';
import type { Targets } from '../../profile/targets';
import { createAvoidedFoodTest } from '../foodGroup';
import { selectNutrient } from '../metric';
import {
  asMetricAmount,
  asPeriod,
  asQuantity,
  asText,
  createReply,
  createSentence,
  type Reply,
  type ReplyValue,
} from '../reply';
import { splitComparedFoods, splitSubject } from '../subject';

const MAX_COMPARED_FOOD_COUNT = 4;
const PORTION_STEP_GRAMS = 5;
/** A smaller share of the asked portion is not worth offering. */
const MIN_PORTION_SHARE = 0.25;

export function calculateAskedRemainder(question: Question): Targets {
  const { day } = question.log;
  return day === null ? question.profile.targets : calculateRemainder(day);
}

/** Returns the best food that has every word of `name`. */
export async function findFood(
  name: string,
  { locale, log }: Question,
  catalog: CoachCatalog,
): Promise<Food | null> {
  const [match] = await catalog.matchFoods(name, { locale, limit: 1, personalFoods: log.personalFoods });
  return match !== undefined && match.quality >= MIN_COMPLETE_MATCH_QUALITY ? match.food : null;
}

/** Answers about the food and the amount in the question's subject, or says which of them is at fault. */
async function answerAboutPortion(
  question: Question,
  catalog: CoachCatalog,
  answer: (food: Food, amount: Amount) => Reply,
): Promise<Reply> {
  const { foodText, quantity } = parseFoodQuery(question.subject, question.locale);
  const food = await findFood(foodText, question, catalog);
  if (food === null) return createReply('unknownFood', { name: asText(foodText) });

  const amount = quantity === null ? getDefaultAmount(food.portions) : resolveAmount(food, quantity);
  return amount === null ? createReply('amountOutOfRange') : answer(food, amount);
}

function asPortion({ isLiquid }: Food, amount: Amount): ReplyValue {
  return { type: 'portion', amount, isLiquid };
}

/** Returns null unless the subject names several foods, and the catalogue has each exactly. */
async function answerMealNutrition(question: Question, catalog: CoachCatalog): Promise<Reply | null> {
  const { subject, locale, log } = question;
  if (splitSubject(subject, locale).length < 2) return null;
  const draft = await createMealDraft(subject, { ...question, catalog, personalFoods: log.personalFoods });
  if (draft === null || draft.lines.length < 2 || draft.unresolvedParts.length > 0) return null;

  const nutrient = selectNutrient(question.metric);
  if (draft.lines.some(({ food, isApproximate }) => isApproximate || food.per100[nutrient] === undefined))
    return null;
  const rows = draft.lines.map(({ food, amount }) => ({
    art: food.art,
    title: asText(food.name[locale]),
    value: asPortion(food, createGramsAmount(amount.grams)),
  }));
  const amount = asMetricAmount(nutrient, sumDraftLines(draft.lines)[nutrient] ?? 0);
  return { ...createReply('mealNutrition', { amount }), card: { type: 'list', rows } };
}

export async function answerFoodNutrition(question: Question, catalog: CoachCatalog): Promise<Reply> {
  const mealReply = await answerMealNutrition(question, catalog);
  if (mealReply !== null) return mealReply;

  return answerAboutPortion(question, catalog, (food, amount) => {
    const nutrient = selectNutrient(question.metric);
    const nutrients = calculateNutrients(food.per100, amount.grams);
    const value = nutrients[nutrient];
    const values = { name: asText(food.name[question.locale]), portion: asPortion(food, amount) };
    const reply =
      value === undefined
        ? createReply('unknownNutrient', values)
        : createReply('foodNutrition', { ...values, amount: asMetricAmount(nutrient, value) });
    return { ...reply, card: { type: 'nutrients', nutrients } };
  });
}

export function answerFoodFit(question: Question, catalog: CoachCatalog): Promise<Reply> {
  return answerAboutPortion(question, catalog, (food, amount) => {
    const kcal = Math.round(calculateNutrients(food.per100, amount.grams).kcal);
    const remainingKcal = Math.round(calculateAskedRemainder(question).kcal);
    const isFitting = kcal <= remainingKcal;
    const smallerAmount = isFitting ? null : findSmallerAmount(amount, remainingKcal / kcal);

    return {
      sentences: compact([
        createSentence(isFitting ? 'foodFits' : 'foodExceeds', {
          name: asText(food.name[question.locale]),
          portion: asPortion(food, amount),
          amount: asQuantity('kcal', kcal),
          difference: asQuantity('kcal', Math.abs(remainingKcal - kcal)),
          period: asPeriod(question.period),
        }),
        smallerAmount && createSentence('smallerPortion', { portion: asPortion(food, smallerAmount) }),
        createAvoidedFoodTest(question.log.facts)(food.name) && createSentence('avoidedFood'),
        question.log.facts.some(({ kind }) => kind === 'allergy') && createSentence('checkLabels'),
      ]),
      card: { type: 'ideas', foods: [{ food, amount: smallerAmount ?? amount }], recipeIds: [] },
    };
  });
}

function findSmallerAmount(amount: Amount, share: number): Amount | null {
  const grams = Math.floor((amount.grams * share) / PORTION_STEP_GRAMS) * PORTION_STEP_GRAMS;
  return share >= MIN_PORTION_SHARE && grams > 0 ? createGramsAmount(grams) : null;
}

/** Compares foods per 100 g. */
export async function answerFoodComparison(question: Question, catalog: CoachCatalog): Promise<Reply> {
  const { subject, locale } = question;
  const names = splitComparedFoods(subject, locale).slice(0, MAX_COMPARED_FOOD_COUNT);
  if (names.length < 2) return createReply('notUnderstood');

  const nutrient = selectNutrient(question.metric);
  const rows = [];
  for (const name of names) {
    const food = await findFood(parseFoodQuery(name, locale).foodText, question, catalog);
    if (food === null) return createReply('unknownFood', { name: asText(name) });
    const label = asText(food.name[locale]);
    const value = food.per100[nutrient];
    if (value === undefined) return createReply('unknownNutrient', { name: label });
    rows.push({ label, value });
  }

  const topRow = rows.reduce((top, row) => (row.value > top.value ? row : top));
  const bottomRow = rows.reduce((bottom, row) => (row.value < bottom.value ? row : bottom));
  const isEqual = roundAsShown(topRow.value, nutrient) === roundAsShown(bottomRow.value, nutrient);
  return {
    ...createReply(isEqual ? 'foodsEqual' : 'foodComparison', {
      name: topRow.label,
      amount: asMetricAmount(nutrient, topRow.value),
      otherName: bottomRow.label,
      otherAmount: asQuantity(nutrient, bottomRow.value),
    }),
    card: { type: 'shares', metric: nutrient, rows },
  };
}
