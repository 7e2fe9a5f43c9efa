import { defineContract } from '@dayring/core/api/contract';
import { z } from 'zod';

/** Fills Arena with sample players. A caller who is a player also gets friends, a clan and past duels. */
export const seedArenaContract = defineContract({
  name: 'devSeedArena',
  access: 'public',
  request: z.object({}),
  response: z.object({}),
});
