import { describe, expect, it } from 'vitest';

import { createPhraseReader, type Vocabulary } from './phraseReader';
import { findSpans } from './reader';
import { tokenizeText } from './tokenize';

function findKeys(vocabulary: Vocabulary<string>, text: string, allowsTypos = false) {
  const readPhrase = createPhraseReader([vocabulary], { allowsTypos });
  return findSpans(tokenizeText(text, 'en'), readPhrase).map((span) => span.value);
}

describe('createPhraseReader', () => {
  it('matches a word in another inflection', () => {
    expect(findKeys({ water: 'вода', step: 'step' }, 'воды steps')).toEqual(['water', 'step']);
  });

  it('prefers the longest phrase', () => {
    expect(findKeys({ weight: 'weight', goal: 'weight goal' }, 'my weight goal')).toEqual(['goal']);
  });

  it.each(['add water', 'log some water'])('matches alternatives and optional words in "%s"', (text) => {
    expect(findKeys({ water: 'add|log some? water' }, text)).toEqual(['water']);
  });

  it('matches a prefix', () => {
    expect(findKeys({ drink: 'выпил*' }, 'выпила')).toEqual(['drink']);
  });

  it('matches no other inflection of an exact form', () => {
    expect(findKeys({ pair: '=пару' }, 'паром')).toEqual([]);
  });

  it.each(['protien', 'protin', 'proteein', 'protain'])('accepts the typo "%s" when asked to', (text) => {
    expect(findKeys({ protein: 'protein' }, text, true)).toEqual(['protein']);
  });

  it('accepts no typo by default', () => {
    expect(findKeys({ protein: 'protein' }, 'protien')).toEqual([]);
  });

  it('accepts no typo in a short word or in a first letter', () => {
    expect(findKeys({ water: 'water', dinner: 'dinner' }, 'wafer winner', true)).toEqual([]);
  });

  it('prefers an exact word to a typo of another', () => {
    expect(findKeys({ breakfast: 'завтрак', tomorrow: 'завтра' }, 'завтра', true)).toEqual(['tomorrow']);
  });
});
