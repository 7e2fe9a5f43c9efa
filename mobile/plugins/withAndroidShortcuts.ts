import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} from 'expo/config-plugins';

import { SURFACE_URLS } from '../src/services/surfaces/surfaces';

/** Lets the assistant open a shortcut by its label. */
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

/** Most launchers show the first four. */
const SHORTCUTS = [
  { id: 'photo', label: 'Photograph a meal', url: SURFACE_URLS.photo },
  { id: 'water', label: 'Add water', url: SURFACE_URLS.logWater },
  { id: 'weight', label: 'Log weight', url: SURFACE_URLS.logWeight },
  { id: 'coach', label: 'Ask the coach', url: SURFACE_URLS.coach },
  { id: 'calories', label: 'Calories left', url: SURFACE_URLS.home },
];

const SHORTCUTS_XML = {
  shortcuts: {
    $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
    capability: { $: { 'android:name': CAPABILITY } },
    shortcut: SHORTCUTS.map(({ id, url }) => ({
      $: {
        'android:shortcutId': id,
        'android:shortcutShortLabel': `@string/shortcut_${id}`,
        // The icons are in modules/surfaces/android.
        'android:icon': `@drawable/shortcut_${id}`,
      },
      // The intent names no activity, because an alternate app icon disables the main one.
      intent: { $: { 'android:action': 'android.intent.action.VIEW', 'android:data': url } },
      'capability-binding': {
        $: { 'android:key': CAPABILITY },
        'parameter-binding': { $: { 'android:key': 'feature', 'android:value': `@string/shortcut_${id}` } },
      },
    })),
  },
};

const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml/shortcuts.xml',
      );
      await XML.writeXMLAsync({ path: filePath, xml: SHORTCUTS_XML });
      return modConfig;
    },
  ]);

const withShortcutLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    const items = SHORTCUTS.map(({ id, label }) => ({ $: { name: `shortcut_${id}` }, _: label }));
    AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

const withShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults), {
      'meta-data': [{ $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } }],
    });
    return manifestConfig;
  });

const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutsFile, withShortcutLabels, withShortcutsMetaData]);

export default withAndroidShortcuts;
