import type { ServerReward } from '@dayring/core/wallet/earnings';
import { without } from 'es-toolkit';

import { useDiary } from '../../context/DiaryContext';
import { unseenWinsValue } from '../../stores/arena/scoreQueue';
import { useLocalValue } from '../app/useStoredValue';

interface UnseenWin {
  reason: ServerReward['reason'];
  markSeen: () => Promise<void>;
}

export function useUnseenWin(): UnseenWin | null {
  const diary = useDiary();
  const reason = useLocalValue(unseenWinsValue)?.[0];
  if (reason === undefined) return null;
  return {
    reason,
    markSeen: () => diary.values.update(unseenWinsValue, (reasons) => without(reasons, reason)),
  };
}
