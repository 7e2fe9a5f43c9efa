import { rewardActivity } from '../wallet/rewardActivity';
import { markDaySuccess } from '../streak/daySuccess';
import { storeDayTargets } from '../diary/storeDayTargets';
import type { WriteTrigger } from './writeTrigger';

export const WRITE_TRIGGERS: WriteTrigger[] = [storeDayTargets, markDaySuccess, rewardActivity];
