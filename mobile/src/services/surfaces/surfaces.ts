import type { StartedRescue } from '@dayring/core/widgets/rescue';
import type { Palettes, Rescue, Snapshot, WidgetKind } from '@dayring/core/widgets/snapshot';

/** The names under which both platforms register the widgets. */
export const WIDGET_NAMES: Record<WidgetKind, string> = {
  calories: 'CaloriesWidget',
  weight: 'WeightWidget',
  streak: 'StreakWidget',
};

export const SURFACE_URLS = {
  home: 'dayring://home',
  progress: 'dayring://me',
  streak: 'dayring://streak',
  logWater: 'dayring://log/water',
  logWeight: 'dayring://log/weight',
  photo: 'dayring://photo',
  coach: 'dayring://coach',
};

export const THANKS_VISIBLE_MS = 5 * 60_000;

export interface InboxItem {
  id: string;
  /** An `InboxAction` that has not been validated. */
  json: string;
}

/** Holds the actions of Siri and the watch across restarts, until they are removed. */
export interface ActionInbox {
  listItems(): Promise<InboxItem[]>;
  removeItem(id: string): Promise<void>;
  /** Calls `listener` when an item has been added. */
  subscribe(listener: () => void): () => void;
}

/** The live activity on iOS, and the ongoing notification on Android. */
export interface RescueDisplay {
  /** Whether the system starts the published snapshot's rescues on time while the app is closed. */
  canStartInBackground: boolean;
  getStarted(): Promise<StartedRescue | null>;
  /** Starts nothing when the user has switched this kind of display off in the system's settings. */
  start(rescue: Rescue, palettes: Palettes): Promise<void>;
  update(rescue: Rescue, palettes: Palettes): Promise<void>;
  /** Ends the countdown, and leaves `thanks` in its place for `THANKS_VISIBLE_MS`. */
  thank(thanks: Rescue, palettes: Palettes): Promise<void>;
  dismiss(): Promise<void>;
}

/** What shows or edits the diary outside the app: widgets, the streak rescue, Siri and the watch. */
export interface Surfaces {
  platform: 'ios' | 'android';
  publishSnapshot(snapshot: Snapshot): Promise<void>;
  inbox: ActionInbox;
  rescue: RescueDisplay;
}
