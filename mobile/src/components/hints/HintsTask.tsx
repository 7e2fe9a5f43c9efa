import type { ReactNode } from 'react';

import { useHintNotifications } from '../../hooks/hints/useHints';
import { useScheduledNotifications } from '../../hooks/reminders/useScheduledNotifications';

export function HintsTask(): ReactNode {
  useScheduledNotifications('hints', useHintNotifications());
  return null;
}
