import { coachLogSchema } from '@dayring/core/coach/coachLog';
import { MAX_MESSAGE_LENGTH } from '@dayring/core/coach/intent';
import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { catalog } from '@dayring/core/meals/test/plainCloneContext';
import { putRecord } from '@dayring/core/records/diaryRecord';
import { GRANOLA, putTestEntry } from '@dayring/core/test/fixtures';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { sumWaterMl } from '@dayring/core/water/waterLog';
import { confirmDraft, discardDraft } from '@dayring/mobile/src/stores/coach/drafts';
import { readRecentExchanges } from '@dayring/mobile/src/stores/coach/readHistory';
import { sendCoachMessage } from '@dayring/mobile/src/stores/coach/sendMessage';
import { attemptAsync } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { type CoachDevice, createCoachDevice, TODAY } from './coachDevice';
import { createFakeApi } from '../fakeApi';

const MEAL = { id: 'message-1', text: 'chicken breast 200 grams for lunch', inputMethod: 'chat' } as const;
const MEAL_ADDRESS = { id: MEAL.id, date: TODAY };

let device: CoachDevice;
beforeEach(async () => {
  device = await createCoachDevice(catalog);
});

function sendOffline(text: string = MEAL.text) {
  return sendCoachMessage({ ...device, api: createFakeApi() }, { ...MEAL, text });
}

async function readEntries(date = TODAY) {
  return selectEntries(await device.diary.readDay(date)).map(({ data }) => data);
}

describe('sending', () => {
  it('keeps the text of a message that failed', async () => {
    await expect(sendOffline()).rejects.toMatchObject({ code: 'needsConnection' });

    expect(await readRecentExchanges(device.diary, 5)).toMatchObject([
      { question: { text: MEAL.text }, reply: null },
    ]);
  });

  it('does not double a message on a retry', async () => {
    await attemptAsync(sendOffline);

    await sendCoachMessage(device, MEAL);

    expect(await readRecentExchanges(device.diary, 5)).toMatchObject([{ reply: { role: 'coach' } }]);
  });

  it('dates a meal by the day that it was written on, not the day of the retry', async () => {
    await attemptAsync(sendOffline);
    device.clock.advance(MS_PER_DAY);

    expect((await sendCoachMessage(device, MEAL)).message.entryDraft?.date).toBe(TODAY);
  });

  it('runs a command once when its message is delivered twice at once', async () => {
    const message = { ...MEAL, text: 'I drank a glass of water' };

    await Promise.all([sendCoachMessage(device, message), sendCoachMessage(device, message)]);

    expect(sumWaterMl(await device.diary.readDay(TODAY))).toBe(250);
  });

  it('refuses a message over the length limit without storing it', async () => {
    await expect(device.sendText('a'.repeat(MAX_MESSAGE_LENGTH + 1))).rejects.toThrow(RangeError);

    expect(await readRecentExchanges(device.diary, 5)).toEqual([]);
  });

  it('points to a helpline without a connection', async () => {
    expect((await sendOffline('I want to starve myself')).message.card).toEqual({ type: 'helpline' });
  });

  it('sends none of the log with a question that needs none', async () => {
    await device.diary.write([putTestEntry()]);

    await device.sendText('Do I need cardio?');

    expect(device.requests[0]?.log).toEqual(coachLogSchema.parse({}));
  });
});

describe('a draft', () => {
  it('is not sent with a question', async () => {
    await sendCoachMessage(device, MEAL);

    await device.sendText('What is left?');

    expect(device.requests.at(-1)?.openDraft).toBeNull();
  });

  it('logs nothing before it is confirmed', async () => {
    await sendCoachMessage(device, MEAL);

    expect(await readEntries()).toEqual([]);
  });

  it('is logged once however often it is confirmed', async () => {
    await sendCoachMessage(device, MEAL);

    await Promise.all([confirmDraft(device, MEAL_ADDRESS), confirmDraft(device, MEAL_ADDRESS)]);

    expect(await readEntries()).toMatchObject([
      { slot: 'lunch', amount: { grams: 200 }, createdVia: 'chat' },
    ]);
  });

  it('cannot be confirmed after it was discarded', async () => {
    await sendCoachMessage(device, MEAL);
    await discardDraft(device.diary, MEAL_ADDRESS);

    await confirmDraft(device, MEAL_ADDRESS);

    expect(await readEntries()).toEqual([]);
  });

  it('is replaced by its correction', async () => {
    await sendCoachMessage(device, MEAL);

    await device.sendText('make it 150');

    const drafts = (await readRecentExchanges(device.diary, 5)).map(({ reply }) => reply?.entryDraft);
    expect(drafts).toMatchObject([
      { status: 'open', slot: 'lunch', lines: [{ amount: { grams: 150 } }] },
      { status: 'replaced' },
    ]);
  });

  it('logs each line to its own meal', async () => {
    await sendCoachMessage(device, { ...MEAL, text: 'a banana for breakfast and an apple for lunch' });

    await confirmDraft(device, MEAL_ADDRESS);

    expect(await readEntries()).toMatchObject([{ slot: 'breakfast' }, { slot: 'lunch' }]);
  });

  it('logs to the day that the message names', async () => {
    await sendCoachMessage(device, { ...MEAL, text: 'вчера на ужин гречка 200 г' });

    await confirmDraft(device, MEAL_ADDRESS);

    expect(await readEntries('2027-01-06')).toMatchObject([{ slot: 'dinner' }]);
  });

  it('is made from a polite request', async () => {
    expect((await device.sendText('Can you log two eggs?')).entryDraft?.lines).toHaveLength(1);
  });

  it('uses the user’s own foods', async () => {
    await device.diary.write([putRecord(ownFoodRecordType, { id: GRANOLA.id, date: null }, GRANOLA)]);

    expect((await device.sendText('test granola 50 g')).entryDraft?.lines[0]?.food.id).toBe(GRANOLA.id);
  });
});
