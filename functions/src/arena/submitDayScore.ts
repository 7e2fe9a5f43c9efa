import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';
import type { submitDayScoreContract } from '@dayring/core/arena/arenaContracts';
import type { DayResults } from '@dayring/core/arena/battle';
import { getTier } from '@dayring/core/arena/tier';
import { getUtcDate, isDateOpen } from '@dayring/core/arena/week';
import { addDays, MS_PER_DAY } from '@dayring/core/time/localDate';

import type { PlayerDocument } from './documents';
import { settleEndedDuel } from './duels';
import { requirePlayer, writePlayer } from './players';
import { countRewards, readRewards } from './rewards';
import type { CallContext } from '../server/createCallable';

type Submission = RequestOf<typeof submitDayScoreContract>;

const RESULT_RETENTION_DAYS = 21;
/** By then neither the streak nor the discipline in a profile score can still hold. */
const SCORE_LIFETIME_MS = 14 * MS_PER_DAY;

export async function submitDayScore(
  submission: Submission,
  context: CallContext<'account'>,
): Promise<ResponseOf<typeof submitDayScoreContract>> {
  const { firestore, uid, now } = context;
  const player = await firestore.runTransaction(async (transaction) => {
    const storedPlayer = await requirePlayer(firestore, uid, transaction);
    // Settling comes first, so that a score that arrives after midnight cannot change the duel.
    const updatedPlayer = applySubmission(
      settleEndedDuel(context, storedPlayer, transaction),
      submission,
      now,
    );
    writePlayer(firestore, updatedPlayer, transaction);
    return updatedPlayer;
  });
  const rewards = await readRewards(firestore, player, submission.rewardCursor);
  return { rewards, hasMoreRewards: submission.rewardCursor + rewards.length < countRewards(player) };
}

function applySubmission(player: PlayerDocument, submission: Submission, now: number): PlayerDocument {
  const dayResults = mergeDayResults(player.dayResults, submission, now);
  return {
    ...player,
    score: submission.profileScore,
    scoreExpiresAt: now + SCORE_LIFETIME_MS,
    dayResults,
    lastResultDate: Object.keys(dayResults).sort().at(-1) ?? null,
    duels: player.duels.map((duel) =>
      duel.result === 'pending' ? { ...duel, userScore: dayResults[duel.date]?.score ?? 0 } : duel,
    ),
  };
}

/** A day without points is not a result, so days on which nothing was logged do not lower the ghost. */
function mergeDayResults(
  storedResults: DayResults,
  { days, profileScore }: Submission,
  now: number,
): DayResults {
  const results = { ...storedResults };
  for (const { date, score } of days) {
    if (isDateOpen(date, now)) results[date] = { score, tier: results[date]?.tier ?? getTier(profileScore) };
  }
  const startDate = addDays(getUtcDate(now), -RESULT_RETENTION_DAYS);
  return Object.fromEntries(
    Object.entries(results).filter(([date, { score }]) => date >= startDate && score > 0),
  );
}
