import type { Contract } from '@dayring/core/api/contract';
import {
  getOverviewContract,
  saveNicknameContract,
  submitDayScoreContract,
} from '@dayring/core/arena/arenaContracts';
import * as clans from '@dayring/core/arena/clanContracts';
import * as social from '@dayring/core/arena/socialContracts';
import { getUtcDate } from '@dayring/core/arena/week';
import { createUniqueName } from '@dayring/dev/arena/createUniqueName';
import { SAMPLE_CLANS } from '@dayring/dev/arena/samplePlayers';
import { seedArenaContract } from '@dayring/dev/arena/seedContract';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { callFunction } from '../support/callFunction';
import { createAnonymousUser, createUser } from '../support/users';

const today = getUtcDate(Date.now());
const submission = { days: [{ date: today, score: 50 }], profileScore: 62, rewardCursor: 0 };

async function createPlayer() {
  const user = await createUser();
  const nickname = createUniqueName('Player');
  await callFunction(user, saveNicknameContract, { nickname });
  await callFunction(user, submitDayScoreContract, submission);
  for (const board of social.BOARDS)
    await callFunction(user, social.setLeaderboardContract, { board, isOn: true });
  return { ...user, nickname };
}

it('refuses an anonymous user', async () => {
  const call = callFunction(await createAnonymousUser(), getOverviewContract, { today });

  await expect(call).rejects.toMatchObject({ code: 'accountRequired' });
});

it.each([{ days: [{ date: today, score: 101 }] }, { weightKg: 70 }])(
  'rejects a submission with %j',
  async (fields) => {
    const call = callFunction(await createUser(), submitDayScoreContract, { ...submission, ...fields });

    await expect(call).rejects.toMatchObject({ code: 'invalidRequest' });
  },
);

it('publishes only the nickname, score and tier in a row', async () => {
  const player = await createPlayer();

  const { leaderboard } = await callFunction(player, social.getLeaderboardContract, { board: 'friends' });

  expect(leaderboard?.rows).toEqual([{ nickname: player.nickname, score: 62, tier: 'gold' }]);
});

it('holds no weight, meal, goal, e-mail address or uid in any reply', async () => {
  const player = await createPlayer();
  await callFunction(player, seedArenaContract, {});
  await callFunction(player, social.setBlockContract, {
    target: { kind: 'player', nickname: 'Zesty' },
    isBlocked: true,
  });
  const clanRequest = { clanId: SAMPLE_CLANS[0].id, today };
  const calls: [Contract, object][] = [
    [getOverviewContract, { today }],
    [submitDayScoreContract, submission],
    [clans.listClansContract, { query: '' }],
    [clans.getClanContract, clanRequest],
    [clans.listBattlesContract, clanRequest],
    [social.getLeaderboardContract, { board: 'global' }],
    [social.getLeaderboardContract, { board: 'friends' }],
    [social.listFriendsContract, {}],
    [social.listBlocksContract, {}],
    [clans.leaveClanContract, {}],
  ];

  for (const [contract, request] of calls) {
    // The client's own schema would strip a field that the server had leaked.
    const replyText = JSON.stringify(
      await callFunction(player, { ...contract, response: z.unknown() }, request),
    );
    expect(replyText).not.toMatch(/"\w*(weight|kg|meal|kcal|goal|email|uid)\w*":|@|sample-\d/i);
    expect(replyText).not.toContain(player.uid);
  }
});
