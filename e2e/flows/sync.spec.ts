import { readFile } from 'node:fs/promises';

import { readWeightKg } from '@dayring/core/profile/weightLog';
import { addDays } from '@dayring/core/time/localDate';
import { expect } from '@playwright/test';

import { signInWithPassword, signUp } from '../support/account';
import { type AppDriver, TODAY } from '../support/appDriver';
import { readServerDay, reinstallAndSignIn, waitForBackup } from '../support/sync';
import { test } from '../support/test';

async function logWeight(app: AppDriver, weightText: string) {
  await app.openTab('Me');
  await app.press('Add weight');
  await app.fill('Morning weight', weightText);
  await app.press('Save');
  await app.expectText('Weight saved');
}

async function readServerWeightKg(app: AppDriver) {
  return readWeightKg(await readServerDay(app, TODAY));
}

test('acceptance 10: a weight logged in airplane mode is on the server after reconnecting', async ({
  app,
}) => {
  await app.open({ beforeStart: () => signUp(app) });
  await waitForBackup(app);
  await app.goBack();
  await app.control(({ services }) => services.network.setOnline(false));
  await logWeight(app, '70.5');
  expect(await readServerWeightKg(app)).toBeNull();

  await app.control(({ services }) => services.network.setOnline(true));

  await expect.poll(() => readServerWeightKg(app)).toBe(70.5);
});

test('signing in after a reinstall restores the diary and skips onboarding', async ({ app }) => {
  const readFirstDay = () => app.control((controls, date) => controls.readDay(date), addDays(TODAY, -59));
  await app.open({ diary: 60 });
  const { email } = await signUp(app);
  await waitForBackup(app);
  const expectedRecords = await readFirstDay();

  await reinstallAndSignIn(app, email);

  await app.openTab('Me');
  expect(expectedRecords).not.toEqual([]);
  expect(await readFirstDay()).toEqual(expectedRecords);
});

test('what is logged after the session has expired is backed up at the next sign-in', async ({ app }) => {
  await app.open();
  const { email } = await signUp(app);
  await waitForBackup(app);
  await app.control(({ services }) => services.auth.signOut());
  await app.goBack();
  await logWeight(app, '69');

  await app.press('Settings');
  await app.press(/Sign in again to back up/);
  await signInWithPassword(app, email);

  await app.expectText('Everything is backed up');
  expect(await readServerWeightKg(app)).toBe(69);
});

test('turning backup off asks, and then deletes the server copy', async ({ app, page }) => {
  await app.open({ diary: 1, beforeStart: () => signUp(app) });
  await waitForBackup(app);
  await page.getByRole('switch', { name: 'Backup' }).click();
  expect(await readServerDay(app, TODAY)).not.toEqual([]);

  await app.press('Turn off and delete');

  await app.expectText('Your diary is only on this phone');
  expect(await readServerDay(app, TODAY)).toEqual([]);
});

test('the diary is exported as CSV', async ({ app, page }) => {
  await app.open();
  await logWeight(app, '70.5');
  await app.press('Settings');

  const [download] = await Promise.all([page.waitForEvent('download'), app.press(/Export diary/)]);

  expect(await readFile(await download.path(), 'utf8')).toContain(`${TODAY},,Weight,,,,70.5,kg`);
});
