import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../hooks/app/showToast';
import { useScheduledNotifications } from '../../hooks/reminders/useScheduledNotifications';
import { useRestTimer } from '../../hooks/workouts/useRestTimer';

/** A timeout that fires later than this was suspended with the app, and its moment has passed. */
const MAX_ALERT_DELAY_MS = 2000;

/** Signals the end of a rest with a notification, and with a toast on whichever screen is open. */
export function RestTimerTask(): ReactNode {
  const { t } = useTranslation('workouts');
  const { clock, haptics } = useServices();
  const timer = useRestTimer();
  const endsAt = timer?.endsAt;
  const message = t('rest.notificationBody');

  const notifications = timer
    ? [{ id: 'restEnd', fireAt: timer.endsAt, title: t('rest.notificationTitle'), body: message }]
    : [];
  useScheduledNotifications('restTimer', timer === undefined ? undefined : notifications);

  useEffect(() => {
    if (endsAt === undefined || endsAt <= clock.getNow()) return;
    const timeout = setTimeout(() => {
      if (clock.getNow() - endsAt > MAX_ALERT_DELAY_MS) return;
      haptics.play('success');
      showToast({ message });
    }, endsAt - clock.getNow());
    return () => clearTimeout(timeout);
  }, [clock, haptics, endsAt, message]);

  return null;
}
