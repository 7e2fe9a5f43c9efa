import { describe, expect, it } from 'vitest';

import type { Food } from '../../food/food';
import { CONTEXT, describeLines, draftText, listFoodIds } from '../test/plainCloneContext';

function createOwnFood(name: string): Food {
  const per100 = { kcal: 100, proteinGrams: 0, fatGrams: 0, carbsGrams: 25 };
  return {
    id: 'own',
    name: { en: name, ru: name },
    source: 'user',
    art: 'plate',
    isLiquid: false,
    per100,
    portions: [],
  };
}

describe('foods', () => {
  it.each([
    ['mac and cheese and a coke', 'mac-and-cheese, cola'],
    ['chicken and mushroom salad', 'chicken-mushroom-salad'],
    ['fish and chips', 'fish-and-chips'],
    ['pea and ham soup', 'pea-soup'],
    ['soup with lentils', 'lentil-soup'],
    ['блины на молоке', 'blini'],
    ['Dr. Pepper', 'pepper-soda'],
    ['бутерброд с колбасой и сыром и чай', 'buterbrod-sausage-cheese, tea-black'],
  ])('keeps the dish in "%s" whole', async (text, expectedIds) => {
    expect(await listFoodIds(text)).toBe(expectedIds);
  });

  it.each([
    'subway turkey sandwich',
    'burger king whopper',
    'chicken avocado sandwich',
    'a ham sandwich on rye',
    'raspberry tea',
    'vanilla protein powder 30 g',
    'chicken flavoured crisps',
    '200 ml of apple and mango juice',
    '70 g of corn and sorghum bread',
    'йогурт манго',
    '4 pork gyoza',
    'a cheese and onion pasty',
    'самса с говядиной',
    'бутерброд с мёдом',
    'орехи кешью',
    'орешки к пиву',
    "ben & jerry's 150 g",
    '5 крылышек KFC',
    'кукурузная каша',
    'острый суп',
    'колбаски свиные жареные',
  ])('makes one line of "%s"', async (text) => {
    expect((await draftText(text))?.lines).toHaveLength(1);
  });

  it.each([
    ['banana and bread', 'banana, white-bread'],
    ['200g of chicken and salad', 'chicken-breast-cooked, garden-salad'],
    ['100 g of chicken and orange juice', 'chicken-breast-cooked, orange-juice'],
    ['apple pie with ice cream', 'pie-apple, ice-cream-vanilla'],
    ['пирожок и яблоко', 'pirozhok-cabbage, apple'],
    ['пирожок и печенье', 'pirozhok-cabbage, biscuit-sugar'],
    ['soup with bread', 'chicken-soup, white-bread'],
  ])('makes no dish of the two foods in "%s"', async (text, expectedIds) => {
    expect(await listFoodIds(text)).toBe(expectedIds);
  });

  it('keeps a weighed combination as one dish', async () => {
    expect(describeLines(await draftText('гречка с курицей 300 г'))).toBe('buckwheat-chicken 300');
  });

  it.each([
    ['two eggs toast orange juice', 'egg-boiled, white-toast, orange-juice'],
    ['crisps apple', 'crisps-single-bag, apple'],
    ['борщ хлеб чай', 'borscht, white-bread, tea-black'],
  ])('splits the dictation "%s"', async (text, expectedIds) => {
    expect(await listFoodIds(text)).toBe(expectedIds);
  });

  it.each([
    ['beef, braised, 120 g', 'beef-braised 120'],
    ['tuna, canned in oil 120 g', 'tuna-canned-oil 120'],
    ['100 g of cheese (mozzarella)', 'mozzarella 100'],
    ['fish (salmon) 150 g', 'salmon-cooked 150'],
  ])('joins the later words of "%s" to their food', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it.each([
    ['тако 100 г', 'taco-beef'],
    ['безе 20 г', 'meringue'],
  ])('does not read "%s" as a function word', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('reads a Russian diminutive', async () => {
    expect(await listFoodIds('две сосисочки')).toBe('sosiski');
  });

  it.each([
    ['кур. грудка отв. 150 гр., слив. масло 10 г', 'chicken-breast-boiled 150, butter 10'],
    ['2 lg. eggs, 1 med. apple', 'egg-boiled 100, apple 182'],
  ])('reads the abbreviations of "%s"', async (text, expectedLines) => {
    expect(describeLines(await draftText(text))).toBe(expectedLines);
  });

  it('reads a word with two typos when it has an amount', async () => {
    expect(await listFoodIds('2 мондарина')).toBe('tangerine');
  });

  it('does not correct the first letter of a word', async () => {
    expect(await listFoodIds('rough morning, ate an apple')).toBe('apple');
  });

  it.each([
    ['half a chicken', 'chicken-whole 299'],
    ['полкурицы', 'chicken-whole 299'],
    ['целая курица', 'chicken-whole 598'],
    ['half a duck', 'duck-whole 382'],
    ['a whole rotisserie chicken', 'chicken-whole 598'],
    ['half a chicken breast', 'chicken-breast-cooked 86'],
  ])('tells a whole bird from a cut in "%s"', async (text, expectedLine) => {
    expect(describeLines(await draftText(text))).toBe(expectedLine);
  });

  it('reads typos', async () => {
    expect(await listFoodIds('chiken brest and a bananna')).toBe('chicken-breast-cooked, banana');
  });

  it('finds the food in a long description, and marks it as approximate', async () => {
    const draft = await draftText('120 g of locally grown, peeled autumn potatoes');

    expect(draft?.lines).toMatchObject([
      { food: { art: 'potato' }, amount: { grams: 120 }, isApproximate: true },
    ]);
  });

  it('offers alternatives', async () => {
    const draft = await draftText('an egg');

    expect(draft?.lines[0]?.alternatives.map((food) => food.id)).toContain('egg-fried');
  });

  it('prefers an own food of the same name', async () => {
    const personalFoods = [{ food: createOwnFood('Borscht'), useCount: 1 }];

    expect(await listFoodIds('borscht', { ...CONTEXT, personalFoods })).toBe('own');
  });

  it('keeps the name of an own food whole at its commas', async () => {
    const personalFoods = [{ food: createOwnFood('Oats, banana, honey'), useCount: 1 }];

    expect(await listFoodIds('oats, banana, honey 150 g, tea', { ...CONTEXT, personalFoods })).toBe(
      'own, tea-black',
    );
  });

  it('does not prefer an own food that only contains the name', async () => {
    const personalFoods = [{ food: createOwnFood('Apple strudel'), useCount: 50 }];

    expect(await listFoodIds('an apple', { ...CONTEXT, personalFoods })).toBe('apple');
  });
});
