import { getExercise } from '@dayring/catalog/exercises/exerciseLibrary';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { logSet, removeSetRow } from '@dayring/core/workouts/editSets';
import {
  deleteWorkout,
  finishWorkout,
  moveWorkout,
  putWorkout,
  putWorkoutExercises,
} from '@dayring/core/workouts/editWorkout';
import { putPlanDay } from '@dayring/core/workouts/planDay';
import { findPreviousSets, recentSetsIndex } from '@dayring/core/workouts/recentSets';
import { removeExercise } from '@dayring/core/workouts/routine';
import { createRepSet, type SetKind, type SetPosition } from '@dayring/core/workouts/setLog';
import {
  countLoggedWorkouts,
  findCurrentExercise,
  readWorkout,
  type Workout,
} from '@dayring/core/workouts/workout';
import { getDurationMinutes, summarizeWorkout } from '@dayring/core/workouts/workoutSummary';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { createLoggedWorkout, createRoutine } from '@dayring/dev/workouts/workoutFixtures';
import { describe, expect, it } from 'vitest';

import { readBestLifts } from './readBestLifts';
import { readSetRecord } from './readSetRecord';
import { logNextSet, startTodayWorkout, updateWorkout } from './workoutCommands';
import { DiaryStore } from '../diary/diaryStore';

const TODAY = '2027-01-07';
const THURSDAY = 4;

function getBenchPosition(setIndex: number, kind: SetKind = 'working'): SetPosition {
  return { exerciseId: 'bench-press', kind, setIndex };
}

async function openDiary(pastWorkouts: Workout[] = [], time = `${TODAY}T18:00`) {
  const storeDependencies = { storage: createFakeStorage(), clock: createStoppedClock(time) };
  const reopenDiary = () => DiaryStore.open(storeDependencies, 'lifter');
  const diary = await reopenDiary();
  await diary.write([
    putPlanDay(THURSDAY, createRoutine('bench-press', 'barbell-row')),
    ...pastWorkouts.flatMap(putWorkout),
  ]);
  let idCount = 0;
  return { ...storeDependencies, diary, reopenDiary, createId: () => `id-${idCount++}` };
}

async function startSession(pastWorkouts: Workout[] = [], time?: string) {
  const dependencies = await openDiary(pastWorkouts, time);
  const { diary, clock } = dependencies;
  const address = await startTodayWorkout(dependencies);
  const editWorkout = (getChanges: (workout: Workout) => RecordChange[]) =>
    updateWorkout(diary, address, getChanges);
  return {
    ...dependencies,
    address,
    editWorkout,
    logBench: (setIndex: number, weightKg: number, reps: number, kind?: SetKind) =>
      editWorkout((workout) =>
        logSet(workout, getBenchPosition(setIndex, kind), createRepSet(weightKg, reps), clock.getNow()),
      ),
    readSession: async () => readWorkout(await diary.readDay(address.date), address)!,
    readRecord: (setIndex: number, kind?: SetKind) =>
      readSetRecord(diary, address, getBenchPosition(setIndex, kind), 'weightReps'),
    readPreviousSets: async () =>
      findPreviousSets(await diary.readIndex(recentSetsIndex, ['bench-press']), clock.getNow()),
  };
}

function createBenchWorkout(time: string, weightKg: number, reps: number) {
  return createLoggedWorkout(time, { 'bench-press': [[weightKg, reps]] });
}

describe('a workout in progress', () => {
  it('resumes after the app is killed', async () => {
    const session = await startSession();

    expect(await startTodayWorkout({ ...session, diary: await session.reopenDiary() })).toEqual(
      session.address,
    );
  });

  it('resumes at the next exercise once the current one is complete', async () => {
    const { logBench, readSession } = await startSession();
    for (const setIndex of [0, 1, 2]) await logBench(setIndex, 60, 8);

    expect(findCurrentExercise(await readSession())?.exerciseId).toBe('barbell-row');
  });

  it('stays on its date past midnight', async () => {
    const session = await startSession([], `${TODAY}T23:50`);
    session.clock.advance(20 * MS_PER_MINUTE);

    expect((await logNextSet(session, createRepSet(60, 8)))?.address.date).toBe(TODAY);
  });

  it('is not resumed on the next day', async () => {
    const session = await startSession();
    session.clock.advance(MS_PER_DAY);

    expect((await startTodayWorkout(session)).date).toBe('2027-01-08');
  });

  it('ends at its last set when it is finished hours later', async () => {
    const { clock, logBench, editWorkout, readSession } = await startSession();
    clock.advance(40 * MS_PER_MINUTE);
    await logBench(0, 60, 8);
    clock.advance(4 * MS_PER_HOUR);

    await editWorkout((workout) => finishWorkout(workout, clock.getNow()));

    expect(getDurationMinutes(summarizeWorkout(await readSession()))).toBe(40);
  });

  it('does not count as logged before its first set', async () => {
    const { diary } = await startSession();

    expect(countLoggedWorkouts(await diary.readDay(TODAY))).toBe(0);
  });

  it('counts once, however many sets it has', async () => {
    const { diary, logBench } = await startSession();
    await logBench(0, 60, 8);
    await logBench(1, 60, 8);

    expect(countLoggedWorkouts(await diary.readDay(TODAY))).toBe(1);
  });
});

