import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { type ExerciseFilters, searchExercises } from '@dayring/core/workouts/searchExercises';
import { describe, expect, it } from 'vitest';

function searchIds(query: string, filters: ExerciseFilters = {}) {
  return searchExercises(listExercises(), { query, locale: 'en', ...filters }).map(({ id }) => id);
}

describe('searchExercises', () => {
  it.each([
    ['the staple', 'squat', 'back-squat'],
    ['a word beginning', 'dead', 'deadlift'],
    ['words in any order and case', '  PRESS bench ', 'bench-press'],
    ['joined words in the plural', 'pullups', 'pull-up'],
    ['an abbreviation', 'rdl', 'romanian-deadlift'],
    ['Russian without "ё"', 'Жим лежа', 'bench-press'],
    ['the other keyboard layout', 'cnfyjdfz', 'deadlift'],
  ])('finds %s: "%s"', (_, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('lists everything for an empty query', () => {
    expect(searchIds('')).toHaveLength(listExercises().length);
  });

  it('finds nothing for an unknown word', () => {
    expect(searchIds('qzxwv')).toEqual([]);
  });

  it('combines filters', () => {
    const exerciseIds = searchIds('', { muscle: 'chest', equipment: 'bodyweight' });

    expect(['push-up', 'bench-press', 'plank'].filter((id) => exerciseIds.includes(id))).toEqual(['push-up']);
  });
});
