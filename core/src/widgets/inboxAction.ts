import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '../coach/intent';
import { WEIGHT_KG_RANGE } from '../profile/weightLog';
import { localDateSchema } from '../time/localDate';
import { minuteOfDaySchema } from '../time/minuteOfDay';
import { createRangeSchema } from '../units/numberRange';
import { WATER_ML_RANGE } from '../water/waterLog';

const baseSchema = z.object({
  id: z.guid(),
  /** The owner of the snapshot that the surface showed. */
  ownerId: z.string(),
  createdAt: z.int(),
  /** `date` and `minuteOfDay` are the wall-clock time of `createdAt` where the action was made. */
  date: localDateSchema,
  minuteOfDay: minuteOfDaySchema,
});

/** What Siri or the watch asks the app to do. It can be delivered late, and more than once. */
export const inboxActionSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({ kind: z.literal('addWater'), ml: createRangeSchema(WATER_ML_RANGE) }),
  baseSchema.extend({ kind: z.literal('logWeight'), kg: createRangeSchema(WEIGHT_KG_RANGE) }),
  baseSchema.extend({ kind: z.literal('askCoach'), text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH) }),
  baseSchema.extend({
    kind: z.enum(['confirmDraft', 'discardDraft']),
    exchangeId: z.string(),
    exchangeDate: localDateSchema,
  }),
  baseSchema.extend({ kind: z.literal('openScreen'), screen: z.enum(['photo', 'coach']) }),
]);
export type InboxAction = z.infer<typeof inboxActionSchema>;
export type EntryAction = Extract<InboxAction, { kind: 'addWater' | 'logWeight' }>;
export type ActionScreen = Extract<InboxAction, { kind: 'openScreen' }>['screen'];

/** The receipt for an action. The watch resends an action until it sees one. */
export const outcomeSchema = z.object({ id: z.string(), failureText: z.string().optional() });
export type Outcome = z.infer<typeof outcomeSchema>;

/** Returns null when `json` is not a valid action. */
export function parseInboxAction(json: string): InboxAction | null {
  const [, action] = attempt(() => inboxActionSchema.parse(JSON.parse(json)));
  return action;
}
