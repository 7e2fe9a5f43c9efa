import { compact, mapValues, minBy, sum, sumBy } from 'es-toolkit';

import { type Assignment, hasLatinGramsUnit } from './assignment';
import { calculateEnergyDeviation, isEnergyConsistent } from './energyCheck';
import type { LabelFieldName, LabelFields } from './labelReading';
import { listEnergyOptions } from './readEnergy';
import { listGramsOptions } from './readGrams';
import type { Quantity } from './tokenizeBox';
import type { ValueOption } from './valueOption';
import { MACRO_NAMES, type Nutrients } from '../../food/nutrients';

/** An assignment with its most plausible values. The lower its `cost`, the better it explains the label. */
export interface Candidate {
  assignment: Assignment;
  /** The printed numbers behind `fields`. */
  quantities: Quantity[];
  fields: LabelFields;
  cost: number;
}

type Interpretation = Record<LabelFieldName, ValueOption | null>;

const EMPTY_INTERPRETATION: Interpretation = {
  kcal: null,
  proteinGrams: null,
  fatGrams: null,
  carbsGrams: null,
};
const MISSING_FIELD_COST = 4;
/** Less than a missing field, because alcohol and polyols break the energy check of a correct reading. */
const MAX_ENERGY_MISMATCH_COST = 3;
const EXCESS_MASS_COST = 2;
const SHIFTED_COLUMN_COST = 1.5;
const MAX_PLAUSIBLE_MACRO_GRAMS = 105;
/** Prefers values that stand together over those from a claim or from the ingredients. */
const COST_PER_LINE_OF_SPREAD = 0.02;

function toNutrients(interpretation: Interpretation, fiberGrams: number | undefined): Nutrients {
  return { ...mapValues(interpretation, (option) => option?.value ?? 0), fiberGrams };
}

function isComplete(interpretation: Interpretation): boolean {
  return !Object.values(interpretation).includes(null);
}

function calculateCost(interpretation: Interpretation, fiberGrams: number | undefined): number {
  const nutrients = toNutrients(interpretation, fiberGrams);
  const isMassExcessive =
    sumBy(MACRO_NAMES, (name) => nutrients[name]) > MAX_PLAUSIBLE_MACRO_GRAMS &&
    !isEnergyConsistent(nutrients);
  return sum([
    sumBy(Object.values(interpretation), (option) => option?.cost ?? MISSING_FIELD_COST),
    isComplete(interpretation) ? Math.min(calculateEnergyDeviation(nutrients), MAX_ENERGY_MISMATCH_COST) : 0,
    isMassExcessive ? EXCESS_MASS_COST : 0,
  ]);
}

function calculateSpreadInLines(quantities: readonly Quantity[]): number {
  const top = Math.min(...quantities.map((quantity) => quantity.y));
  return Math.max(0, ...quantities.map((quantity) => (quantity.y - top) / quantity.height));
}

function listInterpretations(optionsByField: Record<LabelFieldName, ValueOption[]>): Interpretation[] {
  return Object.entries(optionsByField)
    .filter(([, options]) => options.length > 0)
    .reduce(
      (interpretations, [name, options]) =>
        interpretations.flatMap((partial) => options.map((option) => ({ ...partial, [name]: option }))),
      [EMPTY_INTERPRETATION],
    );
}

/** Chooses the interpretation of each number under which the energy best agrees with the macros. */
export function resolveAssignment(assignment: Assignment, allQuantities: readonly Quantity[]): Candidate {
  const { energy, protein, fat, carbs, fiber } = assignment;
  const isUnitExpected = hasLatinGramsUnit(assignment);
  const listOptions = (quantity: Quantity | undefined): ValueOption[] =>
    quantity ? listGramsOptions(quantity, isUnitExpected) : [];
  const fiberGrams = listOptions(fiber)[0]?.value;
  const interpretations = listInterpretations({
    kcal: energy ? listEnergyOptions(energy, allQuantities) : [],
    proteinGrams: listOptions(protein),
    fatGrams: listOptions(fat),
    carbsGrams: listOptions(carbs),
  });
  const best =
    minBy(interpretations, (interpretation) => calculateCost(interpretation, fiberGrams)) ??
    EMPTY_INTERPRETATION;

  const hasPassedEnergyCheck = isComplete(best) && isEnergyConsistent(toNutrients(best, fiberGrams));
  const quantities = compact([energy, protein, fat, carbs]);
  return {
    assignment,
    quantities,
    fields: mapValues(
      best,
      (option) => option && { value: option.value, isDoubtful: option.isDoubtful || !hasPassedEnergyCheck },
    ),
    cost: calculateCost(best, fiberGrams) + COST_PER_LINE_OF_SPREAD * calculateSpreadInLines(quantities),
  };
}

/** Resolves a column by its nearest rows, unless a shifted alignment explains it much better. */
export function resolveColumn(
  [nearestAssignment = {}, ...shiftedAssignments]: readonly Assignment[],
  allQuantities: readonly Quantity[],
): Candidate {
  const nearest = resolveAssignment(nearestAssignment, allQuantities);
  const shifted = minBy(
    shiftedAssignments.map((assignment) => resolveAssignment(assignment, allQuantities)),
    (candidate) => candidate.cost,
  );
  if (
    shifted === undefined ||
    shifted.cost + SHIFTED_COLUMN_COST >= Math.min(nearest.cost, MAX_ENERGY_MISMATCH_COST)
  )
    return nearest;
  return {
    ...shifted,
    fields: mapValues(
      shifted.fields,
      (field, name) =>
        field && { ...field, isDoubtful: field.isDoubtful || field.value !== nearest.fields[name]?.value },
    ),
  };
}
