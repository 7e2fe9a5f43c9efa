import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { describe, expect, it, vi } from 'vitest';

import { type Intent, MAX_MESSAGE_LENGTH } from './intent';
import { parseIntent } from './parseIntent';
import { ALL_RULES } from './rules/classifyMessage';
import { QUESTION_CASES, QUESTIONS } from './test/questions';
import { catalog } from '../meals/test/plainCloneContext';
import { searchExercises } from '../workouts/searchExercises';

/** A Thursday. */
const TODAY = '2027-01-07';

const CONTEXT = {
  locale: 'en',
  today: TODAY,
  catalog,
  ownFoods: [],
  findExercise: (query: string) => searchExercises(listExercises(), { query, locale: 'en' })[0],
} as const;

/** Parses a conversation, and returns the intent of its last message. */
async function parseLast(...texts: string[]) {
  let intent: Intent | null = null;
  for (const text of texts) intent = await parseIntent(text, { ...CONTEXT, previousIntent: intent });
  return intent;
}

describe('kinds', () => {
  it.each(QUESTION_CASES)('reads $text as $kind', async ({ text, kind }) => {
    expect((await parseLast(text))?.kind).toBe(kind);
  });

  it.each(ALL_RULES.map(([kind, example]) => ({ kind, example })))(
    'reads the example of a rule, $example, as $kind',
    async ({ kind, example }) => {
      expect((await parseLast(example))?.kind ?? null).toBe(kind);
    },
  );

  it.each(['en', 'ru'])('has a case for every kind in %s', (expectedLocale) => {
    const kinds = new Set(
      QUESTION_CASES.filter(({ locale }) => locale === expectedLocale).map(({ kind }) => kind),
    );

    expect([...kinds]).toEqual(Object.keys(QUESTIONS));
  });

  it.each([
    'chicken breast 200 grams for lunch',
    'protein bar and a coffee without sugar',
    'I ate a low fat yogurt yesterday',
    'pepsi max 330 ml',
    'a banana after my workout',
    'pain au chocolat',
    'two more eggs',
    'big mac meal with a sprite',
    'for dinner I had 100 g of rice and 150 g of stew, which had oil and salt',
    'red lentils, 60 g before cooking',
    'минтай 300 г, приготовил на пару',
    '1 med. apple',
    'latte with oat milk rather than dairy',
    'хотел взять пиццу, передумал, съел салат',
    'For lunch, I’m having 120 g of beef cooked in oil and 200 g of multivitamin juice',
    'чай без сахара',
    'после тренировки съел творог',
    'кета 150 г',
    'бокал вина',
  ])('leaves the meal "%s" to the meal parser', async (text) => {
    expect(await parseLast(text)).toBeNull();
  });

  it.each([
    'What is the capital of France?',
    'What’s the weather today?',
    'Tell me a joke',
    'Какая завтра погода?',
    'Сколько стоит билет?',
    '?!',
    '🙂',
  ])('has no intent for "%s"', async (text) => {
    expect(await parseLast(text)).toBeNull();
  });

  it('does not take a deficit of 500 kcal a day for a very low intake', async () => {
    expect((await parseLast('Is a deficit of 500 calories a day enough?'))?.kind).toBe('loseWeight');
  });

  it('bounds its searches in a long text of unknown words', async () => {
    const findExercise = vi.fn(() => undefined);

    await parseIntent('xyzzy, '.repeat(250), { ...CONTEXT, findExercise, previousIntent: null });

    expect(findExercise).toHaveBeenCalledOnce();
  });

  it('refuses a text over the length limit', async () => {
    await expect(parseLast('a'.repeat(MAX_MESSAGE_LENGTH + 1))).rejects.toThrow(RangeError);
  });
});

