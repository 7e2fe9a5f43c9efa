import { z } from 'zod';

import { clanSummarySchema } from './clan';
import { inviteCodeSchema } from './inviteCode';
import { getNameKey, NICKNAME_LENGTH_RANGE } from './names';
import { scoreSchema, tierSchema } from './tier';
import { defineContract } from '../api/contract';

export const BOARDS = ['global', 'friends'] as const;
export type Board = (typeof BOARDS)[number];

const emptySchema = z.object({});

/** Nicknames are unique and identify players to each other, so no uid leaves the server. */
export const playerReferenceSchema = z.object({
  nickname: z
    .string()
    .max(NICKNAME_LENGTH_RANGE.max)
    .refine((nickname) => getNameKey(nickname) !== '', 'nickname must contain a letter or a digit'),
});
export type PlayerReference = z.infer<typeof playerReferenceSchema>;

const leaderboardRowSchema = z.object({ nickname: z.string(), score: scoreSchema, tier: tierSchema });
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

const leaderboardSchema = z.object({
  /** The highest score first. */
  rows: z.array(leaderboardRowSchema),
  ownRow: leaderboardRowSchema,
  ownRank: z.int(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const getLeaderboardContract = defineContract({
  name: 'arenaGetLeaderboard',
  access: 'account',
  request: z.object({ board: z.enum(BOARDS) }),
  /** `leaderboard` is null while the user has this board switched off. */
  response: z.object({ leaderboard: leaderboardSchema.nullable() }),
  refusals: ['nicknameRequired'],
});

export const setLeaderboardContract = defineContract({
  name: 'arenaSetLeaderboard',
  access: 'account',
  request: z.object({ board: z.enum(BOARDS), isOn: z.boolean() }),
  response: emptySchema,
  refusals: ['nicknameRequired'],
});

const friendListSchema = z.object({
  friendCode: inviteCodeSchema,
  friends: z.array(playerReferenceSchema),
  incomingRequests: z.array(playerReferenceSchema),
  outgoingRequests: z.array(playerReferenceSchema),
});
export type FriendList = z.infer<typeof friendListSchema>;

export const listFriendsContract = defineContract({
  name: 'arenaListFriends',
  access: 'account',
  request: emptySchema,
  response: friendListSchema,
  refusals: ['nicknameRequired'],
});

export const requestFriendContract = defineContract({
  name: 'arenaRequestFriend',
  access: 'account',
  request: z.object({ code: inviteCodeSchema }),
  response: playerReferenceSchema.extend({ isFriend: z.boolean() }),
  refusals: ['nicknameRequired', 'codeNotFound', 'ownCode', 'playerBlocked', 'friendLimit'],
  maxCallsPerDay: 100,
});

export const acceptFriendContract = defineContract({
  name: 'arenaAcceptFriend',
  access: 'account',
  request: playerReferenceSchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'playerNotFound'],
});

/** Also declines or withdraws a request. */
export const removeFriendContract = defineContract({
  name: 'arenaRemoveFriend',
  access: 'account',
  request: playerReferenceSchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'playerNotFound'],
});

const moderationTargetSchema = z.discriminatedUnion('kind', [
  playerReferenceSchema.extend({ kind: z.literal('player') }),
  z.object({ kind: z.literal('clan'), clanId: inviteCodeSchema }),
]);
export type ModerationTarget = z.infer<typeof moderationTargetSchema>;

export const reportNameContract = defineContract({
  name: 'arenaReportName',
  access: 'account',
  request: z.object({ target: moderationTargetSchema }),
  response: emptySchema,
  refusals: ['nicknameRequired', 'playerNotFound', 'clanNotFound'],
  maxCallsPerDay: 30,
});

export const setBlockContract = defineContract({
  name: 'arenaSetBlock',
  access: 'account',
  request: z.object({ target: moderationTargetSchema, isBlocked: z.boolean() }),
  response: emptySchema,
  refusals: ['nicknameRequired', 'playerNotFound', 'blockLimit'],
});

export const listBlocksContract = defineContract({
  name: 'arenaListBlocks',
  access: 'account',
  request: emptySchema,
  response: z.object({ players: z.array(playerReferenceSchema), clans: z.array(clanSummarySchema) }),
  refusals: ['nicknameRequired'],
});
