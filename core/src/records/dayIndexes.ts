import { daySummaryIndex } from '../diary/daySummary';
import { latestWeightsIndex } from '../profile/weightLog';
import type { DayIndex } from './dayIndex';

export const DAY_INDEXES: DayIndex[] = [daySummaryIndex, latestWeightsIndex];
