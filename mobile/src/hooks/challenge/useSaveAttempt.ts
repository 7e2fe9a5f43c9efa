import type { WeekId } from '@dayring/core/arena/week';
import { getWeekMovement } from '@dayring/core/challenge/challenge';
import { putChallengeAttempt } from '@dayring/core/challenge/challengeAttempt';
import type { LiveAttempt } from '@dayring/core/challenge/liveAttempt';
import { useState } from 'react';

import { usePersonalBest } from './useChallenge';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';

// A type alias, since route params need its implicit index signature.
export type AttemptOutcome = {
  weekId: WeekId;
  repCount: number;
  halfRepCount: number;
  previousBestRepCount: number;
};

interface AttemptSaver {
  saveAttempt: (attempt: LiveAttempt) => Promise<void>;
  /** The attempt whose write failed, for another try. */
  unsavedAttempt: LiveAttempt | null;
}

/** An attempt without a rep is not stored, so it neither keeps the streak nor earns coins. */
export function useSaveAttempt(weekId: WeekId, onSaved: (outcome: AttemptOutcome) => void): AttemptSaver {
  const { clock, createId, haptics } = useServices();
  const diary = useDiary();
  const previousBestRepCount = usePersonalBest(getWeekMovement(weekId))?.repCount ?? 0;
  const [unsavedAttempt, setUnsavedAttempt] = useState<LiveAttempt | null>(null);

  async function saveAttempt(attempt: LiveAttempt): Promise<void> {
    const { movement, repCount, halfRepCount } = attempt.counter;
    const data = { weekId, movement, repCount, durationMs: Math.ceil(attempt.activeMs), at: clock.getNow() };
    try {
      if (repCount > 0) await diary.write([putChallengeAttempt(createId(), data)]);
    } catch {
      // The screen reports this. The toast of `useSave` would outlast a successful retry.
      haptics.play('error');
      return setUnsavedAttempt(attempt);
    }
    onSaved({ weekId, repCount, halfRepCount, previousBestRepCount });
  }

  return { saveAttempt, unsavedAttempt };
}
