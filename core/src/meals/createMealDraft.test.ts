import { describe, expect, it } from 'vitest';

import { CONTEXT, describeLines, draftText, listFoodIds } from './test/plainCloneContext';
import type { Food } from '../food/food';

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

describe('raw, dry and cooked', () => {
  it.each([
    ['raw chicken', 'chicken-breast-raw'],
    ['80 g of raw basmati rice', 'white-rice-dry'],
    ['salmon 200 g (raw)', 'salmon-raw'],
    ['рис 80 г в сухом виде', 'white-rice-dry'],
    ['тушёная говядина', 'beef-braised'],
    ['40 г варёной гречки', 'buckwheat-cooked'],
    ['orzo 70 g (dry)', 'pasta-dry'],
    ['80 g rice before cooking', 'white-rice-dry'],
    ['200 g chicken, weighed raw', 'chicken-breast-raw'],
    ['гречка 80 г до варки', 'buckwheat-dry'],
    ['курица 200 г после варки', 'chicken-roasted'],
  ])('follows the state that "%s" names', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('takes a small weight of a staple as dry', async () => {
    expect(await listFoodIds('40 г гречки')).toBe('buckwheat-dry');
  });

  it('takes a small weight of a porridge as that of its grain alone', async () => {
    expect(await listFoodIds('60 г овсянки с молоком')).toBe('oats-dry, milk-2-5');
  });

  it.each([
    ['a mug of cocoa', 'hot-chocolate'],
    ['a spoon of cocoa', 'cocoa-powder'],
    ['какао 10 г', 'cocoa-powder'],
  ])('tells a hot drink from its powder in "%s"', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('takes a large weight of a dry staple as cooked', async () => {
    expect(await listFoodIds('300 g of oats')).toBe('oatmeal-with-water');
  });

  it('takes a staple as dry when the meat beside it is weighed raw', async () => {
    expect(await listFoodIds('200 g raw chicken, 80 g rice')).toBe('chicken-breast-raw, white-rice-dry');
  });

  it('takes a small weight of a staple as cooked beside a small serving of a dish', async () => {
    expect(await listFoodIds('35 g of rice and 40 g of dal')).toBe('white-rice-cooked, dal');
  });

  it('takes a dry food that is prepared with water as prepared', async () => {
    expect(await listFoodIds('60 g of baby cereal prepared with water')).toBe('baby-cereal-prepared');
  });

  it('takes a large volume of a powder as its drink', async () => {
    expect(await listFoodIds('300 ml of whey')).toBe('protein-shake-water');
  });

  it('does not take a large weight of nuts as boiled', async () => {
    expect(await listFoodIds('300 g of peanuts')).toBe('peanuts');
  });

  it('does not take raw fruit as dried', async () => {
    expect(await listFoodIds('100 g of raw banana')).toBe('banana');
  });
});

describe('descriptions', () => {
  it.each([
    ['200 g of boiled drinking water', 'water'],
    ['200 g of semi-skimmed cow milk', 'milk-2'],
    ['20 g of instant full-fat milk powder', 'milk-powder-whole'],
    ['60 g of tortilla made from yellow maize', 'corn-tortilla'],
    ['200 g of a lychee flavored beverage', 'fruit-punch'],
    ['100 g of boiled cassava without fat or oil', 'cassava-boiled'],
    ['200 g of cooked water', 'water'],
    ['fried beef steak', 'steak-sirloin'],
    ['30 ml semi skimmed', 'milk-2'],
    ['50 г сала', 'salo'],
    ['2% fat yogurt', 'yogurt-low-fat'],
    ['150 g of thin crust pizza', 'pizza-thin-crust'],
    ['an 80 g cookie with filling', 'cookie-sandwich-vanilla'],
    ['a zorblax wrap', 'wrap-mixed'],
    ['100 g of baked local seabream', 'sea-bream-cooked'],
  ])('finds the food of "%s"', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it.each([
    ['battered haddock 150 g', 'fish-battered'],
    ['минтай в кляре 150 г', 'fish-battered'],
    ['apricot yogurt 125 g', 'yogurt-fruit'],
    ['spinach stew 250 g', 'vegetable-stew'],
  ])('finds the dish of "%s" by the category of its ingredient', async (text, expectedId) => {
    expect(await listFoodIds(text)).toBe(expectedId);
  });

  it('does not take a fried food for a raw generic one', async () => {
    expect(await listFoodIds('150 g of fried spanish mackerel')).toBe('mackerel-cooked');
  });

  it('does not take a rare food whose name has more words', async () => {
    expect(await listFoodIds('spicy soup')).toBe('chicken-soup');
  });

  it('finds a generic food that has one more noun than any everyday food', async () => {
    const draft = await draftText('30 g of imported gjetost cheese');

    expect(draft?.lines[0]?.food.name.en).toBe('Cheese, gjetost');
  });

  it('does not take an unknown food for its ingredient', async () => {
    expect((await draftText('200 g of zorblax made with oil'))?.lines).toEqual([]);
  });

  it('does not turn a food and its addition into another food', async () => {
    expect(await listFoodIds('200 g of milk with almonds and 100 g of apple')).toBe('milk-whole, apple');
  });
});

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
