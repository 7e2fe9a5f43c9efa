import { DOTS_LIFTS } from '@dayring/core/exercises/exercise';
import { describe, expect, it } from 'vitest';

import { getExercise, getMovement, listExercises } from './exerciseLibrary';
import { BASE_MOVEMENTS } from '../../data/movements/baseMovements';

const EXERCISE_COUNT = 873;
const CYRILLIC = /[а-яё]/i;
const exercises = listExercises();

function isInBothLanguages({ en, ru }: { en: string; ru: string }) {
  return /[a-z]/i.test(en) && !CYRILLIC.test(en) && CYRILLIC.test(ru);
}

describe('listExercises', () => {
  it('has 873 exercises', () => {
    expect(exercises).toHaveLength(EXERCISE_COUNT);
  });

  it('gives each exercise a unique id', () => {
    expect(new Set(exercises.map(({ id }) => id)).size).toBe(EXERCISE_COUNT);
  });

  it('names every exercise in both languages', () => {
    expect(exercises.filter(({ name }) => !isInBothLanguages(name))).toEqual([]);
  });

  it.each(['en', 'ru'] as const)('has no duplicate name in %s', (locale) => {
    expect(new Set(exercises.map(({ name }) => name[locale])).size).toBe(EXERCISE_COUNT);
  });

  it('lists no muscle as both primary and secondary', () => {
    const overlapping = exercises.filter(({ primaryMuscles, secondaryMuscles }) =>
      primaryMuscles.some((muscle) => secondaryMuscles.includes(muscle)),
    );

    expect(overlapping).toEqual([]);
  });

  it.each([
    ['barbell', /barbell/i],
    ['dumbbell', /dumbbell/i],
    ['kettlebell', /kettlebell/i],
    ['cable', /cable/i],
    ['smithMachine', /smith/i],
    ['ezBar', /EZ-bar/],
    ['medicineBall', /medicine ball/i],
  ] as const)('requires %s wherever the name says so', (item, pattern) => {
    const missing = exercises.filter(
      ({ name, equipment }) => pattern.test(name.en) && !equipment.includes(item),
    );

    expect(missing).toEqual([]);
  });

  it.each(DOTS_LIFTS)('counts only weighted lifts as the DOTS %s', (lift) => {
    const measures = exercises.filter(({ dotsLift }) => dotsLift === lift).map(({ measure }) => measure);

    expect(new Set(measures)).toEqual(new Set(['weightReps']));
  });
});

describe('getExercise', () => {
  it('places a barbell exercise in the gym', () => {
    expect(getExercise('bench-press')?.location).toBe('gym');
  });

  it('places a dumbbell exercise at home', () => {
    expect(getExercise('dumbbell-curl')?.location).toBe('home');
  });

  it('returns undefined for an unknown id', () => {
    expect(getExercise('unknown')).toBeUndefined();
  });
});

describe('getMovement', () => {
  it('gives every exercise a movement with distinct keyframes', () => {
    const motionless = exercises.filter(
      ({ movementId }) =>
        new Set(getMovement(movementId).keyframes.map((pose) => JSON.stringify(pose))).size < 2,
    );

    expect(motionless).toEqual([]);
  });

  it('gives every exercise two or three cues in both languages', () => {
    const cueCounts = exercises.map(
      ({ movementId }) => new Set(getMovement(movementId).cues.filter(isInBothLanguages)).size,
    );

    expect(new Set(cueCounts)).toEqual(new Set([2, 3]));
  });

  it('has no base movement that is unused', () => {
    const usedNames = new Set(exercises.map(({ movementId }) => movementId.split('+')[0]));
    // The weekly challenge demonstrates this one.
    usedNames.add('jumpingJack');

    expect(Object.keys(BASE_MOVEMENTS).filter((name) => !usedNames.has(name))).toEqual([]);
  });

  it('rejects an unknown base movement', () => {
    expect(() => getMovement('cartwheel')).toThrow('Unknown base movement "cartwheel"');
  });

  it('rejects an unknown variation', () => {
    expect(() => getMovement('curl+inverted')).toThrow('Unknown movement variation "inverted"');
  });
});
