import { isDrinkClass } from '@dayring/core/photo/plate/plateClasses';
import { partition, sumBy } from 'es-toolkit';

import { rankClasses } from './foodRegions';
import type { PlateCell } from './plateModel';
import { calculateOutlineArea, isInsideOutline, type Outline } from './plateOutline';

/** A fuller vessel is a bowl or a cup, which can hold milk beside solid food. */
const MAX_PLATE_FILL_SHARE = 0.4;

/**
 * Removes the drinks that lie on a plate beside a larger solid food. They are smooth peel or glaze,
 * and each would count as a whole glass. `rim` and `cellAreaShare` are shares of the photo.
 */
export function removeFalseDrinks(
  regions: PlateCell[][],
  rim: Outline,
  cellAreaShare: number,
): PlateCell[][] {
  const regionsOnPlate = regions.filter(
    (region) => region.filter((cell) => isInsideOutline(rim, cell)).length > region.length / 2,
  );
  const fillShare = (countCells(regionsOnPlate) * cellAreaShare) / calculateOutlineArea(rim);
  if (fillShare > MAX_PLATE_FILL_SHARE) return regions;

  const [drinks, solids] = partition(regionsOnPlate, (region) =>
    rankClasses(region).slice(0, 1).some(isDrinkClass),
  );
  return regions.filter((region) => !drinks.includes(region) || region.length > countCells(solids));
}

function countCells(regions: readonly PlateCell[][]): number {
  return sumBy(regions, (region) => region.length);
}
