import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';

export const onboardingRoutes = {
  Welcome: WelcomeScreen,
  // The back swipe would leave the whole flow and lose its answers.
  Onboarding: { screen: OnboardingScreen, options: { gestureEnabled: false } },
};
