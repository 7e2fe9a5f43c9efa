import { sampleRevisionIndex } from '@dayring/core/health/healthSample';
import { healthSyncSetting, sedentaryOfferSetting } from '@dayring/core/health/healthSettings';
import { putSetting } from '@dayring/core/settings/setting';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { listFollowedMonths } from '../../stores/health/exportSamples';
import { syncHealth } from '../../stores/health/syncHealth';
import { showErrorToast } from '../app/showToast';
import { useAppStateChange } from '../app/useAppStateChange';
import { useClockValue, useToday } from '../app/useClock';
import { useIndex } from '../diary/useRecords';
import { useSave } from '../diary/useSave';
import { useProfile } from '../profile/useProfile';

const SYNC_ID = 'healthSync';
const REFRESH_INTERVAL_MS = 5 * MS_PER_MINUTE;

export function usePlatformName(): string {
  const { t } = useTranslation('health');
  return t(`platforms.${useServices().health.platform}`);
}

/** Returns a function that queues a sync. The shared scope runs them one at a time. */
export function useRequestHealthSync(): () => void {
  const { health, clock } = useServices();
  const diary = useDiary();
  const { mutate } = useMutation({
    mutationKey: [SYNC_ID],
    scope: { id: SYNC_ID },
    mutationFn: () => syncHealth({ diary, health, clock }),
  });
  return mutate;
}

export function useHasHealthSyncFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: [SYNC_ID] },
    select: ({ state }) => state.status,
  });
  return statuses.findLast((status) => status !== 'pending') === 'error';
}

/** Syncs now, on foreground, every few minutes, and whenever water, weight or height changes. */
export function useAutomaticHealthSync(): void {
  const requestSync = useRequestHealthSync();
  const { heightCm } = useProfile();
  const intervalIndex = useClockValue((now) => Math.floor(now / REFRESH_INTERVAL_MS));
  const joinedRevisions = useIndex(sampleRevisionIndex, listFollowedMonths(useToday()), (revisions) =>
    Object.values(revisions).join(),
  );

  useEffect(() => {
    if (joinedRevisions !== undefined) requestSync();
  }, [requestSync, heightCm, intervalIndex, joinedRevisions]);

  useAppStateChange((status) => {
    if (status === 'active') requestSync();
  });
}

/** Returns a function that asks for access and turns health sync on. */
export function useConnectHealth(): () => Promise<unknown> {
  const { t } = useTranslation('health');
  const { health } = useServices();
  const platform = usePlatformName();
  const save = useSave();
  const requestSync = useRequestHealthSync();

  async function connectHealth(): Promise<void> {
    await health.requestAccess();
    await save([putSetting(healthSyncSetting, true), putSetting(sedentaryOfferSetting, true)]);
    requestSync();
  }

  return () => connectHealth().catch(() => showErrorToast(t('failed.title', { platform })));
}
