import { createRepSet, putSetLog } from '@dayring/core/workouts/setLog';
import { putWorkoutSession } from '@dayring/core/workouts/workout';
import { readStreak } from '@dayring/mobile/src/stores/streak/readStreak';
import {
  logNextSet,
  readActiveWorkout,
  startWorkout,
} from '@dayring/mobile/src/stores/workouts/workoutCommands';
import { expect, it } from 'vitest';

import { TestPhone, TODAY } from '../faults/testPhone';
import { putWater } from '../sync/backupFixture';
import { createRoutine } from '../workouts/workoutFixtures';

const TOMORROW = '2027-01-08';

/** Logs a set at 23:50, and moves the clock to 00:10. */
async function trainUntilMidnight() {
  const { diary, clock } = await TestPhone.start();
  const dependencies = { diary, clock, createId: () => 'id' };
  const logSet = () => logNextSet(dependencies, createRepSet(60, 8));
  clock.setNow(new Date(`${TODAY}T23:50`).getTime());
  await startWorkout(dependencies, createRoutine('bench-press'));
  await logSet();
  clock.setNow(new Date(`${TOMORROW}T00:10`).getTime());
  const readStreakLength = async () => (await readStreak(diary, clock.getNow())).current;
  return { ...dependencies, logSet, readStreakLength };
}

it('counts a set logged after midnight for the new day', async () => {
  const { logSet, readStreakLength } = await trainUntilMidnight();

  await logSet();

  expect(await readStreakLength()).toBe(2);
});

it('reverts the new day when that set is undone', async () => {
  const { diary, logSet, readStreakLength } = await trainUntilMidnight();
  const loggedSet = await logSet();

  await diary.write(loggedSet!.undoChanges);

  expect(await readStreakLength()).toBe(1);
});

it("keeps the new day when the day's other entry is undone", async () => {
  const { diary, logSet, readStreakLength } = await trainUntilMidnight();
  await logSet();

  await diary.write(await diary.write([putWater('glass', TOMORROW)]));

  expect(await readStreakLength()).toBe(2);
});

it('does not count a set added to a workout that ended before midnight', async () => {
  const phone = await trainUntilMidnight();
  const workout = (await readActiveWorkout(phone))!;
  const lateSet = { ...workout.sets[0]!, setIndex: 1, loggedAt: phone.clock.getNow() };

  await phone.diary.write([
    putWorkoutSession({ ...workout, finishedAt: workout.startedAt }),
    putSetLog(TODAY, lateSet),
  ]);

  expect(await phone.readStreakLength()).toBe(1);
});
