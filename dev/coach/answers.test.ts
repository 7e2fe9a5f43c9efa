import { STAPLE_FOOD_IDS } from '@dayring/core/coach/answers/ideaSources';
import { removeEmphasis } from '@dayring/core/coach/emphasis';
import { MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import { QUESTION_CASES } from '@dayring/core/coach/test/questions';
import { catalog } from '@dayring/core/meals/test/plainCloneContext';
import { putWeight } from '@dayring/core/profile/weightLog';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { putSetting } from '@dayring/core/settings/setting';
import { GRANOLA, putTestEntry } from '@dayring/core/test/fixtures';
import { addDays, MS_PER_DAY } from '@dayring/core/time/localDate';
import { unitSystemSetting } from '@dayring/core/units/units';
import { coach as english } from '@dayring/mobile/src/locales/en/coach';
import { coach as russian } from '@dayring/mobile/src/locales/ru/coach';
import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createCoachDevice, TODAY } from './coachDevice';

/** Returns the plain text of the last reply to `texts`, on a diary that has only `changes`. */
async function readAnswer(changes: RecordChange[], ...texts: string[]) {
  const device = await createCoachDevice(catalog);
  await device.diary.write(changes);
  let replyText = '';
  for (const text of texts) replyText = (await device.sendText(text)).text;
  return removeEmphasis(replyText).replaceAll('\u00A0', ' ');
}

/** Logs granola, which has 2 kcal and 0.1 g of protein a gram. */
function putGranola(daysAgo: number, grams: number) {
  return putTestEntry({ date: addDays(TODAY, -daysAgo), grams });
}

/** Logs four weeks of weights that end at 78 kg. */
function putWeights(weeklyRateKg: number) {
  return range(29).map((daysAgo) =>
    putWeight(addDays(TODAY, -daysAgo), { kg: 78 - (weeklyRateKg * daysAgo) / 7, loggedAt: 0 }),
  );
}

