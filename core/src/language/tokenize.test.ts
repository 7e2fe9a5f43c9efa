import { describe, expect, it } from 'vitest';

import { joinTokens, tokenizeText } from './tokenize';

function listTexts(text: string) {
  return tokenizeText(text, 'en').map((token) => token.text);
}

describe('tokenizeText', () => {
  it('folds case, accents, apostrophes and "ё"', () => {
    expect(listTexts('I’m Café МЁД')).toEqual(['im', 'cafe', 'мед']);
  });

  it('separates a number from the unit that it touches', () => {
    expect(listTexts('200г')).toEqual(['200', 'г']);
  });

  it('separates "пол" from a word that can be halved, and from no other', () => {
    expect(listTexts('полстакана поленты')).toEqual(['пол', 'стакана', 'поленты']);
  });

  it('keeps a list comma and leaves out emoji', () => {
    expect(listTexts('egg 🥚, tea')).toEqual(['egg', ',', 'tea']);
  });

  it.each([
    ['1,5', 'en', 1.5],
    ['1,500', 'en', 1500],
    ['1,500', 'ru', 1.5],
    ['1 000', 'ru', 1000],
    ['.5', 'en', 0.5],
    ['3/4', 'en', 0.75],
    ['½', 'en', 0.5],
    ['1/0', 'en', null],
  ] as const)('reads "%s" in "%s" as %s', (text, locale, expectedValue) => {
    expect(tokenizeText(text, locale).map((token) => token.value)).toEqual([expectedValue]);
  });
});

describe('joinTokens', () => {
  it('restores the text as it was typed', () => {
    const text = 'Coca-Cola, полбанки 3,2%';

    expect(joinTokens(tokenizeText(text, 'ru'))).toBe(text);
  });
});
