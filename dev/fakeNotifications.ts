import type { Clock } from '@dayring/mobile/src/services/clock/clock';
import {
  type LocalNotification,
  type NotificationGroup,
  type NotificationResponse,
  type Notifications,
  selectSchedulable,
} from '@dayring/mobile/src/services/notifications/notifications';
import { sortBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

type FakeNotification = LocalNotification & { group: NotificationGroup };

interface FakeNotificationsState {
  /** Pending until the clock reaches `fireAt`, and delivered from then on. */
  notifications: FakeNotification[];
  launchResponse: NotificationResponse | null;
}

export interface FakeNotifications extends Notifications {
  state: StoreApi<FakeNotificationsState>;
  listPending(): FakeNotification[];
  listDelivered(): FakeNotification[];
  /** Taps a delivered notification or its button. While the app is stopped, the response awaits its launch. */
  respond(id: string, action: NotificationResponse['action']): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({ notifications: [], launchResponse: null }));
  const listeners = new Set<(response: NotificationResponse) => void>();
  const listAll = (): FakeNotification[] => state.getState().notifications;
  const isDelivered = ({ fireAt }: FakeNotification): boolean => fireAt <= clock.getNow();

  return {
    state,
    listPending: () => listAll().filter((notification) => !isDelivered(notification)),
    listDelivered: () => listAll().filter(isDelivered),
    setLabels: async () => undefined,
    clearAll: async () => state.setState({ notifications: [] }),

    async replaceScheduled(group, notifications) {
      const kept = listAll().filter(
        (notification) => notification.group !== group || isDelivered(notification),
      );
      const added = selectSchedulable(group, notifications, clock.getNow()).map((notification) => ({
        ...notification,
        group,
      }));
      state.setState({ notifications: sortBy([...kept, ...added], ['fireAt']) });
    },

    respond(id, action) {
      const notification = listAll().find((candidate) => candidate.id === id && isDelivered(candidate));
      if (notification === undefined) throw new Error(`No delivered notification has the id "${id}"`);

      const response = { notification, action, respondedAt: clock.getNow() };
      state.setState({
        notifications: listAll().filter((candidate) => candidate !== notification),
        launchResponse: listeners.size === 0 ? response : null,
      });
      listeners.forEach((listener) => listener(response));
    },

    async takeLaunchResponse() {
      const { launchResponse } = state.getState();
      state.setState({ launchResponse: null });
      return launchResponse;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
