import { putRecord, type RecordChange } from '@dayring/core/records/diaryRecord';
import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';
import { putSetting } from '@dayring/core/settings/setting';
import { createWaterLog, sumWaterMl, waterLogRecordType } from '@dayring/core/water/waterLog';
import { expect } from '@playwright/test';

import { type AppDriver, TODAY } from '../support/appDriver';
import { test } from '../support/test';

const REMINDERS_ON = putSetting(remindersOnSetting, true);
const HINT_TITLE = 'There’s still time for today';

function openWithNotifications(app: AppDriver, records: RecordChange[]) {
  return app.open({
    records,
    beforeStart: () =>
      app.control(({ services }) => services.permissions.setStatus('notifications', 'granted')),
  });
}

async function listPendingIds(app: AppDriver, prefix: string) {
  const notifications = await app.control(({ services }) => services.notifications.listPending());
  return notifications.map(({ id }) => id).filter((id) => id.startsWith(prefix));
}

test('acceptance 6: after four hints in six days, an off-plan day gets none', async ({ app, page }) => {
  const hintDates = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10'];
  await openWithNotifications(app, []);
  for (const date of hintDates) {
    await expect.poll(() => listPendingIds(app, 'hint')).toContain(`hint-${date}`);
    await app.setTime(`${date}T14:05`);
    await app.expectText(HINT_TITLE);
  }

  await app.setTime('2027-01-12T13:00');
  await app.restart();
  await app.setTime('2027-01-12T14:05');

  const delivered = await app.control(({ services }) => services.notifications.listDelivered());
  expect(delivered.filter(({ group }) => group === 'hints').map(({ id }) => id)).toEqual(
    hintDates.map((date) => `hint-${date}`),
  );
  expect(await listPendingIds(app, 'hint')).toEqual([]);
  await expect(page.getByText(HINT_TITLE)).toBeHidden();
});

test('acceptance 7: reaching the water target cancels today’s reminders, until it is undone', async ({
  app,
}) => {
  const water = putRecord(waterLogRecordType, { id: 'water-1', date: TODAY }, createWaterLog(2400, 0));
  await openWithNotifications(app, [REMINDERS_ON, water]);
  await expect.poll(() => listPendingIds(app, `water-${TODAY}`)).toHaveLength(3);

  await app.press(/^Water: 2,400 of 2,450/);
  await app.press(/^Add 100\sml of water/);

  await expect.poll(() => listPendingIds(app, `water-${TODAY}`)).toEqual([]);
  expect(await listPendingIds(app, 'water-2027-01-08')).toHaveLength(5);

  await app.press(/^Delete 100\sml/);
  await expect.poll(() => listPendingIds(app, `water-${TODAY}`)).toHaveLength(3);
});

test('“Add a glass” logs one glass when it starts the app', async ({ app }) => {
  const id = `water-${TODAY}-900`;
  await openWithNotifications(app, [REMINDERS_ON]);
  await expect.poll(() => listPendingIds(app, id)).toHaveLength(1);
  await app.setTime(`${TODAY}T15:01`);

  await app.control(
    (controls, notificationId) =>
      controls.restartApp(async () => controls.services.notifications.respond(notificationId, 'addWater')),
    id,
  );
  await app.expectText(/^2,200\sml to go$/);
  await app.restart();

  expect(sumWaterMl(await app.control((controls, date) => controls.readDay(date), TODAY))).toBe(250);
});

test('a tap on a meal reminder opens the search for that meal', async ({ app, page }) => {
  const id = `dinner-${TODAY}-1200`;
  await openWithNotifications(app, [REMINDERS_ON]);
  await expect.poll(() => listPendingIds(app, id)).toHaveLength(1);
  await app.setTime(`${TODAY}T23:00`);

  await app.control(
    ({ services }, notificationId) => services.notifications.respond(notificationId, 'open'),
    id,
  );

  await expect(page.getByRole('radio', { name: 'Dinner' })).toBeChecked();
});
