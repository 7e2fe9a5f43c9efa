import { themeSetting } from '@dayring/core/settings/appearance';
import { addDays } from '@dayring/core/time/localDate';
import type { Snapshot, SnapshotCoach } from '@dayring/core/widgets/snapshot';

import { useDayFigures } from './useDayFigures';
import { useDiary } from '../../context/DiaryContext';
import { createSnapshot, type SnapshotAppearance } from '../../stores/widgets/createSnapshot';
import { outcomesValue } from '../../stores/widgets/drainInbox';
import { useAccount } from '../account/useAccount';
import { useToday } from '../app/useClock';
import { useFormat } from '../app/useFormat';
import { useLocalValue } from '../app/useStoredValue';
import { useProAccess } from '../billing/useProAccess';
import { useChatHistory } from '../coach/useChatHistory';
import { useSettingValue } from '../settings/useSetting';

/** Returns the open diary's snapshot, or undefined while it loads. */
export function useSnapshot(): Snapshot | undefined {
  const { ownerId } = useDiary();
  const appearance = useAppearance();
  const date = useToday();
  const today = useDayFigures(date);
  const tomorrow = useDayFigures(addDays(date, 1));
  const coachStatus = useCoachStatus();
  const { exchanges } = useChatHistory();
  const outcomes = useLocalValue(outcomesValue);

  if (!today || !tomorrow || !exchanges || !outcomes) return undefined;
  return createSnapshot(appearance, { ownerId, days: [today, tomorrow], coachStatus, exchanges, outcomes });
}

export function useFirstUseSnapshot(): Snapshot {
  return createSnapshot(useAppearance(), null);
}

function useAppearance(): SnapshotAppearance {
  return { formatter: useFormat(), themeId: useSettingValue(themeSetting) };
}

/** Selects only what the watch shows. The server decides each question by itself. */
function useCoachStatus(): SnapshotCoach['status'] {
  const { status } = useAccount();
  const { isPro } = useProAccess();
  if (status !== 'signedIn') return 'signedOut';
  return isPro ? 'ready' : 'locked';
}
