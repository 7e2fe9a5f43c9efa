// Lets this file import the TypeScript files beside it.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PRIVACY_MANIFEST } from './config/privacyManifest';

const APP_ID = 'app.dayring';
/** The stores need a higher number for each upload. */
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);
const MICROPHONE_PERMISSION =
  'Dayring listens only after you tap the microphone, to log or answer what you say.';
const LIGHT_BACKGROUND = '#F9F7F5';

const config: ExpoConfig = {
  name: 'Dayring',
  slug: 'dayring',
  description: 'Calorie Counter Coach',
  version: '1.0.0',
  scheme: 'dayring',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ru: './config/nativeStrings.ru.json' },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The diary leaves the phone only through the app's own backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    './plugins/withAppIcons.ts',
    './plugins/withoutUnusedPermissions.ts',
    './plugins/withoutTelemetry.ts',
    './plugins/withAndroidShortcuts.ts',
    './plugins/withAppIntents.ts',
    './plugins/withAsyncStorageSize.ts',
    './plugins/withHealth.ts',
    './plugins/withReminders.ts',
    './plugins/withSignIn.ts',
    './plugins/withWidgets.ts',
    '@bacons/apple-targets',
    'expo-font',
    'expo-sqlite',
    ['expo-audio', { enableBackgroundPlayback: false, microphonePermission: MICROPHONE_PERMISSION }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission: 'Dayring turns your speech into text on this phone.',
      },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Dayring shows your events beside your meals and workouts. They never leave this phone.',
        remindersPermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Dayring uses Face ID to unlock your body diary.' }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Dayring opens only the photo that you choose: a meal, a label or a progress photo.',
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Dayring uses the camera for barcodes, photos of meals, labels and your progress, and to count reps.',
      },
    ],
  ],
};

export default config;
