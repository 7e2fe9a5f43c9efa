import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { createManifestRemoval } from './createManifestRemoval';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** expo-notifications links Firebase Messaging, although the app has only local notifications. */
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
];

/** Makes Google Play download its own scanner screen at installation. The app never opens that screen. */
const SCANNER_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * ML Kit, with which expo-camera scans barcodes on Android, reports usage to Google and has no switch
 * for it. It uploads through Google's data transport, so this removes that from the merged manifest.
 */
const withoutTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(manifestConfig.modResults));

    application.service = [...(application.service ?? []), ...TRANSPORT_SERVICES.map(createManifestRemoval)];
    application.receiver = [
      ...(application.receiver ?? []),
      ...TRANSPORT_RECEIVERS.map(createManifestRemoval),
    ];
    application['meta-data'] = [
      ...(application['meta-data'] ?? []),
      createManifestRemoval(SCANNER_DOWNLOAD_KEY),
    ];
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    return manifestConfig;
  });

export default withoutTelemetry;
