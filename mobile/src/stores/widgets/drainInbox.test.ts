import { ApiError } from '@dayring/core/api/apiError';
import { putQuestion, putReply } from '@dayring/core/coach/chatMessage';
import { coachMessageContract } from '@dayring/core/coach/coachContract';
import { selectEntries } from '@dayring/core/diary/entry';
import { createGramsAmount } from '@dayring/core/food/amount';
import type { FoodCatalog } from '@dayring/core/food/foodCatalog';
import { deleteWeight, putWeight, readWeightKg } from '@dayring/core/profile/weightLog';
import { deleteRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA } from '@dayring/core/test/fixtures';
import { MS_PER_DAY, MS_PER_HOUR } from '@dayring/core/time/localDate';
import { sumWaterMl, waterLogRecordType } from '@dayring/core/water/waterLog';
import { createCoachDevice, TODAY } from '@dayring/dev/coach/coachDevice';
import { createFakeApi } from '@dayring/dev/fakeApi';
import { createFakeSurfaces } from '@dayring/dev/fakeSurfaces';
import { describe, expect, it, vi } from 'vitest';

import { drainInbox, type InboxDependencies, outcomesValue } from './drainInbox';
import { readRecentExchanges } from '../coach/readHistory';
import { readStreak } from '../streak/readStreak';

const GLASS = { kind: 'addWater', ml: 250 };
const QUESTION = { kind: 'askCoach', text: 'How many calories do I have left?' };

async function createFixture() {
  // No action here names a food to look up.
  const device = await createCoachDevice({} as FoodCatalog);
  const { inbox, sendAction, deliverItem } = createFakeSurfaces(device.clock);
  const openScreen = vi.fn();
  return {
    ...device,
    inbox,
    openScreen,
    deliverItem,
    sendAction: (fields: object) => sendAction({ ownerId: 'user', ...fields }),
    applyActions: (overrides?: Partial<InboxDependencies>) =>
      drainInbox({ ...device, inbox, openScreen, ...overrides }),
    readWaterMl: async (date = TODAY) => sumWaterMl(await device.diary.readDay(date)),
    readOutcomes: () => device.diary.values.read(outcomesValue),
  };
}

describe('an entry that arrives a day late', () => {
  it('is stored on the date when it was made', async () => {
    const { sendAction, clock, applyActions, readWaterMl } = await createFixture();
    sendAction(GLASS);
    clock.advance(MS_PER_DAY);

    await applyActions();

    expect([await readWaterMl(), await readWaterMl('2027-01-08')]).toEqual([250, 0]);
  });

  it('counts for the streak on that date', async () => {
    const { sendAction, clock, applyActions, diary } = await createFixture();
    sendAction(GLASS);
    clock.advance(MS_PER_DAY);

    await applyActions();

    expect(await readStreak(diary, clock.getNow())).toMatchObject({ current: 1, lastSuccessDate: TODAY });
  });
});

describe('exactly once', () => {
  it('keeps two glasses that were made at the same moment', async () => {
    const { sendAction, applyActions, readWaterMl } = await createFixture();
    sendAction(GLASS);
    sendAction(GLASS);

    await Promise.all([applyActions(), applyActions()]);

    expect(await readWaterMl()).toBe(500);
  });

  it('does not double a glass when the app stops before it has recorded the outcome', async () => {
    const { sendAction, applyActions, readWaterMl, diary } = await createFixture();
    sendAction(GLASS);
    vi.spyOn(diary.values, 'update').mockRejectedValueOnce(new Error('terminated'));
    await expect(applyActions()).rejects.toThrow('terminated');

    await applyActions();

    expect(await readWaterMl()).toBe(250);
  });

  it('keeps an action whose write failed for the next attempt', async () => {
    const { sendAction, applyActions, readWaterMl, diary } = await createFixture();
    sendAction(GLASS);
    vi.spyOn(diary, 'updateDay').mockRejectedValueOnce(new Error('storage is full'));
    await expect(applyActions()).rejects.toThrow('storage is full');

    await applyActions();

    expect(await readWaterMl()).toBe(250);
  });

  it('does not restore a deleted glass, even after its outcome has been dropped', async () => {
    const { sendAction, deliverItem, applyActions, readWaterMl, diary } = await createFixture();
    const item = sendAction(GLASS);
    await applyActions();
    await diary.write([deleteRecord(waterLogRecordType, { id: item.id, date: TODAY })]);
    await diary.values.write(outcomesValue, []);

    deliverItem(item);
    await applyActions();

    expect(await readWaterMl()).toBe(0);
  });

  it('acknowledges a repeated delivery with one outcome', async () => {
    const { sendAction, deliverItem, applyActions, readOutcomes } = await createFixture();
    const item = sendAction(GLASS);
    await applyActions();

    deliverItem(item);
    await applyActions();

    expect(await readOutcomes()).toEqual([{ id: item.id }]);
  });
});

