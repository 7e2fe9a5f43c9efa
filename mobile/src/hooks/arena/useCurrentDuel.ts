import type { ArenaOverview } from '@dayring/core/arena/arenaContracts';
import type { DayScore } from '@dayring/core/arena/dayScore';
import { canStartDuel, type Duel, type Ghost } from '@dayring/core/arena/duel';
import { getLocalDate } from '@dayring/core/time/localDate';

import { useDayScore } from './useDayScores';
import { useClockValue, useToday } from '../app/useClock';

export interface CurrentDuel {
  /** Null until today's duel is started. */
  duel: Duel | null;
  ghost: Ghost;
  userScore: number;
  dayScore: DayScore | undefined;
}

/** While a duel runs, the user's score comes straight from the diary. */
export function useCurrentDuel({ duels: [latestDuel], ghost }: ArenaOverview): CurrentDuel {
  const today = useToday();
  const canStart = useClockValue((now) => canStartDuel(latestDuel, getLocalDate(now), now));
  const duel = canStart ? null : (latestDuel ?? null);
  const dayScore = useDayScore(duel?.date ?? today);
  const userScore = duel && duel.result !== 'pending' ? duel.userScore : (dayScore?.total ?? 0);
  return { duel, ghost: duel ?? ghost, userScore, dayScore };
}
