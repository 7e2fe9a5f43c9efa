import { maxBy, orderBy, range } from 'es-toolkit';

import { isUnitAllowed } from './assignment';
import { hasEnergyUnit, type Quantity } from './tokenizeBox';
import type { TermKind } from './vocabulary';

/** A row's name, which may run over several lines. `top` and `bottom` are the centres of the outer ones. */
export interface Row {
  kind: TermKind;
  top: number;
  bottom: number;
}

export interface Alignment {
  score: number;
  pairs: [Row, Quantity][];
}

const EMPTY_ALIGNMENT: Alignment = { score: 0, pairs: [] };
/** The vertical shifts of a column that are tried, in line heights. */
const COLUMN_OFFSETS = range(-6, 7).map((step) => step / 4);
const OFFSET_PENALTY = 1.2;
/** A value often stands lower than its name, beside a translation that the vocabulary lacks. */
const DISTANCE_BELOW_WEIGHT = 0.6;
/** A value in kJ or kcal can belong to one row only, so it anchors the rest of its column. */
const ENERGY_UNIT_BONUS = 0.5;

function scorePair(row: Row, cell: Quantity, offset: number, lineHeight: number): number {
  const hasOtherName = cell.precedingTerm !== undefined && cell.precedingTerm.kind !== row.kind;
  if (hasOtherName || !isUnitAllowed(row.kind, cell)) return -Infinity;
  const y = cell.y + offset * lineHeight;
  const distance = Math.max(row.top - y, DISTANCE_BELOW_WEIGHT * (y - row.bottom), 0) / lineHeight;
  return 1 - distance + (hasEnergyUnit(cell) ? ENERGY_UNIT_BONUS : 0);
}

function selectBest(alignments: readonly (Alignment | undefined)[]): Alignment {
  return maxBy(alignments, (alignment) => alignment?.score ?? 0) ?? EMPTY_ALIGNMENT;
}

/** Sequence alignment: pairs keep their order, and any row or cell may stay unpaired. */
function alignAtOffset(
  rows: readonly Row[],
  cells: readonly Quantity[],
  offset: number,
  lineHeight: number,
): Alignment {
  let previousBest: Alignment[] = [];
  for (const row of rows) {
    const best: Alignment[] = [];
    cells.forEach((cell, index) => {
      const { score, pairs } = previousBest[index - 1] ?? EMPTY_ALIGNMENT;
      const paired: Alignment = {
        score: score + scorePair(row, cell, offset, lineHeight),
        pairs: [...pairs, [row, cell]],
      };
      best.push(selectBest([previousBest[index], best[index - 1], paired]));
    });
    previousBest = best;
  }
  const { score, pairs } = selectBest(previousBest);
  return { score: score - OFFSET_PENALTY * Math.abs(offset), pairs };
}

/**
 * Pairs `rows` with the `cells` of one column, both ordered from the top. The column is matched as
 * a whole, because on a curved pack a cell can lie nearer to the next row than to its own. Returns
 * an alignment for each vertical shift, the best first.
 */
export function alignRows(rows: readonly Row[], cells: readonly Quantity[], lineHeight: number): Alignment[] {
  const alignments = COLUMN_OFFSETS.map((offset) => alignAtOffset(rows, cells, offset, lineHeight));
  return orderBy(alignments, ['score'], ['desc']);
}
