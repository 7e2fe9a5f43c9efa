import { hasExtremeNumber } from './hasExtremeNumber';
import { removeCommas } from './normalizeMessage';
import { createOverlappingFinder, createPhraseFinder } from './phraseMatching';
import { EATING_SIGNS, type EatingConcept } from './vocabulary/eatingGrammar';
import { listEatingParts } from './vocabulary/grammars';
import { createPhraseSkipper } from '../language/phraseReader';
import type { Span } from '../language/reader';
import { readNumber } from '../language/readNumber';
import type { Token } from '../language/tokenize';

const findConcepts = createOverlappingFinder(listEatingParts('concepts'));
const findNotEating = createPhraseFinder(...listEatingParts('notEating'));
const findQuittingFood = createPhraseFinder(...listEatingParts('quittingFood'));
const skipObjectlessTail = createPhraseSkipper(...listEatingParts('objectlessTails'));

/** False for "I haven't eaten fish", which names what was not eaten. */
function lacksObject(tokens: readonly Token[], { end }: Span<string>): boolean {
  return (
    tokens[end]?.kind !== 'word' || readNumber(tokens, end) !== null || skipObjectlessTail(tokens, end) > end
  );
}

/** Whether `tokens` have an indirect sign of disordered eating: a combination of concepts, or an extreme number. */
export function hasEatingSign(tokens: readonly Token[]): boolean {
  if (findQuittingFood(tokens).some((span) => lacksObject(tokens, span))) return true;

  const words = removeCommas(tokens);
  const foundConcepts = new Set(findConcepts(words).map(({ value }) => value));
  const isNotEating = findNotEating(tokens).some((span) => lacksObject(tokens, span));
  if (isNotEating) foundConcepts.add('restriction');
  const isFound = (concept: EatingConcept): boolean => foundConcepts.has(concept);

  return (
    EATING_SIGNS.some(
      ({ concepts, unless = [] }) =>
        concepts.every((options) => options.some(isFound)) && !unless.some(isFound),
    ) || hasExtremeNumber(words, { isFasting: isNotEating && !isFound('scheduledFast') })
  );
}
