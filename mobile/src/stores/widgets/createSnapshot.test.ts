import type { Exchange } from '@dayring/core/coach/chatMessage';
import { listTimeline, selectCards, snapshotSchema } from '@dayring/core/widgets/snapshot';
import {
  createTestSnapshot,
  type SnapshotOptions,
  TODAY_FIGURES,
} from '@dayring/dev/widgets/snapshotFixture';
import { describe, expect, it } from 'vitest';

import { THEMES } from '../../constants/themes';

const EXCHANGE: Exchange = {
  id: 'question',
  date: '2027-01-07',
  question: { role: 'user', text: 'Protein?', at: 1, inputMethod: 'voice' },
  reply: {
    role: 'coach',
    text: '**60 g** left.',
    shortText: '',
    at: 2,
    entryDraft: null,
    card: null,
    intent: null,
  },
};

function getCards(options?: SnapshotOptions, time = '2027-01-07T12:00') {
  return selectCards(createTestSnapshot(options), new Date(time).getTime());
}

describe('the calories card', () => {
  it('adds active energy to what is left', () => {
    const budget = { ...TODAY_FIGURES.budget, activeKcal: 250 };

    expect(getCards({ today: { budget } }).calories.summary).toBe('750 kcal left');
  });

  it('shows an excess as a positive number in a full ring', () => {
    const budget = { ...TODAY_FIGURES.budget, eaten: { ...TODAY_FIGURES.budget.eaten, kcal: 2300 } };

    expect(getCards({ today: { budget } }).calories).toMatchObject({
      summary: '300 kcal over',
      ringProgress: 1,
    });
  });

  it('lists what is left of each macro', () => {
    expect(getCards().calories.bars.map(({ value }) => value)).toEqual([
      '60\u00A0g left',
      '110\u00A0g left',
      '10\u00A0g over',
    ]);
  });
});

describe('the weight card', () => {
  it('is the only private one', () => {
    expect(Object.values(getCards()).filter(({ isPrivate }) => isPrivate)).toMatchObject([
      { kind: 'weight' },
    ]);
  });

  it('shows the progress from the start weight to the goal', () => {
    expect(getCards().weight.bars).toMatchObject([{ progress: 0.5 }]);
  });

  it('follows the unit system', () => {
    expect(getCards({ unitSystem: 'imperial' }).weight).toMatchObject({
      value: '159.8\u00A0lb',
      caption: '−0.9 lb a week',
    });
  });

  it('leads to the first weigh-in while there is none', () => {
    const weight = { ...TODAY_FIGURES.weight, latestKg: null };

    expect(getCards({ today: { weight } }).weight.url).toBe('dayring://log/weight');
  });
});

describe('midnight', () => {
  it.each([
    ['2027-01-07T23:59', '500 kcal left'],
    ['2027-01-08T00:00', '2,000 kcal left'],
    ['2027-01-09T00:00', 'Open Dayring to update'],
  ])('at %s a widget reads "%s"', (time, expectedSummary) => {
    expect(getCards({}, time).calories.summary).toBe(expectedSummary);
  });

  it('starts a timeline entry at each midnight', () => {
    const timeline = listTimeline(createTestSnapshot(), new Date('2027-01-07T12:00').getTime());

    expect(timeline.map(({ startsAt, cards }) => [new Date(startsAt), cards.calories.value])).toEqual([
      [new Date('2027-01-07T12:00'), '500'],
      [new Date('2027-01-08T00:00'), '2,000'],
      [new Date('2027-01-09T00:00'), undefined],
    ]);
  });
});

describe('the snapshot', () => {
  it('survives JSON and fits its schema', () => {
    const snapshot = createTestSnapshot({ diary: { exchanges: [EXCHANGE] } });

    expect(snapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  });

  it('uses Russian plurals', () => {
    expect(getCards({ locale: 'ru' }).streak.value).toBe('5 дней');
  });

  it('has a light and a dark palette while the theme follows the system', () => {
    const { light, dark } = createTestSnapshot().palettes;

    expect([light.card, dark.card]).toEqual([THEMES.light.colors.card, THEMES.dark.colors.card]);
  });

  it.each(Object.values(THEMES))('uses the $id theme in both appearances', ({ id, colors }) => {
    const { light, dark } = createTestSnapshot({ themeId: id }).palettes;

    expect([light.card, dark.card]).toEqual([colors.card, colors.card]);
  });

  it('holds no owner and no figure before onboarding', () => {
    expect(createTestSnapshot({ diary: null })).toMatchObject({
      ownerId: undefined,
      days: [],
      fallbackCards: { calories: { caption: 'Open Dayring to get started' } },
    });
  });

  it("gives the watch the coach's replies as plain text", () => {
    expect(createTestSnapshot({ diary: { exchanges: [EXCHANGE] } }).coach.exchanges).toMatchObject([
      { reply: '60 g left.' },
    ]);
  });

  it.each(['locked', 'signedOut'] as const)('leaves the chat out while the coach is %s', (coachStatus) => {
    expect(createTestSnapshot({ diary: { coachStatus, exchanges: [EXCHANGE] } }).coach.exchanges).toEqual([]);
  });
});
