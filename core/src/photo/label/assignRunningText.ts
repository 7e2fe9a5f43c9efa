import { compact, minBy, takeWhile, uniq, windowed } from 'es-toolkit';

import {
  type Assignment,
  CHECKED_KINDS,
  isHundredUnits,
  isRowKind,
  isUnitAllowed,
  MACRO_KINDS,
  type NutrientKind,
  UNCHECKED_KINDS,
} from './assignment';
import { getHorizontalGap, getLineDistance, isOnSameLine } from './bounds';
import { getFollowingTokens } from './readingOrder';
import { hasEnergyUnit, isQuantity, type Quantity, type Segment, type Token } from './tokenizeBox';

/** Bounds the number of combinations when ingredients and claims repeat a nutrient's name. */
const MAX_VALUES_PER_NUTRIENT = 3;
const MAX_STACKED_DISTANCE_IN_LINES = 4;
const MAX_UNCHECKED_DISTANCE_IN_LINES = 5;

type ValueFinder = (name: Token, segments: readonly Segment[]) => Quantity | undefined;

/** Finds the first number after `name` and before the next nutrient, passing over "per 100 g". */
const findFollowingValue: ValueFinder = (name, segments) => {
  const ownTokens = takeWhile(
    getFollowingTokens(name, segments),
    ({ kind }) => kind === name.kind || !isRowKind(kind),
  );
  const quantities = ownTokens.filter(isQuantity);
  return quantities.find((quantity) => !isHundredUnits(quantity)) ?? quantities[0];
};

/** Finds the number at the position of `name` in "белки/жиры/углеводы: 3/2,5/4,7". */
const findListedValue: ValueFinder = (name, segments) => {
  if (!MACRO_KINDS.includes(name.kind)) return findFollowingValue(name, segments);
  const tokens = segments.find((segment) => segment.tokens.includes(name))?.tokens ?? [];
  const list = windowed(tokens, MACRO_KINDS.length).find(
    (window) =>
      window.includes(name) && MACRO_KINDS.every((kind) => window.some((token) => token.kind === kind)),
  );
  const values = getFollowingTokens(name, segments)
    .filter(isQuantity)
    .filter((quantity) => !isHundredUnits(quantity));
  return list && values[list.indexOf(name)];
};

/** Finds the number under `name`, in a table whose nutrients are its columns. */
const findValueBelow: ValueFinder = (name, segments) => {
  const tokens = segments.flatMap((segment) => segment.tokens);
  const rowNames = tokens.filter((token) => isRowKind(token.kind));
  const quantities = tokens
    .filter(isQuantity)
    .filter(
      (quantity) =>
        quantity.y > name.y &&
        getHorizontalGap(name, quantity) < 0 &&
        getLineDistance(name, quantity) < MAX_STACKED_DISTANCE_IN_LINES &&
        !rowNames.some((rowName) => isOnSameLine(rowName, quantity)),
    );
  return minBy(quantities, (quantity) => quantity.y);
};

/** Returns each "fat" that continues a "saturated" from the previous line. */
function findWrappedFatParts(segments: readonly Segment[]): Token[] {
  return segments
    .flatMap((segment) => segment.tokens.slice(-1))
    .filter((token) => token.kind === 'fatPart')
    .flatMap((token) => getFollowingTokens(token, segments).slice(0, 1))
    .filter((token) => token.kind === 'fat');
}

/** Sugar and salt are named in the ingredients too, so only a value among those of `assignment` counts. */
function findNearestValue(values: readonly Quantity[], assignment: Assignment): Quantity | undefined {
  const getLineCount = (value: Quantity): number =>
    Math.min(
      ...compact(Object.values(assignment)).map((other) => Math.abs(other.y - value.y) / value.height),
    );
  return minBy(
    values.filter((value) => getLineCount(value) <= MAX_UNCHECKED_DISTANCE_IN_LINES),
    getLineCount,
  );
}

function combineValues(segments: readonly Segment[], findValue: ValueFinder): Assignment[] {
  const wrappedFatParts = findWrappedFatParts(segments);
  const tokens = segments
    .flatMap((segment) => segment.tokens)
    .filter((token) => !wrappedFatParts.includes(token));
  const findValues = (kind: NutrientKind): Quantity[] => {
    const namedValues = tokens
      .filter((token) => token.kind === kind)
      .flatMap((name) => findValue(name, segments) ?? [])
      .filter((quantity) => isUnitAllowed(kind, quantity));
    const unnamedValues =
      kind === 'energy' && namedValues.length === 0 ? tokens.filter(isQuantity).filter(hasEnergyUnit) : [];
    return uniq([...namedValues, ...unnamedValues]);
  };

  let assignments: Assignment[] = [{}];
  for (const kind of CHECKED_KINDS) {
    const values = findValues(kind).slice(0, MAX_VALUES_PER_NUTRIENT);
    if (values.length === 0) continue;
    assignments = assignments.flatMap((assignment) =>
      values.map((value) => ({ ...assignment, [kind]: value })),
    );
  }
  for (const kind of UNCHECKED_KINDS) {
    const weights = findValues(kind).filter((value) => value.unit !== null && !isHundredUnits(value));
    assignments = assignments.map((assignment) => ({
      ...assignment,
      [kind]: findNearestValue(weights, assignment),
    }));
  }
  return assignments;
}

/** Pairs each name with the value after it, as in US panels and run-on sentences, or under it. */
export function assignRunningText(segments: readonly Segment[]): Assignment[] {
  return [findFollowingValue, findListedValue, findValueBelow].flatMap((findValue) =>
    combineValues(segments, findValue),
  );
}
