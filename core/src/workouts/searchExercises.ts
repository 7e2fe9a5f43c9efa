import { sortBy } from 'es-toolkit';

import type { LibraryExercise } from './ownExercise';
import { getStapleRank } from './plan/staples';
import type { Equipment, ExerciseCategory, ExerciseLocation, Muscle } from '../exercises/exercise';
import { switchKeyboardLayout } from '../language/keyboardLayout';
import { type Locale, LOCALES } from '../language/locale';
import { splitWords } from '../language/normalizeText';
import { stemWord } from '../language/stemWord';

export interface ExerciseFilters {
  muscle?: Muscle;
  equipment?: Equipment | 'bodyweight';
  category?: ExerciseCategory;
  location?: ExerciseLocation;
}

interface ExerciseSearch extends ExerciseFilters {
  query: string;
  locale: Locale;
  /** Returns more text to match, such as the translated muscles and equipment. */
  getKeywords?: (exercise: LibraryExercise) => string;
}

const ABBREVIATIONS = new Map([
  ['db', 'dumbbell'],
  ['bb', 'barbell'],
  ['kb', 'kettlebell'],
  ['ohp', 'overhead press'],
  ['rdl', 'romanian deadlift'],
  ['ups', 'up'],
]);

const MATCH_RANKS = { wholeName: 0, nameWords: 1, keywords: 2, none: 3 };

interface IndexedText {
  /** The stems in order, joined by spaces. */
  phrase: string;
  /** Each word, stem and pair of joined words ("pullup"), after a space. */
  terms: string;
}

// Stemming every name at each keystroke would take most of a frame on a phone.
const indexedTexts = new Map<string, IndexedText>();

function indexText(text: string): IndexedText {
  const cachedText = indexedTexts.get(text);
  if (cachedText !== undefined) return cachedText;

  const words = splitWords(text);
  const stems = words.map(stemWord);
  const joinedWords = words.map((word, index) => word + (words[index + 1] ?? ''));
  const indexedText = { phrase: stems.join(' '), terms: ` ${[...stems, ...joinedWords].join(' ')}` };
  indexedTexts.set(text, indexedText);
  return indexedText;
}

function matchesFilters(
  exercise: LibraryExercise,
  { muscle, equipment, category, location }: ExerciseFilters,
): boolean {
  const equipmentNames: readonly string[] =
    exercise.equipment.length === 0 ? ['bodyweight'] : exercise.equipment;
  return (
    (muscle === undefined || exercise.primaryMuscles.includes(muscle)) &&
    (equipment === undefined || equipmentNames.includes(equipment)) &&
    (category === undefined || exercise.category === category) &&
    (location !== 'home' || exercise.location === 'home')
  );
}

function getMatchRank(
  exercise: LibraryExercise,
  queryStems: readonly string[],
  { getKeywords }: ExerciseSearch,
): number {
  if (queryStems.length === 0) return MATCH_RANKS.nameWords;
  const hasEveryStem = (terms: string): boolean => queryStems.every((stem) => terms.includes(` ${stem}`));
  const names = LOCALES.map((locale) => indexText(exercise.name[locale]));
  const nameTerms = names.map(({ terms }) => terms).join('');

  if (hasEveryStem(nameTerms)) {
    return names.some(({ phrase }) => phrase === queryStems.join(' '))
      ? MATCH_RANKS.wholeName
      : MATCH_RANKS.nameWords;
  }
  return hasEveryStem(nameTerms + indexText(getKeywords?.(exercise) ?? '').terms)
    ? MATCH_RANKS.keywords
    : MATCH_RANKS.none;
}

function rankExercises(exercises: readonly LibraryExercise[], search: ExerciseSearch): LibraryExercise[] {
  const queryStems = splitWords(search.query)
    .flatMap((word) => (ABBREVIATIONS.get(word) ?? word).split(' '))
    .map(stemWord);
  const matches = exercises
    .map((exercise) => ({
      exercise,
      matchRank: getMatchRank(exercise, queryStems, search),
      stapleRank: exercise.movementId === null ? -Infinity : getStapleRank(exercise.id),
      name: exercise.name[search.locale].toLowerCase(),
    }))
    .filter(({ matchRank }) => matchRank !== MATCH_RANKS.none);
  return sortBy(matches, ['matchRank', 'stapleRank', 'name']).map(({ exercise }) => exercise);
}

/**
 * Matches word beginnings in either language and any order. The user's own exercises come first,
 * then the staples. A query without results is retried in the other keyboard layout.
 */
export function searchExercises(
  exercises: readonly LibraryExercise[],
  search: ExerciseSearch,
): LibraryExercise[] {
  const filteredExercises = exercises.filter((exercise) => matchesFilters(exercise, search));
  const results = rankExercises(filteredExercises, search);
  const switchedQuery = switchKeyboardLayout(search.query);
  if (results.length > 0 || splitWords(switchedQuery).length === 0) return results;
  return rankExercises(filteredExercises, { ...search, query: switchedQuery });
}
