import { z } from 'zod';

import { coachLogSchema } from './coachLog';
import { intentSchema, MAX_MESSAGE_LENGTH } from './intent';
import { replySchema } from './reply';
import { defineContract, type RequestOf } from '../api/contract';
import { localeSchema } from '../language/locale';
import { mealDraftSchema } from '../meals/mealDraft';
import { profileSchema } from '../profile/profile';
import { WEIGHT_KG_RANGE } from '../profile/weightLog';
import { localDateSchema } from '../time/localDate';
import { createRangeSchema } from '../units/numberRange';

export const coachMessageContract = defineContract({
  name: 'coachMessage',
  access: 'account',
  isPaid: true,
  request: z.object({
    text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
    locale: localeSchema,
    today: localDateSchema,
    minuteOfDay: z.int().min(0).max(1439),
    /** The phone parses the text, because the intent decides which sections of `log` it sends. */
    intent: intentSchema.nullable(),
    openDraft: mealDraftSchema.nullable(),
    profile: profileSchema.extend({ weightKg: createRangeSchema(WEIGHT_KG_RANGE) }),
    log: coachLogSchema,
  }),
  response: replySchema,
  maxRequestBytes: 2_000_000,
});

export type CoachRequest = RequestOf<typeof coachMessageContract>;
