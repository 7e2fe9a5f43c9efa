import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { unitSystemSetting } from '@dayring/core/units/units';
import { putWorkout } from '@dayring/core/workouts/editWorkout';
import { createWorkout, getWorkoutAddress, readWorkout } from '@dayring/core/workouts/workout';
import { createLoggedWorkout, createRoutine } from '@dayring/dev/workouts/workoutFixtures';
import { fireEvent, screen } from '@testing-library/react-native';

import { WorkoutScreen } from './WorkoutScreen';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';
import { fillField } from '../../test/userActions';

// The figure redraws at every frame of the fake timers, which would take most of each test's time.
jest.mock('../../components/exercises/ExerciseAnimation', () => ({ ExerciseAnimation: () => null }));

const previousWorkout = createLoggedWorkout('2027-01-04T18:00', { 'bench-press': [[60, 7]] });

async function renderWorkout(exerciseId = 'bench-press', changes: RecordChange[] = []) {
  const workout = createWorkout(createRoutine(exerciseId), 'today', new Date(`${TODAY}T09:30`).getTime());
  const rendered = await renderScreen(<WorkoutScreen route={{ params: getWorkoutAddress(workout) }} />, {
    changes: [...putWorkout(previousWorkout), ...putWorkout(workout), ...changes],
  });
  return {
    ...rendered,
    readSets: async () => readWorkout(await rendered.diary.readDay(TODAY), workout)!.sets,
  };
}

async function pressLabeledControl(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

it('logs the suggested set with one tap', async () => {
  const { readSets } = await renderWorkout();

  await pressLabeledControl('Set 1 done');

  expect(await readSets()).toMatchObject([{ weightKg: 60, reps: 8 }]);
});

it('celebrates a record', async () => {
  await renderWorkout();

  await pressLabeledControl('Set 1 done');

  expect(screen.getByText(/New record: 76\skg/)).toBeOnTheScreen();
});

it.each([
  ['Set 1 weight', '6000', 'Enter 0 to 500 kg.'],
  ['Set 1 reps', '7,5', 'Enter a whole number from 1 to 300.'],
])('refuses %s of "%s" with an inline message', async (label, text, expectedMessage) => {
  const { readSets } = await renderWorkout();

  await fillField(label, text);
  await pressLabeledControl('Set 1 done');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readSets()).toEqual([]);
});

it('asks for the weight of an exercise that has no history', async () => {
  await renderWorkout('deadlift');

  await pressLabeledControl('Set 1 done');

  expect(screen.getByText('Enter 0 to 600 kg.')).toBeOnTheScreen();
});

it('keeps a logged weight when its correction ends up invalid', async () => {
  const { readSets } = await renderWorkout();
  await pressLabeledControl('Set 1 done');

  await fillField('Set 1 weight', '400');
  await fillField('Set 1 weight', '4000');

  expect(await readSets()).toMatchObject([{ weightKg: 60 }]);
});

it('does not round a load that is only shown in pounds', async () => {
  const { readSets } = await renderWorkout('bench-press', [putSetting(unitSystemSetting, 'imperial')]);

  await pressLabeledControl('Set 1 done');

  expect(screen.getByLabelText('Set 1 weight')).toHaveDisplayValue('132.28');
  expect(await readSets()).toMatchObject([{ weightKg: 60 }]);
});

it('logs a timed set from minutes and seconds', async () => {
  const { readSets } = await renderWorkout('plank');

  await fillField('Set 1 minutes', '1');
  await fillField('Set 1 seconds', '15');
  await pressLabeledControl('Set 1 done');

  expect(await readSets()).toMatchObject([{ durationSeconds: 75 }]);
});

it('keeps the typed weight when the set cannot be stored', async () => {
  const { services } = await renderWorkout();
  services.storage.isFull = true;

  await fillField('Set 1 weight', '65');
  await pressLabeledControl('Set 1 done');

  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 1 weight')).toHaveDisplayValue('65');
});
