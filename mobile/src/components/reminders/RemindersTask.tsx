import type { ReactNode } from 'react';

import { useNotificationResponses } from '../../hooks/reminders/useNotificationResponses';
import { useReminderNotifications } from '../../hooks/reminders/useReminders';
import { useScheduledNotifications } from '../../hooks/reminders/useScheduledNotifications';

export function RemindersTask(): ReactNode {
  useScheduledNotifications('reminders', useReminderNotifications());
  useNotificationResponses();
  return null;
}
