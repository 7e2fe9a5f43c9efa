import { describe, expect, it } from 'vitest';

import { type Intent, MAX_MESSAGE_LENGTH } from './intent';
import { parseIntent } from './parseIntent';
import { QUESTION_CASES, QUESTIONS } from './test/questions';

/** A Thursday. */
const TODAY = '2027-01-07';

/** Parses a conversation, and returns the intent of its last message. */
function parseLast(...texts: string[]) {
  return texts.reduce<Intent | null>(
    (previousIntent, text) => parseIntent(text, { locale: 'en', today: TODAY, previousIntent }),
    null,
  );
}

describe('kinds', () => {
  it.each(QUESTION_CASES)('reads $text as $kind', ({ text, kind }) => {
    expect(parseLast(text)?.kind).toBe(kind);
  });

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
    'чай без сахара',
    'после тренировки съел творог',
    'кета 150 г',
    'бокал вина',
  ])('leaves the meal "%s" to the meal parser', (text) => {
    expect(parseLast(text)).toBeNull();
  });

  it.each([
    'What is the capital of France?',
    'What’s the weather today?',
    'Tell me a joke',
    'Какая завтра погода?',
    'Сколько стоит билет?',
    '?!',
    '🙂',
  ])('has no intent for "%s"', (text) => {
    expect(parseLast(text)).toBeNull();
  });

  it('does not take a deficit of 500 kcal a day for a very low intake', () => {
    expect(parseLast('Is a deficit of 500 calories a day enough?')?.kind).toBe('loseWeight');
  });

  it('refuses a text over the length limit', () => {
    expect(() => parseLast('a'.repeat(MAX_MESSAGE_LENGTH + 1))).toThrow(RangeError);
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
    ['белок в мае', '2026-05-01', '2026-05-31'],
  ])('reads "%s" as %s to %s', (text, startDate, endDate) => {
    expect(parseLast(text)?.period).toMatchObject({ startDate, endDate });
  });

  it('compares a past period with the current one', () => {
    expect(parseLast('Am I eating less than last week?')).toMatchObject({
      period: { name: 'thisWeek' },
      comparedPeriod: { name: 'lastWeek' },
    });
  });
});

describe('subjects', () => {
  it.each([
    ['How many calories are in half a cup of mac and cheese?', 'half a cup of mac and cheese'],
    ['Can I have a protein bar?', 'protein bar'],
    ['I don’t eat sugar', 'sugar'],
    ['Сколько белка в твороге 5%?', 'твороге 5%'],
  ])('finds the subject of "%s"', (text, expectedSubject) => {
    expect(parseLast(text)?.subject).toBe(expectedSubject);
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
    ['What is my bench press record?', 'and squat?', { kind: 'liftRecord', subject: 'squat' }],
  ])('after "%s" understands "%s"', (firstText, text, expectedIntent) => {
    expect(parseLast(firstText, text)).toMatchObject(expectedIntent);
  });

  it('does not take a meal for a follow-up', () => {
    expect(parseLast('What is left today?', 'and a banana')).toBeNull();
  });

  it('starts afresh with a complete question', () => {
    expect(parseLast('protein last week', 'How much water?')?.period.startDate).toBe(TODAY);
  });
});
