import { mapValues } from 'es-toolkit';

import type { Fact } from './fact';
import { FOOD_GROUPS } from './vocabulary/foodGroups';
import type { LocalizedText } from '../language/locale';
import { createPhraseReader } from '../language/phraseReader';
import { findSpans } from '../language/reader';
import { tokenizeText } from '../language/tokenize';

export type FoodNameTest = (name: LocalizedText) => boolean;

const readGroupName = createPhraseReader([mapValues(FOOD_GROUPS, ({ names }) => names)]);
const MEMBER_READERS = mapValues(FOOD_GROUPS, ({ members }) => createPhraseReader([{ members }]));

/** Returns the key of the group that all of `subject` names. */
export function findFoodGroup(subject: string): string | null {
  const tokens = tokenizeText(subject, 'en');
  const span = readGroupName(tokens, 0);
  return span?.end === tokens.length ? span.value : null;
}

/** Returns a test for the foods that `subject` covers: by its words, or as a group, so that "fish" covers salmon. */
export function createFoodNameTest(subject: string): FoodNameTest {
  const stems = tokenizeText(subject, 'en').map(({ stem }) => stem);
  const readMember = MEMBER_READERS[findFoodGroup(subject) ?? ''];
  return (name) => {
    const tokens = tokenizeText(`${name.en} ${name.ru}`, 'en');
    const hasEveryWord = stems.every((stem) => tokens.some((token) => token.stem === stem));
    return hasEveryWord || (readMember !== undefined && findSpans(tokens, readMember).length > 0);
  };
}

function createFactTest(facts: readonly Fact[], kinds: readonly Fact['kind'][]): FoodNameTest {
  const tests = facts
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ subject }) => createFoodNameTest(subject));
  return (name) => tests.some((test) => test(name));
}

export function createAvoidedFoodTest(facts: readonly Fact[]): FoodNameTest {
  return createFactTest(facts, ['avoidFood', 'allergy']);
}

export function createLikedFoodTest(facts: readonly Fact[]): FoodNameTest {
  return createFactTest(facts, ['likeFood']);
}
