/** Returns undefined for an empty or non-numeric field, which `Number` would read as 0 or NaN. */
export function parseFigure(field: string | undefined): number | undefined {
  const value = field?.trim() ? Number(field) : NaN;
  return Number.isFinite(value) ? value : undefined;
}
