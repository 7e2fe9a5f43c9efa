import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withPlugins } from 'expo/config-plugins';

import { ALTERNATE_ICON_IDS } from '../src/services/appIcon/appIcon';

type Activity = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

const ICONS = ALTERNATE_ICON_IDS.map((name) => ({
  name,
  ios: `./assets/icons/${name.toLowerCase()}.png`,
  android: {
    foregroundImage: `./assets/icons/${name.toLowerCase()}-adaptive.png`,
    monochromeImage: './assets/adaptive-icon.png',
    // The foreground is opaque, but the library makes an adaptive icon only when this is set.
    backgroundColor: '#000000',
  },
}));

/** An alternate icon disables the main activity, so each alias needs its deep links and shortcuts. */
const withAliasIntentFilters: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const mainActivity: Activity = getMainActivityOrThrow(manifestConfig.modResults);
    const aliasNames = ALTERNATE_ICON_IDS.map((iconId) => `.MainActivity${iconId}`);

    for (const alias of getMainApplicationOrThrow(manifestConfig.modResults)['activity-alias'] ?? []) {
      if (!aliasNames.includes(alias.$?.['android:name'] ?? '')) continue;
      Object.assign(alias, {
        'intent-filter': mainActivity['intent-filter'],
        'meta-data': mainActivity['meta-data'] ?? [],
      });
    }
    return manifestConfig;
  });

/** Mods run in reverse order, so this plugin is listed first: it copies what the others have added. */
const withAppIcons: ConfigPlugin = (config) =>
  withPlugins(config, [withAliasIntentFilters, ['expo-alternate-app-icons', ICONS]]);

export default withAppIcons;
