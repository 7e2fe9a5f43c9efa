/** A value is given either for the amount that the label prints or for 100 g. */
export const LABEL_COLUMNS = ['printed', 'per100'] as const;
export type LabelColumn = (typeof LABEL_COLUMNS)[number];

export function convertLabelValue(
  value: number,
  sourceColumn: LabelColumn,
  targetColumn: LabelColumn,
  printedGrams: number,
): number {
  const gramsByColumn = { printed: printedGrams, per100: 100 };
  return (value * gramsByColumn[targetColumn]) / gramsByColumn[sourceColumn];
}
