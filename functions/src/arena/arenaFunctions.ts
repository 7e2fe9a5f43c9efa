import type { Contract, RequestOf } from '@dayring/core/api/contract';
import * as arena from '@dayring/core/arena/arenaContracts';
import * as clans from '@dayring/core/arena/clanContracts';
import * as social from '@dayring/core/arena/socialContracts';
import type { z } from 'zod';

import { advanceBattles } from './battles/advanceBattles';
import { pairClans } from './battles/pairClans';
import { listBattles } from './battles/readBattles';
import { createChallengeFunctions } from './challenge/challengeFunctions';
import { disbandClan, removeMember, transferClan, updateClan } from './clans/founderActions';
import { createClan, joinClan, leaveClan } from './clans/membership';
import { getClan, listClans } from './clans/readClans';
import { refreshClans } from './clans/refreshClans';
import { settleDuels, startDuel } from './duels';
import { acceptFriend, listFriends, removeFriend, requestFriend } from './friends';
import { getOverview } from './getOverview';
import { refreshGhosts } from './ghosts';
import { getLeaderboard, refreshLeaderboard, setLeaderboard } from './leaderboards';
import { listBlocks, reportName, setBlock } from './moderation';
import { saveNickname } from './players';
import { submitDayScore } from './submitDayScore';
import { type CallContext, createCallable } from '../server/createCallable';
import { createScheduledJob } from '../server/createScheduledJob';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export const ARENA_JOBS = [
  // Every time zone's midnight falls on a quarter of an hour.
  { name: 'arenaSettleDuels', schedule: '*/15 * * * *', runJob: settleDuels },
  { name: 'arenaRefreshGhosts', schedule: '0 * * * *', runJob: refreshGhosts },
  { name: 'arenaRefreshLeaderboard', schedule: '0 * * * *', runJob: refreshLeaderboard },
  { name: 'arenaRefreshClans', schedule: '0 * * * *', runJob: refreshClans },
  // At half past on Sunday, when no refresh is changing the order of strength.
  { name: 'arenaPairClans', schedule: '30 12 * * 0', runJob: pairClans },
  { name: 'arenaAdvanceBattles', schedule: '0 * * * *', runJob: advanceBattles },
];

export function createArenaFunctions(dependencies: ServerDependencies): FunctionMap {
  /** Creates a callable whose response is empty. */
  function createCommand<Request extends z.ZodType>(
    contract: Contract<Request, z.ZodObject<Record<string, never>>, 'account'>,
    runCommand: (request: RequestOf<Contract<Request>>, context: CallContext<'account'>) => Promise<void>,
  ): FunctionMap {
    return createCallable(dependencies, contract, async (request, context) => {
      await runCommand(request, context);
      return {};
    });
  }

  const jobs = ARENA_JOBS.map(({ runJob, ...options }) => createScheduledJob(dependencies, options, runJob));

  return {
    ...createCallable(dependencies, arena.getOverviewContract, getOverview),
    ...createCallable(dependencies, arena.submitDayScoreContract, submitDayScore),
    ...createCommand(arena.saveNicknameContract, saveNickname),
    ...createCommand(arena.startDuelContract, startDuel),

    ...createCallable(dependencies, clans.listClansContract, listClans),
    ...createCallable(dependencies, clans.getClanContract, getClan),
    ...createCallable(dependencies, clans.listBattlesContract, listBattles),
    ...createCallable(dependencies, clans.createClanContract, createClan),
    ...createCommand(clans.joinClanContract, joinClan),
    ...createCommand(clans.leaveClanContract, leaveClan),
    ...createCommand(clans.updateClanContract, updateClan),
    ...createCommand(clans.removeMemberContract, removeMember),
    ...createCommand(clans.transferClanContract, transferClan),
    ...createCommand(clans.disbandClanContract, disbandClan),

    ...createCallable(dependencies, social.getLeaderboardContract, getLeaderboard),
    ...createCallable(dependencies, social.listFriendsContract, listFriends),
    ...createCallable(dependencies, social.requestFriendContract, requestFriend),
    ...createCallable(dependencies, social.listBlocksContract, listBlocks),
    ...createCommand(social.setLeaderboardContract, setLeaderboard),
    ...createCommand(social.acceptFriendContract, acceptFriend),
    ...createCommand(social.removeFriendContract, removeFriend),
    ...createCommand(social.reportNameContract, reportName),
    ...createCommand(social.setBlockContract, setBlock),

    ...createChallengeFunctions(dependencies),
    ...Object.assign({}, ...jobs),
  };
}
