import type { Quantity, Token } from './tokenizeBox';
import type { TermKind } from './vocabulary';

/** The nutrients that take part in the energy check. */
export const CHECKED_KINDS = ['energy', 'protein', 'fat', 'carbs', 'fiber'] as const;
export const UNCHECKED_KINDS = ['sugar', 'salt', 'sodium'] as const;
const NUTRIENT_KINDS = [...CHECKED_KINDS, ...UNCHECKED_KINDS] as const;
export type NutrientKind = (typeof NUTRIENT_KINDS)[number];

export const MACRO_KINDS: readonly Token['kind'][] = ['protein', 'fat', 'carbs'];

/** One hypothesis of which printed number belongs to which nutrient. */
export type Assignment = Partial<Record<NutrientKind, Quantity>>;

export function isNutrientKind(kind: string): kind is NutrientKind {
  return NUTRIENT_KINDS.some((nutrientKind) => nutrientKind === kind);
}

/** Tells whether a term of `kind` names a row of the table, read or not. */
export function isRowKind(kind: string): boolean {
  return isNutrientKind(kind) || kind === 'fatPart' || kind === 'otherNutrient';
}

export function isUnitAllowed(kind: TermKind, { unit }: Quantity): boolean {
  if (unit === null) return true;
  if (kind === 'energy') return unit === 'kcal' || unit === 'kj';
  if (unit === 'mg' && (kind === 'salt' || kind === 'sodium')) return true;
  return unit === 'g' || ((unit === 'mg' || unit === 'other') && !isNutrientKind(kind));
}

/** Matches "100 g" and "100 ml", also with the "g" misread as a digit. */
export function isHundredUnits({ value, unit, digits }: Quantity): boolean {
  return unit === null ? /^100[89]$/.test(digits) : value === 100 && (unit === 'g' || unit === 'ml');
}

/** Tells whether the weights of `assignment` end in "g", so that a number without it may have it as a digit. */
export function hasLatinGramsUnit({ protein, fat, carbs, fiber }: Assignment): boolean {
  return [protein, fat, carbs, fiber].some((quantity) => quantity?.unit === 'g' && quantity.isUnitLatin);
}
