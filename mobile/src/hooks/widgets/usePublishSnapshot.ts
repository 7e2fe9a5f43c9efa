import { selectDay, type Snapshot } from '@dayring/core/widgets/snapshot';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { LocalNotification } from '../../services/notifications/notifications';
import { syncRescue } from '../../stores/widgets/syncRescue';
import { useAppStateChange } from '../app/useAppStateChange';
import { useClockValue } from '../app/useClock';
import { useScheduledNotifications } from '../reminders/useScheduledNotifications';

/** Hands `snapshot` to every surface when it changes, and runs the streak rescue from it. */
export function usePublishSnapshot(snapshot: Snapshot | undefined): void {
  const { surfaces, clock } = useServices();
  const [notifications, setNotifications] = useState<LocalNotification[]>();
  const serializedSnapshot = JSON.stringify(snapshot);
  const isRescueDue = useClockValue((now) => {
    const rescue = snapshot && selectDay(snapshot, now)?.rescue;
    return rescue !== undefined && now >= rescue.startsAt;
  });

  function publishSnapshot(): void {
    if (snapshot === undefined) return;
    const situation = { now: clock.getNow(), isForeground: AppState.currentState === 'active' };
    // The user cannot act on a failure, and the next change or foreground tries again.
    Promise.all([
      surfaces.publishSnapshot(snapshot),
      syncRescue(surfaces.rescue, snapshot, situation).then(setNotifications),
    ]).catch((error) => console.warn('Publishing the snapshot failed', error));
  }

  const onChange = useEffectEvent(publishSnapshot);
  useEffect(() => onChange(), [serializedSnapshot, isRescueDue]);
  useAppStateChange((status) => {
    if (status === 'active') publishSnapshot();
  });
  useScheduledNotifications('streakRescue', notifications);
}
