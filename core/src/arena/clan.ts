import { z } from 'zod';

import { inviteCodeSchema } from './inviteCode';

export const MAX_CLAN_MEMBER_COUNT = 30;

export const EMBLEMS = [
  'wolf',
  'eagle',
  'dragon',
  'shark',
  'gorilla',
  'rhino',
  'fire',
  'lightning',
  'rocket',
  'volcano',
  'wave',
  'clover',
] as const;
export type Emblem = (typeof EMBLEMS)[number];
export const emblemSchema = z.enum(EMBLEMS);

export const clanSummarySchema = z.object({
  /** Also the clan's invite code. */
  id: inviteCodeSchema,
  name: z.string(),
  emblem: emblemSchema,
  memberCount: z.int(),
  /** The sum of the members' day scores this week. */
  weekScore: z.int(),
});
export type ClanSummary = z.infer<typeof clanSummarySchema>;

export const clanMemberSchema = z.object({
  nickname: z.string(),
  weekScore: z.int(),
  isFounder: z.boolean(),
  isViewer: z.boolean(),
  isBlocked: z.boolean(),
});
export type ClanMember = z.infer<typeof clanMemberSchema>;
