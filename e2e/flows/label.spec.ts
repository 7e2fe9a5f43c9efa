import { EUROPEAN_LABEL } from '@dayring/functions/photo/label/test/renderLabel';
import { expect } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { photographLabel, US_LABEL_WITHOUT_WEIGHT } from '../support/label';
import { test } from '../support/test';

// The prefix 20 is for a shop's own use, so no catalogue has this code.
const UNKNOWN_BARCODE = '2001234567893';

async function enterBarcode(app: AppDriver) {
  await app.press('Scan a barcode');
  await app.press('Type the code');
  await app.fill('Barcode', UNKNOWN_BARCODE);
  await app.press('Find');
}

test('a label per serving is converted to 100 g and logged', async ({ app, page }) => {
  await app.open();
  await app.openTab('Food');
  await app.press('Label');
  await photographLabel(app, US_LABEL_WITHOUT_WEIGHT);

  await app.fill('Serving size', '50');
  await expect(page.getByLabel('Calories, Per 100 g')).toHaveValue('400');
  await app.fill('Name', 'Trail bar');
  await app.fill('How much did you have?', '75');
  await app.press('Add to lunch');

  await expect(app.getButton(/Trail bar.*300/)).toBeVisible();
});

test('an unknown barcode is found once its label has been photographed', async ({ app }) => {
  await app.open();
  await enterBarcode(app);
  await app.press('Photograph the label');
  await photographLabel(app, EUROPEAN_LABEL);
  await app.fill('Name', 'Oat bar');
  await app.press('Add to lunch');

  await enterBarcode(app);

  await expect(app.getSheet()).toContainText(/Oat bar.*388\skcal per 100/);
});
