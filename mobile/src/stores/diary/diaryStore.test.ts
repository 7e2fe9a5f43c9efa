import { daySummaryIndex } from '@dayring/core/diary/daySummary';
import { readDayTargets } from '@dayring/core/diary/dayTargets';
import { entryRecordType, replaceEntry, selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { putProfileFields, readProfile } from '@dayring/core/profile/profile';
import { putWeight, readWeightKg } from '@dayring/core/profile/weightLog';
import { deleteRecord, putRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA, PROFILE, putTestEntry } from '@dayring/core/test/fixtures';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { mapValues, range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { DiaryStore } from './diaryStore';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const TODAY_KEY = `dayring/diary/guest/partition/${TODAY}`;

async function createDiary() {
  const dependencies = { storage: createFakeStorage(), clock: createStoppedClock(`${TODAY}T12:00`) };
  const reopenDiary = (ownerId = 'guest') => DiaryStore.open(dependencies, ownerId);
  const diary = await reopenDiary();
  await diary.write(putProfileFields(PROFILE));
  return { ...dependencies, diary, reopenDiary };
}

async function readEntries(diary: DiaryStore, date = TODAY) {
  return selectEntries(await diary.readDay(date));
}

async function readIndexedKcal(diary: DiaryStore) {
  return mapValues(await diary.readIndex(daySummaryIndex, ['2027-01']), ({ eaten }) => eaten.kcal);
}

afterEach(() => vi.unstubAllEnvs());

describe('writing', () => {
  it('keeps an entry after a restart', async () => {
    const { diary, reopenDiary } = await createDiary();

    await diary.write([putTestEntry()]);

    expect(await readEntries(await reopenDiary())).toHaveLength(1);
  });

  it('keeps every one of several concurrent writes', async () => {
    const { diary } = await createDiary();

    await Promise.all(range(10).map((index) => diary.write([putTestEntry({ id: `entry-${index}` })])));

    expect(await readIndexedKcal(diary)).toEqual({ [TODAY]: 2000 });
  });

  it('leaves a tombstone for a deletion', async () => {
    const { diary } = await createDiary();
    const entry = putTestEntry();
    await diary.write([entry]);

    await diary.write([deleteRecord(entryRecordType, entry)]);

    expect(await diary.readDay(TODAY)).toContainEqual(expect.objectContaining({ id: entry.id, data: null }));
  });

  it("moves yesterday's entry to today", async () => {
    const { diary } = await createDiary();
    await diary.write([putTestEntry({ date: YESTERDAY })]);
    const [record] = await readEntries(diary, YESTERDAY);

    await diary.write(replaceEntry(record!, record!.data, TODAY));

    expect(await readIndexedKcal(diary)).toEqual({ [YESTERDAY]: 0, [TODAY]: 200 });
  });

  it('returns the changes that undo a write', async () => {
    const { diary } = await createDiary();
    await diary.write([putTestEntry({ grams: 100 })]);

    await diary.write(await diary.write([putTestEntry({ grams: 300 })]));

    expect(await readIndexedKcal(diary)).toEqual({ [TODAY]: 200 });
  });

  it('overwrites a weight on the same date', async () => {
    const { diary } = await createDiary();

    await diary.write([putWeight(TODAY, { kg: 80, loggedAt: 0 })]);
    await diary.write([putWeight(TODAY, { kg: 79.5, loggedAt: 0 })]);

    expect(readWeightKg(await diary.readDay(TODAY))).toBe(79.5);
  });

  it('does not move the targets when a weight is logged', async () => {
    const { diary } = await createDiary();

    await diary.write([putWeight(TODAY, { kg: 70, loggedAt: 0 })]);

    expect(readProfile(diary.getLibraryRecords())?.targets).toEqual(PROFILE.targets);
  });

  it("shows one owner none of another's records", async () => {
    const { diary, reopenDiary } = await createDiary();

    await diary.write([putTestEntry()]);

    expect(await readEntries(await reopenDiary('other-user'))).toEqual([]);
  });

  it('keeps a record of an unknown type', async () => {
    const { diary, reopenDiary } = await createDiary();
    const futureRecord = { type: 'sleepLog', id: 'night', date: TODAY, updatedAt: 1, data: { hours: 8 } };

    await diary.mergeRecords([futureRecord], { shouldQueue: false });
    await diary.write([putTestEntry()]);

    expect(await (await reopenDiary()).readDay(TODAY)).toContainEqual(futureRecord);
  });
});

describe('the past', () => {
  it('keeps an entry on its date and at its hour after a change of time zone', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const { diary, reopenDiary } = await createDiary();
    await diary.write([putTestEntry({ time: '23:30' })]);

    vi.stubEnv('TZ', 'Asia/Tokyo');

    expect(await readEntries(await reopenDiary())).toMatchObject([
      { date: TODAY, data: { minuteOfDay: 1410 } },
    ]);
  });

  it('keeps an entry unchanged when its food is edited', async () => {
    const { diary } = await createDiary();
    await diary.write([putTestEntry()]);

    const editedFood = { ...GRANOLA, per100: { ...GRANOLA.per100, kcal: 500 } };
    await diary.write([putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, editedFood)]);

    expect(await readEntries(diary)).toMatchObject([{ data: { nutrients: { kcal: 200 } } }]);
  });

  it("keeps a day's targets when the day is edited after a change of goal", async () => {
    const { diary } = await createDiary();
    await diary.write([putTestEntry({ date: YESTERDAY })]);

    await diary.write(putProfileFields({ targets: { ...PROFILE.targets, kcal: 3000 } }));
    await diary.write([putTestEntry({ id: 'late-entry', date: YESTERDAY })]);

    expect(readDayTargets(await diary.readDay(YESTERDAY))).toEqual(PROFILE.targets);
  });
});

