import { syncDaysContract } from '@dayring/core/sync/syncContracts';

import { signUp } from '../support/account';
import { TODAY } from '../support/appDriver';
import { stubError } from '../support/callables';
import { openSettings } from '../support/openSettings';
import { reinstallAndSignIn, waitForBackup } from '../support/sync';
import { test } from '../support/test';

const RESTORE_URL = '**/restoreDays';

test('the backup in Settings', async ({ app, capture, page }) => {
  await app.open();
  await openSettings(app);
  await capture('sync-signed-out');

  await signUp(app);
  await app.expectText(app.t('sync:status.synced.title'));
  await capture('sync-synced');

  await app.control(({ services }) => services.network.setOnline(false));
  await capture('sync-offline');
  await page.getByRole('switch', { name: app.t('sync:backup') }).click();
  await app.press(app.t('sync:turnOff.confirm'));
  await capture('sync-turn-off');

  await app.control(({ services }) => services.network.setOnline(true));
  await app.press(app.t('sync:turnOff.confirm'));
  await app.expectText(app.t('sync:status.off.detail'));
  await capture('sync-off');
});

test('the restore screen', async ({ app, capture, page }) => {
  await app.open({ diary: 55 });
  const { email } = await signUp(app);
  await waitForBackup(app);

  await page.route(RESTORE_URL, () => undefined);
  await reinstallAndSignIn(app, email);
  await app.expectText(app.t('sync:restore.searching'));
  await capture('sync-restore-searching');

  // Only the first page is answered, which holds the restore at its progress.
  await page.route(RESTORE_URL, async (route) => {
    if (route.request().postDataJSON().data.cursor === null) await route.continue();
  });
  await app.control((controls) => controls.restartApp());
  await app.expectText(app.t('sync:restore.title'));
  await capture('sync-restore-progress');

  await app.control(({ services }) => services.network.setOnline(false));
  await app.control((controls) => controls.restartApp());
  await capture('sync-restore-offline');

  await page.route(RESTORE_URL, (route) => route.fulfill({ status: 500 }));
  await app.control(({ services }) => services.network.setOnline(true));
  await app.expectText(app.t('sync:restore.failedTitle'));
  await capture('sync-restore-failed');
});

test('a backup that fails', async ({ app, capture }) => {
  await app.open({ diary: 1 });
  await stubError(app, syncDaysContract, 'internal');
  await openSettings(app);
  await signUp(app);
  await app.expectText(app.t('sync:status.failed.title'));
  await capture('sync-failed');

  await app.page.route(`**/${syncDaysContract.name}`, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, refusedPartitionIds: [TODAY] } } });
  });
  await app.control(({ services }) => services.network.setOnline(true));
  await app.expectText(app.t('sync:status.incomplete.title'));
  await capture('sync-incomplete');

  await stubError(app, syncDaysContract, 'accountRequired');
  await app.control(({ services }) => services.network.setOnline(true));
  await app.expectText(app.t('sync:status.needsSignIn.title'));
  await capture('sync-needs-sign-in');
});
