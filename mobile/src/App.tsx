import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashScreen } from './components/app/CrashScreen';
import { LaunchScreen } from './components/app/LaunchScreen';
import { SystemBars } from './components/app/SystemBars';
import { ServicesContext } from './context/ServicesContext';
import { SessionProviders } from './context/SessionProviders';
import { ThemeProvider } from './context/ThemeContext';
import { useOpenedSession } from './hooks/app/useOpenedSession';
import { useSystemLocale } from './hooks/settings/useActiveLocale';
import { useSystemTheme } from './hooks/settings/useActiveTheme';
import { getI18n } from './locales/i18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/services';

void SplashScreen.preventAutoHideAsync();

/** The whole app. Its entry point provides the safe area and hands in the services. */
export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const systemLocale = useSystemLocale();
  const systemTheme = useSystemTheme();
  if (!areFontsLoaded && fontError === null) return null;

  // The launch and crash screens follow the phone, since the user's settings may not be readable.
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={getI18n(systemLocale)}>
            <ThemeProvider theme={systemTheme}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppContent />
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  const session = useOpenedSession();
  return (
    <>
      {session && (
        <SessionProviders session={session}>
          <SystemBars />
          <AppNavigation />
        </SessionProviders>
      )}
      <LaunchScreen isAppReady={session !== null} />
    </>
  );
}
