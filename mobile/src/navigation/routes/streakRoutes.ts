import { StreakScreen } from '../../screens/streak/StreakScreen';

export const streakRoutes = {
  Streak: { screen: StreakScreen, linking: 'streak' },
};
