import { groupBy, round, sortBy } from 'es-toolkit';
import Papa from 'papaparse';

import { type Entry, selectEntries } from '../diary/entry';
import type { MealSlot } from '../diary/mealSlot';
import { MACRO_NAMES, type Nutrients, OPTIONAL_NUTRIENT_NAMES } from '../food/nutrients';
import type { Locale } from '../language/locale';
import { weightLogRecordType } from '../profile/weightLog';
import { type DiaryRecord, selectRecords } from '../records/diaryRecord';
import type { LocalDate } from '../time/localDate';
import { selectWaterLogs } from '../water/waterLog';
import type { SetKind } from '../workouts/setLog';
import { selectWorkouts, type Workout } from '../workouts/workout';

const CSV_COLUMNS = [
  'date',
  'time',
  'kind',
  'meal',
  'name',
  'brand',
  'amount',
  'unit',
  'repCount',
  'durationSeconds',
  'kcal',
  ...MACRO_NAMES,
  ...OPTIONAL_NUTRIENT_NAMES,
] as const;
type CsvColumn = (typeof CSV_COLUMNS)[number];

type CsvRow = Partial<Record<Exclude<CsvColumn, keyof Nutrients>, string | number> & Nutrients>;

/** The words of an export, in the user's language. */
export interface CsvLabels {
  locale: Locale;
  columns: Record<CsvColumn, string>;
  kinds: Record<'food' | 'water' | 'weight' | SetKind, string>;
  slots: Record<MealSlot, string>;
  units: Record<'g' | 'ml' | 'kg', string>;
  getExerciseName: (exerciseId: string) => string;
}

// A spreadsheet set to Russian expects decimal commas, and semicolons between the cells.
const SEPARATORS: Record<Locale, { cell: string; decimal: string }> = {
  en: { cell: ',', decimal: '.' },
  ru: { cell: ';', decimal: ',' },
};

// Without it Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses a formula that follows a space or contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/;

export function formatCsvHeader({ columns, locale }: CsvLabels): string {
  return BYTE_ORDER_MARK + formatLines([CSV_COLUMNS.map((column) => columns[column])], locale);
}

/** Formats the logs among `records`, which are in date order, one line each and in metric units. */
export function formatCsvRows(records: readonly DiaryRecord[], labels: CsvLabels): string {
  const days = Object.entries(groupBy(records, ({ date }) => date ?? ''));
  const rows = days.flatMap(([date, dayRecords]) => listDayRows(dayRecords, date, labels));
  const lines = rows.map((row) => CSV_COLUMNS.map((column) => formatCell(row[column], labels.locale)));
  return formatLines(lines, labels.locale);
}

function listDayRows(records: readonly DiaryRecord[], date: LocalDate, labels: CsvLabels): CsvRow[] {
  const { kinds, units } = labels;
  const rows: CsvRow[] = [
    ...selectRecords(records, weightLogRecordType).map(({ data }) => ({
      kind: kinds.weight,
      amount: data.kg,
      unit: units.kg,
    })),
    ...selectEntries(records).map(({ data }) => createEntryRow(data, labels)),
    ...selectWaterLogs(records).map(({ data }) => ({
      time: formatTime(data.minuteOfDay),
      kind: kinds.water,
      amount: data.ml,
      unit: units.ml,
    })),
    ...selectWorkouts(records, date).flatMap((workout) => listSetRows(workout, labels)),
  ];
  return sortBy(rows, [({ time = '' }) => time]).map((row) => ({ ...row, date }));
}

function createEntryRow(entry: Entry, { kinds, slots, units, locale }: CsvLabels): CsvRow {
  const row = {
    time: formatTime(entry.minuteOfDay),
    kind: kinds.food,
    meal: slots[entry.slot],
    ...entry.nutrients,
  };
  if (entry.kind === 'quick') return { ...row, name: entry.title };

  const { name, brand, isLiquid } = entry.food;
  return {
    ...row,
    name: name[locale],
    brand,
    amount: entry.amount.grams,
    unit: isLiquid ? units.ml : units.g,
  };
}

/** Every set has its workout's start time, which keeps the workout's rows together. */
function listSetRows({ sets, minuteOfDay }: Workout, { kinds, units, getExerciseName }: CsvLabels): CsvRow[] {
  return sortBy(sets, ['loggedAt']).map(({ kind, exerciseId, weightKg, reps, durationSeconds }) => ({
    time: formatTime(minuteOfDay),
    kind: kinds[kind],
    name: getExerciseName(exerciseId),
    ...(durationSeconds > 0 ? { durationSeconds } : { amount: weightKg, unit: units.kg, repCount: reps }),
  }));
}

function formatTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function formatCell(value: string | number | undefined, locale: Locale): string {
  if (typeof value !== 'number') return value ?? '';
  return String(round(value, 2)).replace('.', SEPARATORS[locale].decimal);
}

function formatLines(lines: string[][], locale: Locale): string {
  if (lines.length === 0) return '';
  return `${Papa.unparse(lines, { delimiter: SEPARATORS[locale].cell, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
