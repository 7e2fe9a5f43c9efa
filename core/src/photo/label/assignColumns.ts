import { dropWhile, isEqual, medianBy, minBy, sortBy, uniqWith } from 'es-toolkit';

import { type Alignment, alignRows, type Row } from './alignRows';
import { type Assignment, isHundredUnits, isNutrientKind, isRowKind } from './assignment';
import { type Bounds, getHorizontalGap, isOnSameLine } from './bounds';
import { findPairedEnergy } from './readEnergy';
import { isQuantity, type Quantity, type Term, type Token } from './tokenizeBox';

const MAX_CELL_SPACING_IN_LINES = 7;
const MAX_NAME_SPACING_IN_LINES = 2.5;
const MIN_ALTERNATIVE_SCORE_RATIO = 0.75;

/** "181 kJ / 43 kcal" is one cell, and the values under it may line up with either half. */
function getCellBounds(cell: Quantity, quantities: readonly Quantity[]): Bounds {
  const pairedEnergy = findPairedEnergy(cell, quantities);
  if (pairedEnergy === undefined || !isOnSameLine(cell, pairedEnergy)) return cell;
  return {
    ...cell,
    left: Math.min(cell.left, pairedEnergy.left),
    right: Math.max(cell.right, pairedEnergy.right),
  };
}

/** Links each number to the one above it, so that a column may bend. Drops a "100 g" heading. */
function groupColumns(quantities: readonly Quantity[]): Quantity[][] {
  const columns: { cells: Quantity[]; lastBounds: Bounds }[] = [];
  for (const cell of sortBy(quantities, ['y'])) {
    const bounds = getCellBounds(cell, quantities);
    const columnsAbove = columns.filter(
      ({ lastBounds }) =>
        getHorizontalGap(lastBounds, bounds) < 0 &&
        bounds.y - lastBounds.y < MAX_CELL_SPACING_IN_LINES * bounds.height,
    );
    const column = minBy(
      columnsAbove,
      ({ lastBounds }) => bounds.y - lastBounds.y + 2 * getHorizontalGap(lastBounds, bounds),
    );
    if (column === undefined) {
      columns.push({ cells: [cell], lastBounds: bounds });
    } else {
      column.cells.push(cell);
      column.lastBounds = bounds;
    }
  }
  return sortBy(columns, [({ lastBounds }) => lastBounds.left]).map(({ cells }) =>
    dropWhile(cells, isHundredUnits),
  );
}

/** Makes a row of the last name on each line, and joins the lines that translate one name. */
function groupRows(names: readonly Term[]): Row[] {
  const lastNames = names.filter(
    (name) =>
      !names.some(
        (other) =>
          other.left >= name.right - name.height && other.left > name.left && isOnSameLine(name, other),
      ),
  );
  const rows: Row[] = [];
  for (const { kind, y, height } of sortBy(lastNames, ['y'])) {
    const previousRow = rows.at(-1);
    if (
      isNutrientKind(kind) &&
      previousRow?.kind === kind &&
      y - previousRow.bottom < MAX_NAME_SPACING_IN_LINES * height
    ) {
      previousRow.bottom = y;
    } else {
      rows.push({ kind, top: y, bottom: y });
    }
  }
  return rows;
}

function toAssignment({ pairs }: Alignment): Assignment {
  const assignment: Assignment = {};
  for (const [{ kind }, cell] of pairs) {
    if (isNutrientKind(kind)) assignment[kind] ??= cell;
  }
  return assignment;
}

/** Returns the alignments of `cells` with `rows` that score nearly as well as the best, which comes first. */
function findPlausibleAlignments(rows: readonly Row[], cells: readonly Quantity[]): Alignment[] {
  const alignments = alignRows(
    rows,
    cells,
    medianBy(cells, (cell) => cell.height),
  );
  return alignments.filter(({ score }) => score >= MIN_ALTERNATIVE_SCORE_RATIO * (alignments[0]?.score ?? 0));
}

/** Returns the possible assignments of each column of numbers, from left to right and the nearest first. */
export function assignColumns(tokens: readonly Token[]): Assignment[][] {
  const names = tokens.filter((token): token is Term => isRowKind(token.kind));
  const quantities = tokens.filter(isQuantity).filter((quantity) => quantity.unit !== 'percent');

  const assignmentsByColumn: Assignment[][] = [];
  // On a round pack the previous column shows where the rows run better than their distant names do.
  let previousColumnRows: Row[] = [];
  for (const cells of groupColumns(quantities).filter((column) => column.length > 1)) {
    const columnLeft = medianBy(cells, (cell) => cell.left);
    const nameAlignments = findPlausibleAlignments(
      groupRows(names.filter((name) => name.left < columnLeft)),
      cells,
    );
    const alignments = [...nameAlignments, ...findPlausibleAlignments(previousColumnRows, cells)];
    assignmentsByColumn.push(uniqWith(alignments.map(toAssignment), isEqual));
    previousColumnRows = (nameAlignments[0]?.pairs ?? []).map(([{ kind }, { y }]) => ({
      kind,
      top: y,
      bottom: y,
    }));
  }
  return assignmentsByColumn;
}
