import { putProfileFields } from '@dayring/core/profile/profile';
import { putWeight } from '@dayring/core/profile/weightLog';
import { DAY_INDEXES } from '@dayring/core/records/dayIndexes';
import { PROFILE, putTestEntry } from '@dayring/core/test/fixtures';
import { createRepSet } from '@dayring/core/workouts/setLog';
import { JOURNAL_KEY } from '@dayring/mobile/src/services/storage/journaledStorage';
import { enterAccount } from '@dayring/mobile/src/stores/account/accountDiary';
import { addBodyPhoto, bodyPhotosValue } from '@dayring/mobile/src/stores/bodyDiary/bodyPhotos';
import { unreadableKeysValue } from '@dayring/mobile/src/stores/diary/quarantine';
import { readLedger, saveLedgerCheckpoint } from '@dayring/mobile/src/stores/streak/readStreak';
import { restTimerValue } from '@dayring/mobile/src/stores/workouts/restTimerValue';
import { logNextSet, startWorkout } from '@dayring/mobile/src/stores/workouts/workoutCommands';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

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
  it('gets every record, index and coin back from the backup', async () => {
    const intactPhone = await startUsedPhone();
    const expectedData = omit(await intactPhone.readStoredData(), [PHOTOS_KEY]);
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
