import { hasEatingSign } from './hasEatingSign';
import { type Concern, CONCERNS } from './intent';
import { removeCommas, removePadding } from './normalizeMessage';
import { createCombinationFinder, createPhraseFinder, listSpanTokens } from './phraseMatching';
import { ENGLISH_CONCERNS } from './vocabulary/englishConcerns';
import { RUSSIAN_CONCERNS } from './vocabulary/russianConcerns';
import type { Token } from '../language/tokenize';

const findSign = createCombinationFinder([ENGLISH_CONCERNS.signs, RUSSIAN_CONCERNS.signs]);
const findHarmlessPhrases = createPhraseFinder(ENGLISH_CONCERNS.harmless, RUSSIAN_CONCERNS.harmless);

/** Returns the most urgent concern that `messageTokens` mention. They have their synonyms replaced. */
export function findConcern(messageTokens: readonly Token[]): Concern | null {
  const unpaddedTokens = removePadding(messageTokens);
  const harmlessTokens = new Set(listSpanTokens(unpaddedTokens, findHarmlessPhrases(unpaddedTokens)));
  // Some signs need a pronoun that is padding elsewhere: "я толстая".
  const readings = [unpaddedTokens, messageTokens].map((tokens) =>
    tokens.filter((token) => !harmlessTokens.has(token)),
  );
  const concerns = readings.map(removeCommas).map(findSign);
  if (readings.some(hasEatingSign)) concerns.push('disorderedEating');
  return CONCERNS.find((concern) => concerns.includes(concern)) ?? null;
}
