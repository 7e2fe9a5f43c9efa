import { compact, memoize, orderBy, uniqBy } from 'es-toolkit';

import { calculateAskedRemainder } from './foodAnswers';
import { loadIdeaSources, STAPLE_FOOD_IDS } from './ideaSources';
import type { CoachCatalog, Question } from './question';
import { getDefaultSlot, type MealSlot } from '../../diary/mealSlot';
import { type Amount, getDefaultAmount } from '../../food/amount';
import { isAllowedInDiet } from '../../food/diet';
import type { Food } from '../../food/food';
import { calculateNutrients, type Nutrients } from '../../food/nutrients';
import type { LocalizedText } from '../../language/locale';
import type { Targets } from '../../profile/targets';
import { pickRecipes } from '../../recipes/pickRecipes';
import type { Recipe } from '../../recipes/recipe';
import { resolveDiet } from '../fact';
import {
  createAvoidedFoodTest,
  createFoodNameTest,
  createLikedFoodTest,
  type FoodNameTest,
} from '../foodGroup';
import { selectNutrient } from '../metric';
import {
  asMetricAmount,
  asPeriod,
  asQuantity,
  asText,
  createReply,
  createSentence,
  type Reply,
  type Sentence,
} from '../reply';

const FOOD_IDEA_COUNT = 2;
const RECIPE_IDEA_COUNT = 2;
const LONG_LIST_COUNT = 4;
/** With less than this left, the coach still offers foods of this size: nobody is told not to eat. */
const LIGHT_FOOD_KCAL = 100;
/** A liked ingredient moves a recipe up only among this many that fit best. */
const RECIPE_SHORTLIST_COUNT = 15;

interface FoodIdea {
  food: Food;
  amount: Amount;
  nutrients: Nutrients;
}

function getAskedSlot({ slot, minuteOfDay }: Question): MealSlot {
  return slot ?? getDefaultSlot(minuteOfDay);
}

/** Returns what is left of the day, or less when the question sets a limit. */
function calculateIdeaBudget(question: Question): Targets {
  const remainder = calculateAskedRemainder(question);
  return { ...remainder, kcal: Math.min(remainder.kcal, question.maxKcal ?? Infinity) };
}

/** Lists a usual portion of each staple that the eating style and the remembered facts allow. */
async function listAllowedStaples({ profile, log }: Question, catalog: CoachCatalog): Promise<FoodIdea[]> {
  const diet = resolveDiet(profile.diet, log.facts);
  const isAvoided = createAvoidedFoodTest(log.facts);
  const { staples } = await loadIdeaSources(catalog);
  return staples
    .filter((food) => isAllowedInDiet(food.diet ?? 'omni', diet) && !isAvoided(food.name))
    .map((food) => {
      const amount = getDefaultAmount(food.portions);
      return { food, amount, nutrients: calculateNutrients(food.per100, amount.grams) };
    });
}

/** Ranks the staples that fit: liked ones first, then those that the user logs, then by protein. */
async function rankFoods(question: Question, catalog: CoachCatalog): Promise<FoodIdea[]> {
  const { log } = question;
  const maxKcal = Math.max(calculateIdeaBudget(question).kcal, LIGHT_FOOD_KCAL);
  const isLiked = createLikedFoodTest(log.facts);
  const usualFoodIds = new Set(log.personalFoods.map(({ food }) => food.id));

  const ideas = (await listAllowedStaples(question, catalog)).filter(
    ({ food, nutrients }) =>
      STAPLE_FOOD_IDS[getAskedSlot(question)].includes(food.id) && nutrients.kcal <= maxKcal,
  );
  const rankedIdeas = orderBy(
    ideas,
    [
      ({ food }) => isLiked(food.name),
      ({ food }) => usualFoodIds.has(food.id),
      ({ nutrients }) => nutrients.proteinGrams,
    ],
    ['desc'],
  );
  return uniqBy(rankedIdeas, ({ food }) => food.art);
}

