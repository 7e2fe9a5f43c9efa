import { putWeight } from '@dayring/core/profile/weightLog';
import { ledgerIndex } from '@dayring/core/streak/ledger';
import { putTestEntry } from '@dayring/core/test/fixtures';
import { addDays } from '@dayring/core/time/localDate';
import { openStreakDevice, START_DATE } from '@dayring/dev/streak/streakDevice';
import { putWater } from '@dayring/dev/sync/backupFixture';
import { describe, expect, it, vi } from 'vitest';

import { saveLedgerCheckpoint } from './readStreak';

const WATER = putWater('first', START_DATE);

describe('a successful day', () => {
  it.each([putTestEntry({ date: START_DATE }), WATER, putWeight(START_DATE, { kg: 70, loggedAt: 0 })])(
    'is stored with a record of type $type',
    async (change) => {
      const device = await openStreakDevice();

      await device.diary.write([change]);

      expect(await device.readState()).toMatchObject({ current: 1, balance: 10 });
    },
  );

  it('is not made by a backdated entry', async () => {
    const device = await openStreakDevice();
    device.advanceDays(1);

    await device.diary.write([putWater('late', START_DATE, 3000)]);

    expect(await device.readState()).toMatchObject({ current: 0, balance: 0 });
  });

  it('is not made by a meal that was planned ahead', async () => {
    const device = await openStreakDevice();
    const date = addDays(START_DATE, 1);
    await device.diary.write([putTestEntry({ date })]);
    device.advanceDays(1);

    await device.diary.write([{ type: 'note', id: 'note', date, data: {} }]);

    expect(await device.readState()).toMatchObject({ current: 0 });
  });

  it('is reverted by undoing its only entry', async () => {
    const device = await openStreakDevice();

    await device.diary.write(await device.diary.write([WATER]));

    expect(await device.readState()).toMatchObject({ current: 0, balance: 0 });
  });

  it('survives the deletion of its entries once it has ended', async () => {
    const device = await openStreakDevice();
    const undoChanges = await device.diary.write([WATER]);
    device.advanceDays(1);

    await device.diary.write(undoChanges);

    expect(await device.readState()).toMatchObject({ current: 1, balance: 10 });
  });

  it("survives an undo on another device that had not seen this one's entry", async () => {
    const [device, otherDevice] = [await openStreakDevice(), await openStreakDevice()];
    await device.diary.write([WATER]);
    await otherDevice.diary.write(await otherDevice.diary.write([putWater('second', START_DATE)]));

    await device.diary.mergeRecords(await otherDevice.readAllRecords(), { shouldQueue: false });

    expect(await device.readState()).toMatchObject({ current: 1 });
  });
});

describe('the checkpoint', () => {
  it('limits a read to the last months', async () => {
    const device = await openStreakDevice();
    await device.logDays(200);
    await saveLedgerCheckpoint(device.diary, device.getToday());
    const multiGet = vi.spyOn(device.storage, 'multiGet');

    expect(await device.readState()).toMatchObject({ current: 200, shields: 28, balance: 2000 });

    const bucketKeys = multiGet.mock.calls
      .flatMap(([keys]) => keys)
      .filter((key) => key.includes(`/${ledgerIndex.name}/`));
    expect(new Set(bucketKeys).size).toBe(2);
  });

  it('is discarded when sync brings a day that it includes', async () => {
    const [device, otherDevice] = [await openStreakDevice(), await openStreakDevice()];
    await otherDevice.logDays(1);
    device.advanceDays(1);
    await device.logDays(50);
    await saveLedgerCheckpoint(device.diary, device.getToday());

    await device.diary.mergeRecords(await otherDevice.readAllRecords(), { shouldQueue: false });

    expect(await device.readState()).toMatchObject({ current: 51, balance: 510 });
  });
});