it("keeps a day's other records when one is invalid", async () => {
  const { diary, storage, reopenDiary } = await createDiary();
  await diary.write([putTestEntry(), putTestEntry({ id: 'entry-2', grams: 150 })]);

  storage.items.set(TODAY_KEY, storage.items.get(TODAY_KEY)!.replace('"grams":150', '"grams":"150"'));

  expect(await readEntries(await reopenDiary())).toMatchObject([{ id: 'entry-1' }]);
});

describe('with full storage', () => {
  it('rejects the write and keeps the day as it was', async () => {
    const { diary, storage } = await createDiary();
    await diary.write([putTestEntry()]);
    storage.isFull = true;

    await expect(diary.write([putTestEntry({ id: 'entry-2' })])).rejects.toThrow('full');

    expect(await readEntries(diary)).toHaveLength(1);
  });

  it('still opens for reading', async () => {
    const { diary, storage, reopenDiary } = await createDiary();
    await diary.write([putTestEntry()]);
    storage.isFull = true;

    expect(await readEntries(await reopenDiary())).toHaveLength(1);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"value":[{"ty'],
  ['a later format version', '{"version":99,"value":[]}'],
  ['an invalid record', '{"version":1,"value":[{"type":"entry"}]}'],
])('with %s in a day', (_description, corruptText) => {
  async function openCorruptDiary() {
    const { diary, storage, reopenDiary } = await createDiary();
    await diary.write([putTestEntry({ date: YESTERDAY }), putTestEntry()]);
    storage.items.set(TODAY_KEY, corruptText);
    return { storage, diary: await reopenDiary() };
  }

  it('loses no other day', async () => {
    const { diary } = await openCorruptDiary();

    await diary.readDay(TODAY);

    expect(await readIndexedKcal(diary)).toEqual({ [YESTERDAY]: 200 });
  });

  it('hands the unreadable text over to another diary', async () => {
    const { diary, storage } = await openCorruptDiary();
    const accountDiary = await DiaryStore.open({ storage, clock: { getNow: () => 0 } }, 'user');
    await diary.readDay(TODAY);

    await diary.values.copyQuarantineTo(accountDiary.values);
    await diary.values.erase();

    expect([...storage.items.values()]).toContain(corruptText);
  });

  it('keeps the unreadable text when the day is written again', async () => {
    const { diary, storage } = await openCorruptDiary();

    await diary.write([putTestEntry({ id: 'entry-2' })]);

    expect([...storage.items.values()]).toContain(corruptText);
  });
});