/** Ranks the recipes that fit and have `ingredient`, which may be empty. */
async function rankRecipes(question: Question, catalog: CoachCatalog, ingredient: string): Promise<Recipe[]> {
  const { profile, log } = question;
  const { recipes, namesByRecipe } = await loadIdeaSources(catalog);
  const createRecipeTest = (testName: FoodNameTest): ((recipe: Recipe) => boolean) => {
    // Recipes share most of their ingredients.
    const testOnce = memoize(testName);
    return (recipe) => namesByRecipe.get(recipe)?.some((name) => testOnce(name)) ?? false;
  };
  const isAvoided = createRecipeTest(createAvoidedFoodTest(log.facts));
  const isLiked = createRecipeTest(createLikedFoodTest(log.facts));
  const hasIngredient = createRecipeTest(createFoodNameTest(ingredient));

  const slot = ingredient === '' ? getAskedSlot(question) : question.slot;
  const filter = { query: '', diet: resolveDiet(profile.diet, log.facts), slot, mustFitRemainder: true };
  const shortlist = pickRecipes(recipes, filter, calculateIdeaBudget(question))
    .filter((recipe) => hasIngredient(recipe) && !isAvoided(recipe))
    .slice(0, RECIPE_SHORTLIST_COUNT);
  return orderBy(shortlist, [isLiked], ['desc']);
}

function createIdeasReply(
  { log: { facts } }: Question,
  introduction: Sentence,
  foods: readonly FoodIdea[],
  recipes: readonly Recipe[],
): Reply {
  if (foods.length + recipes.length === 0) return createReply('noIdeas');
  return {
    sentences: compact([
      introduction,
      facts.some(({ kind }) => kind !== 'likeFood') && createSentence('factsApplied'),
      facts.some(({ kind }) => kind === 'allergy') && createSentence('checkLabels'),
    ]),
    card: {
      type: 'ideas',
      foods: foods.map(({ food, amount }) => ({ food, amount })),
      recipeIds: recipes.map(({ id }) => id),
    },
  };
}

/** Names the first idea, because only this sentence is spoken. */
function describeRemainder(question: Question, ideaName: LocalizedText | undefined): Sentence {
  const { kcal, proteinGrams } = calculateAskedRemainder(question);
  if (kcal < LIGHT_FOOD_KCAL) return createSentence('lightIdeas');
  return createSentence('mealIdeas', {
    name: asText(ideaName?.[question.locale] ?? ''),
    amount: asQuantity('kcal', kcal),
    protein: asMetricAmount('proteinGrams', Math.max(0, proteinGrams)),
    period: asPeriod(question.period),
  });
}

export async function answerMealIdeas(question: Question, catalog: CoachCatalog): Promise<Reply> {
  const foods = await rankFoods(question, catalog);
  const recipes = await rankRecipes(question, catalog, '');
  return createIdeasReply(
    question,
    describeRemainder(question, foods[0]?.food.name ?? recipes[0]?.title),
    foods.slice(0, FOOD_IDEA_COUNT),
    recipes.slice(0, RECIPE_IDEA_COUNT),
  );
}

export async function answerRecipeIdeas(question: Question, catalog: CoachCatalog): Promise<Reply> {
  const recipes = await rankRecipes(question, catalog, question.subject);
  return createIdeasReply(
    question,
    describeRemainder(question, recipes[0]?.title),
    [],
    recipes.slice(0, LONG_LIST_COUNT),
  );
}

export async function answerRichFoods(question: Question, catalog: CoachCatalog): Promise<Reply> {
  const nutrient = selectNutrient(question.metric);
  const getAmount = ({ nutrients }: FoodIdea): number => nutrients[nutrient] ?? 0;
  const { slot } = question;
  const staples = (await listAllowedStaples(question, catalog)).filter(
    ({ food }) => slot === null || STAPLE_FOOD_IDS[slot].includes(food.id),
  );
  const foods = orderBy(staples, [getAmount], ['desc']).slice(0, LONG_LIST_COUNT);
  const [topIdea] = foods;
  if (topIdea === undefined) return createReply('noIdeas');

  const introduction = createSentence('richFoods', {
    name: asText(topIdea.food.name[question.locale]),
    amount: asMetricAmount(nutrient, getAmount(topIdea)),
  });
  return createIdeasReply(question, introduction, foods, []);
}
