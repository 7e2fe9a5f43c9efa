import { languageSetting } from '@dayring/core/language/locale';
import { putProfileFields } from '@dayring/core/profile/profile';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { putSetting, readSetting } from '@dayring/core/settings/setting';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { type BackupFixture, createBackupFixture, putWater } from '@dayring/dev/sync/backupFixture';
import { SIMULATED_UID } from '@dayring/dev/sync/simulatedDevice';
import { describe, expect, it } from 'vitest';

import { enterAccount } from './accountDiary';
import { GUEST_OWNER_ID, openDiarySession } from '../diary/diarySession';

const DATE = '2027-01-07';

async function openGuestSession(changes: RecordChange[]) {
  const storage = createFakeStorage();
  // Later than anything that a simulated device writes.
  const session = await openDiarySession({ storage, clock: createStoppedClock('2027-06-01T12:00') });
  await session.state.getState().diary.write(changes);
  return { storage, session };
}

async function signInWithGuestChanges(backup: BackupFixture, changes: RecordChange[]) {
  const { storage, session } = await openGuestSession(changes);
  await enterAccount(session, SIMULATED_UID);
  return backup.startDevice([], storage);
}

describe('signing in with a signed-out diary', () => {
  it('merges the signed-out records with the server copy', async () => {
    const backup = createBackupFixture();
    await backup.startDevice([putWater('account', DATE)]);

    const device = await signInWithGuestChanges(backup, [putWater('guest', DATE)]);

    expect(backup.listServerIds()).toEqual(['account', 'guest']);
    expect(await device.readAllRecords()).toEqual(backup.listServerRecords());
  });

  it("prefers the server's profile to later onboarding answers", async () => {
    const backup = createBackupFixture();
    await signInWithGuestChanges(backup, putProfileFields({ heightCm: 160 }));

    const device = await signInWithGuestChanges(backup, putProfileFields({ heightCm: 190 }));

    expect(device.diary.getLibraryRecords()).toMatchObject([{ id: 'heightCm', data: { value: 160 } }]);
  });

  it("prefers the server's setting to a later signed-out one", async () => {
    const backup = createBackupFixture();
    await backup.startDevice([putSetting(languageSetting, 'en')]);

    const device = await signInWithGuestChanges(backup, [putSetting(languageSetting, 'ru')]);

    expect(readSetting(device.diary.getLibraryRecords(), languageSetting)).toBe('en');
  });

  it('backs up the onboarding answers of a new account', async () => {
    const backup = createBackupFixture();

    await signInWithGuestChanges(backup, putProfileFields({ heightCm: 190 }));

    expect(backup.listServerRecords()).toMatchObject([{ id: 'heightCm', data: { value: 190 } }]);
  });

  it("prefers the account's unsynced profile to a second onboarding on the same phone", async () => {
    const { session } = await openGuestSession(putProfileFields({ heightCm: 160 }));
    await enterAccount(session, SIMULATED_UID);
    await session.activateDiary(await session.openDiary(GUEST_OWNER_ID));
    await session.state.getState().diary.write(putProfileFields({ heightCm: 190 }));

    await enterAccount(session, SIMULATED_UID);

    expect(session.state.getState().diary.getLibraryRecords()).toMatchObject([{ data: { value: 160 } }]);
  });

  it('leaves nothing in the signed-out diary', async () => {
    const { storage, session } = await openGuestSession([putWater('guest', DATE)]);

    await enterAccount(session, SIMULATED_UID);

    expect([...storage.items.keys()].filter((key) => key.includes(`/${GUEST_OWNER_ID}/`))).toEqual([]);
  });

  it('keeps the signed-out diary when the copy cannot be stored', async () => {
    const { storage, session } = await openGuestSession([putWater('guest', DATE)]);
    await session.openDiary(SIMULATED_UID);
    storage.isFull = true;

    await expect(enterAccount(session, SIMULATED_UID)).rejects.toThrow('full');

    expect(await session.state.getState().diary.readDay(DATE)).toMatchObject([{ id: 'guest' }]);
  });

  it('takes along what is logged while the records are being copied', async () => {
    const { storage, session } = await openGuestSession([putWater('before', DATE)]);
    const guestDiary = session.state.getState().diary;
    const { multiSet } = storage;
    storage.multiSet = async (pairs) => {
      await multiSet(pairs);
      if (!pairs.some(([key]) => key.endsWith(`${SIMULATED_UID}/partition/${DATE}`))) return;
      storage.multiSet = multiSet;
      await guestDiary.write([putWater('during', DATE)]);
    };

    await enterAccount(session, SIMULATED_UID);

    expect(await session.state.getState().diary.readDay(DATE)).toMatchObject([
      { id: 'before' },
      { id: 'during' },
    ]);
  });

  it("does not copy one account's records to another", async () => {
    const { session } = await openGuestSession([putWater('guest', DATE)]);
    await enterAccount(session, 'first-user');

    await enterAccount(session, 'second-user');

    expect(await session.state.getState().diary.listPartitionIds()).toEqual([]);
  });
});
