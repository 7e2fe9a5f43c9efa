import type { WriteTrigger } from './writeTrigger';
import { storeDayPlan } from '../blocks/dayPlan';
import { storeDayTargets } from '../diary/storeDayTargets';
import { markDaySuccess } from '../streak/daySuccess';
import { rewardActivity } from '../wallet/rewardActivity';

export const WRITE_TRIGGERS: WriteTrigger[] = [storeDayTargets, storeDayPlan, markDaySuccess, rewardActivity];
