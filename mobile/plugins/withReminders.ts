import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

const withReminders: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF6B6B' }],
    // Without it, Android 12 and later may deliver a notification well after its time.
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ]);

export default withReminders;
