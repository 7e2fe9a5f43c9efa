import { signUp } from '../support/account';
import type { AppDriver } from '../support/appDriver';
import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

async function subscribeOnDayFour(app: AppDriver) {
  await app.open({ beforeStart: () => app.control(({ services }) => services.billing.endOpenDays()) });
  await openSettings(app);
  await app.press(/Your 3 open days have ended/);
  await app.press('Try 7 days free');
  await app.expectText('You have Dayring Pro');
}

test('a purchase without an account opens Pro, also after an offline restart', async ({ app }) => {
  await subscribeOnDayFour(app);
  await app.control(({ services }) => services.network.setOnline(false));

  await app.restart('/settings');

  await app.expectText('Free until 14 January 2027');
});

test('Pro follows a reinstall and a sign-in to another account', async ({ app }) => {
  await subscribeOnDayFour(app);
  await app.control(({ services }) => services.auth.signOut());
  await app.control((controls) => controls.reinstallApp());
  await app.control((controls) => controls.skipOnboarding());

  await signUp(app);
  await openSettings(app);

  await app.expectText('Free until 14 January 2027');
});
