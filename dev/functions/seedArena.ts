import { type Duel, getDateEndTime, resolveDuel } from '@dayring/core/arena/duel';
import { addWeeks, getUtcDate, getWeekId, MAX_UTC_OFFSET_MINUTES } from '@dayring/core/arena/week';
import { addDays, type LocalDate } from '@dayring/core/time/localDate';
import {
  calculateRunningScores,
  createDoneBattle,
  createLiveBattle,
} from '@dayring/functions/arena/battles/advanceBattles';
import { createClanDocument, joinClan } from '@dayring/functions/arena/clans/membership';
import { readClan } from '@dayring/functions/arena/clans/readClans';
import { calculateClanScores } from '@dayring/functions/arena/clans/refreshClans';
import {
  type ClanDocument,
  getBattles,
  getClans,
  getNameDocument,
  getPlayers,
  type PlayerDocument,
} from '@dayring/functions/arena/documents';
import { acceptFriend, requestFriend } from '@dayring/functions/arena/friends';
import { refreshGhosts } from '@dayring/functions/arena/ghosts';
import { createPlayerDocument, readPlayer } from '@dayring/functions/arena/players';
import { readByIds, readQuery } from '@dayring/functions/arena/readDocuments';
import type { CallContext } from '@dayring/functions/server/createCallable';
import { chunk, range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { seedChallengeStandings } from './seedChallengeStandings';
import {
  createSampleResults,
  getSampleProfileScore,
  getSampleUid,
  SAMPLE_CLANS,
  SAMPLE_NICKNAMES,
  type SampleClan,
} from '../arena/samplePlayers';

const BATTLE_WEEK_COUNT = 3;
const FRIEND_NICKNAMES = ['Oat Rocket', 'Kale Storm', 'Белка', 'Two Litres'];
const REQUEST_NICKNAME = 'Early Bird';
const PAST_DUEL_SCORES = [84, 58, 71, 92, 66];

/** Can run again: it extends the sample results to today, and keeps what real users have changed. */
export async function seedArena(context: CallContext<'public'>): Promise<void> {
  const { firestore, uid, now } = context;
  const today = getUtcDate(now);
  await Promise.all(SAMPLE_CLANS.map((clan) => seedClan(firestore, clan, today)));
  const caller = uid === null ? undefined : await readPlayer(firestore, uid);
  if (caller) await seedCaller(caller, { ...context, uid: caller.uid });
  await seedBattles(firestore, today);
  await refreshGhosts(context);
  await seedChallengeStandings(context);
}

function seedClan(firestore: Firestore, sampleClan: SampleClan, today: LocalDate): Promise<void> {
  const { id, name, nicknames } = sampleClan;
  const memberIds = nicknames.map(getSampleUid);
  return firestore.runTransaction(async (transaction) => {
    const storedPlayers = await readByIds(getPlayers(firestore), memberIds, transaction);
    const storedClan = await readClan(firestore, id, transaction);
    const members = nicknames.map((nickname): PlayerDocument => {
      const playerIndex = SAMPLE_NICKNAMES.indexOf(nickname);
      return {
        ...createPlayerDocument(getSampleUid(nickname), nickname),
        clanId: id,
        ...storedPlayers.find((player) => player.nickname === nickname),
        score: getSampleProfileScore(playerIndex),
        boards: { global: true, friends: true },
        dayResults: createSampleResults(playerIndex, today),
        lastResultDate: today,
      };
    });
    for (const member of members) {
      transaction.set(getPlayers(firestore).doc(member.uid), member);
      transaction.set(getNameDocument(firestore, 'nicknames', member.nickname), { holderId: member.uid });
    }
    const clan = storedClan ?? { ...createClanDocument(id, memberIds[0] ?? '', sampleClan), memberIds };
    transaction.set(getClans(firestore).doc(id), { ...clan, ...calculateClanScores(members, today) });
    transaction.set(getNameDocument(firestore, 'clanNames', name), { holderId: id });
  });
}

/** Adds this week's live battles and those of the weeks before, for the clans that have none. */
async function seedBattles(firestore: Firestore, today: LocalDate): Promise<void> {
  const clans = await readByIds(
    getClans(firestore),
    SAMPLE_CLANS.map(({ id }) => id),
  );
  const players = await readByIds(getPlayers(firestore), SAMPLE_NICKNAMES.map(getSampleUid));
  const currentWeekId = getWeekId(today);
  const batch = firestore.batch();
  for (const weekOffset of range(BATTLE_WEEK_COUNT)) {
    const weekId = addWeeks(currentWeekId, -weekOffset);
    const storedBattles = await readQuery(getBattles(firestore).where('weekId', '==', weekId));
    const isUnpaired = ({ id }: ClanDocument): boolean =>
      !storedBattles.some(({ clanIds }) => clanIds.includes(id));
    const rotatedClans = [
      ...clans.slice(0, 1),
      ...clans.slice(1 + weekOffset),
      ...clans.slice(1, 1 + weekOffset),
    ];
    for (const pair of chunk(rotatedClans.filter(isUnpaired), 2)) {
      const battle = createLiveBattle(weekId, pair);
      batch.set(
        getBattles(firestore).doc(battle.id),
        weekOffset === 0
          ? { ...battle, runningScores: calculateRunningScores(battle, players) }
          : createDoneBattle(battle, players),
      );
    }
  }
  for (const { id } of clans.filter(
    ({ pairedWeekId }) => pairedWeekId === null || pairedWeekId < currentWeekId,
  )) {
    batch.update(getClans(firestore).doc(id), { pairedWeekId: currentWeekId });
  }
  await batch.commit();
}

async function seedCaller(caller: PlayerDocument, context: CallContext<'account'>): Promise<void> {
  if (caller.clanId === null) await joinClan({ clanId: SAMPLE_CLANS[0].id }, context);
  if (caller.friendIds.length === 0) {
    for (const nickname of [...FRIEND_NICKNAMES, REQUEST_NICKNAME]) {
      await requestFriend({ code: caller.friendCode }, { ...context, uid: getSampleUid(nickname) });
    }
    for (const nickname of FRIEND_NICKNAMES) await acceptFriend({ nickname }, context);
  }
  if (caller.duels.length === 0) {
    await getPlayers(context.firestore)
      .doc(caller.uid)
      .update({ duels: createPastDuels(context.now) });
  }
}

/** The latest is two UTC dates back, which is a past date in every time zone. */
function createPastDuels(now: number): Duel[] {
  return PAST_DUEL_SCORES.map((userScore, index) => {
    const date = addDays(getUtcDate(now), -2 - index);
    const ghost = { tier: 'gold', ghostScore: 64 + index, isDefaultGhost: false } as const;
    const endsAt = getDateEndTime(date, MAX_UTC_OFFSET_MINUTES);
    return resolveDuel({ ...ghost, date, userScore, endsAt, result: 'pending' }, now);
  });
}
