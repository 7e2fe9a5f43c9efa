import { addWeeks } from '@dayring/core/arena/week';
import type { AttemptResult } from '@dayring/core/challenge/challengeAttempt';
import { submitAttemptContract } from '@dayring/core/challenge/challengeContracts';
import { z } from 'zod';

import type { Api } from '../../services/api/api';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue } from '../storage/storedValue';

/** The best rep count that the server has confirmed, by week. A better attempt in the diary is unsent. */
export const sentRepCountsValue = defineStoredValue(
  'challengeSentRepCounts',
  z.record(z.string(), z.int()),
  {},
);

export async function sendAttempt(api: Api, diary: DiaryStore, attempt: AttemptResult): Promise<void> {
  await api.call(submitAttemptContract, attempt, { expectedUid: diary.ownerId });
  const previousWeekId = addWeeks(attempt.weekId, -1);
  await diary.values.update(sentRepCountsValue, (repCounts) => ({
    ...Object.fromEntries(Object.entries(repCounts).filter(([weekId]) => weekId >= previousWeekId)),
    [attempt.weekId]: Math.max(attempt.repCount, repCounts[attempt.weekId] ?? 0),
  }));
}
