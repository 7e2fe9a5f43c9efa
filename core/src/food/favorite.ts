import { z } from 'zod';

import { foodSchema } from './food';
import { defineRecordType } from '../records/diaryRecord';

/** The record's id is the food's id. */
export const favoriteRecordType = defineRecordType('favorite', z.object({ food: foodSchema }));
