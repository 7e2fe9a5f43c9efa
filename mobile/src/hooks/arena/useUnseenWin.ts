import type { ServerReward } from '@dayring/core/wallet/earnings';
import { without } from 'es-toolkit';
import { useState } from 'react';

import { useDiary } from '../../context/DiaryContext';
import { unseenWinsValue } from '../../stores/arena/scoreQueue';
import { useLocalValue } from '../app/useStoredValue';

interface UnseenWin {
  reason: ServerReward['reason'];
  markSeen: () => Promise<void>;
}

export function useUnseenWin(): UnseenWin | null {
  const diary = useDiary();
  // With full storage the celebration must still close. It returns at the next start.
  const [unsavedReasons, setUnsavedReasons] = useState<UnseenWin['reason'][]>([]);
  const reason = useLocalValue(unseenWinsValue)?.find(
    (unseenReason) => !unsavedReasons.includes(unseenReason),
  );
  if (reason === undefined) return null;
  return {
    reason,
    markSeen: () =>
      diary.values
        .update(unseenWinsValue, (reasons) => without(reasons, reason))
        .catch(() => setUnsavedReasons([...unsavedReasons, reason])),
  };
}
