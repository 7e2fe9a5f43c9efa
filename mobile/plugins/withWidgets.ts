import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} from 'expo/config-plugins';

import { createManifestRemoval } from './createManifestRemoval';
import { WIDGET_NAMES } from '../src/services/surfaces/surfaces';

const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const IOS_RESOURCE_FILES = ['ru.lproj/Localizable.strings', 'PrivacyInfo.xcprivacy'];
const LIBRARY_IMAGE_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const SHARED_FAMILIES = ['systemSmall', 'accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

const WIDGETS = [
  {
    kind: 'calories',
    label: 'Calories left',
    description: 'What is left of today’s calories and macros.',
    isWide: true,
  },
  {
    kind: 'weight',
    label: 'Weight',
    description: 'Your latest weight and the way to your goal.',
    isWide: false,
  },
  {
    kind: 'streak',
    label: 'Streak',
    description: 'Your days in a row, and whether today counts.',
    isWide: false,
  },
] as const;

/** Matches the name that react-native-android-widget gives to a widget's description. */
function getStringName(kind: keyof typeof WIDGET_NAMES, field: 'label' | 'description'): string {
  return `widget_${WIDGET_NAMES[kind].toLowerCase()}_${field}`;
}

/** Also replaces the library's descriptions, which it marks as untranslatable. */
const withPickerStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    for (const widget of WIDGETS) {
      for (const field of ['label', 'description'] as const) {
        const name = getStringName(widget.kind, field);
        AndroidConfig.Strings.removeStringItem(name, stringsConfig.modResults);
        AndroidConfig.Strings.setStringItem([{ $: { name }, _: widget[field] }], stringsConfig.modResults);
      }
    }
    return stringsConfig;
  });

/** expo-widgets creates its target without resources: no translated gallery, and no privacy manifest. */
const withIosResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcodeConfig) => {
    const project = xcodeConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    const groupName = 'WidgetResources';
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
    for (const fileName of IOS_RESOURCE_FILES) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `../targets/widgets/${fileName}`,
        groupName,
        project,
        targetUuid,
        isBuildFile: true,
      });
    }
    return xcodeConfig;
  });

/** Expo's type omits the `provider` elements. */
export type ApplicationWithProviders = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: { 'android:name': string } }[];
};

/** The library's provider gives a widget's picture to any app. `WidgetImageProvider.kt` replaces it. */
const withoutLibraryImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application: ApplicationWithProviders = getMainApplicationOrThrow(
      ensureToolsAvailable(manifestConfig.modResults),
    );
    application.provider = [...(application.provider ?? []), createManifestRemoval(LIBRARY_IMAGE_PROVIDER)];
    return manifestConfig;
  });

const withWidgets: ConfigPlugin = (config) =>
  // Mods run in reverse order, so the first two see what the libraries have added.
  withPlugins(config, [
    withPickerStrings,
    withIosResources,
    withoutLibraryImageProvider,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: WIDGETS.map(({ kind, label, description, isWide }) => ({
          name: WIDGET_NAMES[kind],
          displayName: label,
          description,
          ios: { supportedFamilies: isWide ? [...SHARED_FAMILIES, 'systemMedium'] : SHARED_FAMILIES },
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: WIDGETS.map(({ kind, description, isWide }) => ({
          name: WIDGET_NAMES[kind],
          label: `@string/${getStringName(kind, 'label')}`,
          description,
          previewImage: `./assets/widgets/${kind}.png`,
          minWidth: '110dp',
          minHeight: '110dp',
          targetCellWidth: isWide ? 4 : 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal',
        })),
      },
    ],
  ]);

export default withWidgets;
