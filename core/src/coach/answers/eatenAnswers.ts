import { compact, lowerFirst, maxBy, orderBy, sumBy, uniq } from 'es-toolkit';

import { describeDataGaps } from './periodAnswers';
import type { Question } from './question';
import { MEAL_SLOTS } from '../../diary/mealSlot';
import type { EatenFood } from '../coachLog';
import { mergeEatenFoods } from '../eatenFoods';
import { createFoodNameTest } from '../foodGroup';
import { type NutrientMetric, selectNutrient } from '../metric';
import {
  asDayPeriod,
  asMetricAmount,
  asPeriod,
  asQuantity,
  asText,
  createReply,
  createSentence,
  type Reply,
  type ReplyCard,
  type ReplyValue,
} from '../reply';

const MAX_LISTED_FOOD_COUNT = 12;
const MAX_NAMED_FOOD_COUNT = 3;
const MAX_RANKED_FOOD_COUNT = 5;

function sumNutrient(foods: readonly EatenFood[], nutrient: NutrientMetric): number {
  return sumBy(foods, ({ nutrients }) => nutrients[nutrient] ?? 0);
}

/** Lists the foods of the question's slot, or of all slots, each food once. */
function listAskedFoods({ log, slot, locale }: Question): EatenFood[] {
  const foods = log.eatenFoods.filter((food) => slot === null || food.slot === slot);
  return mergeEatenFoods(foods, ({ name }) => name[locale]);
}

/** Turns "Chicken breast, cooked" into "chicken breast". A name with more capitals, such as "Big Mac", keeps them. */
function toCommonNoun(name: string): string {
  const [shortName = name] = name.split(', ');
  return lowerFirst(shortName) === shortName.toLowerCase() ? lowerFirst(shortName) : shortName;
}

/** Names the first few of `foods` for a sentence. */
function asFoodNames({ locale }: Question, foods: readonly EatenFood[]): ReplyValue {
  const names = uniq(foods.map(({ name }) => toCommonNoun(name[locale])));
  return {
    type: 'names',
    names: names.slice(0, MAX_NAMED_FOOD_COUNT),
    hasMore: names.length > MAX_NAMED_FOOD_COUNT,
  };
}

function createFoodCard(
  { locale }: Question,
  foods: readonly EatenFood[],
  getValue: (food: EatenFood) => ReplyValue,
): ReplyCard {
  return {
    type: 'list',
    rows: foods.map((food) => ({ art: food.art, title: asText(food.name[locale]), value: getValue(food) })),
  };
}

function createNoFoodReply({ slot, period }: Question): Reply {
  return slot === null
    ? createReply('nothingLogged', { period: asPeriod(period) })
    : createReply('emptySlot', { slot: { type: 'slot', slot }, period: asPeriod(period) });
}

export function answerEatenFoods(question: Question): Reply {
  const { slot, period } = question;
  const foods = listAskedFoods(question);
  if (foods.length === 0) return createNoFoodReply(question);

  const isShortened = foods.length > MAX_LISTED_FOOD_COUNT;
  const largestFoods = orderBy(foods, [({ nutrients }) => nutrients.kcal], ['desc']);
  const listedFoods = isShortened ? largestFoods.slice(0, MAX_LISTED_FOOD_COUNT) : foods;
  const values = {
    names: asFoodNames(question, largestFoods),
    amount: asQuantity('kcal', sumNutrient(foods, 'kcal')),
    period: asPeriod(period),
  };
  return {
    sentences: compact([
      slot === null
        ? createSentence('eatenFoods', values)
        : createSentence('eatenInSlot', { ...values, slot: { type: 'slot', slot } }),
      isShortened && createSentence('largestShown'),
    ]),
    card: createFoodCard(question, listedFoods, ({ nutrients }) => asQuantity('kcal', nutrients.kcal)),
  };
}

/** Gives a nutrient by meal. Over several days, each meal is averaged over the days that have it. */
export function answerMealTotals(question: Question): Reply {
  const { log, period } = question;
  const nutrient = selectNutrient(question.metric);
  const meals = MEAL_SLOTS.flatMap((slot) => {
    const foods = log.eatenFoods.filter((food) => food.slot === slot);
    const dayCount = uniq(foods.flatMap(({ dates }) => dates)).length;
    return dayCount === 0 ? [] : [{ slot, value: sumNutrient(foods, nutrient) / dayCount }];
  });
  const meal =
    question.slot === null
      ? maxBy(meals, ({ value }) => value)
      : meals.find(({ slot }) => slot === question.slot);
  if (meal === undefined) return createNoFoodReply(question);

  const slotKey = period.name === 'day' ? 'slotAmount' : 'slotAverage';
  return {
    ...createReply(question.slot === null ? 'largestMeal' : slotKey, {
      slot: { type: 'slot', slot: meal.slot },
      amount: asMetricAmount(nutrient, meal.value),
      period: asPeriod(period),
    }),
    card: {
      type: 'shares',
      metric: nutrient,
      rows: meals.map(({ slot, value }) => ({ label: { type: 'slot', slot }, value })),
    },
  };
}

export function answerTopSources(question: Question): Reply {
  const nutrient = selectNutrient(question.metric);
  const getAmount = ({ nutrients }: EatenFood): number => nutrients[nutrient] ?? 0;
  const foods = orderBy(listAskedFoods(question), [getAmount], ['desc']).filter(
    (food) => getAmount(food) > 0,
  );
  const [topFood] = foods;
  if (topFood === undefined) return createNoFoodReply(question);

  return {
    sentences: compact([
      createSentence('topSource', {
        name: asText(topFood.name[question.locale]),
        amount: asMetricAmount(nutrient, getAmount(topFood)),
        share: asQuantity('percent', (100 * getAmount(topFood)) / sumNutrient(foods, nutrient)),
        period: asPeriod(question.period),
      }),
      describeDataGaps(nutrient),
    ]),
    card: createFoodCard(question, foods.slice(0, MAX_RANKED_FOOD_COUNT), (food) =>
      asQuantity(nutrient, getAmount(food)),
    ),
  };
}

/** Counts the entries of the food that the subject names, or ranks all foods without a subject. */
export function answerFoodFrequency(question: Question): Reply {
  const { subject, locale } = question;
  const period = asPeriod(question.period);
  const isAskedFood = createFoodNameTest(subject);
  const foods = orderBy(
    listAskedFoods(question).filter(({ name }) => isAskedFood(name)),
    [({ dates }) => dates.length],
    ['desc'],
  );
  const dates = foods.flatMap((food) => food.dates).sort();
  const [topFood] = foods;
  const lastDate = dates.at(-1);
  if (topFood === undefined || lastDate === undefined) {
    return subject === ''
      ? createNoFoodReply(question)
      : createReply('foodNotEaten', { name: asText(subject), period });
  }

  const card = createFoodCard(question, foods.slice(0, MAX_RANKED_FOOD_COUNT), (food) =>
    asQuantity('times', food.dates.length),
  );
  if (subject === '')
    return { ...createReply('mostFrequentFood', { name: asText(topFood.name[locale]), period }), card };

  const nutrient = selectNutrient(question.metric);
  const values = {
    names: asFoodNames(question, foods),
    times: asQuantity('times', dates.length),
    amount: asMetricAmount(nutrient, sumNutrient(foods, nutrient)),
    day: asDayPeriod(lastDate),
    period,
  };
  const keys =
    question.metric === null ? (['foodFrequency', 'foodTotal'] as const) : (['foodAmount'] as const);
  return { sentences: keys.map((key) => createSentence(key, values)), card };
}
