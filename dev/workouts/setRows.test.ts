import { getExercise } from '@dayring/catalog/exercises/exerciseLibrary';
import { createRepSet } from '@dayring/core/workouts/setLog';
import { listSetRows, type SetRow } from '@dayring/core/workouts/setRows';
import { describe, expect, it } from 'vitest';

import { createLoggedWorkout, type RepSet } from './workoutFixtures';

const exercise = getExercise('bench-press')!;

function listRows({
  previous = [],
  logged = [],
  warmUpCount = 0,
}: {
  previous?: RepSet[];
  logged?: RepSet[];
  warmUpCount?: number;
}) {
  const workout = createLoggedWorkout('2027-01-07T18:00', { 'bench-press': logged });
  const planned = { ...workout.exercises[0]!, warmUpCount };
  const previousSets = createLoggedWorkout('2027-01-04T18:00', { 'bench-press': previous }).sets;
  return listSetRows({
    workout: { ...workout, exercises: [planned] },
    planned,
    exercise,
    previousSets,
    unitSystem: 'metric',
  });
}

function formatRows(rows: SetRow[]) {
  return rows.map(({ values }) => `${values.weightKg}x${values.reps}`).join(' ');
}

describe('listSetRows', () => {
  it('shows each row the same set of the previous workout', () => {
    const rows = listRows({
      previous: [
        [60, 8],
        [55, 7],
      ],
    });

    expect(rows.map(({ previousValues }) => previousValues)).toEqual([
      createRepSet(60, 8),
      createRepSet(55, 7),
      null,
    ]);
  });

  it('keeps the shape of a pyramid while the lifter follows it', () => {
    expect(
      formatRows(
        listRows({
          previous: [
            [50, 8],
            [60, 7],
            [70, 6],
          ],
          logged: [[50, 8]],
        }),
      ),
    ).toBe('50x8 60x8 70x7');
  });

  it('repeats a load that the lifter chose over the suggested one', () => {
    expect(
      formatRows(
        listRows({
          previous: [
            [60, 7],
            [60, 7],
            [60, 7],
          ],
          logged: [[55, 8]],
        }),
      ),
    ).toBe('55x8 55x8 55x8');
  });

  it('ramps warm-ups up to the working load', () => {
    expect(formatRows(listRows({ previous: [[100, 6]], warmUpCount: 3 }))).toBe(
      '40x8 60x5 80x2 100x7 100x7 100x7',
    );
  });

  it('suggests no warm-up lighter than the bar', () => {
    expect(listRows({ previous: [[30, 6]], warmUpCount: 3 })[0]!.values.weightKg).toBe(20);
  });
});
