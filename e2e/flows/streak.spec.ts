import { putProfileFields } from '@dayring/core/profile/profile';
import { addDays } from '@dayring/core/time/localDate';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { TODAY } from '../support/appDriver';
import { openSettings } from '../support/openSettings';
import { createCoinRecords, getStreakTile, logPastDays, setDate } from '../support/streak';
import { test } from '../support/test';

test('acceptance 4: water on the seventh day makes a streak of 7 and earns a shield', async ({ app }) => {
  await app.open({ beforeStart: () => logPastDays(app, range(1, 7)) });
  await expect(getStreakTile(app)).toHaveAccessibleName('Streak: 6 days, 0 shields');

  await app.press(/^Add 250/);

  await app.expectText('7 days in a row!');
  await app.press('Continue');
  await expect(getStreakTile(app)).toHaveAccessibleName('Streak: 7 days, 1 shield');
});

test('acceptance 5: a skipped day takes the shield and leaves the streak unchanged', async ({ app }) => {
  await app.open({ beforeStart: () => logPastDays(app, range(7)) });
  await expect(getStreakTile(app)).toHaveAccessibleName('Streak: 7 days, 1 shield');

  await setDate(app, addDays(TODAY, 2));

  await expect(getStreakTile(app)).toHaveAccessibleName('Streak: 7 days, 0 shields');
});

test('a repair brings back a streak that ended yesterday', async ({ app }) => {
  await app.open({ records: createCoinRecords(300), beforeStart: () => logPastDays(app, [2, 3, 4]) });
  await getStreakTile(app).click();

  await app.press('Repair the day');
  await app.press('Buy for 300 coins');

  await app.goBack();
  await expect(getStreakTile(app)).toHaveAccessibleName('Streak: 3 days, 0 shields');
});

test('a bought theme survives a restart and leaves the app icon alone', async ({ app, page }) => {
  await app.open({ records: createCoinRecords(800) });
  await openSettings(app);
  await app.press(/Appearance/);

  await app.choose('Ocean, 800 coins');
  await app.press('Buy for 800 coins');
  await app.expectText('Theme unlocked');
  await app.restart('/settings');

  await app.press(/Appearance/);
  await expect(page.getByRole('radio', { checked: true })).toHaveText([/Ocean/, 'Classic']);
});

test('an accepted proposal from measured expenditure becomes the target', async ({ app }) => {
  await app.open({
    diary: 30,
    records: putProfileFields({ targets: { kcal: 2600, proteinGrams: 126, fatGrams: 87, carbsGrams: 329 } }),
  });
  await app.openTab('Me');
  await app.press(/new target ready/);

  await app.press('Use this target');

  await app.expectText('Your target fits');
});
