import { combinations, range, sortBy } from 'es-toolkit';

import { type FoodMatcher, isDescribed, isName } from './foodMatcher';
import { isRussian, isRussianAdjective, type NameWord } from './nameWord';
import { ENGLISH_VAGUE_HEADS } from './vocabulary/english';
import type { FoodMatch } from '../food/search/findMatches';
import { createPhraseSkipper } from '../language/phraseReader';

const MAX_MODIFIER_COUNT = 3;

const skipVagueHead = createPhraseSkipper(ENGLISH_VAGUE_HEADS);

/** Lists `words` by how likely each is to say what the food is: Russian nouns from the left, others from the right. */
export function listHeads(words: readonly NameWord[]): NameWord[] {
  const heads = words.filter((word) => word.tokens[0]?.kind === 'word');
  return isRussian(words)
    ? sortBy(heads, [(word) => Number(isRussianAdjective(word))])
    : sortBy(heads.reverse(), [(word) => skipVagueHead(word.tokens, 0)]);
}

/** Returns the matches of the longest name that `head` forms with at least one other of `words`. */
async function matchModifiedHead(
  head: NameWord,
  words: readonly NameWord[],
  matcher: FoodMatcher,
): Promise<FoodMatch[]> {
  const matchWith = (modifiers: readonly NameWord[]): Promise<FoodMatch[]> =>
    matcher.matchEveryday(words.filter((word) => word === head || modifiers.includes(word)));

  const modifiers: NameWord[] = [];
  for (const word of words) {
    if (word !== head && (await matchWith([word])).length > 0) modifiers.push(word);
  }
  for (const size of range(MAX_MODIFIER_COUNT, 0, -1)) {
    for (const subset of combinations(modifiers.slice(-MAX_MODIFIER_COUNT), size)) {
      const matches = await matchWith(subset);
      if (matches.some(isName)) return matches;
    }
  }
  return [];
}

/** Returns the matches of the everyday name that is left when some of `words` are removed. */
export async function matchSubset(words: readonly NameWord[], matcher: FoodMatcher): Promise<FoodMatch[]> {
  let describedMatches: FoodMatch[] = [];
  for (const head of listHeads(words)) {
    const headMatches = await matcher.matchEveryday([head]);
    if (headMatches.length === 0) continue;
    const modifiedMatches = await matchModifiedHead(head, words, matcher);
    if (modifiedMatches.length > 0) return modifiedMatches;
    if (headMatches.some(isName)) return headMatches;
    if (describedMatches.length === 0)
      describedMatches = headMatches.filter((match) => isDescribed([head], match));
  }
  return describedMatches;
}
