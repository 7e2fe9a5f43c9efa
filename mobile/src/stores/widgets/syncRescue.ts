import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { planRescueSteps } from '@dayring/core/widgets/rescue';
import { type Rescue, selectDay, type Snapshot } from '@dayring/core/widgets/snapshot';
import { Mutex } from 'es-toolkit';

import type { LocalNotification } from '../../services/notifications/notifications';
import type { RescueDisplay } from '../../services/surfaces/surfaces';

/** Gives an open app the time to start the live activity and cancel the notification. */
const NOTIFICATION_DELAY_MS = 2 * MS_PER_MINUTE;

const syncMutex = new Mutex();

/**
 * Starts, updates or ends the rescue as `snapshot` requires. Returns the notifications to schedule for
 * the rescues that `display` may not be able to start: iOS starts a live activity only in the foreground.
 */
export async function syncRescue(
  display: RescueDisplay,
  snapshot: Snapshot,
  { now, isForeground }: { now: number; isForeground: boolean },
): Promise<LocalNotification[]> {
  await syncMutex.acquire();
  try {
    const steps = planRescueSteps({
      today: selectDay(snapshot, now),
      now,
      started: await display.getStarted(),
      canStart: isForeground || display.canStartInBackground,
    });
    for (const step of steps) {
      if (step.kind === 'dismiss') await display.dismiss();
      else await display[step.kind](step.content, snapshot.palettes);
    }
    if (display.canStartInBackground) return [];

    const started = await display.getStarted();
    return snapshot.days.flatMap(({ rescue }) =>
      rescue && rescue.date !== started?.date ? [createNotification(rescue)] : [],
    );
  } finally {
    syncMutex.release();
  }
}

function createNotification({ date, startsAt, title, body }: Rescue): LocalNotification {
  return { id: date, fireAt: startsAt + NOTIFICATION_DELAY_MS, title, body, destination: { screen: 'Home' } };
}
