import { range, sum } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';

import { createDeviceNotifications } from './deviceNotifications';
import { GROUP_LIMITS } from './notifications';
import { exactAlarmsModule } from '../../../modules/exact-alarms/exactAlarmsModule';

const mockRequests = new Map<string, ExpoNotifications.NotificationRequest>();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  scheduleNotificationAsync: jest.fn(async (request) => mockRequests.set(request.identifier, request)),
  cancelScheduledNotificationAsync: async (identifier: string) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

jest.mock('../../../modules/exact-alarms/exactAlarmsModule', () => ({
  exactAlarmsModule: { isAllowed: jest.fn(() => false) },
}));

const NOW = new Date('2027-01-07T12:00').getTime();

function createNotification(delayMinutes: number) {
  return { id: String(delayMinutes), fireAt: NOW + delayMinutes * 60_000, title: 'Title', body: 'Body' };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  mockRequests.clear();
});

it('divides the 64 notifications of iOS among the groups', () => {
  expect(sum(Object.values(GROUP_LIMITS))).toBeLessThanOrEqual(64);
});

it('schedules the earliest future notifications that fit into the share of the group', async () => {
  await createDeviceNotifications().replaceScheduled('hints', range(5, -2, -1).map(createNotification));

  expect([...mockRequests.keys()]).toEqual(['hints/1', 'hints/2']);
});

it('cancels within one group only', async () => {
  const notifications = createDeviceNotifications();
  await notifications.replaceScheduled('reminders', [createNotification(5)]);
  await notifications.replaceScheduled('restTimer', [createNotification(5)]);

  await notifications.replaceScheduled('reminders', []);

  expect([...mockRequests.keys()]).toEqual(['restTimer/5']);
});

it('does not schedule an unchanged notification again', async () => {
  await createDeviceNotifications().replaceScheduled('reminders', [createNotification(5)]);

  await createDeviceNotifications().replaceScheduled('reminders', [createNotification(5)]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it("sets Android's alarms again at the next launch, since a forced stop drops them", async () => {
  await createDeviceNotifications().replaceScheduled('reminders', [createNotification(5)]);
  jest.advanceTimersByTime(1000);

  await createDeviceNotifications().replaceScheduled('reminders', [createNotification(5)]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it("sets Android's alarms again once exact ones are allowed", async () => {
  const notifications = createDeviceNotifications();
  await notifications.replaceScheduled('reminders', [createNotification(5)]);
  jest.mocked(exactAlarmsModule!.isAllowed).mockReturnValueOnce(true);

  await notifications.replaceScheduled('reminders', [createNotification(5)]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('does not cancel a notification in the moment that it is due', async () => {
  const notifications = createDeviceNotifications();
  await notifications.replaceScheduled('reminders', [createNotification(5)]);

  jest.advanceTimersByTime(5 * 60_000);
  await notifications.replaceScheduled('reminders', []);

  expect(mockRequests.size).toBe(1);
});

it('clears a schedule that is still being written', async () => {
  const notifications = createDeviceNotifications();

  await Promise.all([
    notifications.replaceScheduled('reminders', [5, 6].map(createNotification)),
    notifications.clearAll(),
  ]);

  expect(mockRequests.size).toBe(0);
});

it('stamps the response that started the app with the time of the launch', async () => {
  const notifications = createDeviceNotifications();
  const notification = { ...createNotification(5), hasWaterAction: true };
  await notifications.replaceScheduled('reminders', [notification]);
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue({
    actionIdentifier: 'addWater',
    notification: { date: notification.fireAt, request: mockRequests.get('reminders/5')! },
  });

  jest.advanceTimersByTime(3000);

  expect(await notifications.takeLaunchResponse()).toEqual({
    notification,
    action: 'addWater',
    respondedAt: NOW,
  });
});
