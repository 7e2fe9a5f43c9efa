import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RootLayout } from './RootLayout';
import { accountRoutes, accountSettingsRoutes } from './routes/accountRoutes';
import { arenaRoutes } from './routes/arenaRoutes';
import { billingRoutes } from './routes/billingRoutes';
import { blocksRoutes } from './routes/blocksRoutes';
import { bodyDiaryRoutes } from './routes/bodyDiaryRoutes';
import { challengeRoutes } from './routes/challengeRoutes';
import { coachRoutes } from './routes/coachRoutes';
import { foodRoutes } from './routes/foodRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { labelRoutes } from './routes/labelRoutes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { progressRoutes } from './routes/progressRoutes';
import { remindersRoutes } from './routes/remindersRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { streakRoutes } from './routes/streakRoutes';
import { walletRoutes } from './routes/walletRoutes';
import { waterRoutes } from './routes/waterRoutes';
import { widgetsRoutes } from './routes/widgetsRoutes';
import { workoutsRoutes } from './routes/workoutsRoutes';
import { Tabs } from './Tabs';
import { ScreenBlurTarget } from '../components/billing/ScreenBlur';
import { useHasProfile, useNeedsOnboarding } from '../hooks/profile/useProfile';

export const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screenLayout: ({ route, children }) => <ScreenBlurTarget routeKey={route.key}>{children}</ScreenBlurTarget>,
  screenOptions: { headerShown: false },
  groups: {
    Onboarding: { if: useNeedsOnboarding, screens: onboardingRoutes },
    Diary: {
      if: useHasProfile,
      screens: {
        Tabs,
        ...accountSettingsRoutes,
        ...arenaRoutes,
        ...billingRoutes,
        ...blocksRoutes,
        ...bodyDiaryRoutes,
        ...challengeRoutes,
        ...coachRoutes,
        ...foodRoutes,
        ...healthRoutes,
        ...labelRoutes,
        ...photoRoutes,
        ...profileRoutes,
        ...progressRoutes,
        ...remindersRoutes,
        ...settingsRoutes,
        ...streakRoutes,
        ...walletRoutes,
        ...waterRoutes,
        ...widgetsRoutes,
        ...workoutsRoutes,
      },
    },
    // A user can sign in before onboarding or after it.
    Account: { screens: accountRoutes },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
