import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  'backends.TransportBackendDiscovery',
  'scheduling.jobscheduling.JobInfoSchedulerService',
];
const TRANSPORT_RECEIVERS = ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'];

/** expo-notifications links Firebase Messaging, although the app has only local notifications. */
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_data_collection_default_enabled',
];

function createRemoval(className: string): { $: { 'android:name': string; 'tools:node': 'remove' } } {
  return { $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' } };
}

/**
 * ML Kit, with which expo-camera scans barcodes on Android, reports usage to Google and has no switch
 * for it. It uploads through Google's data transport, so this removes that from the merged manifest.
 */
const withoutTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(manifestConfig.modResults));

    application.service = [...(application.service ?? []), ...TRANSPORT_SERVICES.map(createRemoval)];
    application.receiver = [...(application.receiver ?? []), ...TRANSPORT_RECEIVERS.map(createRemoval)];
    for (const name of FIREBASE_SWITCHES) addMetaDataItemToMainApplication(application, name, 'false');
    return manifestConfig;
  });

export default withoutTelemetry;
