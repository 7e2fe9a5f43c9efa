import { createFakeAuth } from '@dayring/dev/fakeAuth';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeMediaStore } from '@dayring/dev/fakeMediaStore';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { expect, it } from 'vitest';

import { addBodyPhoto, bodyPhotosValue } from './bodyPhotos';
import { enterAccount, eraseAccount, leaveAccount } from '../account/accountDiary';
import { openDiarySession } from '../diary/diarySession';

async function openSession() {
  const storage = createFakeStorage();
  const mediaStore = createFakeMediaStore();
  const clock = createStoppedClock('2027-01-07T09:41');
  const session = await openDiarySession({ storage, clock });
  const getDiary = () => session.state.getState().diary;
  const addPhoto = (base64: string) =>
    addBodyPhoto({ diary: getDiary(), mediaStore, createId: () => base64 }, { base64 }, clock.getNow());
  return { storage, mediaStore, session, getDiary, addPhoto, auth: createFakeAuth() };
}

it('keeps photos taken before the first sign-in', async () => {
  const { session, getDiary, addPhoto } = await openSession();
  await addPhoto('guest');

  await enterAccount(session, 'owner');

  expect(await getDiary().values.read(bodyPhotosValue)).toMatchObject([{ date: '2027-01-07' }]);
});

it("deletes an account's files with it, and nobody else's", async () => {
  const { session, auth, mediaStore, addPhoto } = await openSession();
  await enterAccount(session, 'other');
  await addPhoto('other');
  await leaveAccount(session, auth);
  await enterAccount(session, 'owner');
  await addPhoto('owner');

  await eraseAccount(session, auth, mediaStore);

  expect([...mediaStore.files.values()]).toEqual([{ base64: 'other' }]);
});

it('leaves no file when the photo cannot be listed', async () => {
  const { storage, mediaStore, addPhoto } = await openSession();
  storage.isFull = true;

  await expect(addPhoto('guest')).rejects.toThrow();

  expect(mediaStore.files.size).toBe(0);
});