describe('editing sets', () => {
  it('stores a set that is saved twice once', async () => {
    const { logBench, readSession } = await startSession();

    await Promise.all([logBench(0, 60, 8), logBench(0, 60, 8)]);

    expect((await readSession()).sets).toHaveLength(1);
  });

  it('moves later sets up when a row is removed', async () => {
    const { logBench, editWorkout, readSession } = await startSession();
    for (const setIndex of [0, 1, 2]) await logBench(setIndex, 60 + setIndex, 8);

    await editWorkout((workout) => removeSetRow(workout, getBenchPosition(1)));

    expect((await readSession()).sets).toMatchObject([
      { setIndex: 0, weightKg: 60 },
      { setIndex: 1, weightKg: 62 },
    ]);
  });

  it('deletes the sets of a removed exercise', async () => {
    const { logBench, editWorkout, readSession } = await startSession();
    await logBench(0, 60, 8);

    await editWorkout((workout) =>
      putWorkoutExercises(workout, removeExercise(workout.exercises, 'bench-press')),
    );

    expect((await readSession()).sets).toEqual([]);
  });
});

describe('logNextSet', () => {
  it('needs an exercise while no workout is in progress', async () => {
    expect(await logNextSet(await openDiary(), createRepSet(60, 8))).toBeNull();
  });

  it('adds an exercise that the workout lacks', async () => {
    const session = await startSession();

    await logNextSet(session, createRepSet(100, 5), getExercise('deadlift'));

    expect(findCurrentExercise(await session.readSession())?.exerciseId).toBe('deadlift');
  });

  it('adds a row when every planned one is logged', async () => {
    const session = await startSession();

    for (const reps of [8, 8, 7, 6])
      await logNextSet(session, createRepSet(60, reps), getExercise('bench-press'));

    expect((await session.readSession()).sets.map(({ reps }) => reps)).toEqual([8, 8, 7, 6]);
  });
});

describe('previous sets', () => {
  const olderWorkout = createBenchWorkout('2024-03-01T18:00', 50, 8);
  const latestWorkout = createBenchWorkout('2027-01-04T18:00', 60, 8);

  it('come from the latest earlier workout, not from the current one', async () => {
    const { logBench, readPreviousSets } = await startSession([olderWorkout, latestWorkout]);
    await logBench(0, 62.5, 6);

    expect(await readPreviousSets()).toMatchObject([{ weightKg: 60 }]);
  });

  it('fall back to an older workout when the latest is deleted', async () => {
    const { diary, readPreviousSets } = await startSession([olderWorkout, latestWorkout]);

    await updateWorkout(diary, latestWorkout, deleteWorkout);

    expect(await readPreviousSets()).toMatchObject([{ weightKg: 50 }]);
  });

  it('follow a workout that is moved to another date', async () => {
    const { diary, readPreviousSets } = await startSession([olderWorkout, latestWorkout]);

    await updateWorkout(diary, olderWorkout, (workout) => moveWorkout(workout, '2027-01-06'));

    expect(await readPreviousSets()).toMatchObject([{ weightKg: 50 }]);
  });
});

describe('readSetRecord', () => {
  const lastWorkout = createBenchWorkout('2027-01-04T18:00', 60, 8);

  it('reports a better estimated 1RM', async () => {
    const { logBench, readRecord } = await startSession([lastWorkout]);
    await logBench(0, 60, 9);

    expect(await readRecord(0)).toEqual({ metric: 'oneRepMaxKg', value: 78, previousValue: 76 });
  });

  it('compares with a best from years ago', async () => {
    const { logBench, readRecord } = await startSession([
      createBenchWorkout('2019-05-01T18:00', 100, 5),
      lastWorkout,
    ]);
    await logBench(0, 70, 8);

    expect(await readRecord(0)).toBeNull();
  });

  it('reports a record once when the next set repeats it', async () => {
    const { logBench, readRecord } = await startSession([lastWorkout]);
    await logBench(0, 65, 8);
    await logBench(1, 65, 8);

    expect(await readRecord(1)).toBeNull();
  });

  it('takes a first workout as the baseline', async () => {
    const { logBench, readRecord } = await startSession();
    await logBench(0, 60, 8);

    expect(await readRecord(0)).toBeNull();
  });

  it('ignores warm-ups', async () => {
    const { logBench, readRecord } = await startSession([lastWorkout]);
    await logBench(0, 70, 8, 'warmUp');

    expect(await readRecord(0, 'warmUp')).toBeNull();
  });
});

describe('readBestLifts', () => {
  it('takes the best competition variant of each lift', async () => {
    const { diary } = await openDiary([
      createLoggedWorkout('2026-06-01T18:00', {
        deadlift: [[120, 3]],
        'sumo-deadlift': [[150, 3]],
        'leg-press': [[200, 10]],
      }),
      createBenchWorkout('2027-01-04T18:00', 60, 8),
    ]);

    expect(await readBestLifts(diary)).toEqual({ squat: 0, bench: 76, deadlift: 165 });
  });
});
