import {
  addWeeks,
  getUtcDate,
  getWeekId,
  getWeekSettlementTime,
  getWeekStartTime,
  type WeekId,
} from '@dayring/core/arena/week';
import type { Firestore } from 'firebase-admin/firestore';

import type { JobContext } from '../../server/createScheduledJob';
import { type BattleDocument, type ClanDocument, getBattles, getClans } from '../documents';
import { iterateQuery, readByIds } from '../readDocuments';

/** `clans` holds two clans, or one for a bye. */
export function createScheduledBattle(weekId: WeekId, clans: readonly ClanDocument[]): BattleDocument {
  const clanIds = clans.map(({ id }) => id);
  return {
    id: [weekId, ...clanIds].join('_'),
    weekId,
    state: 'scheduled',
    startsAt: getWeekStartTime(weekId),
    endsAt: getWeekSettlementTime(weekId),
    sides: clans.map(({ id, name, emblem }) => ({ clanId: id, name, emblem, rosterIds: [], score: 0 })),
    clanIds,
    rosterIds: [],
  };
}

/** Schedules next week's battles between neighbours in strength. Of an odd number, the weakest has a bye. */
export async function pairClans({ firestore, now }: JobContext): Promise<void> {
  const weekId = addWeeks(getWeekId(getUtcDate(now)), 1);
  let waitingIds: string[] = [];
  for await (const clan of iterateQuery(getClans(firestore).orderBy('strength', 'desc'))) {
    if (!isUnpaired(clan, weekId) || waitingIds.includes(clan.id)) continue;
    waitingIds.push(clan.id);
    if (waitingIds.length === 2) waitingIds = await scheduleBattle(firestore, weekId, waitingIds);
  }
  if (waitingIds.length === 1) await scheduleBattle(firestore, weekId, waitingIds);
}

function isUnpaired({ pairedWeekId }: ClanDocument, weekId: WeekId): boolean {
  return pairedWeekId === null || pairedWeekId < weekId;
}

/** Returns the id of a clan that still needs an opponent, because its own was disbanded or paired meanwhile. */
function scheduleBattle(firestore: Firestore, weekId: WeekId, clanIds: string[]): Promise<string[]> {
  return firestore.runTransaction(async (transaction) => {
    const storedClans = await readByIds(getClans(firestore), clanIds, transaction);
    const clans = storedClans.filter((clan) => isUnpaired(clan, weekId));
    if (clans.length < clanIds.length) return clans.map(({ id }) => id);

    const battle = createScheduledBattle(weekId, clans);
    transaction.create(getBattles(firestore).doc(battle.id), battle);
    for (const id of clanIds) transaction.update(getClans(firestore).doc(id), { pairedWeekId: weekId });
    return [];
  });
}
