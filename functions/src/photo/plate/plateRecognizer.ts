import { createEmbedding } from '@dayring/core/photo/plate/embedding';
import type { PlateClass } from '@dayring/core/photo/plate/plateClasses';
import type { PlateRecognition, PlateRegion } from '@dayring/core/photo/plate/plateContract';
import { meanBy, uniq } from 'es-toolkit';

import { type FoodView, segmentCloseUp } from './closeUp';
import { removeFalseDrinks } from './falseDrinks';
import { averageVectors, findPin, rankClasses, rankClassesOverRegions } from './foodRegions';
import { measurePhotoScale, type PhotoScale } from './photoScale';
import { loadPlateModel, PLATE_MODEL_VERSION, type PlateCell, type PlateModel } from './plateModel';
import { findRegionsOnPlate, measurePlateSurface } from './plateSurface';
import { decodePhoto } from '../imageGuard';

const DECODED_SIDE_PIXELS = 768;
const ALTERNATIVE_CLASS_COUNT = 4;
const MIN_ALTERNATIVE_PROBABILITY_RATIO = 0.03;
const SUGGESTED_CLASS_COUNT = 10;
const MIN_FOOD_SCENE_PROBABILITY = 0.06;
// A rim around clear food is evidence of a meal in itself. The frame of a label can pass for a rim.
const MIN_FOOD_SCENE_PROBABILITY_ON_PLATE = 0.02;
const MIN_CLEAR_FOOD_PROBABILITY = 0.75;

const NO_FOOD: PlateRecognition = { regions: [], suggestedClasses: [], hasPlateScale: false };

export type PlateRecognizer = (photoBytes: Buffer) => Promise<PlateRecognition>;

export async function loadPlateRecognizer(modelDirectory: string): Promise<PlateRecognizer> {
  const model = await loadPlateModel(modelDirectory);
  return (photoBytes) => recognizePlate(model, photoBytes);
}

async function recognizePlate(model: PlateModel, photoBytes: Buffer): Promise<PlateRecognition> {
  const photo = await decodePhoto(photoBytes, DECODED_SIDE_PIXELS);
  const { cells, foodSceneProbability } = await model.segmentPhoto(photo);
  const surface = await measurePlateSurface(photo, cells);
  const wholePhoto: FoodView = {
    regions: findRegionsOnPlate(surface, cells),
    cellAreaShare: 1 / cells.length,
  };
  const [largestClass] = listSuggestedClasses(wholePhoto.regions);
  if (largestClass === undefined) return NO_FOOD;

  const foodCells = wholePhoto.regions.flat();
  const scale = await measurePhotoScale(photo, surface.color, {
    points: foodCells,
    areaShare: foodCells.length * wholePhoto.cellAreaShare,
    largestClass,
  });
  const { rim } = scale;
  const hasPlateScale = rim !== null;
  const isClearFood =
    meanBy(foodCells, (cell) => 1 - cell.backgroundProbability) >= MIN_CLEAR_FOOD_PROBABILITY;
  const minProbability =
    hasPlateScale && isClearFood ? MIN_FOOD_SCENE_PROBABILITY_ON_PLATE : MIN_FOOD_SCENE_PROBABILITY;
  if (foodSceneProbability < minProbability) return NO_FOOD;

  const closeUp = hasPlateScale ? await segmentCloseUp(model, photo, surface, foodCells, rim) : null;
  const view = closeUp ?? wholePhoto;
  const regions = hasPlateScale ? removeFalseDrinks(view.regions, rim, view.cellAreaShare) : view.regions;
  return {
    regions: regions.map((region) => describeRegion(region, view.cellAreaShare, scale)),
    suggestedClasses: listSuggestedClasses(regions),
    hasPlateScale,
  };
}

/** Returns the class of the largest region, then the likeliest classes over all the food. */
function listSuggestedClasses(regions: readonly PlateCell[][]): PlateClass[] {
  const [largestRegion] = regions;
  if (largestRegion === undefined) return [];
  return uniq([...rankClasses(largestRegion).slice(0, 1), ...rankClassesOverRegions(regions)]).slice(
    0,
    SUGGESTED_CLASS_COUNT,
  );
}

function describeRegion(
  cells: readonly PlateCell[],
  cellAreaShare: number,
  { photoAreaSquareCm, sizeFactor }: PhotoScale,
): PlateRegion {
  const [plateClass = 'otherFood', ...otherClasses] = rankClasses(cells, MIN_ALTERNATIVE_PROBABILITY_RATIO);
  const areaShare = cells.length * cellAreaShare;
  return {
    plateClass,
    alternativeClasses: otherClasses.slice(0, ALTERNATIVE_CLASS_COUNT),
    areaShare,
    areaSquareCm: areaShare * photoAreaSquareCm * sizeFactor,
    standardAreaSquareCm: areaShare * photoAreaSquareCm,
    pin: findPin(cells),
    embedding: createEmbedding(PLATE_MODEL_VERSION, averageVectors(cells.map((cell) => cell.embedding))),
  };
}
