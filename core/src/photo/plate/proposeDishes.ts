import { compact, difference, sortBy, uniq, uniqBy } from 'es-toolkit';

import { CLASS_FOOD_IDS } from './classFoods';
import { PLATE_CLASSES, type PlateClass } from './plateClasses';
import type { PlateRecognition, PlateRegion } from './plateContract';
import { findCorrection, type PlateCorrection, scaleCorrectedGrams } from './plateCorrection';
import { estimateGrams } from './portionEstimate';
import type { Food } from '../../food/food';
import type { FoodCatalog } from '../../food/foodCatalog';
import type { PersonalFood } from '../../food/search/personalFoods';
import type { LiveRecord } from '../../records/diaryRecord';

// The other likely classes come after this many dishes of the region's own class.
const LEADING_DISH_COUNT = 3;

/** What the app takes one region of the photo to be. */
export interface DishProposal {
  region: PlateRegion;
  food: Food;
  grams: number;
  /** The foods that the user can switch between, `food` among them. */
  choices: Food[];
  /** Null when the photo had no plate to measure against. */
  measuredAreaSquareCm: number | null;
  /** The earlier correction that named and sized this dish. */
  correctionId: string | null;
}

export interface PlateProposal {
  dishes: DishProposal[];
  /** Foods that the photo may also show, for adding what was missed. */
  suggestedFoods: Food[];
  hasPlateScale: boolean;
}

export interface ProposalContext {
  catalog: Pick<FoodCatalog, 'getFoods'>;
  personalFoods: readonly PersonalFood[];
  corrections: readonly LiveRecord<PlateCorrection>[];
}

/** Turns recognized regions into foods and weights, following this user's corrections and history. */
export async function proposeDishes(
  { regions, suggestedClasses, hasPlateScale }: PlateRecognition,
  { catalog, personalFoods, corrections }: ProposalContext,
): Promise<PlateProposal> {
  const matches = regions.map((region) => ({
    region,
    correction: findCorrection(corrections, region.embedding),
  }));
  const classes = [
    ...suggestedClasses,
    ...regions.flatMap((region) => [region.plateClass, ...region.alternativeClasses]),
  ];
  const catalogFoods = await catalog.getFoods(
    uniq([
      ...classes.flatMap((plateClass) => CLASS_FOOD_IDS[plateClass]),
      ...matches.flatMap(({ correction }) => correction?.data.foodId ?? []),
    ]),
  );
  const foodsById = new Map(
    [...personalFoods.map(({ food }) => food), ...catalogFoods].map((food) => [food.id, food]),
  );
  const useCounts = new Map(personalFoods.map(({ food, useCount }) => [food.id, useCount]));

  function sortByHistory(foods: Food[]): Food[] {
    return sortBy(foods, [(food) => -(useCounts.get(food.id) ?? 0)]);
  }

  function listClassFoods(plateClass: PlateClass): Food[] {
    return sortByHistory(compact(CLASS_FOOD_IDS[plateClass].map((id) => foodsById.get(id))));
  }

  function getUsualFood(plateClass: PlateClass): Food {
    const [food] = listClassFoods(plateClass);
    if (food === undefined) throw new Error(`The catalogue has no food for the plate class "${plateClass}"`);
    return food;
  }

  function proposeFromModel(region: PlateRegion): DishProposal {
    const classFoods = listClassFoods(region.plateClass);
    const choices = [
      ...classFoods.slice(0, LEADING_DISH_COUNT),
      ...region.alternativeClasses.map(getUsualFood),
      ...classFoods.slice(LEADING_DISH_COUNT),
    ];
    return {
      region,
      food: getUsualFood(region.plateClass),
      grams: estimateGrams(region.plateClass, region.areaSquareCm, hasPlateScale),
      choices: sortByHistory(uniq(choices)),
      measuredAreaSquareCm: hasPlateScale ? region.standardAreaSquareCm : null,
      correctionId: null,
    };
  }

  const dishes = matches.map(({ region, correction }) => {
    const proposal = proposeFromModel(region);
    // The user may have deleted the corrected food since.
    const correctedFood = correction && foodsById.get(correction.data.foodId);
    return correction && correctedFood ? applyCorrection(proposal, correction, correctedFood) : proposal;
  });
  const unlistedClasses = difference(
    suggestedClasses,
    regions.map((region) => region.plateClass),
  );
  const suggestedFoods = uniq(unlistedClasses.map(getUsualFood));
  return { dishes, suggestedFoods, hasPlateScale };
}

/**
 * Estimates the weight of a region again, for a food that the user chose: a heap of leaves and a
 * heap of rice cover the same area. Returns null for a corrected dish, and for a food of no class.
 */
export function estimateChoiceGrams(
  { region, measuredAreaSquareCm, correctionId }: DishProposal,
  food: Food,
): number | null {
  const foodClass = [region.plateClass, ...region.alternativeClasses, ...PLATE_CLASSES].find((plateClass) =>
    CLASS_FOOD_IDS[plateClass].includes(food.id),
  );
  if (foodClass === undefined || correctionId !== null) return null;
  return estimateGrams(foodClass, region.areaSquareCm, measuredAreaSquareCm !== null);
}

function applyCorrection(
  proposal: DishProposal,
  correction: LiveRecord<PlateCorrection>,
  food: Food,
): DishProposal {
  return {
    ...proposal,
    food,
    grams: scaleCorrectedGrams(correction.data, proposal.measuredAreaSquareCm),
    choices: uniqBy([food, ...proposal.choices], ({ id }) => id),
    correctionId: correction.id,
  };
}
