import { expect } from '@playwright/test';

import { signUp } from '../support/account';
import type { AppDriver } from '../support/appDriver';
import { answerOnboarding } from '../support/onboarding';
import { openSettings } from '../support/openSettings';
import { createCoinRecords, getStreakTile, setDate } from '../support/streak';
import { reinstallAndSignIn, waitForBackup } from '../support/sync';
import { test as base } from '../support/test';

const test = base.extend<{ setTimeZone: (timezoneId: string) => Promise<unknown> }>({
  // Chromium allows one override of the time zone, so the context must not hold it.
  timezoneId: ({ locale: _locale }, provide) => provide(undefined),
  setTimeZone: async ({ context, page }, provide) => {
    const session = await context.newCDPSession(page);
    await provide((timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId }));
  },
});

/** Logs a glass as the watch would, since taps this close together count as a double tap. */
async function logWaterOn(app: AppDriver, date: string) {
  await setDate(app, date);
  await expect(app.getButton(/^Water: 0 of/)).toBeVisible();
  await app.control(({ services }) => services.surfaces.sendAction({ kind: 'addWater', ml: 250 }));
  await expect(app.getButton(/^Water: 250 of/)).toBeVisible();
}

async function expectSubscription(app: AppDriver, expectedText: string) {
  await openSettings(app);
  await app.expectText(expectedText);
  await app.goBack();
  await app.openTab('Home');
}

test('a new user keeps their streak and Pro through a missed day, a flight and a reinstall', async ({
  app,
  setTimeZone,
}) => {
  const streakTile = getStreakTile(app);

  await test.step('onboarding starts the trial', async () => {
    await setTimeZone('America/Los_Angeles');
    await app.open({ diary: 'none', time: '2027-01-07T09:00', records: createCoinRecords(300) });
    await answerOnboarding(app);
    await app.expectText('Everything is open for 3 more days');
    await app.press('Start my diary');
    await app.press('Not now');
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10']) await logWaterOn(app, date);
  });

  await test.step('on day 4 the plate photo needs a purchase, which starts with 7 free days', async () => {
    await app.press('Snap a meal');
    await app.expectText('Your 3 open days have ended');
    await app.press('Try 7 days free');
    await app.expectText('Free until 17 January 2027');
    await app.press('Continue');
  });

  await test.step('a missed day is repaired', async () => {
    await logWaterOn(app, '2027-01-12');
    await streakTile.click();
    await app.press('Repair the day');
    await app.press('Buy for 300 coins');
    await app.goBack();
    await expect(streakTile).toHaveAccessibleName('Streak: 5 days, 0 shields');
  });

  await test.step('the date lost on a flight to Sydney is not a missed day', async () => {
    await setTimeZone('Australia/Sydney');
    await logWaterOn(app, '2027-01-14');
    await expect(streakTile).toHaveAccessibleName('Streak: 6 days, 0 shields');
  });

  await test.step('the seventh day earns a shield, which covers the next missed day', async () => {
    await setDate(app, '2027-01-15');
    await app.press(/^Add 250/);
    await app.expectText('7 days in a row!');
    await app.press('Continue');
    for (const date of ['2027-01-17', '2027-01-18', '2027-01-19']) await logWaterOn(app, date);
    await expect(streakTile).toHaveAccessibleName('Streak: 10 days, 0 shields');
  });

  await test.step('the subscription renews after its free days', async () => {
    await expectSubscription(app, 'Renews on 17 February 2027');
  });

  await test.step('a reinstall restores the targets, the streak and Pro', async () => {
    const { email } = await signUp(app);
    await waitForBackup(app);
    await reinstallAndSignIn(app, email);
    // (10 × 70 kg + 6.25 × 170 cm − 5 × 31 years − 161) × 1.55 − 500
    await expect(app.getButton(/^1,742 kcal left/)).toBeVisible();
    await expect(streakTile).toHaveAccessibleName('Streak: 10 days, 0 shields');
    await expectSubscription(app, 'Renews on 17 February 2027');
  });
});
