import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY, runProductionExpo } from '@dayring/dev/scripts/productionExpo';
import type { ApplicationWithProviders } from '@dayring/mobile/plugins/withWidgets';
import plist from '@expo/plist';
import { difference } from 'es-toolkit';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { searchLibraryFiles } from './nativeLibraries';

const ANDROID_MAIN = 'android/app/src/main';
const WIDGET_NAMES = ['CaloriesWidget', 'WeightWidget', 'StreakWidget'];
const USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const readText = (filePath: string) => readFileSync(path.join(MOBILE_DIRECTORY, filePath), 'utf8');
const readPlist = (filePath: string) => plist.parse(readText(filePath));
const hasFile = (filePath: string) => existsSync(path.join(MOBILE_DIRECTORY, filePath));
const listMatches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]!);

beforeAll(() => runProductionExpo(['prebuild', '--clean', '--no-install']));

describe('the iOS project', () => {
  const readProject = () => readText('ios/Dayring.xcodeproj/project.pbxproj');

  /** Lists the paths of the files in the target's build phases of one type. */
  function listBuildFiles(targetName: string, phaseType: string): string[] {
    const project = IOSConfig.XcodeUtils.getPbxproj(MOBILE_DIRECTORY);
    const { objects } = project.hash.project;
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    return target.buildPhases
      .flatMap(({ value }: { value: string }) => objects[phaseType][value]?.files ?? [])
      .map(
        ({ value }: { value: string }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
      )
      .map(IOSConfig.XcodeUtils.unquote);
  }

  it('has the app, the widget extension and the watch app', () => {
    const bundleIds = new Set(listMatches(readProject(), /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g));

    expect(bundleIds).toEqual(new Set(['app.dayring', 'app.dayring.widgets', 'app.dayring.watch']));
  });

  it('gives all three the build number, as the App Store requires', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(MOBILE_DIRECTORY);
    const getTargetVersion = (targetName: string) =>
      IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName })!.buildSettings
        .CURRENT_PROJECT_VERSION;

    expect(
      [
        readPlist('ios/Dayring/Info.plist').CFBundleVersion,
        getTargetVersion('ExpoWidgetsTarget'),
        getTargetVersion('DayringWatch'),
      ].map(Number),
    ).toEqual([7, 7, 7]);
  });

  it('embeds the widget extension and the watch app in the app', () => {
    expect(listBuildFiles('Dayring', 'PBXCopyFilesBuildPhase').sort()).toEqual([
      'DayringWatch.app',
      'ExpoWidgetsTarget.appex',
    ]);
  });

  it('compiles every App Intents file into the app', () => {
    const fileNames = readdirSync(path.join(MOBILE_DIRECTORY, 'targets/intents'));
    const expectedPaths = fileNames
      .filter((name) => name.endsWith('.swift'))
      .map((name) => `../targets/intents/${name}`);

    expect(listBuildFiles('Dayring', 'PBXSourcesBuildPhase')).toEqual(expect.arrayContaining(expectedPaths));
  });

  it.each(['Snapshot', 'InboxAction'])('shares %s.swift between the watch and the app', (name) => {
    expect(readProject()).toContain(`_shared/${name}.swift`);
  });

  it.each([
    ['Dayring', '../targets/intents/en.lproj/AppShortcuts.strings'],
    ['Dayring', '../targets/intents/ru.lproj/AppShortcuts.strings'],
    ['Dayring', '../targets/intents/ru.lproj/Localizable.strings'],
    ['ExpoWidgetsTarget', '../targets/widgets/ru.lproj/Localizable.strings'],
    ['Dayring', 'Dayring/PrivacyInfo.xcprivacy'],
    ['ExpoWidgetsTarget', '../targets/widgets/PrivacyInfo.xcprivacy'],
  ])('gives %s the resource %s', (targetName, filePath) => {
    expect(listBuildFiles(targetName, 'PBXResourcesBuildPhase')).toContain(filePath);
  });

  it.each(WIDGET_NAMES)('offers %s on the home screen and the lock screen', (name) => {
    expect(readText(`ios/ExpoWidgetsTarget/${name}.swift`)).toMatch(/\.systemSmall.*\.accessoryCircular/);
  });

  it.each(WIDGET_NAMES)('translates the gallery entry of %s', (name) => {
    const source = readText(`ios/ExpoWidgetsTarget/${name}.swift`);
    const keys = listMatches(source, /\.(?:configurationDisplayName|description)\((".*")\)/g);
    const translatedKeys = listMatches(
      readText('targets/widgets/ru.lproj/Localizable.strings'),
      /^(".*") =/gm,
    );

    expect(keys.filter((key) => translatedKeys.includes(key))).toHaveLength(2);
  });

  it('gives the app exactly the entitlements that it uses', () => {
    expect(readPlist('ios/Dayring/Dayring.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['webcredentials:dayring.example'],
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.app.dayring'],
    });
  });

  it("puts the widget extension into the app's group", () => {
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': ['group.app.dayring'],
    });
  });

  it('has a usage text only for what the app uses', () => {
    const keys = Object.keys(readPlist('ios/Dayring/Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    // expo-dev-launcher adds the local network's, and a build phase that strips it from a release.
    expect(keys.sort()).toEqual([...USAGE_KEYS, 'NSLocalNetworkUsageDescription'].sort());
  });

  it.each(USAGE_KEYS)('words %s for this app', (key) => {
    expect(readPlist('ios/Dayring/Info.plist')[key]).toMatch(/^Dayring /);
  });

  it('translates every usage text into Russian', () => {
    const strings = readText('ios/Dayring/Supporting/ru.lproj/InfoPlist.strings');

    expect(listMatches(strings, /^(\w+) = ".*[а-я]/gm).sort()).toEqual(USAGE_KEYS);
  });

  it('declares that the app tracks nobody', () => {
    expect(readPlist('ios/Dayring/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('supports live activities', () => {
    expect(readPlist('ios/Dayring/Info.plist').NSSupportsLiveActivities).toBe(true);
  });

  it('claims no background mode', () => {
    expect(readPlist('ios/Dayring/Info.plist').UIBackgroundModes ?? []).toEqual([]);
  });

  it.each(['dayring', 'com.googleusercontent.apps.release-check'])('opens %s links', (scheme) => {
    expect(readPlist('ios/Dayring/Info.plist').CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining([scheme]),
    });
  });

  it('declares the alternate icons', () => {
    expect(readProject()).toContain('ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES');
  });
});

describe('the Android project', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
    AndroidConfig.Manifest;
  const readManifest = (directory = ANDROID_MAIN) =>
    readAndroidManifestAsync(path.join(MOBILE_DIRECTORY, directory, 'AndroidManifest.xml'));

  /** Splits `elements` into the names that the manifest declares and those that it removes from libraries. */
  function listNames(elements: { $: { 'android:name': string; 'tools:node'?: string } }[] = []) {
    const selectNames = (isRemoved: boolean) =>
      elements
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].split('.').at(-1))
        .sort();
    return { declared: selectNames(false), removed: selectNames(true) };
  }

  it('declares exactly the permissions that the app uses', async () => {
    const { manifest } = await readManifest();

    expect(listNames(manifest['uses-permission']).declared).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_CALENDAR',
      'READ_STEPS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_HEIGHT',
      'WRITE_HYDRATION',
      'WRITE_WEIGHT',
    ]);
  });

  it('blocks the permissions that only unused features of libraries need', async () => {
    const { manifest } = await readManifest();

    expect(listNames(manifest['uses-permission']).removed).toEqual(
      expect.arrayContaining([
        'AD_ID',
        'BIND_GET_INSTALL_REFERRER_SERVICE',
        'READ_APP_BADGE',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_PHONE_STATE',
        'RECEIVE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  it("gets only the expected permissions from the npm packages' manifests", async () => {
    const { declared, removed } = listNames((await readManifest()).manifest['uses-permission']);
    const libraryPermissions = searchLibraryFiles(
      'android/src/main/AndroidManifest.xml',
      /<uses-permission[^>]*android:name="[\w.]+\.(\w+)"/g,
    );

    expect(difference(libraryPermissions, [...declared, ...removed])).toEqual([
      'ACCESS_NETWORK_STATE',
      // expo-screen-capture registers for screenshots at start, and would crash without it.
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  it('links no Google service beyond those that docs/privacy.md accounts for', () => {
    const artifactPattern =
      /["']com\.(?:google\.(?:android\.gms|firebase|mlkit)|android\.installreferrer):([\w-]+)/g;

    expect(searchLibraryFiles('android/build.gradle', artifactPattern)).toEqual([
      'barcode-scanning',
      'firebase-messaging',
      'installreferrer',
      'play-services-auth',
      'play-services-code-scanner',
    ]);
  });

  it('asks for storage access only up to Android 9', () => {
    expect(readText(`${ANDROID_MAIN}/AndroidManifest.xml`)).toMatch(
      /WRITE_EXTERNAL_STORAGE"[^>]*maxSdkVersion="28"/,
    );
  });

  it("keeps the diary out of the system's backup", async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$['android:allowBackup']).toBe('false');
  });

  it('removes the provider that gives widget pictures to any app', async () => {
    const { provider }: ApplicationWithProviders = getMainApplicationOrThrow(await readManifest());

    expect(listNames(provider).removed).toEqual(['RNWidgetImageProvider']);
  });

  it('has a receiver for each widget and no other', async () => {
    const { receiver } = getMainApplicationOrThrow(await readManifest());

    expect(listNames(receiver).declared).toEqual([...WIDGET_NAMES].sort());
  });

  it.each(
    WIDGET_NAMES.flatMap((name) => [
      `java/app/dayring/widget/${name}.java`,
      `res/xml/widgetprovider_${name.toLowerCase()}.xml`,
      `res/drawable/${name.toLowerCase()}_preview.png`,
    ]),
  )('has %s', (filePath) => {
    expect(hasFile(`${ANDROID_MAIN}/${filePath}`)).toBe(true);
  });

  it('gets the alarm receiver from the surfaces module, whose manifest Gradle merges in', async () => {
    const { manifest } = await readManifest('modules/surfaces/android/src/main');

    expect(listNames(manifest.application![0]!.receiver).declared).toEqual(['SnapshotAlarmReceiver']);
  });

  it("removes the transport of ML Kit's usage reports", async () => {
    const { service = [], receiver = [] } = getMainApplicationOrThrow(await readManifest());

    expect(listNames([...service, ...receiver]).removed).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  it("does not have Google Play download ML Kit's scanner screen", async () => {
    const application = getMainApplicationOrThrow(await readManifest());

    expect(listNames(application['meta-data']).removed).toEqual(['DEPENDENCIES']);
  });

  it.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_data_collection_default_enabled',
    'expo.modules.updates.ENABLED',
  ])('switches %s off', async (name) => {
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(await readManifest(), name)).toBe('false');
  });

  it.each(['"android:scheme":"dayring"', '@xml/shortcuts', 'ACTION_SHOW_PERMISSIONS_RATIONALE'])(
    'declares %s for the main activity and for each alternate icon',
    async (declaration) => {
      const manifest = await readManifest();
      const aliases = getMainApplicationOrThrow(manifest)['activity-alias']!;
      const iconAliases = aliases.filter(({ $ }) => $!['android:name']!.startsWith('.MainActivity'));

      expect(iconAliases).not.toEqual([]);
      for (const activity of [getMainActivityOrThrow(manifest), ...iconAliases]) {
        expect(JSON.stringify(activity)).toContain(declaration);
      }
    },
  );

  it("answers Health Connect's link to the privacy policy on Android 14", () => {
    expect(readText(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      'android.intent.action.VIEW_PERMISSION_USAGE',
    );
  });

  it('links the five shortcuts', () => {
    expect(
      listMatches(readText(`${ANDROID_MAIN}/res/xml/shortcuts.xml`), /android:data="dayring:\/\/(.+?)"/g),
    ).toEqual(['photo', 'log/water', 'log/weight', 'coach', 'home']);
  });

  it('has an icon for each shortcut', () => {
    const iconNames = listMatches(readText(`${ANDROID_MAIN}/res/xml/shortcuts.xml`), /@drawable\/(\w+)/g);

    expect(
      iconNames.filter((name) => hasFile(`modules/surfaces/android/src/main/res/drawable/${name}.xml`)),
    ).toHaveLength(5);
  });

  it('has every widget and shortcut string in both languages', () => {
    const listStringNames = (directory: string) =>
      listMatches(
        readText(`${ANDROID_MAIN}/res/${directory}/strings.xml`),
        /name="((?:widget|shortcut)_\w+)">/g,
      ).sort();

    expect(listStringNames('values')).toHaveLength(11);
    expect(listStringNames('values-b+ru')).toEqual(listStringNames('values'));
  });

  it.each(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=512'])('sets %s', (property) => {
    expect(readText('android/gradle.properties')).toContain(property);
  });
});
