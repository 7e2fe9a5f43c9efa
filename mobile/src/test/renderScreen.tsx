import { openNodeCatalog } from '@dayring/catalog/openNodeCatalog';
import { type Profile, putProfileFields } from '@dayring/core/profile/profile';
import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { createFakeApi, type FakeApi } from '@dayring/dev/fakeApi';
import { createFakeAuth, FAKE_USER, type FakeAuth } from '@dayring/dev/fakeAuth';
import { createStoppedClock } from '@dayring/dev/fakeClock';
import { createFakeServices, type FakeServices } from '@dayring/dev/fakeServices';
import { createFakeStorage, type FakeStorage } from '@dayring/dev/fakeStorage';
import { createSampleProfile } from '@dayring/dev/sampleData/sampleProfile';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui/ToastHost';
import { ServicesContext } from '../context/ServicesContext';
import { SessionProviders } from '../context/SessionProviders';
import { openDiarySession } from '../stores/diary/diarySession';

/** A Thursday. The test clock stands at 09:41 on it. */
export const TODAY = '2027-01-07';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();
const catalog = openNodeCatalog(require.resolve('@dayring/catalog/output/catalog.db'));

export function createTestServices(): FakeServices & { storage: FakeStorage; api: FakeApi; auth: FakeAuth } {
  const storage = createFakeStorage();
  return {
    ...createFakeServices({ catalog, storage, clock: createStoppedClock(`${TODAY}T09:41`) }),
    api: createFakeApi(),
    auth: createFakeAuth(),
    storage,
  };
}

interface RenderOptions {
  /** Pass services to set up their stand-ins before the first render. */
  services?: ReturnType<typeof createTestServices>;
  /** Overrides fields of the sample profile. Null leaves the diary before onboarding. */
  profile?: Partial<Profile> | null;
  /** Written to the diary before the first render. */
  changes?: RecordChange[];
  /** Opens the diary of `FAKE_USER` instead of the guest's. */
  isSignedIn?: boolean;
}

/** Lets storage reads, queries and animations finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(400));
}

/** Renders `element` as the only screen. `onNavigate` receives each action that would leave it. */
export async function renderScreen(element: ReactNode, options: RenderOptions = {}) {
  jest.useFakeTimers();
  const { services = createTestServices(), profile = {}, changes = [] } = options;
  const session = await openDiarySession(services);
  if (options.isSignedIn) {
    services.auth.setUser(FAKE_USER);
    await session.activateDiary(await session.openDiary(FAKE_USER.uid));
  }
  const { diary } = session.state.getState();
  const profileChanges =
    profile === null ? [] : putProfileFields({ ...createSampleProfile(TODAY), ...profile });
  await diary.write([...profileChanges, ...changes]);

  const onNavigate = jest.fn();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <ServicesContext value={services}>
          <ErrorBoundary fallback={null}>
            <SessionProviders session={session}>
              <NavigationContainer
                onUnhandledAction={({ type, payload }) => onNavigate({ type, ...payload })}
              >
                <Portal.Host>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
                  </Stack.Navigator>
                </Portal.Host>
                <ToastHost />
              </NavigationContainer>
            </SessionProviders>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await flushUpdates();

  return {
    services,
    session,
    diary,
    onNavigate,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };
}
