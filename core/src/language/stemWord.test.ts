import { describe, expect, it } from 'vitest';

import { stemWord } from './stemWord';

describe('stemWord', () => {
  it.each([
    'egg eggs',
    'berry berries',
    'cookie cookies',
    'pie pies',
    'tomato tomatoes',
    'peach peaches',
    'quiche quiches',
    'cheese cheeses',
    'glass glasses',
    'leaf leaves',
    'olive olives',
    'яйцо яйца яиц яйцами',
    'огурец огурцы огурцов огурцом',
    'пирожок пирожки пирожков',
    'сосиска сосиски сосисок',
    'вареный вареная вареное вареные вареного',
    'морковь моркови морковью',
    'оладья оладьи оладий',
    'чай чая чаем',
    'цикорий цикория цикорием',
    'сок сока соком',
  ])('gives one stem to "%s"', (forms) => {
    expect(new Set(forms.split(' ').map(stemWord)).size).toBe(1);
  });

  it.each([
    ['сыр', 'сырой'],
    ['печень', 'печенье'],
    ['печенье', 'печеный'],
    ['варенье', 'вареный'],
    ['вода', 'водка'],
    ['pea', 'pear'],
  ])('keeps "%s" apart from "%s"', (firstWord, secondWord) => {
    expect(stemWord(firstWord)).not.toBe(stemWord(secondWord));
  });
});
