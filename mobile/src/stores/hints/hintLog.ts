import { hintSchema } from '@dayring/core/hints/planHints';
import { z } from 'zod';

import { defineStoredValue } from '../storage/storedValue';

/** The pending hints and those of the last week. A device value, so that signing in resets no limit. */
export const hintLogValue = defineStoredValue('hintLog', z.array(hintSchema), []);
