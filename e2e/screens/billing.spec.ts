import type { FakeStoreResponse } from '@dayring/dev/fakeBilling';

import type { AppDriver } from '../support/appDriver';
import { openSettings } from '../support/openSettings';
import { test } from '../support/test';

const VERIFY_URL = '**/verifyEntitlement';

function setStoreResponse(app: AppDriver, response: FakeStoreResponse) {
  return app.control(({ services }, name) => services.billing.setResponse(name), response);
}

async function pressPurchase(app: AppDriver, response: FakeStoreResponse) {
  await setStoreResponse(app, response);
  await app.press(app.t('billing:offer.tryFree', { period: app.t('billing:period.day', { count: 7 }) }));
}

test('the paywall', async ({ app, capture, page }) => {
  await app.open();
  await openSettings(app);
  await app.press(new RegExp(app.t('billing:pro')));
  await app.expectText('$4.99');
  await capture('billing-offer');

  await app.control(({ services }) => services.billing.endOpenDays());
  await pressPurchase(app, 'cancelled');
  await capture('billing-cancelled');
  await pressPurchase(app, 'failed');
  await capture('billing-failed');
  await app.press(app.t('billing:offer.restore'));
  await capture('billing-nothing-to-restore');
  await setStoreResponse(app, 'unreachable');
  await capture('billing-store-unavailable');
  await pressPurchase(app, 'pending');
  await capture('billing-pending');

  await page.route(VERIFY_URL, () => undefined);
  await app.control(({ services }) => services.billing.setSubscription('active'));
  await app.expectText(app.t('billing:confirming.title'));
  await capture('billing-confirming');

  await page.route(VERIFY_URL, (route) => route.fulfill({ status: 500 }));
  await app.control(({ services }) => services.billing.setSubscription('trial'));
  await app.expectText(app.t('billing:unconfirmed.title'));
  await capture('billing-unconfirmed');

  await app.control(({ services }) => services.network.setOnline(false));
  await app.press(app.t('retry'));
  await capture('billing-offline');

  await page.unroute(VERIFY_URL);
  await app.control(({ services }) => services.network.setOnline(true));
  await app.expectText(app.t('billing:subscribed.title'));
  await capture('billing-subscribed');

  await app.control(({ services }) => services.billing.setSubscription('expired'));
  await app.expectText(app.t('billing:summary.subscriptionEnded'));
  await capture('billing-expired');
});

test('the paywall while its plan loads', async ({ app, capture }) => {
  await app.open();
  await app.control(({ services }) => {
    services.billing.getPlan = () => new Promise(() => undefined);
  });
  await openSettings(app);
  await app.press(new RegExp(app.t('billing:pro')));
  await capture('billing-loading');
});
