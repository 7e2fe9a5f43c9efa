import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { getOverviewContract } from '@dayring/core/arena/arenaContracts';
import { resolveDuel } from '@dayring/core/arena/duel';
import { getTier } from '@dayring/core/arena/tier';

import { readBattleSummary } from './battles/readBattles';
import { readClan, summarizeClan } from './clans/readClans';
import { readGhost } from './ghosts';
import { readPlayer } from './players';
import type { CallContext } from '../server/createCallable';

export async function getOverview(
  { today }: RequestOf<typeof getOverviewContract>,
  { firestore, uid, now }: CallContext<'account'>,
): Promise<ResponseOf<typeof getOverviewContract>> {
  const player = await readPlayer(firestore, uid);
  if (player === undefined) return { overview: null };
  const { clanId } = player;
  const [ghost, clan, battle] = await Promise.all([
    readGhost(firestore, getTier(player.score), today),
    clanId === null ? undefined : readClan(firestore, clanId),
    clanId === null ? null : readBattleSummary(firestore, { viewer: player, clanId, today }),
  ]);
  return {
    overview: {
      nickname: player.nickname,
      duelWinCount: player.duelWinCount,
      battleWinCount: player.battleWinCount,
      friendCount: player.friendIds.length,
      friendRequestCount: player.incomingRequestIds.length,
      ghost,
      duels: player.duels.map((duel) => resolveDuel(duel, now)),
      clan: clan ? summarizeClan(clan) : null,
      battleStatus: battle?.status ?? null,
      battleScore: battle?.score ?? null,
    },
  };
}
