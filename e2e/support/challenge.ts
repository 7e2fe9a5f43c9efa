import { type BodyAction, REP_DURATION_MS } from '@dayring/dev/challenge/generateActionPose';
import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Opens the challenge with the stand-in camera stopped, so that only `playAction` moves an attempt on. */
export async function openChallenge(app: AppDriver): Promise<void> {
  await app.restart('/challenge');
  await app.control(({ services }) => services.poseCamera.setLiveAction(null));
}

export async function playAction(app: AppDriver, action: BodyAction, durationMs: number): Promise<void> {
  await app.control(
    ({ services }, options) => services.poseCamera.playAction(options.action, options.durationMs),
    { action, durationMs },
  );
}

export async function playReps(
  app: AppDriver,
  action: 'fullReps' | 'halfReps',
  repCount: number,
): Promise<void> {
  await playAction(app, action, repCount * REP_DURATION_MS);
}

/** Waits for the viewfinder, and stands in it until the countdown has ended. */
export async function passCountdown(app: AppDriver): Promise<void> {
  await app.expectText(app.t('challenge:framing.noBody'));
  await playAction(app, 'rest', 4000);
}

export async function expectRepCount(app: AppDriver, count: number): Promise<void> {
  await expect(
    app.page.getByRole('group', { name: app.t('challenge:reps', { count }), exact: true }),
  ).toBeVisible();
}
