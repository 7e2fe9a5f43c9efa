import { selectLocale } from '@dayring/core/language/locale';
import { selectCards, type Snapshot, snapshotSchema, WIDGET_KINDS } from '@dayring/core/widgets/snapshot';
import { getLocales } from 'expo-localization';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { renderAndroidCard } from './androidCardLayout';
import { getFormatter } from '../locales/formatter';
import { WIDGET_NAMES } from '../services/surfaces/surfaces';
import { createSnapshot } from '../stores/widgets/createSnapshot';

/** Draws the first-use state when `snapshotJson` is null or was written by another version of the app. */
export function renderAndroidWidget(
  widgetInfo: WidgetInfo,
  snapshotJson: string | null,
  now: number,
): WidgetRepresentation {
  const kind = WIDGET_KINDS.find((candidate) => WIDGET_NAMES[candidate] === widgetInfo.widgetName);
  if (kind === undefined) throw new Error(`widgetName "${widgetInfo.widgetName}" is not in WIDGET_NAMES`);

  const snapshot =
    snapshotSchema.safeParse(JSON.parse(snapshotJson ?? 'null')).data ?? createFirstUseSnapshot();
  return renderAndroidCard(selectCards(snapshot, now)[kind], snapshot.palettes, widgetInfo);
}

function createFirstUseSnapshot(): Snapshot {
  const locale = selectLocale(getLocales().map(({ languageCode }) => languageCode));
  return createSnapshot({ formatter: getFormatter(locale, 'metric'), themeId: 'system' }, null);
}
