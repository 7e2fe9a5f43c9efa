import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_STEPS',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.WRITE_WEIGHT',
  'android.permission.health.WRITE_HEIGHT',
  'android.permission.health.WRITE_HYDRATION',
];

/** Sets up HealthKit and Health Connect for exactly the data types that the app uses. */
const withHealth: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Dayring shows your steps and adds your active energy to the day’s calories.',
        NSHealthUpdateUsageDescription: 'Dayring saves the weight, height and water that you log.',
      },
    ],
    'react-native-health-connect',
    [AndroidConfig.Permissions.withPermissions, HEALTH_CONNECT_PERMISSIONS],
  ]);

export default withHealth;
