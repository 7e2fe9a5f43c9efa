import { z } from 'zod';

import { weekIdSchema } from './challenge';
import { attemptResultSchema } from './challengeAttempt';
import { standingSchema } from './standing';
import { defineContract } from '../api/contract';

/** Idempotent: the server keeps only each player's best of the week. */
export const submitAttemptContract = defineContract({
  name: 'arenaSubmitAttempt',
  access: 'account',
  request: attemptResultSchema,
  response: z.object({}),
  refusals: ['impossibleCount', 'weekClosed'],
});

export const getStandingContract = defineContract({
  name: 'arenaGetStanding',
  access: 'account',
  request: z.object({ weekId: weekIdSchema }),
  response: standingSchema,
});