describe('a weight', () => {
  it('is stored', async () => {
    const { sendAction, applyActions, diary } = await createFixture();
    sendAction({ kind: 'logWeight', kg: 71.4 });

    await applyActions();

    expect(readWeightKg(await diary.readDay(TODAY))).toBe(71.4);
  });

  it.each([
    ['weigh-in', putWeight(TODAY, { kg: 70, loggedAt: new Date(`${TODAY}T14:30`).getTime() }), 70],
    ['deletion', deleteWeight(TODAY), null],
  ])('does not override a later %s', async (_name, change, expectedKg) => {
    const { sendAction, applyActions, diary, clock } = await createFixture();
    sendAction({ kind: 'logWeight', kg: 71.4 });
    clock.advance(MS_PER_HOUR);
    await diary.write([change]);

    await applyActions();

    expect(readWeightKg(await diary.readDay(TODAY))).toBe(expectedKg);
  });
});

describe('the inbox', () => {
  it("keeps only another owner's action", async () => {
    const { sendAction, applyActions, inbox } = await createFixture();
    sendAction(GLASS);
    const otherItem = sendAction({ ...GLASS, ownerId: 'other' });

    await applyActions();

    expect(await inbox.listItems()).toEqual([otherItem]);
  });

  it.each([
    { ...GLASS, ml: -1 },
    { ...GLASS, date: 'yesterday' },
    { kind: 'deleteDiary' },
    { ...QUESTION, text: ' ' },
  ])('reports %j as invalid and goes on', async (fields) => {
    const { sendAction, applyActions, readOutcomes } = await createFixture();
    const invalidItem = sendAction(fields);
    const validItem = sendAction(GLASS);

    await applyActions();

    expect(await readOutcomes()).toEqual([
      { id: invalidItem.id, failureText: expect.stringContaining('could not read') },
      { id: validItem.id },
    ]);
  });

  it.each([
    [0, [['photo']]],
    [MS_PER_HOUR, []],
  ])('after %i ms opens the screens %j', async (delayMs, expectedCalls) => {
    const { sendAction, applyActions, openScreen, clock } = await createFixture();
    sendAction({ kind: 'openScreen', screen: 'photo' });
    clock.advance(delayMs);

    await applyActions();

    expect(openScreen.mock.calls).toEqual(expectedCalls);
  });
});

describe('the coach', () => {
  it('answers a question that is delivered twice once', async () => {
    const { sendAction, deliverItem, applyActions, diary } = await createFixture();
    const item = sendAction(QUESTION);
    await applyActions();

    deliverItem(item);
    await applyActions();

    expect(await readRecentExchanges(diary, 5)).toMatchObject([
      { reply: { text: expect.stringContaining('2,000') } },
    ]);
  });

  it.each([
    ['proRequired', 'Dayring Pro'],
    ['unauthenticated', 'Sign in'],
    ['needsConnection', 'offline'],
    ['internal', 'could not answer'],
  ] as const)('tells the watch about %s', async (code, expectedText) => {
    const { sendAction, applyActions, readOutcomes } = await createFixture();
    const api = createFakeApi();
    api.setHandler(coachMessageContract, () => Promise.reject(new ApiError(code, code)));
    sendAction(QUESTION);

    await applyActions({ api });

    expect(await readOutcomes()).toMatchObject([{ failureText: expect.stringContaining(expectedText) }]);
  });

  it.each([
    [['confirmDraft', 'confirmDraft'], 1],
    [['discardDraft', 'confirmDraft'], 0],
  ])('after %j has logged a draft %i times', async (kinds, expectedCount) => {
    const { sendAction, applyActions, diary } = await createFixture();
    const address = { id: 'question', date: TODAY };
    const line = {
      foodText: 'granola',
      food: GRANOLA,
      amount: createGramsAmount(50),
      alternatives: [],
      isApproximate: false,
    };
    await diary.write([
      putQuestion(address, { role: 'user', text: '50 g granola', at: 1, inputMethod: 'voice' }),
      putReply(address, {
        role: 'coach',
        text: 'Log it?',
        shortText: 'Log it?',
        at: 2,
        entryDraft: { date: TODAY, slot: 'lunch', lines: [line], unresolvedParts: [], status: 'open' },
        card: null,
        intent: null,
      }),
    ]);
    for (const kind of kinds) sendAction({ kind, exchangeId: address.id, exchangeDate: TODAY });

    await applyActions();

    expect(selectEntries(await diary.readDay(TODAY))).toHaveLength(expectedCount);
  });
});
