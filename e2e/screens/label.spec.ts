import { EUROPEAN_LABEL } from '@dayring/functions/photo/label/test/renderLabel';

import { photographLabel, US_LABEL_WITHOUT_WEIGHT } from '../support/label';
import { test } from '../support/test';

test('Label photo', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Food');
  await app.press(app.t('photo:kinds.label.name'));
  await capture('label-advice');

  await photographLabel(app, []);
  await capture('label-not-found');
  await app.press(app.t('photo:retake'));

  await photographLabel(app, EUROPEAN_LABEL);
  await capture('label-result');
  await app.press(app.t('label:showPhoto'));
  await capture('label-whole-photo');
  await app.press(app.t('close'));
  await page
    .getByRole('radio', { name: app.t('slots.snack') })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('label-amount');
  await app.press(app.t('photo:retake'));

  await photographLabel(app, EUROPEAN_LABEL.slice(1, -2));
  await capture('label-doubtful');
  await app.press(app.t('photo:retake'));

  await photographLabel(app, US_LABEL_WITHOUT_WEIGHT);
  await capture('label-serving-missing');
  await app.fill(app.t('food:editor.servingSize'), '50');
  await app.fill(`${app.t('nutrients.fatGrams')}, ${app.t('label:bases.serving')}`, '1');
  await page.getByText(app.t('label:energyMismatch')).scrollIntoViewIfNeeded();
  await capture('label-energy-mismatch');
  await app.press(app.t('food:addTo.lunch'));
  await capture('label-name-error');
});
