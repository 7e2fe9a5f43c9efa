import { listTimeline, WIDGET_KINDS } from '@dayring/core/widgets/snapshot';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { after, createLiveActivity, createWidget } from 'expo-widgets';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { z } from 'zod';

import {
  type ActionInbox,
  type RescueDisplay,
  type Surfaces,
  THANKS_VISIBLE_MS,
  WIDGET_NAMES,
} from './surfaces';
import { iosSurfacesModule } from '../../../modules/surfaces/iosSurfacesModule';
import { renderIosCard } from '../../widgets/iosCardLayout';
import { renderIosRescue } from '../../widgets/iosRescueLayout';

const RESCUE_DATE_KEY = 'surfaces/rescueDate';

// The library takes a message's `id` for the id of its reply handler, so this one has another name.
const watchMessageSchema = z.object({ itemId: z.guid(), json: z.string() });

const inbox: ActionInbox = {
  listItems: () => iosSurfacesModule.listItemsAsync(),
  removeItem: (id) => iosSurfacesModule.removeItemAsync(id),
  subscribe(listener) {
    const subscription = iosSurfacesModule.addListener('onItemAdded', listener);
    return () => subscription.remove();
  },
};

export function createDeviceSurfaces(): Surfaces {
  const widgets = WIDGET_KINDS.map((kind) => ({
    kind,
    widget: createWidget(WIDGET_NAMES[kind], renderIosCard),
  }));
  const sendToWatch = connectWatch();

  return {
    platform: 'ios',
    inbox,
    rescue: createRescueDisplay(),
    async publishSnapshot(snapshot) {
      const timeline = listTimeline(snapshot, Date.now());
      for (const { kind, widget } of widgets) {
        widget.updateTimeline(
          timeline.map(({ startsAt, cards }) => ({
            date: new Date(startsAt),
            props: { card: cards[kind], palettes: snapshot.palettes },
          })),
        );
      }
      const json = JSON.stringify(snapshot);
      sendToWatch(json);
      await iosSurfacesModule.writeSnapshotAsync(json);
    },
  };
}

/** Puts the watch's actions into the inbox, and returns a function that sends it a snapshot. */
function connectWatch(): (snapshotJson: string) => void {
  let latestJson: string | null = null;

  function sendSnapshot(): void {
    // Without `sentAt`, iOS would not deliver a context that equals the previous one.
    if (latestJson !== null) updateApplicationContext({ snapshot: latestJson, sentAt: Date.now() });
  }

  function receiveMessage(payload: unknown): void {
    const message = watchMessageSchema.safeParse(payload).data;
    if (message === undefined) return sendSnapshot();
    iosSurfacesModule
      .addItemAsync(message.itemId, message.json)
      .catch((error) =>
        console.warn(`Storing item "${message.itemId}" failed; the watch will resend it`, error),
      );
  }

  // The library hands the events from before JavaScript started to its first listener.
  watchEvents.addListener('message', receiveMessage);
  watchEvents.addListener('user-info', (payloads) => payloads.forEach(receiveMessage));
  watchEvents.addListener('installed', sendSnapshot);

  return (snapshotJson) => {
    latestJson = snapshotJson;
    sendSnapshot();
  };
}

function createRescueDisplay(): RescueDisplay {
  const factory = createLiveActivity('StreakRescue', renderIosRescue);

  return {
    canStartInBackground: false,
    async getStarted() {
      const date = await AsyncStorage.getItem(RESCUE_DATE_KEY);
      return date === null ? null : { date, isVisible: factory.getInstances().length > 0 };
    },
    async start(rescue, palettes) {
      try {
        factory.start({ rescue, palettes, isThanks: false }, rescue.url, new Date(rescue.endsAt));
      } catch (error) {
        // The library has no way to ask whether the user has switched live activities off.
        console.warn(`Starting the live activity for ${rescue.date} failed`, error);
        return;
      }
      await AsyncStorage.setItem(RESCUE_DATE_KEY, rescue.date);
    },
    async update(rescue, palettes) {
      for (const activity of factory.getInstances()) {
        await activity.update({ rescue, palettes, isThanks: false }, new Date(rescue.endsAt));
      }
    },
    async thank(thanks, palettes) {
      const dismissalPolicy = after(new Date(Date.now() + THANKS_VISIBLE_MS));
      for (const activity of factory.getInstances()) {
        await activity.end(dismissalPolicy, { rescue: thanks, palettes, isThanks: true });
      }
      await AsyncStorage.removeItem(RESCUE_DATE_KEY);
    },
    async dismiss() {
      for (const activity of factory.getInstances()) await activity.end('immediate');
      await AsyncStorage.removeItem(RESCUE_DATE_KEY);
    },
  };
}
