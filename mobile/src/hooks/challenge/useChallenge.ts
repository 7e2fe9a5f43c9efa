import { getWeekId, type WeekId } from '@dayring/core/arena/week';
import { countRemainingDays, getWeekMovement, type Movement } from '@dayring/core/challenge/challenge';
import {
  type AttemptResult,
  movementBestsIndex,
  weekBestsIndex,
} from '@dayring/core/challenge/challengeAttempt';
import type { IndexBucket } from '@dayring/core/records/dayIndex';
import { maxBy } from 'es-toolkit';

import { useToday } from '../app/useClock';
import { useIndex } from '../diary/useRecords';

interface Challenge {
  weekId: WeekId;
  movement: Movement;
  remainingDayCount: number;
}

export function useChallenge(): Challenge {
  const today = useToday();
  const weekId = getWeekId(today);
  return { weekId, movement: getWeekMovement(weekId), remainingDayCount: countRemainingDays(today) };
}

function selectBest(dailyBests: IndexBucket<AttemptResult>): AttemptResult | null {
  return maxBy(Object.values(dailyBests), ({ repCount }) => repCount) ?? null;
}

/** Returns null without an attempt, and undefined while loading. */
export function useWeekBest(weekId: WeekId): AttemptResult | null | undefined {
  return useIndex(weekBestsIndex, [weekId], selectBest);
}

/** Returns null without an attempt, and undefined while loading. */
export function usePersonalBest(movement: Movement): AttemptResult | null | undefined {
  return useIndex(movementBestsIndex, [movement], selectBest);
}
