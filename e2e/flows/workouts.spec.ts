import { selectRecords } from '@dayring/core/records/diaryRecord';
import { putWorkout } from '@dayring/core/workouts/editWorkout';
import { putPlanDay } from '@dayring/core/workouts/planDay';
import { setLogRecordType } from '@dayring/core/workouts/setLog';
import { createLoggedWorkout, createRoutine } from '@dayring/dev/workouts/workoutFixtures';
import { expect } from '@playwright/test';

import { type AppDriver, TODAY } from '../support/appDriver';
import { test } from '../support/test';
import { fillSet, THURSDAY, tickSet, toggleOption } from '../support/workouts';

const lastBenchSession = putWorkout(createLoggedWorkout('2027-01-04T18:00', { 'bench-press': [[60, 8]] }));

async function startPlannedWorkout(app: AppDriver) {
  await app.open({
    records: [putPlanDay(THURSDAY, createRoutine('bench-press', 'barbell-row')), ...lastBenchSession],
  });
  await app.pressRow('Push day');
  await app.press('Start workout');
}

async function readSets(app: AppDriver, date: string) {
  const records = await app.control((controls, day) => controls.readDay(day), date);
  return selectRecords(records, setLogRecordType).map(({ data }) => data);
}

test('acceptance 8: a new bench session shows the last one’s 60 × 8', async ({ app }) => {
  await app.open({ records: lastBenchSession });
  await app.openTab('Workouts');

  await app.press('Start an empty workout');
  await app.press('Add exercises');
  await app.search('bench press');
  await toggleOption(app, 'Bench press');
  await app.press('Add 1 exercise');

  await expect(app.getButton(/^Set 1/)).toContainText('60 × 8');
});

test('a workout and its rest timer survive the app being killed', async ({ app }) => {
  await startPlannedWorkout(app);
  await tickSet(app, 1);
  await expect(app.page.getByRole('timer')).toBeVisible();

  await app.restart();
  await app.pressRow('In progress');

  await expect(app.page.getByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
  await expect(app.page.getByRole('timer')).toBeVisible();
});

test('a logged workout raises the water target by 500 ml', async ({ app }) => {
  await startPlannedWorkout(app);
  await tickSet(app, 1);

  await app.press('Next exercise');
  await app.press('Finish workout');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Finish workout' }).click();
  await app.press('Done');

  await expect(app.getButton(/^Water: .* of 2,950\sml/)).toBeVisible();
});

test('swapping an exercise mid-workout keeps its logged sets', async ({ app }) => {
  await startPlannedWorkout(app);
  await tickSet(app, 1);

  await app.press('Swap exercise');
  await app.pressRow('Dumbbell bench press');
  await app.expectText('Exercise 2 of 3');
  await fillSet(app, 1, 'weightKg', '13,75');
  await tickSet(app, 1);

  await expect
    .poll(() => readSets(app, TODAY))
    .toMatchObject([
      { exerciseId: 'bench-press', weightKg: 62.5 },
      { exerciseId: 'dumbbell-bench-press', weightKg: 13.75 },
    ]);
});

test('a generated plan can be edited and moved to today', async ({ app }) => {
  await app.open();
  await app.openTab('Workouts');
  await app.press('Build my plan');
  for (let stepIndex = 0; stepIndex < 5; stepIndex++) await app.press('Continue');
  await app.press('Use this plan');

  await app.pressRow('Full body');
  await app.press('Reorder');
  await app.press('Move Bench press up');
  await app.press('Day options');
  await app.press('Move to another day');
  await app.pressRow('Thursday');
  await app.expectText('Today’s workout');
  await app.press('Start workout');

  await app.expectText('Exercise 1 of 5');
  await app.expectText('Bench press');
});

test('a past workout can be corrected and moved to another day', async ({ app }) => {
  await app.open({ records: lastBenchSession });
  await app.openTab('Workouts');
  await app.pressRow('workout done');

  await app.press('Workout options');
  await app.press('Edit sets');
  await fillSet(app, 1, 'reps', '10');
  await app.press('Done');
  await app.press('Workout options');
  await app.press('Move to another day');
  await app.choose(/^6 January 2027/);

  await app.expectText('Yesterday');
  expect(await readSets(app, '2027-01-06')).toMatchObject([{ weightKg: 60, reps: 10 }]);
  expect(await readSets(app, '2027-01-04')).toEqual([]);
});

test('a rest schedules a notification until it is skipped', async ({ app }) => {
  const listPendingTitles = () =>
    app.control(({ services }) => services.notifications.listPending().map(({ title }) => title));
  await startPlannedWorkout(app);
  await tickSet(app, 1);

  await app.pressRow('Get a nudge when rest is over');
  await expect.poll(listPendingTitles).toContain('Rest is over');

  await app.press('Skip');
  await expect.poll(listPendingTitles).not.toContain('Rest is over');
});
