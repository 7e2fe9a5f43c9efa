import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DAILY_PHOTO_QUOTA, MAX_PHOTO_BYTE_COUNT } from '@dayring/core/photo/photoUpload';
import { recognizePlateContract } from '@dayring/core/photo/plate/plateContract';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { expect, it } from 'vitest';

import { getUserDocument } from '../../src/server/userDocument';
import { firestore } from '../support/admin';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser, type TestUser } from '../support/users';

const PLATE_BYTES = readFileSync(
  path.join(import.meta.dirname, '../../../dev/preview/public/samples/plate.jpg'),
);

function sendPhoto(user: TestUser | null, bytes = PLATE_BYTES, now = Date.now()) {
  return callFunction(user, recognizePlateContract, { photoBase64: bytes.toString('base64') }, { now });
}

it('recognizes a plate for a user without an account', async () => {
  const { regions } = await sendPhoto(await createAnonymousUser());

  expect(regions.map((region) => region.plateClass)).toEqual(['rice', 'broccoli', 'carrot']);
});

it('stores only the trial and the quota', async () => {
  const user = await createAnonymousUser();

  await sendPhoto(user);

  const collections = await getUserDocument(firestore, user.uid).listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['billing', 'quotas']);
});

it('refuses a call without a token', async () => {
  await expect(sendPhoto(null)).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('requires Pro on day 4', async () => {
  const user = await createAnonymousUser();
  await sendPhoto(user);

  await expect(sendPhoto(user, PLATE_BYTES, Date.now() + 3 * MS_PER_DAY)).rejects.toMatchObject({
    code: 'proRequired',
  });
});

it('refuses a file that is not an image', async () => {
  await expect(sendPhoto(await createAnonymousUser(), Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
    refusal: 'photoUnreadable',
  });
});

it('refuses a request over the byte limit', async () => {
  const bytes = Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 10_000);

  await expect(sendPhoto(await createAnonymousUser(), bytes)).rejects.toMatchObject({
    code: 'requestTooLarge',
  });
});

it('refuses a photo over the daily quota', async () => {
  const user = await createAnonymousUser();
  const now = Date.now();
  const quotaId = `recognizePlate-${Math.floor(now / MS_PER_DAY)}`;
  await getUserDocument(firestore, user.uid)
    .collection('quotas')
    .doc(quotaId)
    .set({ callCount: DAILY_PHOTO_QUOTA });

  await expect(sendPhoto(user, PLATE_BYTES, now)).rejects.toMatchObject({ code: 'quotaExceeded' });
});
