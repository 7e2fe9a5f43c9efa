import { type Palettes, type Rescue, WIDGET_KINDS } from '@dayring/core/widgets/snapshot';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import {
  type ActionInbox,
  type RescueDisplay,
  type Surfaces,
  THANKS_VISIBLE_MS,
  WIDGET_NAMES,
} from './surfaces';
import { androidSurfacesModule } from '../../../modules/surfaces/androidSurfacesModule';
import { renderAndroidWidget } from '../../widgets/renderAndroidWidget';

/** Android's shortcuts open the app and ask for confirmation there, so nothing is ever queued. */
const emptyInbox: ActionInbox = {
  listItems: async () => [],
  removeItem: async () => undefined,
  subscribe: () => () => undefined,
};

function showRescue(content: Rescue, { light }: Palettes): Promise<void> {
  return androidSurfacesModule.showRescueAsync(JSON.stringify(content), light.accent);
}

const rescue: RescueDisplay = {
  canStartInBackground: true,
  async getStarted() {
    const date = await androidSurfacesModule.getRescueDateAsync();
    return date === null ? null : { date, isVisible: await androidSurfacesModule.isRescueVisibleAsync() };
  },
  start: showRescue,
  update: showRescue,
  thank: (thanks, { light }) =>
    androidSurfacesModule.showThanksAsync(JSON.stringify(thanks), light.accent, THANKS_VISIBLE_MS),
  dismiss: () => androidSurfacesModule.dismissRescueAsync(),
};

export function createDeviceSurfaces(): Surfaces {
  // Android runs this without a screen, when a widget is added or resized, and at midnight.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(
      renderAndroidWidget(widgetInfo, await androidSurfacesModule.readSnapshotAsync(), Date.now()),
    );
  });

  return {
    platform: 'android',
    inbox: emptyInbox,
    rescue,
    async publishSnapshot(snapshot) {
      const json = JSON.stringify(snapshot);
      await androidSurfacesModule.writeSnapshotAsync(json);
      for (const kind of WIDGET_KINDS) {
        await requestWidgetUpdate({
          widgetName: WIDGET_NAMES[kind],
          renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, json, Date.now()),
        });
      }
    },
  };
}
