import { putWeight } from '@dayring/core/profile/weightLog';
import { themeSetting } from '@dayring/core/settings/appearance';
import { readSetting } from '@dayring/core/settings/setting';
import { putAchievementCoins } from '@dayring/core/wallet/earnings';
import { openStreakDevice, START_DATE, type StreakDevice } from '@dayring/dev/streak/streakDevice';
import { putWater } from '@dayring/dev/sync/backupFixture';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const SHIELD = { kind: 'shield', orderId: 'first' } as const;
const THEME = { kind: 'theme', themeId: 'matcha' } as const;
const REPAIR = { kind: 'repair', missedDate: '2027-01-04' } as const;

async function openDeviceWith400Coins() {
  const device = await openStreakDevice();
  await device.diary.write(range(16).map((index) => putAchievementCoins(`achievement-${index}`, 0)));
  return device;
}

async function openDeviceAfterMissedDay() {
  const device = await openDeviceWith400Coins();
  await device.logDays(3);
  device.advanceDays(1);
  return device;
}

async function readBalance(device: StreakDevice) {
  return (await device.readState()).balance;
}

describe('the water reward', () => {
  it.each([
    [2799, 20],
    [2800, 25],
  ])('follows the latest weight: %i ml at 80 kg leaves %i coins', async (ml, expectedBalance) => {
    const device = await openStreakDevice();
    await device.diary.write([putWeight(START_DATE, { kg: 80, loggedAt: 0 })]);
    device.advanceDays(1);

    await device.diary.write([putWater('bottle', device.getToday(), ml)]);

    expect(await readBalance(device)).toBe(expectedBalance);
  });

  it('is taken back when the water is undone', async () => {
    const device = await openStreakDevice();

    await device.diary.write(await device.diary.write([putWater('bottle', START_DATE, 2450)]));

    expect(await readBalance(device)).toBe(0);
  });

  it('stays when the target rises afterwards', async () => {
    const device = await openStreakDevice();
    await device.diary.write([putWater('bottle', START_DATE, 2450)]);

    await device.diary.write([putWeight(START_DATE, { kg: 80, loggedAt: 0 })]);

    expect(await readBalance(device)).toBe(15);
  });
});

describe('buyItem', () => {
  it('refuses what the balance does not cover', async () => {
    const device = await openStreakDevice();

    expect(await device.buyItem(SHIELD)).toBe('notEnoughCoins');
    expect(await device.readState()).toMatchObject({ shields: 0, balance: 0 });
  });

  it('buys one shield for an order that is confirmed twice', async () => {
    const device = await openDeviceWith400Coins();

    await Promise.all([device.buyItem(SHIELD), device.buyItem(SHIELD)]);

    expect(await device.readState()).toMatchObject({ shields: 1, balance: 200 });
  });

  it('applies a theme that it buys', async () => {
    const device = await openDeviceWith400Coins();

    await device.buyItem(THEME);

    expect(readSetting(device.diary.getLibraryRecords(), themeSetting)).toBe('matcha');
  });

  it('refuses a theme that is owned', async () => {
    const device = await openDeviceWith400Coins();
    await device.buyItem(THEME);

    expect(await device.buyItem(THEME)).toBe('notOnSale');
  });

  it('restores the streak with a repair', async () => {
    const device = await openDeviceAfterMissedDay();

    await device.buyItem(REPAIR);

    expect(await device.readState()).toMatchObject({ current: 3, balance: 130 });
  });

  it('refuses a repair whose offer has ended', async () => {
    const device = await openDeviceAfterMissedDay();
    await device.logDays(2);

    expect(await device.buyItem(REPAIR)).toBe('notOnSale');
  });

  it('keeps both purchases when two offline devices spend the same coins', async () => {
    const [device, otherDevice] = [await openDeviceWith400Coins(), await openDeviceWith400Coins()];
    await device.buyItem(THEME);
    await otherDevice.buyItem(SHIELD);

    await device.diary.mergeRecords(await otherDevice.readAllRecords(), { shouldQueue: false });

    expect(await device.readState()).toMatchObject({ shields: 1, balance: -200 });
  });
});
