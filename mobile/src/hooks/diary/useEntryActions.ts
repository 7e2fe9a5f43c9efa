import {
  copyEntry,
  createFoodEntry,
  createQuickEntry,
  type Entry,
  entryRecordType,
  type FoodEntryInput,
  type QuickEntryInput,
  replaceEntry,
} from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import {
  deleteRecord,
  type LiveRecord,
  putRecord,
  type RecordChange,
} from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useEntryName } from './useEntryName';
import { useSave } from './useSave';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../app/useClock';
import { useFormat } from '../app/useFormat';

/** Each action offers Undo, and resolves to whether it was stored. */
interface EntryActions {
  /** `otherChanges` are stored in the same write. */
  logFoods: (
    date: LocalDate,
    inputs: readonly FoodEntryInput[],
    otherChanges?: RecordChange[],
  ) => Promise<boolean>;
  logQuickEntry: (date: LocalDate, input: QuickEntryInput) => Promise<boolean>;
  /** Without `slot`, each copy keeps its own. */
  copyEntries: (records: readonly LiveRecord<Entry>[], date: LocalDate, slot?: MealSlot) => Promise<boolean>;
  updateEntry: (record: LiveRecord<Entry>, entry: Entry, date: LocalDate) => Promise<boolean>;
  deleteEntry: (record: LiveRecord<Entry>) => Promise<boolean>;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation(['food', 'common']);
  const { clock, createId } = useServices();
  const { formatDay, formatKcal } = useFormat();
  const getEntryName = useEntryName();
  const today = useToday();
  const save = useSave();

  function describeEntries(entries: Entry[]): string {
    const kcal = formatKcal(sumBy(entries, ({ nutrients }) => nutrients.kcal));
    const [entry] = entries;
    return entry !== undefined && entries.length === 1
      ? t('logged', { slot: t(`common:slots.${entry.slot}`), name: getEntryName(entry), kcal })
      : t('loggedCount', { count: entries.length, kcal });
  }

  function addEntries(
    date: LocalDate,
    entries: Entry[],
    otherChanges: RecordChange[] = [],
  ): Promise<boolean> {
    const changes = entries.map((entry) => putRecord(entryRecordType, { id: createId(), date }, entry));
    return save([...changes, ...otherChanges], { undoMessage: describeEntries(entries) });
  }

  // Adding `index` to the time keeps entries that are logged together in their order.
  return {
    logFoods: (date, inputs, otherChanges) => {
      const entries = inputs.map((input, index) => createFoodEntry(input, clock.getNow() + index));
      return addEntries(date, entries, otherChanges);
    },
    logQuickEntry: (date, input) => addEntries(date, [createQuickEntry(input, clock.getNow())]),
    copyEntries: (records, date, slot) => {
      const entries = records.map(({ data }, index) =>
        copyEntry(data, slot ?? data.slot, clock.getNow() + index),
      );
      return addEntries(date, entries);
    },
    updateEntry: (record, entry, date) =>
      save(replaceEntry(record, entry, date), {
        undoMessage: date === record.date ? t('updated') : t('moved', { day: formatDay(date, today) }),
      }),
    deleteEntry: (record) =>
      save([deleteRecord(entryRecordType, record)], {
        undoMessage: t('deleted', { name: getEntryName(record.data) }),
      }),
  };
}
