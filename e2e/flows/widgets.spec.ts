import { expect } from '@playwright/test';

import { type AppDriver, TODAY } from '../support/appDriver';
import { logPastDays } from '../support/streak';
import { test } from '../support/test';

const readSurfaces = (app: AppDriver) => app.control(({ services }) => services.surfaces.state.getState());
const readWaterMl = async (app: AppDriver) => (await readSurfaces(app)).snapshot?.days[0]?.water.totalMl;
const readBannerTitle = async (app: AppDriver) => (await readSurfaces(app)).banner?.title;

test('a glass from the watch ends the evening countdown with thanks', async ({ app }) => {
  await app.open({ beforeStart: () => logPastDays(app, [1, 2]) });
  await app.setTime(`${TODAY}T20:00`);
  await expect.poll(() => readBannerTitle(app)).toBe('Keep your 2-day streak');

  await app.control(({ services }) => services.surfaces.sendAction({ kind: 'addWater', ml: 250 }));

  await expect.poll(() => readBannerTitle(app)).toBe('Streak saved. Thank you!');
});

test('a request to Siri opens its screen once the app has started', async ({ app }) => {
  await app.open({
    beforeStart: () =>
      app.control(({ services }) =>
        services.surfaces.sendAction({ kind: 'openScreen', screen: 'photo', ownerId: 'guest' }),
      ),
  });

  await expect(app.getButton('Take a photo')).toBeVisible();
});

test('a deep link adds water only after confirmation', async ({ app }) => {
  await app.open();
  await app.restart('/log/water?ml=300');
  await app.expectText(app.t('widgets:link.note'));
  expect(await readWaterMl(app)).toBe(0);

  await app.press(app.t('widgets:link.water.confirm'));

  await expect.poll(() => readWaterMl(app)).toBe(300);
});
