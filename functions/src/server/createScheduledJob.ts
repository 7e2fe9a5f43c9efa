import type { Firestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction, type ScheduleOptions } from 'firebase-functions/scheduler';

import type { ServerDependencies } from './dependencies';

export interface JobContext {
  /** The time of the run in epoch milliseconds. */
  now: number;
  firestore: Firestore;
}

/** Returns `{ [name]: job }`. The schedule is in UTC. A failed run is retried, so `runJob` must be idempotent. */
export function createScheduledJob(
  { firestore, clock }: ServerDependencies,
  { name, ...options }: ScheduleOptions & { name: string },
  runJob: (context: JobContext) => Promise<unknown>,
): Record<string, ScheduleFunction> {
  return {
    [name]: onSchedule({ timeZone: 'Etc/UTC', retryCount: 3, timeoutSeconds: 540, ...options }, async () => {
      await runJob({ now: clock.getNow(), firestore });
    }),
  };
}
