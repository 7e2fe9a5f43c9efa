import { z } from 'zod';

import { defineSetting } from '../settings/setting';

/** No score is sent before the user has chosen a nickname. */
export const hasJoinedArenaSetting = defineSetting('hasJoinedArena', z.boolean(), false);
