import { describe, expect, it } from 'vitest';

import { describeLines, draftText } from '../test/plainCloneContext';

describe('the eaten share', () => {
  it.each([
    'a 400 g pizza, ate half',
    'ordered a 400 g pizza but only ate half of it',
    'shared a 400 g pizza',
    'пицца 400 г, половину съел',
    'пицца 400 г на двоих, съели поровну',
  ])('is half in "%s"', async (text) => {
    expect(describeLines(await draftText(text))).toBe('pizza-cheese 200');
  });

  it('scales every ingredient of a recipe', async () => {
    expect(describeLines(await draftText('400 g raw beef and 200 g onion. Ate a quarter of the pot'))).toBe(
      'beef-raw 100, onion 50',
    );
  });

  it('leaves the food of an earlier sentence whole', async () => {
    expect(describeLines(await draftText('An apple. Then a 400 g pizza, ate half'))).toBe(
      'apple 182, pizza-cheese 200',
    );
  });

  it('leaves a later food whole', async () => {
    expect(describeLines(await draftText('пицца 400 г на двоих и яблоко'))).toBe(
      'pizza-cheese 200, apple 182',
    );
  });

  it.each(['made 4 eggs, ate 3', 'сварила 4 яйца, сама съела три'])(
    'is the eaten count in "%s"',
    async (text) => {
      expect((await draftText(text))?.lines).toMatchObject([
        { amount: { grams: 150, count: { quantity: 3 } } },
      ]);
    },
  );

  it.each([
    ['a 400 g pizza, ate 2', 'pizza-cheese 214'],
    ['500 г сырников, съела 2', 'syrniki 120'],
    ['a box of dumplings, ate 5', 'pelmeni 65'],
  ])('is a number of pieces when "%s" counts no pieces before it', async (text, expectedLine) => {
    expect(describeLines(await draftText(text))).toBe(expectedLine);
  });

  it('leaves the food before an exclamation mark whole', async () => {
    expect(describeLines(await draftText('An apple! Then a 400 g pizza, ate half'))).toBe(
      'apple 182, pizza-cheese 200',
    );
  });

  it('leaves the food of a sentence after a recipe whole', async () => {
    expect(describeLines(await draftText('400 g beef, 200 g onion, serves 4. And an apple'))).toBe(
      'beef-cooked 100, onion 50, apple 182',
    );
  });

  it('scales a recipe that follows its yield', async () => {
    expect(describeLines(await draftText('Serves 4. 400 g beef, 200 g onion'))).toBe(
      'beef-cooked 100, onion 50',
    );
  });

  it('is one serving of a recipe that states its yield', async () => {
    expect(describeLines(await draftText('400 г говядины, 200 г лука, на 4 порции'))).toBe(
      'beef-cooked 100, onion 50',
    );
  });

  it('is the eaten servings of a recipe', async () => {
    expect(describeLines(await draftText('400 g beef, 200 g onion. Serves 4, had 2 servings'))).toBe(
      'beef-cooked 200, onion 100',
    );
  });
});
