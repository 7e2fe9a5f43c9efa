import { minBy, sortBy, sumBy } from 'es-toolkit';

import { assignColumns } from './assignColumns';
import { MACRO_KINDS } from './assignment';
import { assignRunningText } from './assignRunningText';
import { crossCheckFields } from './compareColumns';
import { findServingSize } from './findServingSize';
import type { LabelFields, LabelReading } from './labelReading';
import { readDetails } from './readDetails';
import { resolveAssignment, resolveColumn } from './resolveAssignment';
import { selectBasis } from './selectBasis';
import { straightenBoxes } from './straightenBoxes';
import type { TextBox } from './textBox';
import { isQuantity, type Quantity, type Segment, type Token, tokenizeBox } from './tokenizeBox';
import { isLegible } from './valueOption';
import { MACRO_NAMES } from '../../food/nutrients';

/** One name beside a number also occurs in ingredients and claims. */
const MIN_FIELD_COUNT = 2;
/** Between two plausible columns the first is the food itself, and the next is "per container" or "with milk". */
const LATER_COLUMN_COST = 1;
/** Each of three macros may be rounded up by half a gram. */
const MACRO_ROUNDING_GRAMS = 1.5;

/** Drops the small print under the table, which lists reference intakes under the same names. */
function removeFootnotes(segments: readonly Segment[]): Segment[] {
  const hasTerm = (segment: Segment, kind: Token['kind']): boolean =>
    segment.tokens.some((token) => token.kind === kind);
  const macroRows = MACRO_KINDS.flatMap((kind) => segments.find((segment) => hasTerm(segment, kind)) ?? []);
  const footnote = segments.find(
    (segment) => hasTerm(segment, 'footnote') && macroRows.every((row) => segment.y > row.y + row.height),
  );
  return segments.filter((segment) => footnote === undefined || segment.y < footnote.y);
}

function isLighterThanMacros(servingSize: Quantity, fields: LabelFields): boolean {
  return servingSize.value + MACRO_ROUNDING_GRAMS < sumBy(MACRO_NAMES, (name) => fields[name]?.value ?? 0);
}

/** Reads energy and macros from the text of a photo, or returns null when it holds no nutrition facts. */
export function parseLabelText(boxes: readonly TextBox[]): LabelReading | null {
  const segments = removeFootnotes(sortBy(straightenBoxes(boxes).map(tokenizeBox), ['y']));
  const tokens = segments.flatMap((segment) => segment.tokens);
  const quantities = tokens.filter(isQuantity);

  const columns = assignColumns(tokens)
    .map((assignments) => resolveColumn(assignments, quantities))
    .filter((column) => column.quantities.length >= MIN_FIELD_COUNT)
    .map((column, index) => ({ ...column, cost: column.cost + index * LATER_COLUMN_COST }));
  const textCandidates = assignRunningText(segments).map((assignment) =>
    resolveAssignment(assignment, quantities),
  );
  const best = minBy([...columns, ...textCandidates], (candidate) => candidate.cost);
  if (best === undefined || best.quantities.length < MIN_FIELD_COUNT) return null;

  const servingSize = findServingSize(segments, Math.min(...best.quantities.map((quantity) => quantity.y)));
  const { candidate, basis, isBasisDoubtful } = selectBasis({ tokens, best, columns, servingSize });
  // Either the weight was misread, or the values are not those of a serving.
  const isServingTooLight =
    basis === 'serving' && servingSize !== undefined && isLighterThanMacros(servingSize, candidate.fields);
  return {
    basis,
    isBasisDoubtful: isBasisDoubtful || isServingTooLight,
    fields: columns.reduce((fields, column) => crossCheckFields(fields, column.fields), candidate.fields),
    details: readDetails(candidate, columns, textCandidates),
    servingGrams:
      servingSize === undefined
        ? null
        : { value: servingSize.value, isDoubtful: isServingTooLight || !isLegible(servingSize) },
    isLiquid: basis === 'serving' ? servingSize?.unit === 'ml' : basis === '100ml',
  };
}
