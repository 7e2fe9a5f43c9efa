import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA } from '@dayring/core/test/fixtures';
import { expect } from '@playwright/test';

import { type AppDriver, TODAY } from '../support/appDriver';
import { test } from '../support/test';

const BARCODE = '2000000000015';

/** A list takes an earlier tap for the second half of a double tap. */
const TAP_INTERVAL_MS = 500;

/** Counts the taps and text entries that reach the page from now on. */
async function startCountingActions({ page }: AppDriver) {
  const counter = await page.evaluateHandle(() => {
    const state = { actionCount: 0 };
    for (const type of ['click', 'input']) document.addEventListener(type, () => state.actionCount++, true);
    return state;
  });
  return () => counter.evaluate(({ actionCount }) => actionCount);
}

/** Types without a tap, so it fails unless the app has put the focus in an empty field. */
async function typeText({ page }: AppDriver, text: string) {
  await expect(page.locator('input:focus')).toHaveValue('');
  await page.keyboard.insertText(text);
}

async function expectLunch(app: AppDriver, expectedEntries: object[]) {
  const readLunch = async () =>
    selectEntries(await app.control((controls, date) => controls.readDay(date), TODAY))
      .map(({ data }) => data)
      .filter(({ slot }) => slot === 'lunch');
  await expect.poll(readLunch).toMatchObject(expectedEntries);
}

async function scanBarcode(app: AppDriver) {
  await app.control(({ services }) => services.permissions.setStatus('camera', 'granted'));
  await app.press('Scan a barcode');
  await app.expectText('Point the camera at the barcode');
  await app.control(({ services }, code) => services.barcodeScanner.scan(code), BARCODE);
}

test('two searched foods with amounts take 5 actions', async ({ app }) => {
  await app.open();
  const getActionCount = await startCountingActions(app);

  await app.press('Add food');
  await typeText(app, 'yogurt 150');
  await app
    .getButton(/^Log .*yogurt/i)
    .first()
    .click();
  await typeText(app, '2 eggs');
  await app.page.waitForTimeout(TAP_INTERVAL_MS);
  await app
    .getButton(/^Log .*egg/i)
    .first()
    .click();

  await expectLunch(app, [{ amount: { grams: 150 } }, { amount: { count: { unit: 'piece', quantity: 2 } } }]);
  expect(await getActionCount()).toBe(5);
});

test('two usual foods take 2 actions', async ({ app }) => {
  await app.open({ diary: 5, time: `${TODAY}T12:30` });
  const getActionCount = await startCountingActions(app);
  const suggestions = app.getButton(/^Log .+, \d/);

  const firstLabel = await suggestions.first().getAttribute('aria-label');
  await suggestions.first().click();
  await expect(app.getButton(firstLabel!)).toBeHidden();
  await app.page.waitForTimeout(TAP_INTERVAL_MS);
  await suggestions.first().click();

  await expectLunch(app, [{ createdVia: 'suggestion' }, { createdVia: 'suggestion' }]);
  expect(await getActionCount()).toBe(2);
});

test('a barcode takes 2 actions', async ({ app }) => {
  await app.open({
    records: [putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, { ...GRANOLA, barcode: BARCODE })],
  });
  const getActionCount = await startCountingActions(app);

  await scanBarcode(app);
  await app.press('Add to lunch');

  await expectLunch(app, [{ createdVia: 'barcode' }]);
  expect(await getActionCount()).toBe(2);
});

test('a quick entry of calories takes 3 actions', async ({ app }) => {
  await app.open();
  const getActionCount = await startCountingActions(app);

  await app.press('Quick add');
  await typeText(app, '350');
  await app.press('Add to lunch');

  await expectLunch(app, [{ nutrients: { kcal: 350 } }]);
  expect(await getActionCount()).toBe(3);
});

test('an unknown barcode leads to a new own food that remembers it', async ({ app }) => {
  await app.open();

  await scanBarcode(app);
  await app.press('Add it by hand');
  await app.fill('Name', 'Farm kefir');
  await app.fill('Calories', '55');
  await app.press('Save');
  await app.press('Add to lunch');

  await expectLunch(app, [{ food: { name: { en: 'Farm kefir' }, barcode: BARCODE } }]);
});
