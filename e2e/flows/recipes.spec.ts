import { putTestEntry } from '@dayring/core/test/fixtures';
import { expect } from '@playwright/test';

import { test } from '../support/test';

test('a recipe can be added to the diary', async ({ app }) => {
  await app.open();
  await app.openTab('Food');

  await app.press('Recipes');
  await app
    .getButton(/kcal · \d+ min/)
    .first()
    .click();
  await app.press('Add to diary');
  await app.press('Add to lunch');
  await app.expectText('Fits my day');
  await app.goBack();

  await expect(app.getButton(/1 serving/)).toBeVisible();
});

test('an own dish gets its figures from its ingredients and cooked weight', async ({ app }) => {
  await app.open();
  await app.openTab('Food');
  await app.press('My foods');

  await app.press('New dish');
  await app.fill('Name', 'Baked banana');
  await app.press('Add ingredient');
  await app.search('banana');
  await app
    .getButton(/^Banana/)
    .first()
    .click();
  await app.choose('Grams');
  await app.fill('Amount', '200');
  await app.press('Done');
  await app.fill('Cooked weight', '100');
  await app.press('Save');

  await expect(app.getButton(/^Baked banana 178\skcal per 100 g/)).toBeVisible();
});

test('a day can be copied to today', async ({ app }) => {
  await app.open({ records: [putTestEntry({ date: '2027-01-06' })] });
  await app.openTab('Food');
  await app.press('Previous day');

  await app.press('Copy this day');
  await app.press('Copy');
  await expect(app.getSheet()).toBeHidden();
  await app.press('Next day');

  await expect(app.getButton('Today')).toBeVisible();
  await expect(app.getButton(/^Test granola/)).toBeVisible();
});
