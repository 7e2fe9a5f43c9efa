import { type AppDriver, TODAY } from '../support/appDriver';
import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';

function openWater(app: AppDriver): Promise<void> {
  return app.press(new RegExp(`^${app.t('water:title')}:`));
}

test('Home, Water and the calendar', async ({ app, capture, page }) => {
  await app.open({ diary: 90 });
  await capture('home');
  await scrollToEnd(app);
  await capture('home-end');
  await app.press(app.t('diary:calendar'));
  await capture('home-calendar');
  await app.getSheet().getByRole('radio').first().click();
  await page.getByRole('radio').first().scrollIntoViewIfNeeded();
  await capture('home-past-day');
  await app.press(app.t('diary:backToToday'));

  await openWater(app);
  await capture('water');
  await app.press(app.t('water:customAmount'));
  await app.fill(app.t('water:amount'), '9000');
  await app.press(app.t('add'));
  await capture('water-custom-error');
  await app.fill(app.t('water:amount'), '2000');
  await app.press(app.t('add'));
  await app.expectText(app.t('water:reached'));
  await capture('water-reached');
});

test('storage failures', async ({ app, capture }) => {
  await app.open({
    beforeStart: () =>
      app.control(
        ({ services }, key) => services.storage.multiSet([[key, '{']]),
        `dayring/diary/guest/partition/${TODAY}`,
      ),
  });
  await app.expectText(app.t('diary:quarantine.title'));
  await capture('home-unreadable-day');
  await openWater(app);
  await scrollToEnd(app);
  await capture('water-empty');
  await app.goBack();

  await app.control(({ services }) => {
    services.storage.multiSet = () => Promise.reject(new Error('database or disk is full'));
  });
  await app.press(new RegExp(`^${app.t('water:addAmount', { amount: '250.*' })}`));
  await app.expectText(app.t('saveFailed'));
  await capture('home-save-failed');
});

test('an unreadable day while storage is full', async ({ app, capture }) => {
  await app.open();
  await app.control(
    (controls, key) =>
      controls.restartApp(async () => {
        const { storage } = controls.services;
        const { multiSet } = storage;
        await multiSet([[key, '{']]);
        // The stand-ins keep their own state under other keys.
        storage.multiSet = (pairs) =>
          pairs[0]?.[0].startsWith('dayring/')
            ? Promise.reject(new Error('database or disk is full'))
            : multiSet(pairs);
      }),
    `dayring/diary/guest/partition/${TODAY}`,
  );
  await app.expectText(app.t('diary:quarantine.title'));
  await capture('home-unreadable-day-storage-full');
});

test('the launch and crash screens', async ({ app, capture, page }) => {
  await app.open();
  await app.control((controls) => {
    controls.services.storage.multiGet = () => new Promise(() => undefined);
    return controls.restartApp();
  });
  await page.getByTestId('launch-screen').waitFor();
  await capture('launch');

  await app.control((controls) => {
    controls.services.storage.multiGet = () => Promise.reject(new Error('database is locked'));
    return controls.restartApp();
  });
  await app.expectText(app.t('crash.title'));
  await capture('crash');
  await app.restart();
});
