import { hasJoinedArenaSetting } from '@dayring/core/arena/arenaSettings';
import type { ReactNode } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { useScoreSubmission } from '../../hooks/arena/useScoreSubmission';
import { useSettingValue } from '../../hooks/settings/useSetting';

export function ArenaTask(): ReactNode {
  const hasJoined = useSettingValue(hasJoinedArenaSetting);
  const { status } = useAccount();
  return hasJoined && status === 'signedIn' ? <ScoreSubmission /> : null;
}

function ScoreSubmission(): null {
  useScoreSubmission();
  return null;
}
