import { sumWaterMl } from '@dayring/core/water/waterLog';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeStorage } from '@dayring/dev/fakeStorage';
import { expect, it } from 'vitest';

import { logNotificationWater } from './logNotificationWater';
import { DiaryStore } from '../diary/diaryStore';

const NOTIFICATION = { id: 'water-1', fireAt: new Date('2027-01-07T19:00').getTime(), title: '', body: '' };

async function createFixture() {
  const diary = await DiaryStore.open(
    { storage: createFakeStorage(), clock: createStoppedClock('2027-01-08T09:00') },
    'guest',
  );
  return {
    diary,
    addGlass: (time: string) =>
      logNotificationWater(
        diary,
        { notification: NOTIFICATION, action: 'addWater', respondedAt: new Date(time).getTime() },
        250,
      ),
    readTotals: async () => (await diary.readPartitions(['2027-01-07', '2027-01-08'])).map(sumWaterMl),
  };
}

it.each([
  ['2027-01-07T23:59', [250, 0]],
  ['2027-01-08T00:01', [0, 250]],
])('logs a tap at %s on the date of the tap', async (time, expectedTotals) => {
  const { addGlass, readTotals } = await createFixture();

  await addGlass(time);

  expect(await readTotals()).toEqual(expectedTotals);
});

it('logs one glass when the launch and the listener report the same tap', async () => {
  const { addGlass, readTotals } = await createFixture();

  await Promise.all([addGlass('2027-01-07T19:01'), addGlass('2027-01-07T19:01')]);

  expect(await readTotals()).toEqual([250, 0]);
});

it('ignores a response that is delivered again the next day', async () => {
  const { addGlass, readTotals } = await createFixture();
  await addGlass('2027-01-07T19:01');

  await addGlass('2027-01-08T09:00');

  expect(await readTotals()).toEqual([250, 0]);
});

it('does not bring back a glass that was undone', async () => {
  const { diary, addGlass, readTotals } = await createFixture();
  await diary.write(await addGlass('2027-01-07T19:01'));

  await addGlass('2027-01-07T19:05');

  expect(await readTotals()).toEqual([0, 0]);
});
