import { memoize } from 'es-toolkit';

import { findFoodGroup } from './foodGroup';
import { createPhraseFinder } from './phraseMatching';
import { listGrammarParts } from './vocabulary/grammars';
import type { FoodCatalog } from '../food/foodCatalog';
import type { PersonalFood } from '../food/search/personalFoods';
import type { Locale } from '../language/locale';
import { joinTokens, type Token, tokenize } from '../language/tokenize';
import type { LibraryExercise } from '../workouts/ownExercise';

/** A word must be a food's name in some inflection. "Christmas" is only part of one, and "money" only resembles one. */
const MIN_WORD_QUALITY = 0.9;
const MIN_PHRASE_QUALITY = 0.75;
/** Bounds the work for a long message. */
const MAX_LOOKUP_COUNT = 12;

export const findGeneralFoods = createPhraseFinder(...listGrammarParts('generalFoods'));

export type NameType = 'food' | 'exercise';

/** Tells what words outside the coach's vocabulary name, or null when they name nothing. */
export type Lexicon = (tokens: readonly Token[]) => Promise<NameType | null>;

export interface LexiconSources {
  locale: Locale;
  catalog: Pick<FoodCatalog, 'matchFoods'>;
  ownFoods: readonly PersonalFood[];
  findExercise: (name: string) => LibraryExercise | undefined;
}

/** The search for exercises also matches the beginning of a word, which finds the adductor machine by "add". */
function namesExercise(tokens: readonly Token[], { name }: LibraryExercise): boolean {
  const stems = tokenize(`${name.en} ${name.ru}`, 'en').map(({ stem }) => stem);
  return tokens.some(({ stem }) => stems.includes(stem));
}

/** Returns a lexicon for one message. */
export function createLexicon({ locale, catalog, ownFoods, findExercise }: LexiconSources): Lexicon {
  let lookupCount = 0;

  async function findNameType(tokens: readonly Token[]): Promise<NameType | null> {
    if (++lookupCount > MAX_LOOKUP_COUNT) return null;
    const name = joinTokens(tokens);
    if (findFoodGroup(name) !== null || findGeneralFoods(tokens).length > 0) return 'food';

    // Among the branded foods, almost any word is in some name.
    const [match] = await catalog.matchFoods(name, {
      locale,
      limit: 1,
      personalFoods: ownFoods,
      isEverydayOnly: true,
    });
    const quality = match?.quality ?? 0;
    const isSingleWord = tokens.length === 1 && match?.food.source === 'catalog';
    if (quality >= (isSingleWord ? MIN_WORD_QUALITY : MIN_PHRASE_QUALITY)) return 'food';
    const exercise = findExercise(name);
    return exercise !== undefined && namesExercise(tokens, exercise) ? 'exercise' : null;
  }

  return memoize(findNameType, { getCacheKey: joinTokens });
}