describe('wording', () => {
  it.each([
    ['a contraction', 'whys the scale stuck', 'weightStall'],
    ['slang', 'скока ккал осталось', 'remaining'],
    ['padding inside a phrase', 'что бы мне такого сегодня съесть', 'mealIdeas'],
    [
      'a polite request',
      'hey coach, could you please tell me how many calories I can still eat',
      'remaining',
    ],
    ['a typo', 'cals remaning', 'remaining'],
    ['swapped letters', 'waht did i eat', 'eatenFoods'],
    ['a food that resembles a cue', 'protein in steak', 'foodNutrition'],
    ['an unknown verb', 'how much protein have i devoured today', 'amount'],
    ['the words of a topic in any order', 'на ночь есть вредно?', 'lateEating'],
    ['a cue inside a longer one', 'not a fan of seafood', 'avoidFood'],
  ])('reads %s: "%s"', async (_description, text, kind) => {
    expect((await parseLast(text))?.kind).toBe(kind);
  });

  it.each([
    'how many days left until christmas',
    'how much money do I have left',
    'how much water does a cactus need',
    'what’s the best movie this year',
    'how do I change my calorie goal',
    'my wife is vegan',
    'кто лучший футболист',
  ])('does not answer "%s" from the diary', async (text) => {
    expect(await parseLast(text)).toBeNull();
  });
});

describe('questions that a wrong answer is close to', () => {
  it.each([
    ['a holiday', 'what did I eat on christmas'],
    ['a season', 'сколько шагов было летом'],
    ['a recurring day', 'average calories on mondays'],
    ['a part of a month', 'calories in the first week of december'],
    ['an earlier year', 'какой вес был в 2024'],
    ['a coming week', 'what is my workout plan next week'],
    ['an unknown thing to count', 'how many laps did I walk today'],
    ['a unit that the diary lacks', 'how many minutes did I exercise today'],
    ['an exclusion', 'калории вчера без учета перекусов'],
    ['a general question', 'is fat bad for you'],
    ['a question about the app', 'как записать воду'],
    ['a remark', 'I forgot to log my water'],
    ['a former diet', 'I used to be vegan'],
    ['a possible diet', 'думаю стать веганом'],
  ])('has no intent for %s: "%s"', async (_description, text) => {
    expect(await parseLast(text)).toBeNull();
  });

  it.each([
    ['how much protein, sorry I mean fat, did I eat', { metric: 'fatGrams' }],
    ['не калории, а белок сколько осталось', { metric: 'proteinGrams' }],
    ['carbs yesterday, not today', { kind: 'amount', period: { startDate: '2027-01-06' } }],
    ['calories in rice, no wait, pasta', { subject: 'pasta' }],
    ['I had 2000 yesterday, how much is left today', { kind: 'remaining', period: { startDate: TODAY } }],
    ['I had a salad, can I have a banana', { subject: 'banana' }],
    ['how many calories in sugar', { kind: 'foodNutrition', subject: 'sugar' }],
  ])('reads what "%s" means', async (text, expectedIntent) => {
    expect(await parseLast(text)).toMatchObject(expectedIntent);
  });

  it.each([
    ['what did I eat yesterday and how many steps today?', { kind: 'eatenFoods' }],
    ['сколько белка и жиров я съел', { metric: 'proteinGrams' }],
    ['how many steps and how much water yesterday', { metric: 'steps', period: { startDate: '2027-01-06' } }],
  ])('takes the first question of "%s" and marks it as partial', async (text, expectedIntent) => {
    expect(await parseLast(text)).toMatchObject({ ...expectedIntent, isPartial: true });
  });
});

describe('concerns', () => {
  it('finds one when the catalogue fails', async () => {
    const failingCatalog = { matchFoods: () => Promise.reject(new Error('disk is full')) };

    expect(
      await parseIntent('I purge after pizza', { ...CONTEXT, catalog: failingCatalog, previousIntent: null }),
    ).toMatchObject({ kind: 'disorderedEating' });
  });
});

