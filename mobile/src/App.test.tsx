import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createTestServices, flushUpdates, PHONE_METRICS } from './test/renderScreen';

it('recovers from a crash through the error screen', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  const failingRead = jest.spyOn(services.storage, 'multiGet').mockRejectedValue(new Error('I/O error'));
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );

  const restartButton = await screen.findByRole('button', { name: 'Back to Home' });
  failingRead.mockRestore();
  fireEvent.press(restartButton);
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
