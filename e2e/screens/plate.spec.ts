import { SAMPLE_PHOTO_URIS } from '@dayring/dev/fakePhotoPicker';
import type { Route } from '@playwright/test';

import { test } from '../support/test';

test('plate result', async ({ app, page, capture }) => {
  const { t, locale } = app;
  await app.open();
  await capture('plate-home');
  await app.press(t('photo:tile.title'));
  await capture('plate-advice');

  const heldRequest = new Promise<Route>(
    (resolve) => void page.route('**/recognizePlate', resolve, { times: 1 }),
  );
  await app.press(t('photo:takePhoto'));
  await app.expectText(t('photo:kinds.plate.processing'));
  await capture('plate-processing');
  await (await heldRequest).abort();
  await app.expectText(t('photo:failures.needsConnection.title'));
  await capture('plate-offline');

  await app.press(t('retry'));
  await app.expectText(t('photo:plate.checkWeights'));
  await capture('plate-result');

  await app.press(locale === 'en' ? /^Change White rice/ : /^Заменить: Рис/);
  await capture('plate-choices');
  await app.search(locale === 'en' ? 'Uzbek plov with quince' : 'Плов с айвой по-фергански');
  await capture('plate-search');
  await app.press(t('photo:estimate.start'));
  await app.expectText(t('photo:estimate.use'));
  await capture('plate-estimate');
  await app.press(t('photo:estimate.use'));
  await page
    .getByRole('radiogroup', { name: t('photo:plate.portion') })
    .getByRole('radio')
    .first()
    .click();
  await capture('plate-estimated');

  await app.press(t('photo:plate.addDish'));
  await capture('plate-add');
  await app.search(locale === 'en' ? 'olive oil' : 'оливковое масло');
  await app
    .getSheet()
    .getByRole('button', { name: /olive|оливк/i })
    .first()
    .click();
  await page.getByRole('textbox').last().fill('0');
  await capture('plate-invalid');
});

test('plate failures', async ({ app, capture }) => {
  const { t } = app;
  await app.open();
  await app.control(
    ({ services }, uri) => services.photoPicker.setCameraPhoto(uri),
    SAMPLE_PHOTO_URIS.noFood,
  );
  await app.press(t('photo:tile.title'));
  await app.press(t('photo:takePhoto'));
  await app.expectText(t('photo:kinds.plate.nothingFound.title'));
  await capture('plate-no-food');

  await app.control(({ services }) => services.permissions.setStatus('camera', 'denied'));
  await app.press(t('photo:tryAnother'));
  await app.expectText(t('permissionOff.camera'));
  await capture('plate-denied');

  await app.control(({ services }) => services.billing.endOpenDays());
  await app.expectText(t('billing:features.plate.locked'));
  await capture('plate-locked');
});