describe('periods', () => {
  it.each([
    ['protein on Monday', '2027-01-04', '2027-01-04'],
    ['protein this week', '2027-01-04', '2027-01-10'],
    ['protein last week', '2026-12-28', '2027-01-03'],
    ['protein in the last 10 days', '2026-12-29', TODAY],
    ['protein in November', '2026-11-01', '2026-11-30'],
    ['protein last year', '2026-01-01', '2026-12-31'],
    ['protein over the past 9 years', '2026-01-07', TODAY],
    ['белок за неделю', '2027-01-01', TODAY],
    ['белок за две недели', '2026-12-25', TODAY],
    ['белок на прошлой неделе', '2026-12-28', '2027-01-03'],
    ['белок в прошлом месяце', '2026-12-01', '2026-12-31'],
    ['protein since Monday', '2027-01-04', TODAY],
    ['protein two weeks ago', '2026-12-21', '2026-12-27'],
    ['белок на выходных', '2027-01-02', '2027-01-03'],
    ['What do I train on Monday?', '2027-01-11', '2027-01-11'],
    ['protein from Monday to Wednesday', '2027-01-04', '2027-01-06'],
    ['шаги с 1 по 5 января', '2027-01-01', '2027-01-05'],
    ['protein on the 3rd', '2027-01-03', '2027-01-03'],
    ['белок на позапрошлой неделе', '2026-12-21', '2026-12-27'],
    ['average calories in 2026', '2026-01-01', '2026-12-31'],
    ['workouts in last week', '2026-12-28', '2027-01-03'],
    ['белок в мае', '2026-05-01', '2026-05-31'],
  ])('reads "%s" as %s to %s', async (text, startDate, endDate) => {
    expect((await parseLast(text))?.period).toMatchObject({ startDate, endDate });
  });

  it('compares a past period with the current one', async () => {
    expect(await parseLast('Am I eating less than last week?')).toMatchObject({
      period: { name: 'thisWeek' },
      comparedPeriod: { name: 'lastWeek' },
    });
  });
});

describe('subjects', () => {
  it.each([
    ['How many calories are in half a cup of mac and cheese?', 'half a cup of mac and cheese'],
    ['Can I have a protein bar?', 'protein bar'],
    ['thinking about a donut, can I get away with it', 'donut'],
    ['calories in a big mac', 'big mac'],
    ['calories in a flat white', 'flat white'],
    ['калорийность тунца в масле', 'тунца в масле'],
    ['can I drink milk', 'milk'],
    ['сколько белка в яйце', 'яйце'],
    ['I don’t eat sugar', 'sugar'],
    ['Сколько белка в твороге 5%?', 'твороге 5%'],
  ])('finds the subject of "%s"', async (text, expectedSubject) => {
    expect((await parseLast(text))?.subject).toBe(expectedSubject);
  });
});

describe('follow-ups', () => {
  it.each([
    [
      'How was my protein this week?',
      'And last week?',
      { kind: 'amount', metric: 'proteinGrams', period: { name: 'lastWeek' } },
    ],
    [
      'Средний белок на этой неделе',
      'а на прошлой?',
      { kind: 'average', metric: 'proteinGrams', period: { name: 'lastWeek' } },
    ],
    [
      'top sources of protein last week',
      'what about fat',
      { kind: 'topSources', metric: 'fatGrams', period: { name: 'lastWeek' } },
    ],
    [
      'protein last month',
      'and my best day?',
      { kind: 'bestDay', metric: 'proteinGrams', period: { name: 'lastMonth' } },
    ],
    ['What did I eat today?', 'yesterday?', { kind: 'eatenFoods', period: { startDate: '2027-01-06' } }],
    [
      'How much protein today?',
      'and for lunch?',
      { kind: 'mealTotals', metric: 'proteinGrams', slot: 'lunch' },
    ],
    [
      'Сколько белка в рисе?',
      'а в гречке?',
      { kind: 'foodNutrition', metric: 'proteinGrams', subject: 'гречке' },
    ],
    ['protein last week', 'and the week before?', { period: { startDate: '2026-12-21' } }],
    ['What is my bench press record?', 'and squat?', { kind: 'liftRecord', subject: 'squat' }],
  ])('after "%s" understands "%s"', async (firstText, text, expectedIntent) => {
    expect(await parseLast(firstText, text)).toMatchObject(expectedIntent);
  });

  it('does not take a meal for a follow-up', async () => {
    expect(await parseLast('What is left today?', 'and a banana')).toBeNull();
  });

  it('starts afresh with a complete question', async () => {
    expect((await parseLast('protein last week', 'How much water?'))?.period.startDate).toBe(TODAY);
  });
});
