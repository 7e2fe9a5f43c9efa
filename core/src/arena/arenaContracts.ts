import { z } from 'zod';

import { battleStatusSchema } from './battle';
import { clanSummarySchema } from './clan';
import { duelSchema, ghostSchema } from './duel';
import { createNameSchema, NICKNAME_LENGTH_RANGE } from './names';
import { scoreSchema } from './tier';
import { defineContract } from '../api/contract';
import { localDateSchema } from '../time/localDate';
import { serverRewardSchema } from '../wallet/earnings';

/** At UTC+14 a week settles on the following Tuesday, when its Monday is the ninth most recent date. */
export const MAX_OPEN_DATE_COUNT = 9;

const overviewSchema = z.object({
  nickname: z.string(),
  duelWinCount: z.int(),
  battleWinCount: z.int(),
  friendCount: z.int(),
  friendRequestCount: z.int(),
  /** The opponent of a duel started today. */
  ghost: ghostSchema,
  /** The latest first. */
  duels: z.array(duelSchema),
  clan: clanSummarySchema.nullable(),
  battleStatus: battleStatusSchema.nullable(),
  /** Up to an hour old while the battle is live. Null for a bye, and before the first scores. */
  battleScore: z.object({ own: z.int(), opponent: z.int() }).nullable(),
});
export type ArenaOverview = z.infer<typeof overviewSchema>;

export const getOverviewContract = defineContract({
  name: 'arenaGetOverview',
  access: 'account',
  request: z.object({ today: localDateSchema }),
  /** `overview` is null until the user has chosen a nickname. */
  response: z.object({ overview: overviewSchema.nullable() }),
});

/** The first call makes the user a player. */
export const saveNicknameContract = defineContract({
  name: 'arenaSaveNickname',
  access: 'account',
  request: z.object({ nickname: createNameSchema(NICKNAME_LENGTH_RANGE) }),
  response: z.object({}),
  refusals: ['nameTaken'],
  maxCallsPerDay: 30,
});

export const submitDayScoreContract = defineContract({
  name: 'arenaSubmitDayScore',
  access: 'account',
  request: z.strictObject({
    days: z.array(z.strictObject({ date: localDateSchema, score: scoreSchema })).max(MAX_OPEN_DATE_COUNT),
    profileScore: scoreSchema,
    /** The number of rewards that this device has stored. */
    rewardCursor: z.int().min(0),
  }),
  response: z.object({ rewards: z.array(serverRewardSchema), hasMoreRewards: z.boolean() }),
  refusals: ['nicknameRequired'],
});

export const startDuelContract = defineContract({
  name: 'arenaStartDuel',
  access: 'account',
  /** `endsAt` is the local midnight that ends `date`. */
  request: z.object({ date: localDateSchema, endsAt: z.int() }),
  response: z.object({}),
  refusals: ['nicknameRequired', 'duelAlreadyPlayed', 'wrongDate'],
});
