import { compact, mapValues, round } from 'es-toolkit';

import { type Assignment, hasLatinGramsUnit, type NutrientKind } from './assignment';
import { findColumnRatio, isProportional } from './compareColumns';
import { type LabelDetails, type ReadValue, SODIUM_MILLIGRAMS_PER_SALT_GRAM } from './labelReading';
import { listGramsOptions } from './readGrams';
import type { Candidate } from './resolveAssignment';
import type { Quantity } from './tokenizeBox';
import { isLegible } from './valueOption';

const MILLIGRAMS_PER_GRAM = 1000;
const MAX_FIBER_GRAMS = 100;
const MAX_SALT_GRAMS = 100;
/** 5 g of salt. Outside seasonings, more is usually a lost decimal point. */
const MAX_USUAL_SODIUM_MILLIGRAMS = 2000;

/** Returns the likeliest grams that `quantity` stands for, up to `maxGrams`. */
function readBoundedGrams(
  quantity: Quantity | undefined,
  maxGrams: number,
  assignment: Assignment,
): ReadValue | null {
  if (quantity === undefined) return null;
  const option = listGramsOptions(quantity, hasLatinGramsUnit(assignment)).find(
    ({ value }) => value <= maxGrams,
  );
  return option === undefined ? null : { value: option.value, isDoubtful: option.isDoubtful };
}

/** A table that names the unit beside "Sodium" gives whole milligrams, or fractions of a gram. */
function readSodium(sodium: Quantity): ReadValue {
  const { value, unit, digits } = sodium;
  const isGrams = unit === 'g' || (unit === null && digits.startsWith('0.'));
  return {
    value: isGrams ? value * MILLIGRAMS_PER_GRAM : value,
    isDoubtful: !isLegible(sodium),
  };
}

function readSaltAsSodium(salt: Quantity, assignment: Assignment): ReadValue | null {
  const saltGrams =
    salt.unit === 'mg'
      ? { value: salt.value / MILLIGRAMS_PER_GRAM, isDoubtful: !isLegible(salt) }
      : readBoundedGrams(salt, MAX_SALT_GRAMS, assignment);
  return saltGrams && { ...saltGrams, value: saltGrams.value * SODIUM_MILLIGRAMS_PER_SALT_GRAM };
}

function readSodiumMilligrams(assignment: Assignment): ReadValue | null {
  const { sodium, salt } = assignment;
  const milligrams = sodium ? readSodium(sodium) : salt && readSaltAsSodium(salt, assignment);
  if (!milligrams) return null;
  return {
    value: round(milligrams.value, 1),
    isDoubtful: milligrams.isDoubtful || milligrams.value > MAX_USUAL_SODIUM_MILLIGRAMS,
  };
}

function readAssignment(assignment: Assignment, carbsGrams = Infinity): LabelDetails {
  return {
    fiberGrams: readBoundedGrams(assignment.fiber, MAX_FIBER_GRAMS, assignment),
    sugarGrams: readBoundedGrams(assignment.sugar, carbsGrams, assignment),
    sodiumMilligrams: readSodiumMilligrams(assignment),
  };
}

/** Adds the details that another pairing of the same macros found, as on a US panel, whose values form no column. */
function completeAssignment({ assignment }: Candidate, alternatives: readonly Candidate[]): Assignment {
  const equivalents = alternatives
    .map((alternative) => alternative.assignment)
    .filter(({ fat, carbs }) => fat === assignment.fat && carbs === assignment.carbs);
  const findValue = (kind: NutrientKind): Quantity | undefined =>
    compact([assignment, ...equivalents].map((equivalent) => equivalent[kind]))[0];
  return {
    ...assignment,
    fiber: findValue('fiber'),
    sugar: findValue('sugar'),
    salt: findValue('salt'),
    sodium: findValue('sodium'),
  };
}

/** Labels round sodium as grams of salt, so columns are compared in that unit. */
function toGrams(name: keyof LabelDetails, detail: ReadValue | null): ReadValue | null {
  if (detail === null || name !== 'sodiumMilligrams') return detail;
  return { ...detail, value: detail.value / SODIUM_MILLIGRAMS_PER_SALT_GRAM };
}

/** Reads the fibre, sugar and sodium of `candidate`, and flags those that every other column contradicts. */
export function readDetails(
  candidate: Candidate,
  columns: readonly Candidate[],
  textCandidates: readonly Candidate[],
): LabelDetails {
  const assignment = completeAssignment(candidate, [...columns, ...textCandidates]);
  const otherColumns = columns.flatMap(({ assignment: otherAssignment, fields }) => {
    const ratio = findColumnRatio(candidate.fields, fields);
    if (ratio === undefined || otherAssignment.carbs === assignment.carbs) return [];
    return { ratio, details: readAssignment(otherAssignment, fields.carbsGrams?.value) };
  });
  return mapValues(readAssignment(assignment, candidate.fields.carbsGrams?.value), (detail, name) => {
    const agreements = otherColumns
      .filter(({ details }) => details[name] !== null)
      .map(({ details, ratio }) =>
        isProportional(toGrams(name, detail), toGrams(name, details[name]), ratio),
      );
    const isContradicted = agreements.length > 0 && !agreements.includes(true);
    return detail && { value: detail.value, isDoubtful: detail.isDoubtful || isContradicted };
  });
}
