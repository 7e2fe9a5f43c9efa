import { minBy } from 'es-toolkit';

import { isHundredUnits } from './assignment';
import { getHorizontalGap, getLineDistance } from './bounds';
import { findColumnRatio } from './compareColumns';
import type { LabelBasis } from './labelReading';
import type { Candidate } from './resolveAssignment';
import { isQuantity, type Quantity, type Token } from './tokenizeBox';

export interface BasisEvidence {
  tokens: readonly Token[];
  best: Candidate;
  /** The table's value columns, from left to right. */
  columns: readonly Candidate[];
  servingSize: Quantity | undefined;
}

export interface BasisSelection {
  candidate: Candidate;
  basis: LabelBasis;
  isBasisDoubtful: boolean;
}

const SERVING_RATIO_TOLERANCE = 0.08;
const MAX_HEADING_DISTANCE_IN_LINES = 6;

function getHundredBasis({ unit }: Quantity): LabelBasis {
  return unit === 'ml' ? '100ml' : '100g';
}

function getDistance(heading: Token, { quantities }: Candidate): number {
  return Math.min(...quantities.map((quantity) => getLineDistance(heading, quantity)));
}

function getColumnGap(heading: Token, { quantities }: Candidate): number {
  return Math.min(...quantities.map((quantity) => getHorizontalGap(heading, quantity)));
}

function isColumnHeading(heading: Token, column: Candidate): boolean {
  return (
    column.quantities.every((quantity) => heading.y < quantity.y) &&
    getColumnGap(heading, column) < heading.height &&
    getDistance(heading, column) < MAX_HEADING_DISTANCE_IN_LINES
  );
}

/** Finds each "100 g" and "100 ml" that is not a value, the serving size or the net weight. */
function findHundredHeadings({ tokens, best, servingSize }: BasisEvidence): Quantity[] {
  return tokens
    .filter(isQuantity)
    .filter(
      (quantity) =>
        isHundredUnits(quantity) ||
        (quantity.value === 100 && quantity.unit === null && quantity.precedingTerm?.kind === 'per'),
    )
    .filter(
      (quantity) =>
        quantity !== servingSize &&
        quantity.precedingTerm?.kind !== 'netWeight' &&
        !best.quantities.includes(quantity),
    );
}

function selectColumnByHeading(evidence: BasisEvidence): BasisSelection | undefined {
  const pairs = findHundredHeadings(evidence).flatMap((heading) =>
    evidence.columns
      .filter((column) => isColumnHeading(heading, column))
      .map((column) => ({ heading, column })),
  );
  const pair = minBy(
    pairs,
    ({ heading, column }) => getDistance(heading, column) + getColumnGap(heading, column) / heading.height,
  );
  return pair && { candidate: pair.column, basis: getHundredBasis(pair.heading), isBasisDoubtful: false };
}

/** Finds the column that relates to another as 100 g does to the serving, for an unreadable heading. */
function selectColumnByRatio({ columns, servingSize }: BasisEvidence): BasisSelection | undefined {
  if (servingSize === undefined) return undefined;
  const candidate = columns.find((column) =>
    columns.some((other) => {
      const ratio = other === column ? undefined : findColumnRatio(column.fields, other.fields);
      return ratio !== undefined && Math.abs((ratio * servingSize.value) / 100 - 1) < SERVING_RATIO_TOLERANCE;
    }),
  );
  return candidate && { candidate, basis: getHundredBasis(servingSize), isBasisDoubtful: true };
}

function inferBasisOfBest(evidence: BasisEvidence): BasisSelection {
  const { tokens, best, columns, servingSize } = evidence;
  const hasSeveralColumns = columns.length > 1;
  const servingHeadings = tokens.filter((token) => token.kind === 'serving' || token.kind === 'servingSize');
  const hundredHeading = minBy(findHundredHeadings(evidence), (heading) => getDistance(heading, best));

  if (hundredHeading !== undefined) {
    const isUnderServingHeading =
      !isColumnHeading(hundredHeading, best) &&
      servingHeadings.some((heading) => isColumnHeading(heading, best));
    const basis = isUnderServingHeading ? 'serving' : getHundredBasis(hundredHeading);
    return { candidate: best, basis, isBasisDoubtful: isUnderServingHeading || hasSeveralColumns };
  }
  if (servingHeadings.length === 0 && servingSize === undefined)
    return { candidate: best, basis: '100g', isBasisDoubtful: true };
  return {
    candidate: best,
    basis: 'serving',
    isBasisDoubtful: hasSeveralColumns || servingSize === undefined,
  };
}

/** Selects the column per 100 g or 100 ml where the table has one, and says what the values refer to. */
export function selectBasis(evidence: BasisEvidence): BasisSelection {
  if (evidence.columns.length < 2) return inferBasisOfBest(evidence);
  return selectColumnByHeading(evidence) ?? selectColumnByRatio(evidence) ?? inferBasisOfBest(evidence);
}
