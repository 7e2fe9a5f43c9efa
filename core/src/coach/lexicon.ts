import { memoize } from 'es-toolkit';

import { findFoodGroup } from './foodGroup';
import { createPhraseFinder } from './phraseMatching';
import { listGrammarParts } from './vocabulary/grammars';
import type { FoodCatalog } from '../food/foodCatalog';
import type { FoodMatch } from '../food/search/findMatches';
import type { PersonalFood } from '../food/search/personalFoods';
import type { Locale } from '../language/locale';
import { joinTokens, type Token, tokenizeText } from '../language/tokenize';
import type { LibraryExercise } from '../workouts/ownExercise';

/** A whole name in some inflection. "Christmas" is only part of one, and "money" only resembles one. */
const MIN_WHOLE_NAME_QUALITY = 0.9;
/** Several words that are all in one name are seldom there by chance. */
const MIN_PARTIAL_NAME_QUALITY = 0.75;
/** Bounds the work for a long message. */
const MAX_LOOKUP_COUNT = 16;

export const findGeneralFoods = createPhraseFinder(...listGrammarParts('generalFoods'));

export type NameType = 'food' | 'exercise';

/** Knows the names of foods and exercises, which the coach's vocabulary lacks. */
export interface Lexicon {
  /** Returns null when `tokens` name nothing. */
  findNameType: (tokens: readonly Token[]) => Promise<NameType | null>;
  isWholeFoodName: (tokens: readonly Token[]) => Promise<boolean>;
}

export interface LexiconSources {
  locale: Locale;
  catalog: Pick<FoodCatalog, 'matchFoods'>;
  ownFoods: readonly PersonalFood[];
  findExercise: (name: string) => LibraryExercise | undefined;
}

/** The search for exercises also matches the beginning of a word, which finds the adductor machine by "add". */
function hasWordOf(tokens: readonly Token[], { name }: LibraryExercise): boolean {
  const stems = tokenizeText(`${name.en} ${name.ru}`, 'en').map(({ stem }) => stem);
  return tokens.some(({ stem }) => stems.includes(stem));
}

/** Returns a lexicon for one message. */
export function createLexicon({ locale, catalog, ownFoods, findExercise }: LexiconSources): Lexicon {
  let lookupCount = 0;
  const findMatch = memoize(async (name: string): Promise<FoodMatch | undefined> => {
    if (++lookupCount > MAX_LOOKUP_COUNT) return undefined;
    // Among the branded foods, almost any word is in some name.
    const options = { locale, limit: 1, personalFoods: ownFoods, isEverydayOnly: true };
    return (await catalog.matchFoods(name, options))[0];
  });

  const findExerciseOnce = memoize(findExercise);

  return {
    async findNameType(tokens) {
      const name = joinTokens(tokens);
      if (findFoodGroup(name) !== null || findGeneralFoods(tokens).length > 0) return 'food';

      const match = await findMatch(name);
      const mayBePartial = tokens.length > 1 || match?.food.source !== 'catalog';
      if ((match?.quality ?? 0) >= (mayBePartial ? MIN_PARTIAL_NAME_QUALITY : MIN_WHOLE_NAME_QUALITY))
        return 'food';
      const exercise = lookupCount > MAX_LOOKUP_COUNT ? undefined : findExerciseOnce(name);
      return exercise !== undefined && hasWordOf(tokens, exercise) ? 'exercise' : null;
    },
    isWholeFoodName: async (tokens) =>
      ((await findMatch(joinTokens(tokens)))?.quality ?? 0) >= MIN_WHOLE_NAME_QUALITY,
  };
}
