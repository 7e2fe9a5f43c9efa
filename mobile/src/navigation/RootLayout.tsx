import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { AccountTask } from '../components/account/AccountTask';
import { ArenaTask } from '../components/arena/ArenaTask';
import { BillingTask } from '../components/billing/BillingTask';
import { ChallengeTask } from '../components/challenge/ChallengeTask';
import { DayTargetsTask } from '../components/diary/DayTargetsTask';
import { HealthTask } from '../components/health/HealthTask';
import { HintsTask } from '../components/hints/HintsTask';
import { NotificationsTask } from '../components/reminders/NotificationsTask';
import { RemindersTask } from '../components/reminders/RemindersTask';
import { StreakTask } from '../components/streak/StreakTask';
import { RestoreOverlay } from '../components/sync/RestoreOverlay';
import { ToastHost } from '../components/ui/ToastHost';
import { SurfacesTask } from '../components/widgets/SurfacesTask';
import { RestTimerTask } from '../components/workouts/RestTimerTask';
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
      <NotificationsTask />
      <SurfacesTask />
      <ToastHost />
    </>
  );
}

/** Each task is a component of its own, so that its updates re-render nothing else. */
function DiaryTasks(): ReactNode {
  return (
    <>
      <DayTargetsTask />
      <RestTimerTask />
      <HealthTask />
      <RemindersTask />
      <HintsTask />
      <StreakTask />
      <ChallengeTask />
      <ArenaTask />
    </>
  );
}
