import { createFakeAuth } from '@dayring/dev/fakeAuth';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeMediaStore } from '@dayring/dev/fakeMediaStore';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { enterAccount, eraseAccount, leaveAccount } from './accountDiary';
import { openDiarySession } from '../diary/diarySession';
import { defineStoredValue } from '../storage/storedValue';

const photoIdsValue = defineStoredValue('photoIds', z.array(z.string()), []);
const NOTE = { type: 'note', id: 'first', date: null, data: { text: 'private' } };

async function openGuestSession() {
  const storage = createFakeStorage();
  const session = await openDiarySession({ storage, clock: createStoppedClock('2027-01-07T09:41') });
  const getDiary = () => session.state.getState().diary;
  await getDiary().write([NOTE]);
  await getDiary().values.write(photoIdsValue, ['first']);
  return { storage, session, getDiary, auth: createFakeAuth() };
}

describe('enterAccount', () => {
  it('takes over the phone-only values of the guest', async () => {
    const { session, getDiary } = await openGuestSession();

    await enterAccount(session, 'owner');

    expect(await getDiary().values.read(photoIdsValue)).toEqual(['first']);
  });

  it("joins the guest's list to the account's", async () => {
    const { session, getDiary, auth } = await openGuestSession();
    await enterAccount(session, 'owner');
    await leaveAccount(session, auth);
    await getDiary().values.write(photoIdsValue, ['second']);

    await enterAccount(session, 'owner');

    expect(await getDiary().values.read(photoIdsValue)).toEqual(['first', 'second']);
  });

  it("keeps the guest's diary open when storage is full", async () => {
    const { session, getDiary, storage } = await openGuestSession();
    await session.openDiary('owner');
    storage.isFull = true;

    await expect(enterAccount(session, 'owner')).rejects.toThrow();

    expect(getDiary().getLibraryRecords()).toMatchObject([NOTE]);
  });
});

describe('leaveAccount', () => {
  it('shows the next account nothing of the diary', async () => {
    const { session, getDiary, auth } = await openGuestSession();
    await enterAccount(session, 'owner');

    await leaveAccount(session, auth);
    await enterAccount(session, 'other');

    expect(getDiary().getLibraryRecords()).toEqual([]);
    expect(await getDiary().values.read(photoIdsValue)).toEqual([]);
  });

  it("keeps the diary for its owner's next sign-in", async () => {
    const { session, getDiary, auth } = await openGuestSession();
    await enterAccount(session, 'owner');

    await leaveAccount(session, auth);
    await enterAccount(session, 'owner');

    expect(getDiary().getLibraryRecords()).toMatchObject([NOTE]);
  });
});

describe('eraseAccount', () => {
  it('leaves nothing of the diary in storage', async () => {
    const { session, storage, auth } = await openGuestSession();
    await enterAccount(session, 'owner');

    await eraseAccount(session, auth, createFakeMediaStore());

    expect(JSON.stringify([...storage.items])).not.toMatch(/\/owner\/|private|photoIds/);
  });
});
