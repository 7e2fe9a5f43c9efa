import { describe, expect, it } from 'vitest';

import { calculateMaxRepCount, type Movement, MOVEMENTS } from './challenge';
import { type Pose, transformPose } from './pose';
import { countReps } from './repCounter';
import { addJitter, createFrames, generateReps, holdPose } from './test/generateFrames';
import { generatePose } from './test/generatePose';

function countPoses(movement: Movement, poses: (Pose | null)[]) {
  return countReps(movement, createFrames(poses)).repCount;
}

describe.each(MOVEMENTS)('counting %s', (movement) => {
  const startPose = generatePose(movement, 0);

  it.each([700, 1500, 6000])('counts full reps of %i ms', (repDurationMs) => {
    expect(countPoses(movement, generateReps(movement, 10, { repDurationMs }))).toBe(10);
  });

  it('reports half reps without counting them', () => {
    const frames = createFrames(generateReps(movement, 4, { maxDepth: 0.55 }));

    expect(countReps(movement, frames)).toMatchObject({ repCount: 0, halfRepCount: 4 });
  });

  it('counts bouncing at the far point as one rep', () => {
    const poses = [
      ...holdPose(startPose, 500),
      ...generateReps(movement, 5, { minDepth: 0.55 }),
      ...holdPose(startPose, 500),
    ];

    expect(countPoses(movement, poses)).toBe(1);
  });

  it('does not count a rep whose start it did not see', () => {
    expect(
      countPoses(movement, [...holdPose(generatePose(movement, 1), 1000), ...holdPose(startPose, 1000)]),
    ).toBe(0);
  });

  it('does not count jitter', () => {
    expect(countPoses(movement, addJitter(holdPose(generatePose(movement, 0.3), 30_000), 6))).toBe(0);
  });

  it('counts each rep once under jitter', () => {
    expect(countPoses(movement, addJitter(generateReps(movement, 20), 5))).toBe(20);
  });

  it('ignores landmarks that jump for one frame', () => {
    const poses = [...holdPose(startPose, 1000), generatePose(movement, 1), ...holdPose(startPose, 1000)];

    expect(countPoses(movement, poses)).toBe(0);
  });

  it('counts when every second frame loses the body', () => {
    const poses = generateReps(movement, 5).map((pose, index) => (index % 2 === 0 ? pose : null));

    expect(countPoses(movement, poses)).toBe(5);
  });

  it('counts a mirrored body of half the size', () => {
    const poses = generateReps(movement, 5).map((pose) =>
      transformPose(pose, ({ x, y }) => ({ x: 300 - x / 2, y: y / 2 })),
    );

    expect(countPoses(movement, poses)).toBe(5);
  });

  it('does not count occluded limbs', () => {
    const poses = generateReps(movement, 5).map((pose) => transformPose(pose, () => ({ visibility: 0.2 })));

    expect(countPoses(movement, poses)).toBe(0);
  });

  it.each(MOVEMENTS.filter((other) => other !== movement))('does not count %s', (otherMovement) => {
    expect(countPoses(movement, generateReps(otherMovement, 5))).toBe(0);
  });

  it('never exceeds the count that the server accepts', () => {
    const repCount = countPoses(movement, generateReps(movement, 100, { repDurationMs: 300 }));

    expect(repCount).toBeLessThanOrEqual(calculateMaxRepCount(movement, 30_000));
  });
});

it('does not count a lifted knee as a squat', () => {
  const poses = generateReps('squat', 5).map((pose) => ({ ...pose, right: generatePose('squat', 0).right }));

  expect(countPoses('squat', poses)).toBe(0);
});

it('does not count a jumping jack with the feet together', () => {
  const { left, right } = generatePose('jumpingJack', 0);
  const poses = generateReps('jumpingJack', 5).map((pose) => ({
    ...pose,
    left: { ...pose.left, ankle: left.ankle },
    right: { ...pose.right, ankle: right.ankle },
  }));

  expect(countPoses('jumpingJack', poses)).toBe(0);
});
