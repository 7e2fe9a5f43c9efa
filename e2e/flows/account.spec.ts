import { randomInt } from 'node:crypto';

import { fetchLatestCode } from '@dayring/dev/functions/inbox';
import { expect } from '@playwright/test';

import { createUniqueEmail, openAccountScreen, signInWithPassword, signUp } from '../support/account';
import { type AppDriver, TODAY } from '../support/appDriver';
import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

async function enterCode(app: AppDriver, recipient: string) {
  await app.press('Send code');
  await app.expectText('Enter the code');
  await app.fill('Code', await fetchLatestCode(recipient));
}

async function signOut(app: AppDriver) {
  await openAccountScreen(app);
  await app.press('Sign out');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

async function readToday(app: AppDriver) {
  const records = await app.control((controls, date) => controls.readDay(date), TODAY);
  return records.map(({ id, data }) => ({ id, data }));
}

test('an e-mailed code signs in, and the signed-out diary comes along', async ({ app }) => {
  const email = createUniqueEmail();
  await app.open({ diary: 1 });
  const guestRecords = await readToday(app);
  await openSettings(app);

  await app.press('Sign in');
  await app.press('Continue with e-mail');
  await app.fill('E-mail', ` ${email.toUpperCase()}`);
  await enterCode(app, email);

  await expect(app.getButton(new RegExp(email))).toBeVisible();
  expect(guestRecords).not.toEqual([]);
  expect(await readToday(app)).toEqual(guestRecords);
});

test('a phone code signs in from the first screen', async ({ app }) => {
  const subscriberNumber = randomInt(1_000_000, 10_000_000);
  await app.open({ diary: 'none' });

  await app.press('I already have an account');
  await app.press('Phone');
  await app.fill('Phone number', `8 (900) ${subscriberNumber}`);
  await enterCode(app, `7900${subscriberNumber}@sms.dayring.test`);

  await app.expectText('This account has no diary yet');
});

test('a Google session survives a restart', async ({ app }) => {
  await app.open();
  await openSettings(app);
  await app.press('Sign in');
  await app.press('Continue with Google');
  await app.expectText('tester@google.com.test');

  await app.restart('/settings');

  await app.expectText('tester@google.com.test');
});

test('a passkey creates an account, and brings its diary back after signing out', async ({ app, page }) => {
  await app.open();
  await openSettings(app);
  await app.press('Sign in');
  await app.press('Passkey');
  await app.press('Create a new account');
  await signOut(app);

  await app.press('I already have an account');
  await app.press('Passkey');
  await app.press('Sign in with my passkey');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('deleting the account removes it from the phone and the server', async ({ app }) => {
  await app.open();
  const { uid, email } = await signUp(app);
  await openSettings(app);
  await openAccountScreen(app);

  await app.press('Delete account');
  await app.press('Delete everything');
  await app.press('I already have an account');
  await signInWithPassword(app, email);

  await app.expectText('The e-mail or password isn’t right.');
  const storageKeys = await app.control(({ services }) => services.storage.getAllKeys());
  expect(storageKeys.filter((key) => key.includes(uid))).toEqual([]);
});
