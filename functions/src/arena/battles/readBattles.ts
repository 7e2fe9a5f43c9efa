import type { RequestOf } from '@dayring/core/api/contract';
import {
  type Battle,
  type BattleSide,
  type BattleStatus,
  calculateMeanDayScore,
  getBattleStatus,
  listElapsedDates,
} from '@dayring/core/arena/battle';
import type { listBattlesContract } from '@dayring/core/arena/clanContracts';
import { getWeekId } from '@dayring/core/arena/week';
import type { LocalDate } from '@dayring/core/time/localDate';
import { pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { CallContext } from '../../server/createCallable';
import {
  type BattleDocument,
  type BattleSideDocument,
  type ClanDocument,
  getBattles,
  getClans,
  getPlayers,
  type PlayerDocument,
} from '../documents';
import { requirePlayer } from '../players';
import { readByIds, readQuery } from '../readDocuments';

const BATTLE_LIST_SIZE = 26;
/** Next week's battle can be scheduled, or last week's still live, beside this week's. */
const MAX_UNFINISHED_BATTLE_COUNT = 2;

interface Viewpoint {
  viewer: PlayerDocument;
  clanId: string;
  today: LocalDate;
}

interface BattleSummary {
  status: BattleStatus;
  score: { own: number; opponent: number } | null;
}

export async function listBattles(
  { clanId, today }: RequestOf<typeof listBattlesContract>,
  { firestore, uid }: CallContext<'account'>,
): Promise<{ battles: Battle[] }> {
  const viewpoint = { viewer: await requirePlayer(firestore, uid), clanId, today };
  const battles = await readLatestBattles(firestore, clanId, BATTLE_LIST_SIZE);
  return {
    battles: await Promise.all(battles.map((battle) => describeBattle(firestore, battle, viewpoint))),
  };
}

export async function readCurrentBattle(firestore: Firestore, viewpoint: Viewpoint): Promise<Battle | null> {
  const battle = await findCurrentBattle(firestore, viewpoint);
  return battle ? describeBattle(firestore, battle, viewpoint) : null;
}

/** Reads no roster: the scores are those that the battle's document holds. */
export async function readBattleSummary(
  firestore: Firestore,
  viewpoint: Viewpoint,
): Promise<BattleSummary | null> {
  const battle = await findCurrentBattle(firestore, viewpoint);
  if (battle === undefined) return null;
  const view = createBattleView(battle, viewpoint, { players: [], clans: [] });
  const dateCount = listElapsedDates(battle.weekId, viewpoint.today).length;
  const getStoredScore = ({ clanId, score }: BattleSide): number | undefined =>
    battle.state === 'done' ? score : battle.runningScores?.[clanId]?.[dateCount];
  const own = getStoredScore(view.clan);
  const opponent = view.opponent ? getStoredScore(view.opponent) : undefined;
  return {
    status: getBattleStatus(view),
    score: own === undefined || opponent === undefined ? null : { own, opponent },
  };
}

/** Returns the battle of the viewer's week, or else one that is not done. */
async function findCurrentBattle(
  firestore: Firestore,
  { clanId, today }: Viewpoint,
): Promise<BattleDocument | undefined> {
  const battles = await readLatestBattles(firestore, clanId, MAX_UNFINISHED_BATTLE_COUNT);
  return (
    battles.find(({ weekId }) => weekId === getWeekId(today)) ?? battles.find(({ state }) => state !== 'done')
  );
}

function readLatestBattles(firestore: Firestore, clanId: string, count: number): Promise<BattleDocument[]> {
  return readQuery(
    getBattles(firestore).where('clanIds', 'array-contains', clanId).orderBy('weekId', 'desc').limit(count),
  );
}

/** Until a battle is done, its scores and its clans' names are the current ones. */
async function describeBattle(
  firestore: Firestore,
  battle: BattleDocument,
  viewpoint: Viewpoint,
): Promise<Battle> {
  const [players, clans] = await Promise.all([
    readByIds(getPlayers(firestore), battle.rosterIds),
    readByIds(getClans(firestore), battle.state === 'done' ? [] : battle.clanIds),
  ]);
  return createBattleView(battle, viewpoint, { players, clans });
}

function createBattleView(
  battle: BattleDocument,
  { viewer, clanId, today }: Viewpoint,
  { players, clans }: { players: PlayerDocument[]; clans: ClanDocument[] },
): Battle {
  function describeSide(side: BattleSideDocument): BattleSide {
    const { name, emblem } = clans.find(({ id }) => id === side.clanId) ?? side;
    const roster = players.filter(({ uid }) => side.rosterIds.includes(uid));
    const score =
      battle.state === 'live'
        ? calculateMeanDayScore(roster, listElapsedDates(battle.weekId, today))
        : side.score;
    return {
      clanId: side.clanId,
      name,
      emblem,
      score,
      isBlocked: viewer.blockedClanIds.includes(side.clanId),
    };
  }

  const ownSide = battle.sides.find((side) => side.clanId === clanId);
  const opponentSide = battle.sides.find((side) => side.clanId !== clanId);
  if (ownSide === undefined) throw new Error(`Battle ${battle.id} has no side with clanId ${clanId}`);
  return {
    ...pick(battle, ['id', 'weekId', 'state', 'startsAt', 'endsAt']),
    clan: describeSide(ownSide),
    opponent: opponentSide ? describeSide(opponentSide) : null,
    isViewerOnRoster: ownSide.rosterIds.includes(viewer.uid),
  };
}
