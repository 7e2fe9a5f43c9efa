import { describe, expect, it } from 'vitest';

import { correctMealDraft } from './correctMealDraft';
import { createMealDraft } from './createMealDraft';
import { CONTEXT, describeLines } from './test/plainCloneContext';

async function correctText(text: string, mealText = '200g rice and 2 eggs') {
  const draft = await createMealDraft(mealText, CONTEXT);
  return correctMealDraft(draft!, text, CONTEXT);
}

describe('correctMealDraft', () => {
  it.each(['make it 150', '150 not 200', 'change the rice to 150 g', 'нет, 150 грамм', 'риса было 150'])(
    'changes the weight on "%s"',
    async (text) => {
      expect(describeLines(await correctText(text))).toBe('white-rice-cooked 150, egg-boiled 100');
    },
  );

  it.each(['make it 3', '3 eggs', 'не два, а три'])('changes the count on "%s"', async (text) => {
    expect(describeLines(await correctText(text))).toBe('white-rice-cooked 200, egg-boiled 150');
  });

  it.each(['no eggs', 'remove the eggs', 'без яиц', 'яиц не было'])(
    'removes a line on "%s"',
    async (text) => {
      expect(describeLines(await correctText(text))).toBe('white-rice-cooked 200');
    },
  );

  it('removes only the addition from a dish', async () => {
    expect(describeLines(await correctText('без сахара', '300 мл чая с сахаром'))).toBe('tea-black 300');
  });

  it.each(['pasta instead of rice', 'replace rice with pasta', 'не рис, а макароны', 'вместо риса макароны'])(
    'swaps the food and keeps its amount on "%s"',
    async (text) => {
      expect(describeLines(await correctText(text))).toBe('pasta-cooked 200, egg-boiled 100');
    },
  );

  it.each(['add 30g of cheddar', 'и ещё 30 г чеддера'])('adds a line on "%s"', async (text) => {
    expect(describeLines(await correctText(text))).toBe('white-rice-cooked 200, egg-boiled 100, cheddar 30');
  });

  it.each(['walnuts 20 g', '20 g of walnuts', '20 g', 'add 20g walnuts', 'change the walnuts to 20 g'])(
    'gives a part its missing amount on "%s"',
    async (text) => {
      const draft = await correctText(text, '50g of bread with walnuts and 200g of milk');

      expect(describeLines(draft)).toBe('white-bread 50, milk-whole 200, walnuts 20');
      expect(draft?.unresolvedParts).toEqual([]);
    },
  );

  it('replaces an amount that was out of range', async () => {
    expect(describeLines(await correctText('make it 600 g', '6 kg of rice'))).toBe('white-rice-cooked 600');
  });

  it('removes an unresolved part', async () => {
    expect((await correctText('no zorblax', 'a banana and 50g of zorblax'))?.unresolvedParts).toEqual([]);
  });

  it('applies several corrections', async () => {
    expect(describeLines(await correctText('rice 150, no eggs'))).toBe('white-rice-cooked 150');
  });

  it.each(['no, for lunch', 'lunch, not breakfast', 'это был обед'])(
    'changes the slot on "%s"',
    async (text) => {
      expect((await correctText(text))?.slot).toBe('lunch');
    },
  );

  it('changes the day', async () => {
    expect((await correctText('it was yesterday'))?.date).toBe('2026-03-10');
  });

  it('keeps the line and reports an amount that is out of range', async () => {
    const draft = await correctText('make it 9000');

    expect(draft).toMatchObject({
      lines: [{ amount: { grams: 200 } }, {}],
      unresolvedParts: [{ text: '9000', reason: 'amountOutOfRange' }],
    });
  });

  it.each(['an apple', 'soup for dinner', 'what is left', 'and yesterday', 'no', 'no bread'])(
    'finds no correction in "%s"',
    async (text) => {
      expect(await correctText(text)).toBeNull();
    },
  );

  it.each(['я съел банан', 'the banana'])(
    'does not swap the only line for the new meal "%s"',
    async (text) => {
      expect(await correctText(text, '200g rice')).toBeNull();
    },
  );
});
