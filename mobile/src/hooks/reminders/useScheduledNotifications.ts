import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import type { LocalNotification, NotificationGroup } from '../../services/notifications/notifications';
import { showErrorToast } from '../app/showToast';
import { usePermission } from '../app/usePermission';

/**
 * Keeps the pending notifications of `group` equal to `notifications`, or empty without the
 * permission. Pass undefined while their data loads, which leaves the schedule as it is.
 */
export function useScheduledNotifications(
  group: NotificationGroup,
  notifications: readonly LocalNotification[] | undefined,
): void {
  const { t } = useTranslation('reminders');
  const services = useServices();
  const { status } = usePermission('notifications');
  const { status: exactAlarmStatus } = usePermission('exactAlarms');
  const serializedNotifications = JSON.stringify(notifications);

  const replaceSchedule = useEffectEvent(() => {
    if (notifications === undefined || status === undefined) return;
    services.notifications
      .replaceScheduled(group, status === 'granted' ? notifications : [])
      .catch(() => showErrorToast(t('scheduleFailed')));
  });
  useEffect(() => replaceSchedule(), [group, serializedNotifications, status, exactAlarmStatus]);
}
