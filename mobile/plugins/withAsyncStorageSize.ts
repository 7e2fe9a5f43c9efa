import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const DATABASE_SIZE_MB = 512;

/** Raises AsyncStorage's 6 MB limit on Android, which a diary would reach in about two years. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;
