import { ownFoodRecordType } from '@dayring/core/food/food';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA, putTestEntry } from '@dayring/core/test/fixtures';
import type { Route } from '@playwright/test';

import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';

const CATALOG_URL = '**/catalog.*.db';

const LONG_NAMES = {
  en: 'Grandmother’s honey and walnut layer cake with sour cream and prunes',
  ru: 'Бабушкин многослойный медовик с грецкими орехами, сметаной и черносливом',
};

test('the Food tab, search and the sheets', async ({ app, capture, page }) => {
  await app.open({ diary: 7 });
  await app.openTab('Food');
  await capture('food-day');
  await scrollToEnd(app);
  await capture('food-day-end');
  await page.getByRole('button', { name: /·/ }).first().click();
  await capture('food-entry');
  await app.press(app.t('close'));
  await app.press(app.t('food:copy.day'));
  await capture('food-copy');
  await app.press(app.t('close'));
  await app.press(app.t('food:quickAdd.title'));
  await capture('food-quick-add');
  await app.fill(app.t('nutrients.proteinGrams'), '9999');
  await app.press(app.t('food:addTo.lunch'));
  await capture('food-quick-add-error');
  await app.press(app.t('close'));

  await app.press(app.t('food:addFood'));
  await capture('food-search-recent');
  await app.choose(app.t('food:search.lists.favorites'));
  await capture('food-search-no-favorites');
  await app.choose(app.t('food:search.lists.recent'));
  await app.search('zzqxzzqx');
  await app.expectText(app.t('food:search.noResults.title'));
  await capture('food-search-empty');
  await app.search({ en: '2 eggs', ru: '2 яйца' }[app.locale]);
  const firstResult = app.getButton(/^(Egg|Яйцо)/).first();
  await firstResult.waitFor();
  await capture('food-search');
  await firstResult.click();
  await capture('food-portion');
  await app.fill(app.t('food:amount'), '900');
  await capture('food-portion-error');
  await app.fill(app.t('food:amount'), '2');
  await app.press(app.t('food:addTo.lunch'));
  await app.expectText(app.t('undo'));
  await capture('food-search-logged');
});

test('an empty day, and a catalogue that is slow or broken', async ({ app, capture, page }) => {
  const catalogRequest = new Promise<Route>((resolve) => void page.route(CATALOG_URL, resolve));
  await app.open();
  await app.openTab('Food');
  await capture('food-day-empty');
  await app.press(app.t('food:addFood'));
  await app.search({ en: 'rice', ru: 'рис' }[app.locale]);
  await capture('food-search-loading');
  await (await catalogRequest).abort();
  await app.expectText(app.t('food:search.failed.title'));
  await capture('food-search-failed');
});

test('own foods and dishes', async ({ app, capture }) => {
  await app.open();
  await app.openTab('Food');
  await app.press(app.t('food:addFood'));
  await app.expectText(app.t('food:search.empty.recent.title'));
  await capture('food-search-first-use');
  await app.goBack();
  await app.press(app.t('food:myFoods.shortTitle'));
  await capture('my-foods-empty');
  await app.press(app.t('food:myFoods.newDish'));
  await capture('my-foods-dish');
  await app.fill(app.t('food:editor.name'), { en: 'Sunday pilaf', ru: 'Воскресный плов' }[app.locale]);
  await app.press(app.t('food:editor.addIngredient'));
  await capture('my-foods-ingredient-empty');
  await app.search({ en: 'rice', ru: 'рис' }[app.locale]);
  const firstFood = app.getSheet().getByRole('button', { name: /·/ }).first();
  await firstFood.waitFor();
  await capture('my-foods-ingredient-search');
  await firstFood.click();
  await app.press(app.t('done'));
  await capture('my-foods-dish-filled');
  await app.press(app.t('food:editor.picture'));
  await capture('my-foods-picture');
  await app.press(`${app.t('food:editor.picture')} 20`);
  await app.press(app.t('save'));
  await app.press(app.t('food:myFoods.newFood'));
  await app.fill(app.t('food:editor.name'), LONG_NAMES[app.locale]);
  await app.fill(app.t('nutrients.kcal'), '1600');
  await app.press(app.t('save'));
  await capture('my-foods-editor-error');
  await scrollToEnd(app);
  await capture('my-foods-editor-end');
  await app.fill(app.t('nutrients.kcal'), '380');
  await app.press(app.t('save'));
  await capture('my-foods');
});

test('barcodes', async ({ app, capture }) => {
  await app.open();
  await app.press(app.t('food:barcode.title'));
  await capture('barcode-permission');
  await app.press(app.t('continue'));
  await capture('barcode-scanner');
  await app.control(({ services }) => services.barcodeScanner.scan('2000000000015'));
  await app.expectText(app.t('food:barcode.unknown.title'));
  await capture('barcode-unknown');
  await app.press(app.t('close'));
  await app.press(app.t('food:barcode.typeCode'));
  await app.fill(app.t('food:editor.barcode'), '12345');
  await app.press(app.t('food:barcode.find'));
  await capture('barcode-invalid');

  await app.control(({ services }) => services.permissions.setStatus('camera', 'denied'));
  await app.restart();
  await app.press(app.t('food:barcode.title'));
  await capture('barcode-denied');
});

test('a long name over the target, and recipes', async ({ app, capture }) => {
  await app.open({ records: [putTestEntry({ food: { ...GRANOLA, name: LONG_NAMES }, grams: 1150 })] });
  await capture('home-over-target');
  await app.openTab('Food');
  await capture('food-day-over-target');
  await app.press(new RegExp(`^${LONG_NAMES[app.locale]}`));
  await capture('food-entry-long-name');
  await app.press(app.t('close'));
  await app.press(app.t('recipes:title'));
  await app.expectText(app.t('recipes:littleLeft.title'));
  await capture('recipes-little-left');
  await app.goBack();
  await app.press(app.t('nextDay'));
  await capture('food-day-repeat');
  await app.press(app.t('recipes:title'));
  await capture('recipes');
  await app.getButton(/·/).first().click();
  await capture('recipes-detail');
  await scrollToEnd(app);
  await capture('recipes-detail-end');
  await app.goBack();
  await app.search('zzqxzzqx');
  await capture('recipes-no-results');
});

test('copying a meal, editing a quick entry, and a known barcode', async ({ app, capture }) => {
  const barcode = '2000000000015';
  const title = { en: 'Office cake', ru: 'Торт в офисе' }[app.locale];
  await app.open({
    records: [
      putTestEntry(),
      putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, { ...GRANOLA, barcode }),
    ],
  });
  await app.openTab('Food');
  await app.press(app.t('food:copy.meal', { slot: app.t('slots.breakfast').toLowerCase() }));
  await capture('food-copy-meal');
  await app.press(app.t('close'));

  await app.press(app.t('food:quickAdd.title'));
  await app.fill(app.t('nutrients.kcal'), '350');
  await app.fill(app.t('food:quickAdd.name'), title);
  await app.press(app.t('food:addTo.lunch'));
  await app.press(new RegExp(`^${title}`));
  await capture('food-quick-entry');
  await app.press(app.t('close'));

  await app.press(app.t('food:barcode.title'));
  await app.press(app.t('continue'));
  await app.expectText(app.t('food:barcode.hint'));
  await app.control(({ services }, code) => services.barcodeScanner.scan(code), barcode);
  await app.getSheet().waitFor();
  await capture('barcode-found');
});
