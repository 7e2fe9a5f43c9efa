import { HealthSettingsScreen } from '../../screens/health/HealthSettingsScreen';
import { StepsScreen } from '../../screens/health/StepsScreen';

export const healthRoutes = {
  Steps: { screen: StepsScreen, linking: 'steps' },
  HealthSettings: HealthSettingsScreen,
};
