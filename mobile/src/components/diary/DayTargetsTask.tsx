import { putDayTargets, readDayTargets } from '@dayring/core/diary/dayTargets';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useToday } from '../../hooks/app/useClock';
import { useDay } from '../../hooks/diary/useRecords';
import { useSave } from '../../hooks/diary/useSave';
import { useProfile } from '../../hooks/profile/useProfile';

/**
 * Keeps today's copy of the targets equal to the profile's where no write trigger runs: after a
 * sign-in has replaced the profile, and on a day whose meals were planned ahead.
 */
export function DayTargetsTask(): null {
  const today = useToday();
  const { targets } = useProfile();
  const save = useSave();
  const isStale = useDay(
    today,
    (records) => records.length > 0 && !isEqual(readDayTargets(records), targets),
  );

  const storeTargets = useEffectEvent(() => save([putDayTargets(today, targets)]));
  useEffect(() => {
    if (isStale) void storeTargets();
  }, [isStale, today, targets]);
  return null;
}
