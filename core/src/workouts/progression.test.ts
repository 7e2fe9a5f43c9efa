import { describe, expect, it } from 'vitest';

import { getLoadUnit } from './load';
import { convertOwnExercise, type LibraryExercise } from './ownExercise';
import { type ProgressionInput, suggestWorkingSet } from './progression';
import { createRepSet, createTimedSet, type SetValues } from './setLog';
import { convertFromMetric, convertToMetric } from '../units/units';

const barbellPress = convertOwnExercise('press', {
  name: 'Press',
  muscle: 'chest',
  equipment: ['barbell'],
  measure: 'weightReps',
  isArchived: false,
});
const planned = {
  exerciseId: 'press',
  setCount: 3,
  warmUpCount: 0,
  targetRange: { min: 6, max: 8 },
  restSeconds: 90,
};

function suggestFirstSet(previousSets: SetValues[], overrides: Partial<ProgressionInput> = {}) {
  return suggestWorkingSet(
    { exercise: barbellPress, planned, previousSets, unitSystem: 'metric', ...overrides },
    0,
  );
}

describe('suggestWorkingSet', () => {
  it('adds a rep while a set is below the top of the range', () => {
    expect(suggestFirstSet([createRepSet(60, 7), createRepSet(60, 6)])).toEqual(createRepSet(60, 8));
  });

  it('holds a set at the top of the range until the others reach it', () => {
    expect(suggestFirstSet([createRepSet(60, 8), createRepSet(60, 7)])).toEqual(createRepSet(60, 8));
  });

  it('adds load and restarts the range once every set reaches its top', () => {
    expect(suggestFirstSet([createRepSet(60, 8), createRepSet(60, 9)])).toEqual(createRepSet(62.5, 6));
  });

  it('adds twice the load to a lower-body barbell lift', () => {
    const exercise: LibraryExercise = { ...barbellPress, primaryMuscles: ['quads'] };

    expect(suggestFirstSet([createRepSet(100, 8)], { exercise }).weightKg).toBe(105);
  });

  it('adds 5 lb in the imperial system', () => {
    const pound = getLoadUnit('imperial');

    const { weightKg } = suggestFirstSet([createRepSet(convertToMetric(135, pound), 8)], {
      unitSystem: 'imperial',
    });

    expect(convertFromMetric(weightKg, pound)).toBeCloseTo(140);
  });

  it('keeps adding reps to an unloaded bodyweight exercise', () => {
    const exercise: LibraryExercise = { ...barbellPress, measure: 'bodyweightReps' };

    expect(suggestFirstSet([createRepSet(0, 8)], { exercise })).toEqual(createRepSet(0, 9));
  });

  it('adds 5 seconds to a timed exercise', () => {
    const exercise: LibraryExercise = { ...barbellPress, measure: 'time' };

    expect(suggestFirstSet([createTimedSet(40)], { exercise })).toEqual(createTimedSet(45));
  });

  it('suggests no load for a first workout', () => {
    expect(suggestFirstSet([])).toEqual(createRepSet(0, 6));
  });
});
