import { test } from '../support/test';

test('Home, Water and the calendar', async ({ app, capture, page }) => {
  await app.open({ diary: 90 });
  await capture('home');
  await app.press(app.t('diary:calendar'));
  await capture('home-calendar');
  await app.press(app.t('today'));
  await page
    .getByRole('button', { name: `${app.t('water:title')}:` })
    .first()
    .click();
  await capture('water');
  await app.press(app.t('water:customAmount'));
  await app.fill(app.t('water:amount'), '9000');
  await app.press(app.t('add'));
  await capture('water-custom-error');
});
