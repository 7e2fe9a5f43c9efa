import { getStandingContract, submitAttemptContract } from '@dayring/core/challenge/challengeContracts';

import { signUp } from '../support/account';
import { stubError } from '../support/callables';
import { openChallenge, passCountdown, playAction, playReps } from '../support/challenge';
import { test } from '../support/test';

const BELL_CURVE = Array.from({ length: 57 }, (_, repCount) =>
  Math.round(12 * Math.exp(-(((repCount - 30) / 16) ** 2))),
);

test('Weekly challenge: squats', async ({ app, capture, page }) => {
  await app.open({ beforeStart: () => signUp(app) });
  // Other tests add results to the shared database, so the pictures use a fixed standing.
  let bestRepCount: number | null = null;
  await page.route('**/arenaGetStanding', (route) =>
    route.fulfill({ json: { result: { histogram: BELL_CURVE, bestRepCount } } }),
  );
  await openChallenge(app);
  await capture('challenge-setup');
  await page.getByText(app.t('challenge:standing.notEntered')).scrollIntoViewIfNeeded();
  await capture('challenge-standing');

  await app.press(app.t('challenge:setup.openCamera'));
  await capture('challenge-permission');
  await app.press(app.t('continue'));
  await capture('challenge-no-body');
  await playAction(app, 'tooClose', 1000);
  await capture('challenge-too-close');
  await playAction(app, 'rest', 1000);
  await capture('challenge-countdown');
  await playAction(app, 'rest', 3000);
  await playReps(app, 'fullReps', 14.5);
  await capture('challenge-counting');
  await playAction(app, 'absent', 2000);
  await capture('challenge-paused');
  await playAction(app, 'rest', 1000);
  await playReps(app, 'fullReps', 22);
  await playReps(app, 'halfReps', 1);
  await capture('challenge-half-rep');

  bestRepCount = 36;
  await playAction(app, 'rest', 5000);
  await app.expectText(app.t('challenge:standing.toNextRank', { count: 1 }));
  await capture('challenge-result');

  await app.press(app.t('challenge:result.goAgain'));
  await app.control(({ services }) => services.network.setOnline(false));
  await passCountdown(app);
  await playReps(app, 'fullReps', 38);
  await app.press(app.t('challenge:attempt.finish'));
  await app.expectText(app.t('challenge:standing.failures.unsent.title'));
  await capture('challenge-result-offline');

  await app.press(app.t('challenge:result.done'));
  await app.openTab('Arena');
  await capture('challenge-card');
});

test('Weekly challenge: push-ups, signed out', async ({ app, capture }) => {
  await app.open({ time: '2027-01-12T09:41' });
  await openChallenge(app);
  await capture('challenge-push-up-setup');
  await app.press(app.t('challenge:setup.openCamera'));
  await app.press(app.t('continue'));
  await passCountdown(app);
  await playReps(app, 'fullReps', 8.25);
  await capture('challenge-push-up-counting');
  await app.press(app.t('challenge:attempt.finish'));
  await app.expectText(app.t('challenge:result.newBest'));
  await capture('challenge-result-signed-out');

  await app.press(app.t('challenge:result.goAgain'));
  await app.expectText(app.t('challenge:framing.noBody'));
  await app.control(({ services }) => services.poseCamera.emitError());
  await capture('challenge-camera-error');
  await app.control(({ services }) => services.permissions.setStatus('camera', 'denied'));
  await app.press(app.t('retry'));
  await app.expectText(app.t('openSettings'));
  await capture('challenge-denied');
});

test('Weekly challenge: jumping jacks, without a rep', async ({ app, capture }) => {
  await app.open({ time: '2027-01-24T09:41' });
  await openChallenge(app);
  await capture('challenge-jumping-jack-setup');
  await app.press(app.t('challenge:setup.openCamera'));
  await app.press(app.t('continue'));
  await passCountdown(app);
  await playReps(app, 'fullReps', 0.4);
  await capture('challenge-jumping-jack-counting');
  await app.press(app.t('challenge:attempt.finish'));
  await app.expectText(app.t('challenge:result.noReps'));
  await capture('challenge-result-no-reps');
});

test('Weekly challenge: a result that is not saved or not ranked', async ({ app, capture, page }) => {
  await app.open({ beforeStart: () => signUp(app) });
  await stubError(app, getStandingContract, 'internal');
  await openChallenge(app);
  await page.getByText(app.t('challenge:standing.failures.unavailable.title')).scrollIntoViewIfNeeded();
  await capture('challenge-standing-failed');

  await app.press(app.t('challenge:setup.openCamera'));
  await app.press(app.t('continue'));
  await passCountdown(app);
  await playReps(app, 'fullReps', 3);
  await app.control(({ services: { storage } }) => {
    const { multiSet } = storage;
    storage.multiSet = (pairs) => {
      if (!pairs.some(([, text]) => text.includes('challengeAttempt'))) return multiSet(pairs);
      storage.multiSet = multiSet;
      return Promise.reject(new Error('database or disk is full'));
    };
  });
  await app.press(app.t('challenge:attempt.finish'));
  await app.expectText(app.t('challenge:attempt.saveFailed'));
  await capture('challenge-save-failed');

  await stubError(app, submitAttemptContract, 'refused', 'weekClosed');
  await app.press(app.t('retry'));
  await page.getByText(app.t('challenge:standing.failures.weekClosed.title')).last().scrollIntoViewIfNeeded();
  await capture('challenge-week-closed');

  await stubError(app, submitAttemptContract, 'refused', 'impossibleCount');
  await app.press(app.t('challenge:result.goAgain'));
  await passCountdown(app);
  await playReps(app, 'fullReps', 4);
  await app.press(app.t('challenge:attempt.finish'));
  await page
    .getByText(app.t('challenge:standing.failures.impossibleCount.title'))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('challenge-not-ranked');
});