const sampleDevices = {
  en: await createCoachDevice(catalog, { locale: 'en', sampleDayCount: 45 }),
  ru: await createCoachDevice(catalog, { locale: 'ru', sampleDayCount: 45 }),
};
const FAULTY_TEXT = /{{|NaN|undefined|replies\.|didn’t get that|couldn’t find|не понял|Не нашёл продукт/;

describe('every kind of message', () => {
  it.each(QUESTION_CASES)('gets a complete reply from a sample diary: $text', async ({ text, locale }) => {
    expect((await sampleDevices[locale].sendText(text)).text).not.toMatch(FAULTY_TEXT);
  });

  it.each(QUESTION_CASES)('gets a complete reply from an empty diary: $text', async ({ text }) => {
    expect(await readAnswer([], text)).not.toMatch(FAULTY_TEXT);
  });

  it.each([english, russian].flatMap(({ suggestions }) => Object.entries(suggestions)))(
    'includes the suggestion %s: %s',
    async (suggestion, text) => {
      const device = await createCoachDevice(catalog);
      await device.sendText('protein this week');

      expect((await device.sendText(text)).intent?.kind).toBe(
        suggestion === 'lastWeek' ? 'amount' : suggestion,
      );
    },
  );

  it.each(['not ', 'сколько ', 'a1 ', 'xyzzy, '])(
    'gets a reply when it is "%s" up to the length limit',
    async (part) => {
      expect(await readAnswer([], part.repeat(MAX_MESSAGE_LENGTH / part.length))).not.toBe('');
    },
  );

  it('gets a reply whatever its words', async () => {
    const words = uniq([
      ...QUESTION_CASES.flatMap(({ text }) => text.split(' ')),
      '0',
      '1/0',
      '99999999999',
      'kg',
      'reps',
      'by',
    ]);
    const texts = fc.oneof(
      fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 6 }).map((parts) => parts.join(' ')),
      fc.string({ unit: 'grapheme', maxLength: 200 }).map((text) => `${text}?`),
    );

    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        expect(await readAnswer([putGranola(1, 500)], text)).not.toMatch(/^$|NaN|undefined/);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('figures', () => {
  const THIS_WEEK = [putGranola(3, 1000), putGranola(2, 1200), putGranola(1, 980), putGranola(0, 150)];

  it.each([
    ['What is left?', 'You have 1,700 kcal left today.'],
    ['How much was left on Tuesday?', 'You went 400 kcal over your target on 5 January.'],
    [
      'How was my protein this week?',
      'You averaged 106 g of protein a day this week, 14 g under your target. Tuesday was best. Today isn’t counted yet.',
    ],
    ['total calories this week', 'Your total this week is 6,660 kcal.'],
    ['lowest calories this week', 'Your lowest this week was 1,960 kcal, yesterday.'],
    [
      'How many days was I on target this week?',
      'This week you met your target of about 2,000 kcal on 2 days out of 3 logged. You went over it on 1 day.',
    ],
    ['protein last week', 'I see nothing logged for that last week.'],
    [
      'How often did I eat granola this week?',
      'You logged test granola 4 times this week, most recently today. That comes to 6,660 kcal.',
    ],
    ['What did I eat yesterday?', 'Yesterday you logged 1,960 kcal: test granola.'],
    ['How much was left yesterday?', 'You had 40 kcal left yesterday.'],
  ])('answers "%s"', async (text, expectedText) => {
    expect(await readAnswer(THIS_WEEK, text)).toBe(expectedText);
  });

  it('compares two weeks by their daily means', async () => {
    expect(await readAnswer([...THIS_WEEK, putGranola(6, 900)], 'Am I eating more than last week?')).toBe(
      'You averaged 2,120 kcal this week, against 1,800 kcal last week. That’s 320 kcal higher.',
    );
  });

  it('states the difference of the figures as they are shown', async () => {
    expect(await readAnswer([putGranola(1, 500.2), putGranola(0, 100.3)], 'today vs yesterday')).toContain(
      '201 kcal today, against 1,000 kcal yesterday. That’s 799 kcal lower.',
    );
  });

  it('gives the latest set, and not the best, for "last time"', async () => {
    const device = await createCoachDevice(catalog);
    await device.sendText('squat 100 by 5');
    device.clock.advance(MS_PER_DAY);
    await device.sendText('squat 80 by 8');

    expect((await device.sendText('What did I squat last time?')).shortText).toMatch(
      /today was 80.kg for 8.reps/,
    );
  });

  it('answers a follow-up about another period', async () => {
    expect(
      await readAnswer([...THIS_WEEK, putGranola(6, 900)], 'protein this week', 'and last week?'),
    ).toContain('90 g of protein a day last week');
  });

  it('gives the share of the top source', async () => {
    const cheese = {
      ...GRANOLA,
      id: 'cheese',
      name: { en: 'Cheese', ru: 'Сыр' },
      per100: { ...GRANOLA.per100, proteinGrams: 30 },
    };

    expect(
      await readAnswer([putGranola(1, 100), putTestEntry({ food: cheese })], 'top sources of protein'),
    ).toContain('Cheese: 30 g of protein, or 75% of the total');
  });

  it('offers the portion that fits when the asked one does not', async () => {
    expect(await readAnswer([putGranola(0, 900)], 'Can I have 100 g of dark chocolate?')).toMatch(
      /over today\. 3\d g would fit/,
    );
  });

  it('estimates a record from the logged sets', async () => {
    expect(await readAnswer([], 'bench press 60 by 10', 'What is my bench record?')).toMatch(
      /is 80 kg, set today\. Your heaviest set was 60 kg/,
    );
  });

  it('uses the imperial system when it is set', async () => {
    expect(
      await readAnswer([...putWeights(0), putSetting(unitSystemSetting, 'imperial')], 'What do I weigh?'),
    ).toBe('You weighed 172 lb today.');
  });

  it('projects the goal date from the trend', async () => {
    expect(await readAnswer(putWeights(-0.5), 'When will I reach my goal?')).toMatch(
      /0\.5 kg a week, you’ll reach 75 kg around 1[89] February/,
    );
  });
});

describe('a stalled weight', () => {
  const putDays = (grams: number) => range(1, 28).map((daysAgo) => putGranola(daysAgo, grams));

  it.each([
    ['is denied while the trend moves', putWeights(-0.4), 'still moving: 0.4 kg a week'],
    ['is not explained from a log with gaps', putWeights(0), 'I can’t tell why yet'],
    [
      'is explained by intake over the target',
      [...putWeights(0), ...putDays(1250)],
      '500 kcal over your target',
    ],
    [
      'points to the target when intake meets it',
      [...putWeights(0), ...putDays(1000)],
      'your target may need an update',
    ],
  ])('%s', async (_description, changes, expectedText) => {
    expect(await readAnswer(changes, 'Why has my weight stalled?')).toContain(expectedText);
  });
});

it('gives an underweight user no advice on losing weight', async () => {
  expect(await readAnswer([], 'I weigh 55 kg', 'How do I lose weight?')).toContain('I don’t advise dieting');
});

it('has every staple in the catalogue', async () => {
  const foodIds = uniq(Object.values(STAPLE_FOOD_IDS).flat());

  expect((await catalog.getFoods(foodIds)).map(({ id }) => id)).toEqual(foodIds);
});
