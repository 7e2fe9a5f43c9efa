import { putTestEntry } from '@dayring/core/test/fixtures';

import { test } from '../support/test';

test('the Food tab, search and the sheets', async ({ app, capture, page }) => {
  await app.open({ diary: 7 });
  await app.openTab('Food');
  await capture('food-day');
  await page.getByRole('button', { name: /·/ }).first().click();
  await capture('food-entry');
  await app.press(app.t('close'));
  await app.press(app.t('food:copy.day'));
  await capture('food-copy');
  await app.press(app.t('close'));
  await app.press(app.t('food:quickAdd.title'));
  await capture('food-quick-add');
  await app.press(app.t('close'));

  await app.press(app.t('food:addFood'));
  await capture('food-search-recent');
  await app.search('zzqxzzqx');
  await app.expectText(app.t('food:search.noResults.title'));
  await capture('food-search-empty');
  await app.search({ en: '2 eggs', ru: '2 яйца' }[app.locale]);
  const firstResult = app.getButton(/^(Egg|Яйцо)/).first();
  await firstResult.waitFor();
  await capture('food-search');
  await firstResult.click();
  await capture('food-portion');
});

test('own foods and barcodes', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Food');
  await app.press(app.t('food:myFoods.shortTitle'));
  await capture('my-foods-empty');
  await app.press(app.t('food:myFoods.newDish'));
  await capture('my-foods-dish');
  await app.goBack();
  await app.press(app.t('food:myFoods.newFood'));
  await app.fill(app.t('food:editor.name'), 'Grandmother’s honey and walnut cake with sour cream');
  await app.fill(app.t('nutrients.kcal'), '1600');
  await app.press(app.t('save'));
  await capture('my-foods-editor-error');
  await app.fill(app.t('nutrients.kcal'), '380');
  await app.press(app.t('save'));
  await capture('my-foods');
  await app.goBack();

  await app.press(app.t('food:barcode.title'));
  await capture('barcode-permission');
  await app.press(app.t('continue'));
  await capture('barcode-scanner');
  await app.control(({ services }) => services.barcodeScanner.scan('2000000000015'));
  await app.expectText(app.t('food:barcode.unknown.title'));
  await capture('barcode-unknown');
});

test('recipes, over the target', async ({ app, capture }) => {
  await app.open({ records: [putTestEntry({ grams: 1150 })] });
  await capture('home-over-target');
  await app.openTab('Food');
  await app.press(app.t('recipes:title'));
  await app.expectText(app.t('recipes:littleLeft.title'));
  await capture('recipes-little-left');
  await app.goBack();
  await app.press(app.t('nextDay'));
  await app.press(app.t('recipes:title'));
  await capture('recipes');
  await app.getButton(/·/).first().click();
  await capture('recipes-detail');
});
