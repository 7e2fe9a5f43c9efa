import { createClan, joinClan } from '../../src/arena/clans/membership';
import { readPlayer, saveNickname } from '../../src/arena/players';
import { submitDayScore } from '../../src/arena/submitDayScore';
import { createIsolatedFirestore } from '../support/admin';

/** A Thursday. */
export const TODAY = '2027-01-07';

/** An empty database with one player for each of `nicknames`. A player's uid is `uid-<nickname>`. */
export async function createTestArena(nicknames: string[]) {
  const firestore = createIsolatedFirestore();
  let now = Date.parse(`${TODAY}T12:00Z`);
  const getContext = (nickname: string) => ({ firestore, now, uid: `uid-${nickname}`, isAnonymous: false });
  await Promise.all(nicknames.map((nickname) => saveNickname({ nickname }, getContext(nickname))));

  return {
    firestore,
    getContext,
    getJobContext: () => ({ firestore, now }),
    setTime(utcTime: string) {
      now = Date.parse(`${utcTime}Z`);
    },
    readPlayer: async (nickname: string) => (await readPlayer(firestore, `uid-${nickname}`))!,
    submitScores(nickname: string, scoresByDate: Record<string, number> = {}, profileScore = 0) {
      const days = Object.entries(scoresByDate).map(([date, score]) => ({ date, score }));
      return submitDayScore({ days, profileScore, rewardCursor: 0 }, getContext(nickname));
    },
    async foundClan(name: string, founder: string, members: string[] = []) {
      const { clanId } = await createClan({ name, emblem: 'wolf' }, getContext(founder));
      for (const member of members) await joinClan({ clanId }, getContext(member));
      return clanId;
    },
  };
}

export type TestArena = Awaited<ReturnType<typeof createTestArena>>;
