import { catalog } from '@dayring/core/meals/test/plainCloneContext';
import { readWeightKg } from '@dayring/core/profile/weightLog';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import { sumWaterMl } from '@dayring/core/water/waterLog';
import { setLogRecordType } from '@dayring/core/workouts/setLog';
import { readDayBlocks } from '@dayring/mobile/src/stores/blocks/readBlocks';
import type { CommandResult } from '@dayring/mobile/src/stores/voice/commandResult';
import { undoCommand } from '@dayring/mobile/src/stores/voice/diaryCommands';
import { handleTranscript } from '@dayring/mobile/src/stores/voice/handleTranscript';
import { restTimerValue } from '@dayring/mobile/src/stores/workouts/restTimerValue';
import { beforeEach, expect, it } from 'vitest';

import { type CoachDevice, createCoachDevice, TODAY } from './coachDevice';
import { createFakeApi } from '../fakeApi';

/** It has no connection. */
let device: CoachDevice;
beforeEach(async () => {
  device = { ...(await createCoachDevice(catalog)), api: createFakeApi() };
});

async function runTranscript(text: string) {
  return (await handleTranscript(device, text)) as CommandResult;
}

async function readSets() {
  return selectRecords(await device.diary.readDay(TODAY), setLogRecordType).map(({ data }) => data);
}

it('adds water', async () => {
  await runTranscript('add half a litre of water');

  expect(sumWaterMl(await device.diary.readDay(TODAY))).toBe(500);
});

it('restores the earlier weight on undo', async () => {
  await runTranscript('I weigh 80');
  const { undoChanges } = await runTranscript('I weigh 90');

  await undoCommand(device.diary, undoChanges!);

  expect(readWeightKg(await device.diary.readDay(TODAY))).toBe(80);
});

it('logs a set without a name to the current exercise', async () => {
  await runTranscript('bench press 60 by 8');
  await runTranscript('62.5 by 6');

  const [firstSet, secondSet] = await readSets();
  expect(secondSet).toMatchObject({ exerciseId: firstSet!.exerciseId, weightKg: 62.5, reps: 6 });
});

it('logs "отжимания" as push-ups, and not as the dips that the search finds first', async () => {
  await runTranscript('отжался 30 раз');

  expect(await readSets()).toMatchObject([{ exerciseId: 'push-up', reps: 30 }]);
});

it('stops the rest timer when a set is undone', async () => {
  const { undoChanges } = await runTranscript('bench press 60 by 8');

  await undoCommand(device.diary, undoChanges!);

  expect(await device.diary.values.read(restTimerValue)).toBeNull();
});

it('opens the workout that it starts', async () => {
  expect((await runTranscript('start my workout')).destination).toMatchObject({ date: TODAY });
});

it('checks a block', async () => {
  await runTranscript('mark lunch as done');

  expect(await readDayBlocks(device, TODAY)).toContainEqual(
    expect.objectContaining({ kind: 'lunch', isChecked: true }),
  );
});

it.each([
  ['what is left', 'You have 2,000 kcal left today.'],
  ['how much water did I drink', 'You logged 0 ml of water today, out of 2,800 ml.'],
  ['how many steps', 'I have no steps today.'],
  ['what’s my streak', 'You have no streak yet.'],
  ['thank you', 'Any time.'],
  ['open the pod bay doors', 'Sorry, I didn’t get that.'],
  ['add 20 litres of water', 'I can log from 1 ml to 5,000 ml.'],
  ['I weigh 7 kilos', 'I can log from 25 kg to 350 kg.'],
  ['60 by 8', 'Which exercise?'],
  ['bench press 8 reps', 'Say the weight and the reps'],
  ['bench press 60 by 900', 'I can log from 1 to 300.'],
  ['check off the workout', 'Today has no block called “workout”.'],
])('answers "%s" and writes nothing', async (text, expectedText) => {
  expect((await runTranscript(text)).text.replaceAll('\u00A0', ' ')).toContain(expectedText);
  expect(await device.diary.readDay(TODAY)).toEqual([]);
});

it('answers in the language of the voice', async () => {
  expect(await handleTranscript({ ...device, locale: 'ru' }, 'добавь стакан воды')).toMatchObject({
    text: 'Добавил 250\u00A0мл воды.',
  });
});

it.each(['two eggs and toast', 'how was my protein last week', 'что съесть на ужин'])(
  'leaves "%s" to the coach',
  async (text) => {
    expect(await handleTranscript(device, text)).toEqual({ kind: 'forCoach' });
  },
);
