import { syncDaysContract } from '@dayring/core/sync/syncContracts';
import { putWorkout } from '@dayring/core/workouts/editWorkout';
import { putPlanDay } from '@dayring/core/workouts/planDay';
import { putWorkoutSession } from '@dayring/core/workouts/workout';
import { createLoggedWorkout, createRoutine } from '@dayring/dev/workouts/workoutFixtures';

import { signUp } from '../support/account';
import { stubResult } from '../support/callables';
import { scrollToEnd } from '../support/scrollToEnd';
import { test } from '../support/test';
import { fillSet, THURSDAY, tickSet, toggleOption } from '../support/workouts';

test('Building and editing a plan', async ({ app, capture }) => {
  const { t } = app;
  await app.open();
  await app.openTab('Workouts');
  await capture('workouts-plan-none');

  await app.press(t('workouts:plan.create'));
  for (const step of ['location', 'equipment', 'goal', 'experience', 'weekdays']) {
    await capture(`workouts-setup-${step}`);
    await app.press(t('continue'));
  }
  await capture('workouts-setup-preview');
  await app.press(t('workouts:setup.save'));
  await capture('workouts-plan-rest-day');

  await app.pressRow(t('workouts:week.rest', { day: '' }));
  await capture('workouts-plan-day-rest');
  await app.goBack();
  await app.press(t('workouts:today.next'));
  await capture('workouts-plan-day');
  await scrollToEnd(app);
  await capture('workouts-plan-day-end');
  await app.pressRow(t('workouts:routine.options', { name: '' }));
  await capture('workouts-plan-exercise-menu');
  await app.press(t('workouts:target.title'));
  await app.fill(t('workouts:target.maxReps'), '2');
  await app.press(t('save'));
  await capture('workouts-plan-target');
  await app.press(t('close'));
  await app.press(t('workouts:routine.reorder'));
  await capture('workouts-plan-reorder');
  await app.press(t('workouts:plan.dayOptions'));
  await capture('workouts-plan-day-menu');
  await app.press(t('workouts:plan.move'));
  await capture('workouts-plan-move');
});

test('Logging a workout', async ({ app, capture }) => {
  const { t } = app;
  const previousWorkout = createLoggedWorkout('2027-01-04T18:00', {
    'bench-press': [
      [60, 8],
      [60, 8],
      [60, 8],
    ],
  });
  await app.open({
    records: [
      putPlanDay(THURSDAY, createRoutine('bench-press', 'pull-up', 'plank')),
      ...putWorkout(previousWorkout),
    ],
  });
  await app.openTab('Workouts');
  await app.press(t('workouts:today.start'));
  await capture('workouts-log-start');
  await tickSet(app, 1);
  await capture('workouts-log-record');

  await app.press(t('workouts:plates.open'));
  await app.fill(t('workouts:plates.weight'), '143');
  await capture('workouts-log-plates');
  await app.press(t('close'));
  await app.press(t('workouts:sets.addWarmUp'));
  await fillSet(app, 2, 'weightKg', '6250');
  await tickSet(app, 2);
  await capture('workouts-log-error');

  await app.press(t('workouts:note.title'));
  await capture('workouts-log-note');
  await app.press(t('close'));
  await app.press(t('workouts:routine.swap'));
  await capture('workouts-log-swap');
  await app.goBack();
  await app.goBack();
  await capture('workouts-log-tab');
  await app.press(t('workouts:today.resume'));

  await app.press(t('workouts:session.next'));
  await tickSet(app, 1);
  await capture('workouts-log-bodyweight');
  await app.press(t('workouts:session.next'));
  await capture('workouts-log-timed');
  await app.press(t('workouts:session.options'));
  await capture('workouts-log-menu');
  await app.press(t('workouts:session.allExercises'));
  await capture('workouts-log-overview');
  await app.goBack();

  await app.press(t('workouts:session.finish'));
  await capture('workouts-log-finish');
  await app.press(t('workouts:session.finish'));
  await capture('workouts-log-summary');
  await app.press(t('done'));
  await capture('workouts-log-tab-done');
});

