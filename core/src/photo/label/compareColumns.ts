import { mapValues, maxBy, round } from 'es-toolkit';

import { LABEL_FIELD_NAMES, type LabelFields, type ReadValue } from './labelReading';

const TOLERANCE_RATIO = 0.06;
const MIN_PROPORTIONAL_FIELD_COUNT = 3;

function getRoundingError(value: number): number {
  return Number.isInteger(value) || value === 0.5 ? 0.5 : 0.1;
}

export function isProportional(
  field: ReadValue | null,
  otherField: ReadValue | null,
  ratio: number,
): boolean {
  if (field === null || otherField === null) return false;
  const { value } = field;
  const otherValue = otherField.value;
  const tolerance = TOLERANCE_RATIO * value + getRoundingError(value) + ratio * getRoundingError(otherValue);
  return Math.abs(value - ratio * otherValue) <= tolerance;
}

/** Returns the factor from `otherFields` to `fields`, or undefined unless both describe the same food. */
export function findColumnRatio(fields: LabelFields, otherFields: LabelFields): number | undefined {
  const countProportionalFields = (ratio: number): number =>
    LABEL_FIELD_NAMES.filter((name) => isProportional(fields[name], otherFields[name], ratio)).length;
  const ratios = LABEL_FIELD_NAMES.map(
    (name) => (fields[name]?.value ?? 0) / (otherFields[name]?.value ?? 0),
  ).filter(
    (ratio) =>
      ratio > 0 && Number.isFinite(ratio) && countProportionalFields(ratio) >= MIN_PROPORTIONAL_FIELD_COUNT,
  );
  return maxBy(ratios, countProportionalFields);
}

/** Flags a value that the table's other column contradicts, and derives a missing value from that column. */
export function crossCheckFields(fields: LabelFields, otherFields: LabelFields): LabelFields {
  const ratio = findColumnRatio(fields, otherFields);
  if (ratio === undefined) return fields;
  return mapValues(fields, (field, name) => {
    const otherField = otherFields[name];
    if (otherField === null || isProportional(field, otherField, ratio)) return field;
    return { value: field?.value ?? round(otherField.value * ratio, 1), isDoubtful: true };
  });
}
