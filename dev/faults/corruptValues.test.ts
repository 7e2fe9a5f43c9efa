import { putProfileFields } from '@dayring/core/profile/profile';
import { putWeight } from '@dayring/core/profile/weightLog';
import { DAY_INDEXES } from '@dayring/core/records/dayIndexes';
import { PROFILE, putTestEntry } from '@dayring/core/test/fixtures';
import { createRepSet } from '@dayring/core/workouts/setLog';
import { JOURNAL_KEY } from '@dayring/mobile/src/services/storage/journaledStorage';
import { enterAccount } from '@dayring/mobile/src/stores/account/accountDiary';
import { addBodyPhoto, bodyPhotosValue } from '@dayring/mobile/src/stores/bodyDiary/bodyPhotos';
import { getPartitionValue } from '@dayring/mobile/src/stores/diary/diaryValues';
import { unreadableKeysValue } from '@dayring/mobile/src/stores/diary/quarantine';
import { readLedger, saveLedgerCheckpoint } from '@dayring/mobile/src/stores/streak/readStreak';
import { restTimerValue } from '@dayring/mobile/src/stores/workouts/restTimerValue';
import { logNextSet, startWorkout } from '@dayring/mobile/src/stores/workouts/workoutCommands';
import { describe, expect, it, vi } from 'vitest';

import { TestPhone, TODAY, UID, YESTERDAY } from './testPhone';
import { createRoutine } from '../workouts/workoutFixtures';

const KEY_PREFIX = `dayring/diary/${UID}/`;
const PHOTOS_KEY = KEY_PREFIX + bodyPhotosValue.key;

async function startUsedPhone() {
  const phone = await TestPhone.start();
  await enterAccount(phone.app.session, UID);
  await phone.syncDiary();
  const { diary, clock, mediaStore } = phone;
  const dependencies = { diary, clock, mediaStore, createId: () => 'id' };
  await diary.write([
    ...putProfileFields(PROFILE),
    putTestEntry({ date: YESTERDAY }),
    putWeight(TODAY, { kg: 80, loggedAt: 0 }),
  ]);
  await startWorkout(dependencies, createRoutine('bench-press'));
  await logNextSet(dependencies, createRepSet(60, 8));
  await addBodyPhoto(dependencies, { base64: '' }, 0);
  await phone.submitScore();
  await phone.syncDiary();
  return phone;
}

/** Restarts, and reads and sends what a visit to every screen would. */
async function visitEveryScreen(phone: TestPhone) {
  await phone.restart();
  if (phone.diary.ownerId !== UID) await enterAccount(phone.app.session, UID);
  const { diary } = phone;

  await diary.scanRecords(() => undefined);
  const keys = await diary.values.listKeys();
  for (const index of DAY_INDEXES) {
    const prefix = `index/${index.name}/`;
    const bucketKeys = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    await diary.readIndex(index, bucketKeys);
  }
  await diary.values.load([bodyPhotosValue, restTimerValue]);
  await saveLedgerCheckpoint(diary, TODAY);
  await phone.syncDiary();
  await phone.submitScore();
  await phone.syncDiary();
}

/** Yields a phone for each stored value, on which that value has been replaced by `text` before a restart. */
async function* corruptEachValue(text: string) {
  for (const key of [...(await startUsedPhone()).disk.items.keys(), JOURNAL_KEY]) {
    const phone = await startUsedPhone();
    phone.disk.items.set(key, text);
    await visitEveryScreen(phone);
    yield { key, phone };
  }
}

describe.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong shape', '{"version":1,"value":[[true]]}'],
])('with %s in any stored value', (_description, text) => {
  it('gets every record, index, coin and body photo back', async () => {
    const intactPhone = await startUsedPhone();
    const expectedData = await intactPhone.readStoredData();
    const expectedLedger = await readLedger(intactPhone.diary, TODAY);

    for await (const { key, phone } of corruptEachValue(text)) {
      expect(await phone.readStoredData(), key).toMatchObject(expectedData);
      expect(await readLedger(phone.diary, TODAY), key).toEqual(expectedLedger);
    }
  });

  it("reports, also after a restart, only the values that held the user's own data", async () => {
    for await (const { key, phone } of corruptEachValue(text)) {
      await phone.restart();

      const isUserData = key.startsWith(`${KEY_PREFIX}partition/`) || key === PHOTOS_KEY;
      const expectedKeys = isUserData ? [key.slice(KEY_PREFIX.length)] : [];
      expect(await phone.diary.values.read(unreadableKeysValue), key).toEqual(expectedKeys);
    }
  });
});

it('deletes no photo file when the list and its replica are both unreadable', async () => {
  const phone = await startUsedPhone();
  phone.disk.items.set(PHOTOS_KEY, '{');
  phone.disk.items.set(KEY_PREFIX + bodyPhotosValue.replica?.key, '{');
  await phone.restart();
  const { diary, mediaStore } = phone;

  await addBodyPhoto({ diary, mediaStore, createId: () => 'second' }, { base64: '' }, 0);

  expect([...mediaStore.files.keys()]).toEqual(['id', 'second']);
});

describe('with full storage', () => {
  const corruptText = '{"version":1,"val';
  const dayKey = `partition/${YESTERDAY}`;

  async function restartWithCorruptValue(key: string) {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    const phone = await startUsedPhone();
    phone.disk.items.set(key, corruptText);
    phone.disk.isFull = true;
    await phone.restart();
    return phone;
  }

  /** Opens an unreadable day, frees storage, and writes to that day. */
  async function writeAfterFreeingStorage() {
    const phone = await restartWithCorruptValue(KEY_PREFIX + dayKey);
    await phone.diary.values.load([getPartitionValue(YESTERDAY)]);
    phone.disk.isFull = false;
    await phone.diary.write([putTestEntry({ id: 'second', date: YESTERDAY })]);
    return phone;
  }

  it('opens the diary for reading whichever value is unreadable', async () => {
    for (const key of (await startUsedPhone()).disk.items.keys()) {
      const { diary } = await restartWithCorruptValue(key);

      await expect(
        diary.scanRecords(() => undefined),
        key,
      ).resolves.toBeUndefined();
    }
  });

  it('shows the body photos of an unreadable list', async () => {
    const { diary } = await restartWithCorruptValue(PHOTOS_KEY);

    expect(await diary.values.read(bodyPhotosValue)).toMatchObject([{ id: 'id' }]);
  });

  it('quarantines an unreadable day before a later write replaces it', async () => {
    const { disk } = await writeAfterFreeingStorage();

    expect([...disk.items.values()]).toContain(corruptText);
  });

  it('gets an unreadable day back from the backup once there is room', async () => {
    const phone = await writeAfterFreeingStorage();

    await phone.syncDiary();

    const records = await phone.diary.readDay(YESTERDAY);
    expect(records.filter(({ type }) => type === 'entry')).toHaveLength(2);
  });
});
