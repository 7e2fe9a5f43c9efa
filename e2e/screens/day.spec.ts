import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

test('the timeline and steps', async ({ app, capture, page }) => {
  await app.open({ diary: 3 });
  await page
    .getByRole('button', { name: app.t('blocks:kinds.lunch') })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('day-home');
  await app.press(app.t('blocks:plan'));
  await capture('day-timeline');
  await page.getByRole('button', { name: app.t('blocks:kinds.dinner') }).click();
  await capture('day-block-move');
  await app.press(app.t('save'));
  await app.press(app.t('blocks:add'));
  await app.press(app.t('add'));
  await capture('day-block-add-error');
  await app.choose(app.t('blocks:kinds.snack'));
  await app.press(app.t('add'));
  await app.goBack();

  await page.getByRole('button', { name: `${app.t('health:steps')}:` }).click();
  await capture('day-steps-week');
  await app.choose(app.t('dayCount', { count: 30 }));
  await capture('day-steps-month');
});

test('a hint, and the settings of health, calendars and reminders', async ({ app, capture, page }) => {
  const openRow = (name: string) => page.getByRole('button', { name }).first().click();
  await app.open();
  await app.control(({ services }) => services.clock.advance(3_600_000));
  await app.expectText(app.t('hints:nothingLogged.title'));
  await capture('day-hint');

  await openSettings(app);
  await page.getByText(app.t('hints:settingNote')).scrollIntoViewIfNeeded();
  await capture('day-settings');
  await openRow(app.t('health:platforms.healthKit'));
  await capture('day-health-connect');
  await app.control(({ services }) => services.health.state.setState({ status: 'denied' }));
  await app.press(app.t('health:connect.action'));
  await app.expectText(app.t('health:denied.title'));
  await capture('day-health-denied');
  await app.control(({ services }) => services.health.state.setState({ status: 'granted' }));
  await app.press(app.t('retry'));
  await capture('day-health-connected');
  await app.goBack();

  await openRow(app.t('blocks:calendars.title'));
  await app.press(app.t('continue'));
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await capture('day-calendars');
  await app.goBack();

  await openRow(app.t('reminders:title'));
  await capture('day-reminders-intro');
  await app.press(app.t('reminders:intro.action'));
  await capture('day-reminders');
  await app.press(app.t('reminders:water.add'));
  await capture('day-reminders-time');
});
