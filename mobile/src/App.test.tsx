import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createTestServices, flushUpdates, PHONE_METRICS } from './test/renderScreen';

it('recovers from a crash through the error screen', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Back to Home' }));
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
