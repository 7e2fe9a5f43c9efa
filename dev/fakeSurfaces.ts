import { getLocalDate, getMinuteOfDay } from '@dayring/core/time/localDate';
import type { StartedRescue } from '@dayring/core/widgets/rescue';
import { type Rescue, type Snapshot, snapshotSchema } from '@dayring/core/widgets/snapshot';
import type { Clock } from '@dayring/mobile/src/services/clock/clock';
import type { InboxItem, Surfaces } from '@dayring/mobile/src/services/surfaces/surfaces';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SurfacesState {
  snapshot: Snapshot | null;
  items: InboxItem[];
  started: StartedRescue | null;
  /** The countdown or the thank-you that the lock screen shows. */
  banner: Rescue | null;
  areActivitiesAllowed: boolean;
}

export interface FakeSurfaces extends Surfaces {
  state: StoreApi<SurfacesState>;
  /** Makes an action now, as Siri or the watch would. `fields` are not validated. */
  sendAction(fields: Record<string, unknown>): InboxItem;
  deliverItem(item: InboxItem): void;
  swipeRescueAway(): void;
}

export function createFakeSurfaces(clock: Clock, platform: Surfaces['platform'] = 'ios'): FakeSurfaces {
  const state = createStore<SurfacesState>(() => ({
    snapshot: null,
    items: [],
    started: null,
    banner: null,
    areActivitiesAllowed: true,
  }));
  const listeners = new Set<() => void>();
  const listOtherItems = (id: string): InboxItem[] => state.getState().items.filter((item) => item.id !== id);

  function deliverItem(item: InboxItem): void {
    state.setState({ items: [...listOtherItems(item.id), item] });
    listeners.forEach((listener) => listener());
  }

  return {
    state,
    platform,
    deliverItem,
    sendAction(fields) {
      const id = crypto.randomUUID();
      const createdAt = clock.getNow();
      const ownerId = state.getState().snapshot?.ownerId;
      const time = { createdAt, date: getLocalDate(createdAt), minuteOfDay: getMinuteOfDay(createdAt) };
      const item = { id, json: JSON.stringify({ id, ownerId, ...time, ...fields }) };
      deliverItem(item);
      return item;
    },
    swipeRescueAway: () =>
      state.setState(({ started }) => ({
        banner: null,
        started: started && { ...started, isVisible: false },
      })),
    publishSnapshot: async (snapshot) => state.setState({ snapshot: snapshotSchema.parse(snapshot) }),
    inbox: {
      listItems: async () => state.getState().items,
      removeItem: async (id) => state.setState({ items: listOtherItems(id) }),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    rescue: {
      canStartInBackground: platform === 'android',
      getStarted: async () => state.getState().started,
      async start(banner) {
        if (!state.getState().areActivitiesAllowed) return;
        state.setState({ banner, started: { date: banner.date, isVisible: true } });
      },
      update: async (banner) => state.setState({ banner }),
      thank: async (banner) => state.setState({ banner, started: null }),
      dismiss: async () => state.setState({ banner: null, started: null }),
    },
  };
}
