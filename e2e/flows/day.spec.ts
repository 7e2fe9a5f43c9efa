import { putTestEntry } from '@dayring/core/test/fixtures';
import { expect } from '@playwright/test';

import { TODAY } from '../support/appDriver';
import { test } from '../support/test';

test('blocks that are added, checked and removed stay so after a restart', async ({ app, page }) => {
  await app.open({ records: [putTestEntry()] });
  await app.press('Plan the day');

  await app.press('Add a block');
  await app.fill('Name', 'Vitamins');
  await page.getByRole('switch', { name: 'Apply to every day' }).click();
  await app.press('Add');
  await page.getByRole('checkbox', { name: 'Done: Vitamins' }).click();
  await app.press(/Weigh-in/);
  await app.press('Remove');
  await app.expectText('Weigh-in removed from this day');
  await app.restart('/day');

  await app.expectText('2 of 5 done');
  await app.press('Next day');
  await app.expectText('0 of 6 done');
});

test('connecting the health platform adds active energy and writes water back', async ({ app }) => {
  const listWaterValues = () =>
    app.control(({ services }) =>
      Object.values(services.health.state.getState().samples)
        .filter(({ kind }) => kind === 'water')
        .map(({ value }) => value),
    );
  await app.open();
  await app.control(
    ({ services }, date) =>
      services.health.state.setState({ activity: { [date]: { steps: 6420, activeKcal: 280 } } }),
    TODAY,
  );

  await app.press('Steps: no data');
  await app.press('Connect');
  await app.press('Use sedentary');
  await app.goBack();

  await expect(app.getButton('Steps: 6,420')).toBeVisible();
  // The sedentary target is 1,266 kcal.
  await expect(app.getButton(/^1,546 kcal left/)).toBeVisible();

  await app.press(/^Add 250\sml of water/);
  await expect.poll(listWaterValues).toEqual([250]);
  await app.press('Undo');
  await expect.poll(listWaterValues).toEqual([]);
});
