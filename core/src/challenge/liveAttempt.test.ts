import { compact } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getAttemptStatus, selectCue } from './attemptStatus';
import { advanceAttempt, createLiveAttempt } from './liveAttempt';
import { type Pose, transformPose } from './pose';
import { createFrames, generateReps, holdPose } from './test/generateFrames';
import { generatePose } from './test/generatePose';

const STANDING = generatePose('squat', 0);
const COUNTDOWN = holdPose(STANDING, 4000);

function runAttempt(...sequences: (Pose | null)[][]) {
  return createFrames(sequences.flat()).reduce(advanceAttempt, createLiveAttempt('squat'));
}

function listCues(...sequences: (Pose | null)[][]) {
  let attempt = createLiveAttempt('squat');
  const cues = createFrames(sequences.flat()).map((frame) => {
    const previousStatus = getAttemptStatus(attempt);
    attempt = advanceAttempt(attempt, frame);
    return selectCue(previousStatus, getAttemptStatus(attempt));
  });
  return compact(cues).map((cue) => (cue.kind === 'number' ? cue.value : cue.kind));
}

describe('before counting', () => {
  it.each([
    ['noBody', null],
    ['tooClose', transformPose(STANDING, ({ y }) => ({ y: y * 1.5 }))],
    ['offCenter', transformPose(STANDING, ({ x }) => ({ x: x + 170 }))],
    ['tooFar', transformPose(STANDING, ({ x, y }) => ({ x: x / 3, y: y / 3 }))],
    ['wrongPosture', generatePose('pushUp', 0)],
  ])('waits while the framing is %s', (framing, pose) => {
    expect(runAttempt(holdPose(pose, 5000))).toMatchObject({ phase: 'framing', framing });
  });

  it('cancels the countdown when the body leaves', () => {
    expect(runAttempt(holdPose(STANDING, 2000), holdPose(null, 1000))).toMatchObject({
      phase: 'framing',
      countdownMs: 0,
    });
  });

  it('counts no rep during the countdown', () => {
    expect(runAttempt(generateReps('squat', 2), COUNTDOWN).counter.repCount).toBe(0);
  });
});

describe('while counting', () => {
  it('finishes after 60 seconds', () => {
    expect(runAttempt(COUNTDOWN, generateReps('squat', 50))).toMatchObject({
      phase: 'finished',
      activeMs: 60_000,
    });
  });

  it('does not pause for a few missed frames', () => {
    expect(runAttempt(COUNTDOWN, holdPose(null, 400), holdPose(STANDING, 400)).pausedMs).toBe(0);
  });

  it('stops the clock while the body is lost', () => {
    const { activeMs } = runAttempt(COUNTDOWN, holdPose(null, 1000));

    expect(runAttempt(COUNTDOWN, holdPose(null, 9000))).toMatchObject({ phase: 'paused', activeMs });
  });

  it('continues the count when the body returns', () => {
    const attempt = runAttempt(
      COUNTDOWN,
      generateReps('squat', 3),
      holdPose(null, 3000),
      holdPose(STANDING, 1000),
      generateReps('squat', 2),
    );

    expect(attempt.counter.repCount).toBe(5);
  });

  it('discards the rep that a pause interrupted', () => {
    const attempt = runAttempt(
      COUNTDOWN,
      holdPose(generatePose('squat', 1), 500),
      holdPose(null, 2000),
      holdPose(STANDING, 2000),
    );

    expect(attempt.counter.repCount).toBe(0);
  });

  it('finishes with its reps once the pauses add up to 15 seconds', () => {
    const attempt = runAttempt(
      COUNTDOWN,
      generateReps('squat', 3),
      holdPose(null, 9000),
      holdPose(STANDING, 2000),
      holdPose(null, 9000),
    );

    expect(attempt).toMatchObject({ phase: 'finished', counter: { repCount: 3 } });
  });

  it('treats an interruption of the camera as a pause', () => {
    const attempt = runAttempt(COUNTDOWN);

    const resumedAttempt = createFrames([STANDING], attempt.lastFrameTimeMs! + 5000).reduce(
      advanceAttempt,
      attempt,
    );

    expect(resumedAttempt).toMatchObject({ activeMs: attempt.activeMs, pausedMs: 5000 });
  });
});

describe('cues', () => {
  it('announces the countdown and each rep', () => {
    expect(listCues(COUNTDOWN, generateReps('squat', 2))).toEqual([3, 2, 1, 'go', 1, 2]);
  });

  it('announces a half rep', () => {
    expect(listCues(COUNTDOWN, generateReps('squat', 1, { maxDepth: 0.55 })).at(-1)).toBe('halfRep');
  });

  it('announces a pause and the finish once each', () => {
    expect(listCues(COUNTDOWN, holdPose(null, 20_000)).slice(-3)).toEqual(['go', 'paused', 'finished']);
  });

  it('gives framing advice once', () => {
    expect(listCues(holdPose(generatePose('pushUp', 0), 5000))).toEqual(['framing']);
  });
});
