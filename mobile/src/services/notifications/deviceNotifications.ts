import { attempt, Mutex } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  type LocalNotification,
  localNotificationSchema,
  NOTIFICATION_GROUPS,
  type NotificationGroup,
  type NotificationLabels,
  type NotificationResponse,
  type Notifications,
  selectSchedulable,
} from './notifications';
import { exactAlarmsModule } from '../../../modules/exact-alarms/exactAlarmsModule';

const WATER_CATEGORY_ID = 'water';
const WATER_ACTION_ID = 'addWater';

/** iOS truncates a trigger to whole seconds, and rejects one that is not in the future. */
const MIN_LEAD_MS = 1000;

export function createDeviceNotifications(): Notifications {
  const launchedAt = Date.now();
  const mutex = new Mutex();

  async function runInOrder(operation: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    await operation().finally(() => mutex.release());
  }

  // Android drops an app's alarms at a forced stop, while the library still lists their requests, and it
  // keeps an alarm inexact after exact ones were allowed. So a request is set again when this key changes.
  const getAlarmKey = (): string =>
    exactAlarmsModule ? `${launchedAt}/${exactAlarmsModule.isAllowed()}` : '';

  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    setLabels: (labels) => runInOrder(() => registerLabels(labels)),
    replaceScheduled: (group, notifications) =>
      runInOrder(() => replaceRequests(group, notifications, getAlarmKey())),
    clearAll: () =>
      runInOrder(async () => {
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        await ExpoNotifications.dismissAllNotificationsAsync();
      }),

    async takeLaunchResponse() {
      const nativeResponse = ExpoNotifications.getLastNotificationResponse();
      return nativeResponse ? consumeResponse(nativeResponse, launchedAt) : null;
    },

    subscribe(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((nativeResponse) => {
        const response = consumeResponse(nativeResponse, Date.now());
        if (response !== null) listener(response);
      });
      return () => subscription.remove();
    },
  };
}

async function getForegroundBehavior({
  request,
}: ExpoNotifications.Notification): Promise<ExpoNotifications.NotificationBehavior> {
  // The open app signals the end of a rest by itself.
  const isShown = !isInGroup(request, 'restTimer');
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

async function registerLabels({ groups, waterAction }: NotificationLabels): Promise<void> {
  // An action that does not open the app never reaches JavaScript once the app has been killed.
  await ExpoNotifications.setNotificationCategoryAsync(WATER_CATEGORY_ID, [
    { identifier: WATER_ACTION_ID, buttonTitle: waterAction, options: { opensAppToForeground: true } },
  ]);
  if (Platform.OS !== 'android') return;

  for (const group of NOTIFICATION_GROUPS) {
    const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
    await ExpoNotifications.setNotificationChannelAsync(group, {
      name: groups[group],
      importance: group === 'restTimer' ? HIGH : DEFAULT,
    });
  }
}

/** Touches only the requests that differ, so that logging a glass does not reschedule the week. */
async function replaceRequests(
  group: NotificationGroup,
  notifications: readonly LocalNotification[],
  alarmKey: string,
): Promise<void> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  const groupRequests = requests.filter((request) => isInGroup(request, group));
  const schedulable = selectSchedulable(group, notifications, Date.now());
  const expectedPayloads = schedulable.map((notification) => JSON.stringify(notification));

  for (const request of groupRequests) {
    // A request that is due is being delivered, which Android may do some minutes late.
    const isDue = (readNotification(request)?.fireAt ?? Infinity) <= Date.now();
    if (!isDue && !expectedPayloads.includes(getPayload(request))) {
      await ExpoNotifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }

  const scheduledPayloads = groupRequests
    .filter(({ content }) => content.data?.alarmKey === alarmKey)
    .map(getPayload);
  for (const notification of schedulable) {
    const isScheduled = scheduledPayloads.includes(JSON.stringify(notification));
    if (!isScheduled && notification.fireAt > Date.now() + MIN_LEAD_MS)
      await scheduleRequest(group, notification, alarmKey);
  }
}

function scheduleRequest(
  group: NotificationGroup,
  notification: LocalNotification,
  alarmKey: string,
): Promise<string> {
  const { id, fireAt, title, body, hasWaterAction } = notification;
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: `${group}/${id}`,
    content: {
      title,
      body,
      sound: true,
      data: { payload: JSON.stringify(notification), alarmKey },
      ...(hasWaterAction && { categoryIdentifier: WATER_CATEGORY_ID }),
    },
    trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: group },
  });
}

function consumeResponse(
  { notification: { request }, actionIdentifier }: ExpoNotifications.NotificationResponse,
  respondedAt: number,
): NotificationResponse | null {
  ExpoNotifications.clearLastNotificationResponse();
  // Android leaves a notification in the tray after one of its buttons was pressed.
  void ExpoNotifications.dismissNotificationAsync(request.identifier);

  const notification = readNotification(request);
  if (notification === null) return null;
  return { notification, action: actionIdentifier === WATER_ACTION_ID ? 'addWater' : 'open', respondedAt };
}

function isInGroup({ identifier }: ExpoNotifications.NotificationRequest, group: NotificationGroup): boolean {
  return identifier.startsWith(`${group}/`);
}

function getPayload({ content }: ExpoNotifications.NotificationRequest): string {
  return String(content.data?.payload);
}

/** Returns null for a request that another version of the app scheduled in a different format. */
function readNotification(request: ExpoNotifications.NotificationRequest): LocalNotification | null {
  const [, notification] = attempt(() => localNotificationSchema.parse(JSON.parse(getPayload(request))));
  return notification;
}
