import { addWeeks } from '@dayring/core/arena/week';

import { useAttemptUpload } from '../../hooks/challenge/useAttemptUpload';
import { useChallenge } from '../../hooks/challenge/useChallenge';

/** Sends attempts that ended offline or signed out. Last week's count until that week is settled. */
export function ChallengeTask(): null {
  const { weekId } = useChallenge();
  useAttemptUpload(weekId);
  useAttemptUpload(addWeeks(weekId, -1));
  return null;
}
