import { expect } from '@playwright/test';

import { signUp } from '../support/account';
import type { AppDriver } from '../support/appDriver';
import { expectRepCount, openChallenge, passCountdown, playAction, playReps } from '../support/challenge';
import { test } from '../support/test';

const RANK_PATTERN = /^#\d+ of \d+$/;

async function startAttempt(app: AppDriver) {
  await app.press('Open camera');
  await app.press('Continue');
  await passCountdown(app);
}

test('a minute of full and half squats ranks only the full ones', async ({ app }) => {
  await app.open({ beforeStart: () => signUp(app) });
  await openChallenge(app);
  await startAttempt(app);

  await playReps(app, 'fullReps', 30);
  await playReps(app, 'halfReps', 4);
  await playAction(app, 'rest', 10_000);

  await app.expectText('4 half reps did not count');
  await expectRepCount(app, 30);
  await app.expectText(RANK_PATTERN);
});

test('an attempt that ends offline is sent after a restart, without opening the challenge', async ({
  app,
  page,
}) => {
  await app.open({ beforeStart: () => signUp(app) });
  await openChallenge(app);
  await startAttempt(app);
  await app.control(({ services }) => services.network.setOnline(false));
  await playReps(app, 'fullReps', 12);
  await app.press('Finish now');
  await app.expectText('Saved on this phone');
  await app.restart();

  const [response] = await Promise.all([
    page.waitForResponse('**/arenaSubmitAttempt'),
    app.control(({ services }) => services.network.setOnline(true)),
  ]);

  expect(response.request().postDataJSON()).toMatchObject({ data: { repCount: 12 } });
  expect(response.ok()).toBe(true);
});
