import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { type CsvLabels, formatCsvHeader, formatCsvRows } from './diaryCsv';
import { createFoodEntry, entryRecordType } from '../diary/entry';
import { createGramsAmount } from '../food/amount';
import type { Food } from '../food/food';
import { putWeight } from '../profile/weightLog';
import { deleteRecord, putRecord, type RecordChange } from '../records/diaryRecord';
import { getTimestamp } from '../time/localDate';
import { createWaterLog, waterLogRecordType } from '../water/waterLog';
import { createRepSet, createTimedSet, putSetLog, type SetValues } from '../workouts/setLog';
import { createWorkout, putWorkoutSession } from '../workouts/workout';

const DATE = '2027-01-07';

const LABELS: CsvLabels = {
  locale: 'en',
  columns: {
    date: 'date',
    time: 'time',
    kind: 'kind',
    meal: 'meal',
    name: 'name',
    brand: 'brand',
    amount: 'amount',
    unit: 'unit',
    repCount: 'reps',
    durationSeconds: 'seconds',
    kcal: 'kcal',
    proteinGrams: 'protein',
    carbsGrams: 'carbs',
    fatGrams: 'fat',
    fiberGrams: 'fiber',
    sugarGrams: 'sugar',
    sodiumMilligrams: 'sodium',
  },
  kinds: { food: 'Food', water: 'Water', weight: 'Weight', working: 'Set', warmUp: 'Warm-up' },
  slots: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' },
  units: { g: 'g', ml: 'ml', kg: 'kg' },
  getExerciseName: (exerciseId) => exerciseId.toUpperCase(),
};

function putLunch(name: string) {
  const food: Food = {
    id: 'food',
    name: { en: name, ru: 'Гречка' },
    source: 'user',
    art: 'plate',
    isLiquid: false,
    per100: { kcal: 200, proteinGrams: 5, fatGrams: 2, carbsGrams: 40 },
    portions: [],
  };
  const entry = createFoodEntry(
    { food, amount: createGramsAmount(150), slot: 'lunch', createdVia: 'search' },
    getTimestamp(DATE, 13 * 60 + 5),
  );
  return putRecord(entryRecordType, { id: 'entry', date: DATE }, entry);
}

function putWorkoutWithSet(exerciseId: string, values: SetValues) {
  const loggedAt = getTimestamp(DATE, 18 * 60);
  return [
    putWorkoutSession(createWorkout({ focus: 'push', name: '', exercises: [] }, 'session', loggedAt)),
    putSetLog(DATE, { ...values, sessionId: 'session', exerciseId, kind: 'working', setIndex: 0, loggedAt }),
  ];
}

function formatCsv(changes: RecordChange[], labels = LABELS) {
  const records = changes.map((change) => ({ ...change, updatedAt: 1 }));
  return formatCsvHeader(labels) + formatCsvRows(records, labels);
}

function exportRows(changes: RecordChange[]) {
  return Papa.parse<Record<string, string>>(formatCsv(changes), { header: true, skipEmptyLines: true }).data;
}

describe('the CSV export', () => {
  it('has a row for an entry, with an unknown nutrient left empty', () => {
    expect(exportRows([putLunch('Buckwheat')])).toMatchObject([
      {
        date: DATE,
        time: '13:05',
        meal: 'Lunch',
        name: 'Buckwheat',
        amount: '150',
        kcal: '300',
        protein: '7.5',
        fiber: '',
      },
    ]);
  });

  it("orders a day's logs by time, after its weight", () => {
    const water = putRecord(
      waterLogRecordType,
      { id: 'glass', date: DATE },
      createWaterLog(250, getTimestamp(DATE, 540)),
    );

    const rows = exportRows([putLunch('Buckwheat'), water, putWeight(DATE, { kg: 70.5, loggedAt: 0 })]);

    expect(rows.map(({ amount, unit }) => `${amount} ${unit}`)).toEqual(['70.5 kg', '250 ml', '150 g']);
  });

  it('has the load and the reps of a set', () => {
    expect(exportRows(putWorkoutWithSet('bench', createRepSet(62.5, 8)))).toMatchObject([
      { time: '18:00', kind: 'Set', name: 'BENCH', amount: '62.5', unit: 'kg', reps: '8', seconds: '' },
    ]);
  });

  it('has the duration of a timed set', () => {
    expect(exportRows(putWorkoutWithSet('plank', createTimedSet(45)))).toMatchObject([
      { reps: '', seconds: '45' },
    ]);
  });

  it('leaves out a deleted entry', () => {
    expect(exportRows([deleteRecord(entryRecordType, { id: 'entry', date: DATE })])).toEqual([]);
  });

  it('keeps commas, quotes and line breaks within their cell', () => {
    const name = 'Rice, "wild"\nboiled';

    expect(exportRows([putLunch(name)])).toMatchObject([{ name }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\n2', '\t1'])(
    'stores the name %j as text',
    (name) => {
      expect(exportRows([putLunch(name)])).toMatchObject([{ name: `'${name}` }]);
    },
  );

  it('uses semicolons and decimal commas in Russian', () => {
    expect(formatCsv([putLunch('Buckwheat')], { ...LABELS, locale: 'ru' })).toContain(
      'Гречка;;150;g;;;300;7,5;',
    );
  });

  it('starts with a byte order mark', () => {
    expect(formatCsv([]).startsWith('\uFEFFdate,time,')).toBe(true);
  });
});
