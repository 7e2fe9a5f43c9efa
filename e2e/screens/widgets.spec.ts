import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

test('widgets and a weight link', async ({ app, capture, page }) => {
  await app.open({ diary: 16 });
  await openSettings(app);
  await app.press(app.t('widgets:screen.title'));
  await capture('widgets');
  await page.getByText(app.t('widgets:screen.watchNote')).scrollIntoViewIfNeeded();
  await capture('widgets-shortcuts');

  await app.restart('/log/weight?kg=9000');
  await capture('widgets-link-invalid');
});

test('empty widgets and a water link', async ({ app, capture }) => {
  await app.open();
  await openSettings(app);
  await app.press(app.t('widgets:screen.title'));
  await capture('widgets-empty');

  await app.restart('/log/water?ml=300');
  await capture('widgets-link');
});
