import { mealSlotSchema } from '@dayring/core/diary/mealSlot';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

export const NOTIFICATION_GROUPS = ['reminders', 'hints', 'restTimer', 'streakRescue'] as const;
export type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

/** iOS keeps only 64 pending notifications for an app, so each group has a fixed share of them. */
export const GROUP_LIMITS: Record<NotificationGroup, number> = {
  reminders: 58,
  hints: 2,
  restTimer: 1,
  streakRescue: 3,
};

const destinationSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['Home', 'Workouts', 'Water', 'Recipes']) }),
  z.object({
    screen: z.literal('FoodSearch'),
    slot: mealSlotSchema.optional(),
    query: z.string().optional(),
  }),
]);
export type Destination = z.infer<typeof destinationSchema>;

export const localNotificationSchema = z.object({
  /** Unique within its group. */
  id: z.string(),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  /** What a tap opens. Without it, the app opens where the user left it. */
  destination: destinationSchema.optional(),
  /** Adds the button that logs a glass of water. */
  hasWaterAction: z.boolean().optional(),
});
export type LocalNotification = z.infer<typeof localNotificationSchema>;

export interface NotificationResponse {
  notification: LocalNotification;
  action: 'open' | 'addWater';
  respondedAt: number;
}

export interface NotificationLabels {
  /** Android lists these in the app's notification settings. */
  groups: Record<NotificationGroup, string>;
  waterAction: string;
}

/** Local notifications. Calls take effect in the order in which they were made. */
export interface Notifications {
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Makes `notifications` the only pending ones of `group`, as far as `selectSchedulable` allows. */
  replaceScheduled(group: NotificationGroup, notifications: readonly LocalNotification[]): Promise<void>;
  /** Removes every pending and delivered notification. */
  clearAll(): Promise<void>;
  /** Returns, once, the response that started the app. */
  takeLaunchResponse(): Promise<NotificationResponse | null>;
  /** Calls `listener` for each response while the app runs. */
  subscribe(listener: (response: NotificationResponse) => void): () => void;
}

/** Returns the earliest `notifications` after `now` that fit into the share of `group`. */
export function selectSchedulable(
  group: NotificationGroup,
  notifications: readonly LocalNotification[],
  now: number,
): LocalNotification[] {
  return sortBy(notifications, ['fireAt'])
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, GROUP_LIMITS[group]);
}
