import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { signUp } from '../support/account';
import { getBodyPhotos, openBodyDiary, takeBodyPhoto } from '../support/bodyDiary';
import { waitForBackup } from '../support/sync';
import { test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.open({ diary: 1 });
  await openBodyDiary(app);
});

test('acceptance 12: body photos stay hidden when the biometric check fails', async ({ app, page }) => {
  const images = page.locator('img[src^="data:image/jpeg"]');
  await takeBodyPhoto(app);
  await expect(images).toHaveCount(1);
  await app.goBack();
  await app.control(({ services }) => services.privacyLock.setResult('failed'));

  await openBodyDiary(app);

  await app.expectText('Your photos stay hidden');
  await expect(images).toHaveCount(0);
});

test('neither a body photo nor its file name reaches any request or the export', async ({ app, page }) => {
  let sentText = '';
  page.on('request', (request) => {
    if (request.url().startsWith('http')) sentText += request.url() + request.postData();
  });
  await takeBodyPhoto(app);
  await app.goBack();

  await signUp(app);
  await waitForBackup(app);
  const [download] = await Promise.all([page.waitForEvent('download'), app.press(/Export diary/)]);

  const outgoingText = sentText + (await readFile(await download.path(), 'utf8'));
  const privateTexts = await app.control(({ services }) =>
    [...services.mediaStore.files].flatMap(([id, { base64 }]) => [id, base64.slice(0, 100)]),
  );
  expect(sentText).toContain('daySuccess');
  expect(privateTexts.map((text) => outgoingText.includes(text))).toEqual([false, false]);
});

test('deleting a body photo asks first, and removes its file', async ({ app }) => {
  await takeBodyPhoto(app);
  await getBodyPhotos(app).click();
  await app.press('Delete');
  await app.expectText('Delete this photo?');

  await app.press('Delete');

  await app.expectText('See what the scale can’t show');
  expect(await app.control(({ services }) => services.mediaStore.files.size)).toBe(0);
});
