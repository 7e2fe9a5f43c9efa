import { AboutScreen } from '../../screens/settings/AboutScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  About: AboutScreen,
};
