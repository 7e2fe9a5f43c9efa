import { z } from 'zod';

import { battleSchema } from './battle';
import { clanMemberSchema, clanSummarySchema, emblemSchema } from './clan';
import { inviteCodeSchema } from './inviteCode';
import { CLAN_NAME_LENGTH_RANGE, createNameSchema } from './names';
import { playerReferenceSchema } from './socialContracts';
import { defineContract } from '../api/contract';
import { localDateSchema } from '../time/localDate';

export const MAX_CLAN_QUERY_LENGTH = 200;

const emptySchema = z.object({});
const clanFieldsSchema = z.object({ name: createNameSchema(CLAN_NAME_LENGTH_RANGE), emblem: emblemSchema });
export type ClanFields = z.infer<typeof clanFieldsSchema>;

const clanViewRequestSchema = z.object({ clanId: inviteCodeSchema, today: localDateSchema });

const clanDetailsSchema = clanSummarySchema.extend({
  viewerRole: z.enum(['founder', 'member', 'otherClanMember', 'visitor']),
  isBlocked: z.boolean(),
  /** The highest `weekScore` first. */
  members: z.array(clanMemberSchema),
  battle: battleSchema.nullable(),
});
export type ClanDetails = z.infer<typeof clanDetailsSchema>;

export const listClansContract = defineContract({
  name: 'arenaListClans',
  access: 'account',
  /** The start of a word in a name, an invite code or link, or nothing for the week's best clans with room. */
  request: z.object({ query: z.string().max(MAX_CLAN_QUERY_LENGTH) }),
  response: z.object({ clans: z.array(clanSummarySchema), ownClan: clanSummarySchema.nullable() }),
  refusals: ['nicknameRequired'],
});

export const getClanContract = defineContract({
  name: 'arenaGetClan',
  access: 'account',
  request: clanViewRequestSchema,
  response: clanDetailsSchema,
  refusals: ['nicknameRequired', 'clanNotFound'],
});

export const listBattlesContract = defineContract({
  name: 'arenaListBattles',
  access: 'account',
  request: clanViewRequestSchema,
  /** The latest first. */
  response: z.object({ battles: z.array(battleSchema) }),
  refusals: ['nicknameRequired'],
});

export const createClanContract = defineContract({
  name: 'arenaCreateClan',
  access: 'account',
  request: clanFieldsSchema,
  response: z.object({ clanId: inviteCodeSchema }),
  refusals: ['nicknameRequired', 'alreadyInClan', 'nameTaken'],
  maxCallsPerDay: 30,
});

export const joinClanContract = defineContract({
  name: 'arenaJoinClan',
  access: 'account',
  request: z.object({ clanId: inviteCodeSchema }),
  response: emptySchema,
  refusals: ['nicknameRequired', 'alreadyInClan', 'clanNotFound', 'clanFull', 'removedFromClan'],
});

export const leaveClanContract = defineContract({
  name: 'arenaLeaveClan',
  access: 'account',
  request: emptySchema,
  response: emptySchema,
});

export const updateClanContract = defineContract({
  name: 'arenaUpdateClan',
  access: 'account',
  request: clanFieldsSchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'notFounder', 'nameTaken'],
  maxCallsPerDay: 30,
});

export const removeMemberContract = defineContract({
  name: 'arenaRemoveMember',
  access: 'account',
  request: playerReferenceSchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'notFounder', 'playerNotFound'],
});

export const transferClanContract = defineContract({
  name: 'arenaTransferClan',
  access: 'account',
  request: playerReferenceSchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'notFounder', 'playerNotFound'],
});

export const disbandClanContract = defineContract({
  name: 'arenaDisbandClan',
  access: 'account',
  request: emptySchema,
  response: emptySchema,
  refusals: ['nicknameRequired', 'notFounder'],
});
