import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { type MealSlot, mealSlotSchema } from './mealSlot';
import { type Amount, amountSchema } from '../food/amount';
import { type Food, foodSchema } from '../food/food';
import { calculateNutrients, type Nutrients, nutrientsSchema, sumNutrients } from '../food/nutrients';
import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  type LiveRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import { getMinuteOfDay, type LocalDate } from '../time/localDate';

const ENTRY_METHODS = [
  'search',
  'photo',
  'label',
  'voice',
  'chat',
  'recipe',
  'barcode',
  'suggestion',
  'quickAdd',
  'copy',
] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

const entryBaseSchema = z.object({
  slot: mealSlotSchema,
  nutrients: nutrientsSchema,
  createdVia: z.enum(ENTRY_METHODS),
  loggedAt: z.int(),
  /** The wall-clock time of `loggedAt` where it was logged, so that travel does not shift it. */
  minuteOfDay: z.int(),
});

/** Holds a copy of its food, so editing or deleting the food never rewrites the past. */
const foodEntrySchema = entryBaseSchema.extend({
  kind: z.literal('food'),
  food: foodSchema,
  amount: amountSchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** Calories and macros that were typed without a food. */
const quickEntrySchema = entryBaseSchema.extend({ kind: z.literal('quick'), title: z.string() });
export type QuickEntry = z.infer<typeof quickEntrySchema>;

export type Entry = FoodEntry | QuickEntry;

export const entryRecordType = defineRecordType<Entry>(
  'entry',
  z.discriminatedUnion('kind', [foodEntrySchema, quickEntrySchema]),
);

export interface FoodEntryInput {
  food: Food;
  amount: Amount;
  slot: MealSlot;
  createdVia: EntryMethod;
}

export function createFoodEntry({ food, amount, slot, createdVia }: FoodEntryInput, now: number): FoodEntry {
  return {
    kind: 'food',
    food,
    amount,
    slot,
    createdVia,
    nutrients: calculateNutrients(food.per100, amount.grams),
    loggedAt: now,
    minuteOfDay: getMinuteOfDay(now),
  };
}

export function changeEntryAmount(entry: FoodEntry, amount: Amount): FoodEntry {
  return { ...entry, amount, nutrients: calculateNutrients(entry.food.per100, amount.grams) };
}

/** Returns a day's entries in the order in which they were logged. */
export function selectEntries(records: readonly DiaryRecord[]): LiveRecord<Entry>[] {
  return sortBy(selectRecords(records, entryRecordType), [(record) => record.data.loggedAt]);
}

export function sumEntries(entries: readonly LiveRecord<Entry>[]): Nutrients {
  return sumNutrients(entries.map((entry) => entry.data.nutrients));
}

export type QuickEntryInput = Pick<QuickEntry, 'title' | 'nutrients' | 'slot'>;

export function createQuickEntry(input: QuickEntryInput, now: number): QuickEntry {
  return { ...input, kind: 'quick', createdVia: 'quickAdd', loggedAt: now, minuteOfDay: getMinuteOfDay(now) };
}

/** The copy keeps the original's time of day, which is when the user tends to eat it. */
export function copyEntry(entry: Entry, slot: MealSlot, now: number): Entry {
  return { ...entry, slot, createdVia: 'copy', loggedAt: now };
}

/** Lists the changes that store `entry` on `date` in place of `record`, which may be on another date. */
export function replaceEntry(record: LiveRecord<Entry>, entry: Entry, date: LocalDate): RecordChange[] {
  const removal = record.date === date ? [] : [deleteRecord(entryRecordType, record)];
  return [putRecord(entryRecordType, { id: record.id, date }, entry), ...removal];
}
