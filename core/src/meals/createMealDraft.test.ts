import { describe, expect, it } from 'vitest';

import { describeLines, draftText, listFoodIds } from './test/plainCloneContext';

describe('amounts', () => {
  it.each([
    ['chicken breast 200 grams for lunch', 'chicken-breast-cooked 200'],
    ['two eggs and 30g of cheddar', 'egg-boiled 100, cheddar 30'],
    ['rice 150g cheddar 30g', 'white-rice-cooked 150, cheddar 30'],
    ['150g rice 30g cheddar', 'white-rice-cooked 150, cheddar 30'],
    ['a slice of cheddar (40 g)', 'cheddar 40'],
    ['two 330ml cans of beer', 'beer 660'],
    ['eggs x3', 'egg-boiled 150'],
    ['два яйца гречка двести грамм', 'egg-boiled 100, buckwheat-cooked 200'],
    ['2 котлеты по 90 г', 'cutlet 180'],
    ['творог девять процентов 150 г', 'tvorog-9 150'],
    ['в 9 утра съел пять яиц', 'egg-boiled 250'],
    ['чай с 2 ч.л. сахара', 'tea-black 250, sugar 8.4'],
    ['62 g of artichokes, some dry grated cheddar weighing 17 g', 'artichoke 62, cheddar 17'],
    ['a 100 g corn tortilla and a bit of olive oil (5 g)', 'corn-tortilla 100, olive-oil 5'],
    ['съел половину от 400 г пиццы', 'pizza-cheese 200'],
    ['2 of the 8 slices of pizza', 'pizza-cheese 214'],
    ['a California roll', 'roll-california 210'],
    ['a pizza, 2 slices', 'pizza-cheese 214'],
    ['3 бутылки пива по 0,5', 'beer 1500'],
    ['пельмени штук десять', 'pelmeni 130'],
    ['1 c. milk', 'milk-whole 244'],
    ['две ложки сахара', 'sugar 8.4'],
    ['like half a cucumber and like two eggs', 'cucumber 60, egg-boiled 100'],
    ['curd one cup aloo paratha two pieces', 'yogurt-plain 245, aloo-paratha 220'],
    ['my version is 200 g rice', 'white-rice-cooked 200'],
    ['взамен майонеза 30 г сметаны', 'smetana-15 30'],
    ['2 slices of peanut butter toast', 'peanut-butter-toast 100'],
  ])('gives each amount of "%s" to its food', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it.each(['3 egg omelette', 'омлет из трёх яиц'])('weighs "%s" by its eggs', async (text) => {
    expect(describeLines(await draftText(text))).toBe('omelette 165');
  });

  it('reads a number without a unit in a list of weights as grams', async () => {
    expect(describeLines(await draftText('40g of ham, 12.5 of butter'))).toBe('ham 40, butter 12.5');
  });

  it.each([
    ['a 239 g burger with cheese', 'burger-large 218, cheddar 21'],
    ['a salad with olive oil that weighs 327 g', 'garden-salad 300, olive-oil 27'],
    ['овощное рагу с курицей 350 г', 'vegetable-stew 200, chicken-roasted 150'],
  ])('shares the one weight of "%s" among its foods', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it('shares the weight of an unnamed meal among the foods that it is with', async () => {
    expect(describeLines(await draftText('a 406 g meal with cheddar and apple'))).toBe(
      'cheddar 42, apple 364',
    );
  });

  it.each([
    ['pancakes with honey 200 g', 'pancakes 175, honey 25'],
    ['картошка жареная на масле 200 г', 'fried-potatoes 190, butter 10'],
  ])('shares the weight of "%s", which is too large for the addition', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it.each([
    ['coke zero 500ml', 'cola-diet 500'],
    ['200 g of five bean soup', 'bean-soup 200'],
    ['140 g of chicken leg quarter', 'chicken-leg 140'],
    ['a 6 inch tuna sub', 'sub-tuna 237'],
    ['black gram 120 g', 'black-gram-cooked 120'],
    ['картофельные дольки 150 г', 'potato-wedges 150'],
  ])('reads no amount in the name or size of "%s"', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it('raises a weight under 1 g to 1 g', async () => {
    expect(describeLines(await draftText('0.5 g of salt'))).toBe('salt 1');
  });

  it('leaves a small weight after an addition to the addition', async () => {
    expect(describeLines(await draftText('an apple with cheddar 30g'))).toBe('apple 182, cheddar 30');
  });
});

describe('day and slot', () => {
  it('takes them from the text', async () => {
    expect(await draftText('yesterday for dinner I had soup')).toMatchObject({
      date: '2026-03-10',
      slot: 'dinner',
    });
  });

  it('defaults to today and the slot of the hour', async () => {
    expect(await draftText('a banana')).toMatchObject({ date: '2026-03-11', slot: 'breakfast' });
  });

  it.each(['eggs for breakfast and soup for lunch', 'на завтрак яйца, на обед суп'])(
    'puts the second food of "%s" in its own slot',
    async (text) => {
      const draft = await draftText(text);

      expect(draft?.lines.map((line) => (line.occasion ?? draft).slot)).toEqual(['breakfast', 'lunch']);
    },
  );
});

describe('unresolved parts', () => {
  it.each([
    ['a banana and 50g of zorblax', '50g of zorblax', 'unknownFood'],
    ['zorblax 50 g', 'zorblax 50 g', 'unknownFood'],
    ['гречка флюмбрик', 'флюмбрик', 'unknownFood'],
    ['6 kg of rice', '6 kg of rice', 'amountOutOfRange'],
    ['0 g of rice', '0 g of rice', 'amountOutOfRange'],
    ['50g of bread with walnuts and 200g of milk', 'walnuts', 'missingAmount'],
    ['50g of rice with salt and walnuts and 200g of milk', 'walnuts', 'missingAmount'],
    ['200g of soup with onion and bread and 200g of milk', 'bread', 'missingAmount'],
  ])('shows the part of "%s" that became no line', async (text, expectedText, reason) => {
    expect((await draftText(text))?.unresolvedParts).toEqual([{ text: expectedText, reason }]);
  });

  it.each([
    '150 g of milk fortified with vitamins A and D',
    '100 g of chicken nuggets with breading',
    'two eggs. I seasoned it with 2 g of salt',
    'гречка 200 г, очень вкусно',
    'pizza with my wife',
    'борщ по маминому рецепту',
  ])('has none for the remark in "%s"', async (text) => {
    expect((await draftText(text))?.unresolvedParts).toEqual([]);
  });
});

describe('ingredients of a weighed dish', () => {
  it.each([
    ['200 g of ', 'rice with salt and spices'],
    ['200 g of ', 'lentil stew with onion, oil and salt'],
    ['200 g of ', 'salad made with lettuce, tomato and onion'],
    ['200 g of ', 'rice cooked with onion, oil and salt'],
    ['200 g of ', 'macaroni with beef and vegetable oil'],
    ['200 г ', 'супа с луком и зеленью'],
  ])('stay in the one line of "%s%s"', async (amountText, foodText) => {
    expect(await draftText(amountText + foodText)).toMatchObject({
      lines: [{ foodText, amount: { grams: 200 } }],
      unresolvedParts: [],
    });
  });

  it('do not include a food that only follows "and"', async () => {
    expect(await listFoodIds('200 g of borscht and carrot')).toBe('borscht, carrot');
  });
});

describe('other messages', () => {
  it.each([
    '',
    'hello',
    'thanks mate',
    'sweet',
    'something sweet',
    'how many calories in a banana',
    'pizza?',
    "I don't eat fish",
    "I'm allergic to nuts. Peanuts and almonds.",
    'I had a bad day',
    'bench press 80 kg 5 reps',
    'я не ем рыбу',
    'хочу пиццу',
  ])('finds no meal in "%s"', async (text) => {
    expect(await draftText(text)).toBeNull();
  });

  it.each([
    'Ugh, meetings all day. Only managed a banana',
    'забыла внести банан',
    'burrito, no rice no sour cream',
  ])('finds the meal in "%s", which has no verb of eating', async (text) => {
    expect((await draftText(text))?.lines).toHaveLength(1);
  });

  it('finds the meal after a sentence that is not about one', async () => {
    expect(await listFoodIds("I didn't eat breakfast. For lunch I had soup")).toBe('chicken-soup');
  });

  it('refuses more than 2,000 characters', async () => {
    await expect(draftText('a'.repeat(2001))).rejects.toThrow('at most 2000 characters, received 2001');
  });
});
