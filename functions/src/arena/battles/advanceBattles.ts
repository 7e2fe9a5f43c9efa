import { calculateMeanDayScore } from '@dayring/core/arena/battle';
import type { WeekId } from '@dayring/core/arena/week';
import { addDays, listWeekDates } from '@dayring/core/time/localDate';
import { isEqual, orderBy, range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { createScheduledBattle } from './pairClans';
import type { JobContext } from '../../server/createScheduledJob';
import {
  type BattleDocument,
  type ClanDocument,
  getBattles,
  getClans,
  getPlayers,
  type PlayerDocument,
} from '../documents';
import { writePlayer } from '../players';
import { processQuery, readByIds } from '../readDocuments';
import { grantReward } from '../rewards';

export async function advanceBattles({ firestore, now }: JobContext): Promise<void> {
  const battles = getBattles(firestore);
  const dueBattles = battles.where('state', '==', 'scheduled').where('startsAt', '<=', now);
  await processQuery(dueBattles, ({ id }) => startBattle(firestore, id));
  const endedBattles = battles.where('state', '==', 'live').where('endsAt', '<=', now);
  await processQuery(endedBattles, ({ id }) => settleBattle(firestore, id));
  const liveBattles = battles.where('state', '==', 'live').where('endsAt', '>', now);
  await processQuery(liveBattles, (battle) => refreshRunningScores(firestore, battle));
}

/** `players` includes both rosters. */
export function calculateRunningScores(
  { sides, weekId }: BattleDocument,
  players: readonly PlayerDocument[],
): Record<string, number[]> {
  const dates = listWeekDates(weekId);
  return Object.fromEntries(
    sides.map(({ clanId, rosterIds }) => {
      const roster = players.filter(({ uid }) => rosterIds.includes(uid));
      const scores = range(dates.length + 1).map((dateCount) =>
        calculateMeanDayScore(roster, dates.slice(0, dateCount)),
      );
      return [clanId, scores];
    }),
  );
}

export function createLiveBattle(weekId: WeekId, clans: readonly ClanDocument[]): BattleDocument {
  return {
    ...createScheduledBattle(weekId, clans),
    state: 'live',
    sides: clans.map(({ id, name, emblem, memberIds }) => ({
      clanId: id,
      name,
      emblem,
      rosterIds: memberIds,
      score: 0,
    })),
    rosterIds: clans.flatMap(({ memberIds }) => memberIds),
  };
}

/** Returns the live `battle` as done. `players` includes both rosters. */
export function createDoneBattle(battle: BattleDocument, players: readonly PlayerDocument[]): BattleDocument {
  const sides = battle.sides.map((side) => {
    const roster = players.filter(({ uid }) => side.rosterIds.includes(uid));
    return { ...side, rosterIds: [], score: calculateMeanDayScore(roster, listWeekDates(battle.weekId)) };
  });
  return { ...battle, state: 'done', sides, rosterIds: [] };
}

/** Fixes the rosters. A clan whose opponent has been disbanded has a bye. */
function startBattle(firestore: Firestore, id: string): Promise<void> {
  const battleDocument = getBattles(firestore).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const battle = (await transaction.get(battleDocument)).data();
    if (battle?.state !== 'scheduled') return;
    const clans = await readByIds(getClans(firestore), battle.clanIds, transaction);
    if (clans.length === 0) transaction.delete(battleDocument);
    else transaction.set(battleDocument, { ...createLiveBattle(battle.weekId, clans), id });
  });
}

async function refreshRunningScores(firestore: Firestore, battle: BattleDocument): Promise<void> {
  const runningScores = calculateRunningScores(
    battle,
    await readByIds(getPlayers(firestore), battle.rosterIds),
  );
  if (!isEqual(runningScores, battle.runningScores))
    await getBattles(firestore).doc(battle.id).update({ runningScores });
}

/** Stores the final scores and rewards the winner's roster. A draw and a bye have no winner. */
function settleBattle(firestore: Firestore, id: string): Promise<void> {
  const battleDocument = getBattles(firestore).doc(id);
  return firestore.runTransaction(async (transaction) => {
    const battle = (await transaction.get(battleDocument)).data();
    if (battle?.state !== 'live') return;
    const players = await readByIds(getPlayers(firestore), battle.rosterIds, transaction);
    const doneBattle = createDoneBattle(battle, players);
    transaction.set(battleDocument, doneBattle);

    const winnerClanId = findWinnerClanId(doneBattle);
    const winnerIds = battle.sides.find(({ clanId }) => clanId === winnerClanId)?.rosterIds ?? [];
    const reward = {
      reason: 'battleWin',
      subject: id,
      date: addDays(battle.weekId, 6),
      at: battle.endsAt,
    } as const;
    for (const player of players.filter(({ uid }) => winnerIds.includes(uid))) {
      writePlayer(firestore, grantReward(firestore, player, reward, transaction), transaction);
    }
  });
}

function findWinnerClanId({ sides }: BattleDocument): string | null {
  const [first, second] = orderBy(sides, ['score'], ['desc']);
  return first && second && first.score > second.score ? first.clanId : null;
}
