import { createEntryBlock, dailyBlocksSetting } from '@dayring/core/blocks/dayPlan';
import { putSetting } from '@dayring/core/settings/setting';
import { putTestEntry } from '@dayring/core/test/fixtures';

import { openSettings } from '../support/openSettings';
import { scrollToEnd } from '../support/scrollToEnd';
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
  await app.open();
  await app.control(({ services }) => services.clock.advance(3_600_000));
  await app.expectText(app.t('hints:nothingLogged.title'));
  await capture('day-hint');

  await openSettings(app);
  await page.getByText(app.t('hints:settingNote')).scrollIntoViewIfNeeded();
  await capture('day-settings');
  await app.pressRow(app.t('health:platforms.healthKit'));
  await capture('day-health-connect');
  await app.control(({ services }) => services.health.state.setState({ status: 'denied' }));
  await app.press(app.t('health:connect.action'));
  await app.expectText(app.t('health:denied.title'));
  await capture('day-health-denied');
  await app.control(({ services }) => services.health.state.setState({ status: 'granted' }));
  await app.press(app.t('retry'));
  await capture('day-health-connected');
  await scrollToEnd(app);
  await capture('day-health-connected-end');
  await app.goBack();

  await app.pressRow(app.t('blocks:calendars.title'));
  await capture('day-calendars-intro');
  await app.press(app.t('continue'));
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await capture('day-calendars');
  await app.goBack();

  await app.pressRow(app.t('reminders:title'));
  await capture('day-reminders-intro');
  await app.press(app.t('reminders:intro.action'));
  await capture('day-reminders');
  await app.press(app.t('reminders:water.add'));
  await capture('day-reminders-time');
  await app.control(({ services }) => services.permissions.setStatus('exactAlarms', 'denied'));
  await app.restart();
  await openSettings(app);
  await app.pressRow(app.t('reminders:title'));
  await app.expectText(app.t('settings:exactAlarms.title'));
  await capture('day-reminders-late');
});

test('an empty day, and denied or failing device services', async ({ app, capture, page }) => {
  await app.open({
    records: [putSetting(dailyBlocksSetting, [])],
    beforeStart: () =>
      app.control(({ services }) => {
        services.permissions.setStatus('calendar', 'denied');
        services.permissions.setStatus('notifications', 'denied');
        services.health.state.setState({ status: 'unavailable' });
      }),
  });
  await app.press(app.t('blocks:plan'));
  await capture('day-timeline-empty');
  await app.press(app.t('blocks:calendars.title'));
  await app.expectText(app.t('permissionOff.calendar'));
  await capture('day-calendars-denied');
  await app.goBack();
  await app.goBack();

  await openSettings(app);
  await page.getByRole('button', { name: app.t('reminders:title') }).click();
  await app.expectText(app.t('permissionOff.notifications'));
  await capture('day-reminders-denied');

  await app.restart('/steps');
  await app.press(app.t('health:connect.action'));
  await app.expectText(app.t('health:unavailable.healthKit'));
  await capture('day-health-unavailable');
  await app.control(({ services }) => services.health.state.setState({ status: 'granted', activity: {} }));
  await app.restart('/steps');
  await app.press(app.t('health:sedentary.decline'));
  await app.expectText(app.t('health:empty.title'));
  await capture('day-steps-empty');
  await app.control(({ services }) => {
    services.health.state.setState({ isFailing: true });
    services.clock.advance(600_000);
  });
  await app.expectText(app.t('health:failed.message'));
  await capture('day-health-failed');
});

test('a completed day, and calendars that are missing or failing', async ({ app, capture }) => {
  await app.open({
    records: [putSetting(dailyBlocksSetting, [createEntryBlock('breakfast', 540)]), putTestEntry()],
    beforeStart: () =>
      app.control(({ services }) => {
        services.permissions.setStatus('calendar', 'granted');
        services.calendar.listCalendars = async () => [];
      }),
  });
  await app.press(app.t('blocks:plan'));
  await app.expectText(app.t('blocks:allDone'));
  await capture('day-all-done');

  await app.press(app.t('blocks:calendars.title'));
  await app.expectText(app.t('blocks:calendars.emptyTitle'));
  await capture('day-calendars-empty');
  await app.control(({ services }) => {
    services.calendar.listCalendars = () => Promise.reject(new Error('The calendar provider is unavailable'));
  });
  await app.press(app.t('retry'));
  await app.expectText(app.t('blocks:calendars.failedTitle'));
  await capture('day-calendars-failed');
});
