import { StreakTask } from '../components/streak/StreakTask';
import { RestTimerTask } from '../components/workouts/RestTimerTask';
import { RestoreOverlay } from '../components/sync/RestoreOverlay';
import { BillingTask } from '../components/billing/BillingTask';
import { AccountTask } from '../components/account/AccountTask';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ToastHost } from '../components/ui/ToastHost';
import { useDiary } from '../context/DiaryContext';
import { useHasProfile } from '../hooks/profile/useProfile';

/** Wraps every screen with what outlives it: sheets, toasts and the features' background work. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  const { ownerId } = useDiary();
  const hasProfile = useHasProfile();
  return (
    <>
      <Portal.Host>
        {children}
        {hasProfile && <DiaryTasks key={ownerId} />}
        <BillingTask />
        <RestoreOverlay key={`restore/${ownerId}`} />
      </Portal.Host>
      <AccountTask />
      <ToastHost />
    </>
  );
}

/** Each task is a component of its own, so that its updates re-render nothing else. */
function DiaryTasks(): ReactNode {
  return (
    <>
      <RestTimerTask />
      <StreakTask />
    </>
  );
}
