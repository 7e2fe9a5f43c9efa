import { selectEntries } from '@dayring/core/diary/entry';
import { SAMPLE_PHOTO_URIS } from '@dayring/dev/fakePhotoPicker';
import { expect } from '@playwright/test';

import { type AppDriver, TODAY } from '../support/appDriver';
import { test } from '../support/test';

const RICE_AMOUNT = 'Amount of White rice, cooked, g';

async function photographPlate(app: AppDriver) {
  await app.press('Snap a meal');
  await app.press('Take a photo');
}

async function readEntries(app: AppDriver) {
  const records = await app.control((controls, date) => controls.readDay(date), TODAY);
  return selectEntries(records).map(({ data }) => data);
}

test('acceptance 2: on day 4 the plate photo opens the paywall, and search still works', async ({
  app,
  page,
}) => {
  await app.open();
  await app.control(({ services }) => services.billing.endOpenDays());
  await app.openTab('Food');

  await app.press('Plate');

  await expect(page.getByRole('dialog', { name: 'Dayring Pro' })).toBeVisible();
  await app.press('Close');
  await app.press(app.t('food:addFood'));
  await app.search('banana');
  await app.expectText(/^Banana$/);
});

test('acceptance 3: a dish corrected from 180 g to 120 g is saved with 120 g and its calories', async ({
  app,
}) => {
  await app.open();
  await photographPlate(app);
  await app.fill(RICE_AMOUNT, '180');
  await app.expectText('234 kcal');

  await app.fill(RICE_AMOUNT, '120');
  await app.press('Save to lunch');

  await expect(app.getButton('Snap a meal')).toBeVisible();
  expect(await readEntries(app)).toMatchObject([
    {
      food: { id: 'white-rice-cooked' },
      amount: { grams: 120 },
      nutrients: { kcal: 156 },
      createdVia: 'photo',
    },
    { food: { id: 'broccoli-cooked' } },
    { food: { id: 'carrot' } },
  ]);
});

test('a corrected dish is named and sized the same way after a restart', async ({ app, page }) => {
  await app.open();
  await photographPlate(app);
  await app.press(/^Change White rice/);
  await app.press(/^Brown rice/);
  await app.fill('Amount of Brown rice, cooked, g', '215');
  await app.press('Save to lunch');
  await expect(app.getButton('Snap a meal')).toBeVisible();
  await app.restart();

  await photographPlate(app);

  await expect(page.getByRole('textbox', { name: 'Amount of Brown rice' })).toHaveValue('215');
  await app.expectText('As last time');
});

test('a photo taken offline is recognized after reconnecting', async ({ app }) => {
  await app.open();
  await app.control(({ services }) => services.network.setOnline(false));
  await photographPlate(app);
  await app.expectText('Needs connection');

  await app.control(({ services }) => services.network.setOnline(true));
  await app.press('Try again');

  await app.expectText('3 foods found');
});

test('a photo without food says so and leads to search', async ({ app, page }) => {
  await app.open();
  await app.control(
    ({ services }, uri) => services.photoPicker.setCameraPhoto(uri),
    SAMPLE_PHOTO_URIS.noFood,
  );
  await photographPlate(app);
  await app.expectText('No food in this photo');

  await app.press('Search instead');

  await expect(page.getByRole('searchbox')).toBeVisible();
});