test('History, records and strength', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ diary: 60 });
  await app.openTab('Workouts');
  await capture('workouts-history-tab');
  await scrollToEnd(app);
  await capture('workouts-history-tab-end');
  await app.pressRow(t('workouts:strength.tileCaption'));
  await capture('workouts-history-strength');
  await app.goBack();

  await app.press(t('workouts:history.title'));
  await capture('workouts-history-month');
  await app.pressRow(t('workouts:focus.upper'));
  await capture('workouts-history-workout');
  await app.press(t('workouts:session.options'));
  await capture('workouts-history-menu');
  await app.press(t('workouts:plan.move'));
  await capture('workouts-history-move');
  await app.press(t('close'));
  await app.press(t('workouts:session.options'));
  await app.press(t('workouts:summary.editDetails'));
  await capture('workouts-history-details');

  await app.restart('/exercises');
  await capture('workouts-history-library');
  await app.press(/^(Bench press|Жим штанги лёжа) ?(Barbell|Штанга)/);
  await capture('workouts-history-exercise');
  await app.choose(t('workouts:history.title'));
  await capture('workouts-history-exercise-sets');
  await app.choose(t('workouts:records.title'));
  await capture('workouts-history-exercise-records');
});

test('Empty states and own exercises', async ({ app, capture }) => {
  const { t } = app;
  await app.open();
  await app.openTab('Workouts');
  await app.pressRow(t('workouts:strength.tileCaption'));
  await capture('workouts-empty-strength');
  await app.goBack();
  await app.press(t('workouts:history.title'));
  await capture('workouts-empty-history');
  await app.goBack();

  await app.press(t('workouts:today.startEmpty'));
  await capture('workouts-empty-workout');
  await app.press(t('workouts:routine.add'));
  await toggleOption(app, t('workouts:library.muscle'));
  await capture('workouts-empty-filter');
  await app.choose(t('workouts:muscles.quads'));
  await app.search('Pendulum squat');
  await capture('workouts-empty-search');
  await app.press(t('workouts:own.create'));
  await capture('workouts-empty-own-form');
  await app.press(t('save'));
  await toggleOption(app, 'Pendulum squat');
  await app.search('');
  await capture('workouts-empty-picker');
  await app.press(
    t('workouts:library.addSelected', { exercises: t('workouts:exerciseCount', { count: 1 }) }),
  );
  await capture('workouts-empty-own-logging');
  await app.press(t('workouts:session.finish'));
  await capture('workouts-empty-discard');
  await app.press(t('workouts:session.keepGoing'));
  await app.pressRow('Pendulum squat');
  await app.choose(t('workouts:history.title'));
  await capture('workouts-empty-exercise-sets');
});

test('Long names and heavy loads', async ({ app, capture }) => {
  const { t } = app;
  const name = 'Понедельничная тренировка на силу и выносливость всего тела';
  const routine = createRoutine(
    'deadlift',
    'bench-press',
    'back-squat',
    'barbell-row',
    'pull-up',
    'plank',
    'dumbbell-bench-press',
  );
  const previousWorkout = createLoggedWorkout('2027-01-04T18:00', { deadlift: [[227.75, 12]] });
  await app.open({
    records: [putPlanDay(THURSDAY, { ...routine, name }), ...putWorkout({ ...previousWorkout, name })],
  });
  await app.openTab('Workouts');
  await capture('workouts-long-tab');
  await app.press(t('workouts:today.start'));
  await capture('workouts-long-logging');
});

test('A workout that another phone deletes', async ({ app, capture }) => {
  const { t } = app;
  const workout = createLoggedWorkout('2027-01-04T18:00', { 'bench-press': [[60, 8]] });
  await app.open({ records: putWorkout(workout), beforeStart: () => signUp(app) });
  await app.openTab('Workouts');
  await app.press(t('workouts:history.title'));
  await app.pressRow(t('workouts:focus.push'));
  await app.getButton(t('workouts:session.options')).waitFor();

  await stubResult(app, syncDaysContract, {
    records: [{ ...putWorkoutSession(workout), data: null, updatedAt: Date.parse('2027-01-07T14:00Z') }],
    cursor: { generation: 1, revision: 1 },
    hasMore: false,
    refusedPartitionIds: [],
  });
  await app.control(({ services }) => services.network.setOnline(true));

  await app.expectText(t('workouts:session.missingTitle'));
  await capture('workouts-deleted');
});
