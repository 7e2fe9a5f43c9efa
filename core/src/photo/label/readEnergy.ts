import { minBy, round } from 'es-toolkit';

import { getHorizontalGap, getLineDistance } from './bounds';
import { hasEnergyUnit, type Quantity } from './tokenizeBox';
import { isLegible, type ValueOption } from './valueOption';
import { KILOJOULES_PER_KCAL } from '../../food/nutrients';

/** Makers calculate kJ and kcal separately from rounded factors, so the two differ a little. */
const TWIN_TOLERANCE_RATIO = 0.025;
const TWIN_TOLERANCE_KCAL = 1;
const MAX_TWIN_SPACING_IN_LINES = 2.2;
const MAX_SAME_CELL_DISTANCE_IN_LINES = 1.5;
const MISREAD_UNIT_COST = 2;
const CONVERSION_COST = 0.3;

function convertToKcal(kilojoules: number): number {
  return round(kilojoules / KILOJOULES_PER_KCAL, 1);
}

function isSameEnergy(kcal: Quantity, kilojoules: Quantity): boolean {
  return (
    (kcal.unit ?? 'kcal') === 'kcal' &&
    (kilojoules.unit ?? 'kj') === 'kj' &&
    kilojoules.value > kcal.value &&
    Math.abs(convertToKcal(kilojoules.value) - kcal.value) <=
      TWIN_TOLERANCE_KCAL + TWIN_TOLERANCE_RATIO * kcal.value
  );
}

/** Returns the numbers that touch `energy`, and those with an energy unit on its own or the next line. */
function findNeighbors(energy: Quantity, quantities: readonly Quantity[]): Quantity[] {
  return quantities.filter(
    (other) =>
      other !== energy &&
      Math.abs(other.y - energy.y) < MAX_TWIN_SPACING_IN_LINES * energy.height &&
      (getHorizontalGap(energy, other) < energy.height || (hasEnergyUnit(energy) && hasEnergyUnit(other))),
  );
}

/** Finds the number near `energy` that states the same energy in the other unit. */
export function findPairedEnergy(energy: Quantity, quantities: readonly Quantity[]): Quantity | undefined {
  const candidates = findNeighbors(energy, quantities).filter(
    (other) => isSameEnergy(energy, other) || isSameEnergy(other, energy),
  );
  return minBy(candidates, (candidate) => getLineDistance(energy, candidate));
}

function listUnitOptions(energy: Quantity): ValueOption[] {
  return [
    { value: energy.value, isUnitMisread: energy.unit === 'kj' },
    { value: convertToKcal(energy.value), isUnitMisread: energy.unit === 'kcal' },
  ].map(({ value, isUnitMisread }) => ({
    value,
    cost: isUnitMisread ? MISREAD_UNIT_COST : 0,
    isDoubtful: isUnitMisread || !isLegible(energy),
  }));
}

/** Lists the kcal that `energy` may stand for. The macros decide between them. */
export function listEnergyOptions(energy: Quantity, quantities: readonly Quantity[]): ValueOption[] {
  const pairedEnergy = findPairedEnergy(energy, quantities);
  if (pairedEnergy !== undefined)
    return [{ value: Math.min(energy.value, pairedEnergy.value), cost: 0, isDoubtful: false }];

  const conflictingEnergy = minBy(
    findNeighbors(energy, quantities).filter(
      (other) =>
        hasEnergyUnit(other) &&
        other.unit !== energy.unit &&
        getLineDistance(energy, other) < MAX_SAME_CELL_DISTANCE_IN_LINES,
    ),
    (other) => getLineDistance(energy, other),
  );
  if (conflictingEnergy === undefined) return listUnitOptions(energy);
  return [energy, conflictingEnergy].flatMap((quantity) =>
    listUnitOptions(quantity).map(({ value, cost }) => ({
      value,
      cost: cost + (quantity.unit === 'kcal' ? 0 : CONVERSION_COST),
      isDoubtful: true,
    })),
  );
}
