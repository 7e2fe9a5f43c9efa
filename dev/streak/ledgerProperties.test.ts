import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import { addDays } from '@dayring/core/time/localDate';
import { putTransaction } from '@dayring/core/wallet/coinTransaction';
import { putAchievementCoins, putServerReward } from '@dayring/core/wallet/earnings';
import { saveLedgerCheckpoint } from '@dayring/mobile/src/stores/streak/readStreak';
import { chunk, sumBy, uniqBy, zip } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { openStreakDevice, START_DATE, type StreakDevice } from './streakDevice';
import { putWater } from '../sync/backupFixture';

/** A history crosses the end of a month, where a checkpoint is saved. */
const FIRST_DAY_OFFSET = 25;
const DAY_COUNT = 40;
const INITIAL_COINS = 900;
const RUN_COUNT = 25;

const ACTIONS = {
  drinkGlass: ({ diary, getToday }) => diary.write([putWater(crypto.randomUUID(), getToday())]),
  drinkTarget: ({ diary, getToday }) => diary.write([putWater(crypto.randomUUID(), getToday(), 2450)]),
  winDuel: ({ diary, getToday }) =>
    diary.write([putServerReward({ reason: 'duelWin', subject: getToday(), date: getToday(), at: 0 })]),
  receiveBattleWin: ({ diary }) =>
    diary.write([putServerReward({ reason: 'battleWin', subject: 'battle', date: START_DATE, at: 0 })]),
  unlockAchievement: ({ diary }) => diary.write([putAchievementCoins('firstMeal', 0)]),
  drinkAndUndo: async ({ diary, getToday }) =>
    diary.write(await diary.write([putWater(crypto.randomUUID(), getToday(), 2450)])),
  buyShield: ({ buyItem }) => buyItem({ kind: 'shield', orderId: crypto.randomUUID() }),
  buyRepair: ({ buyItem, getToday }) => buyItem({ kind: 'repair', missedDate: addDays(getToday(), -1) }),
  buyTheme: ({ buyItem }) => buyItem({ kind: 'theme', themeId: 'matcha' }),
} satisfies Record<string, (device: StreakDevice) => Promise<unknown>>;
type ActionName = keyof typeof ACTIONS;

/** What a user does on one offline device, day by day. */
function createHistoryArbitrary(actionNames: ActionName[]) {
  return fc.array(fc.array(fc.constantFrom(...actionNames), { maxLength: 4 }), {
    minLength: DAY_COUNT,
    maxLength: DAY_COUNT,
  });
}

/** Returns every version of every record that the history writes, in the order of writing. */
async function runHistory(history: ActionName[][]) {
  const device = await openStreakDevice();
  await device.diary.write([
    putTransaction({ reason: 'achievement', subject: 'initial', date: null }, INITIAL_COINS, 0),
  ]);
  device.advanceDays(FIRST_DAY_OFFSET);
  const versions: DiaryRecord[] = [];
  for (const actionNames of history) {
    for (const actionName of actionNames) {
      await ACTIONS[actionName](device);
      versions.push(...(await device.diary.readDay(device.getToday())));
    }
    device.advanceDays(1);
  }
  return uniqBy([...versions, ...(await device.readAllRecords())], (record) => JSON.stringify(record));
}

async function readStateAfterSync(records: DiaryRecord[]) {
  const device = await openStreakDevice();
  device.advanceDays(FIRST_DAY_OFFSET + DAY_COUNT);
  for (const page of chunk(records, 50)) {
    await device.diary.mergeRecords(page, { shouldQueue: false });
    await saveLedgerCheckpoint(device.diary, device.getToday());
  }
  return device.readState();
}

it('derives the same streak, shields and balance in whatever order records arrive', async () => {
  const histories = createHistoryArbitrary(Object.keys(ACTIONS) as ActionName[]);

  await fc.assert(
    fc.asyncProperty(histories, histories, fc.gen(), async (firstHistory, secondHistory, generate) => {
      const records = [...(await runHistory(firstHistory)), ...(await runHistory(secondHistory))];
      const shuffledRecords = generate(() => fc.shuffledSubarray(records, { minLength: records.length }));

      expect(await readStateAfterSync(shuffledRecords)).toEqual(await readStateAfterSync(records));
    }),
    { numRuns: RUN_COUNT },
  );
});

it('pays each reward once, however often and on however many devices it is earned', async () => {
  const histories = createHistoryArbitrary([
    'drinkGlass',
    'drinkTarget',
    'winDuel',
    'receiveBattleWin',
    'unlockAchievement',
  ]);

  await fc.assert(
    fc.asyncProperty(histories, histories, async (firstHistory, secondHistory) => {
      const records = [...(await runHistory(firstHistory)), ...(await runHistory(secondHistory))];
      const days = zip(firstHistory, secondHistory).map((actionLists) => actionLists.flat());
      const countDays = (...names: ActionName[]) =>
        sumBy(days, (day) => Number(names.some((name) => day.includes(name))));

      const { balance } = await readStateAfterSync([...records, ...records]);

      expect(balance - INITIAL_COINS).toBe(
        10 * countDays('drinkGlass', 'drinkTarget') +
          5 * countDays('drinkTarget') +
          20 * countDays('winDuel') +
          50 * Math.min(1, countDays('receiveBattleWin')) +
          25 * Math.min(1, countDays('unlockAchievement')),
      );
    }),
    { numRuns: RUN_COUNT },
  );
});
