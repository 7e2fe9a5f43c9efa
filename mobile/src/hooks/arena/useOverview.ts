import { type ArenaOverview, getOverviewContract } from '@dayring/core/arena/arenaContracts';
import { hasJoinedArenaSetting } from '@dayring/core/arena/arenaSettings';
import { putSetting } from '@dayring/core/settings/setting';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useArenaQuery } from './useArenaQuery';
import { useToday } from '../app/useClock';
import { useSave } from '../diary/useSave';
import { useSettingValue } from '../settings/useSetting';

export function useOverview(): UseQueryResult<{ overview: ArenaOverview | null }> {
  const query = useArenaQuery(getOverviewContract, { today: useToday() });
  const isPlayer = Boolean(query.data?.overview);
  const markJoined = useEffectEvent(useMarkJoined());

  // The nickname may have been chosen on another phone.
  useEffect(() => {
    if (isPlayer) void markJoined();
  }, [isPlayer]);

  return query;
}

/** Returns the function that starts sending this diary's scores. */
export function useMarkJoined(): () => Promise<void> {
  const hasJoined = useSettingValue(hasJoinedArenaSetting);
  const save = useSave();
  return async () => {
    if (!hasJoined) await save([putSetting(hasJoinedArenaSetting, true)]);
  };
}
