import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeech } from './deviceSpeech';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-speech', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(() => true),
    addListener: (name: string, listener: (event: unknown) => void) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

function startListening(signal = new AbortController().signal) {
  return deviceSpeech.listen({ locale: 'ru', signal, onTranscript: jest.fn(), onLevel: jest.fn() });
}

function emitEvent(name: string, event: unknown = null) {
  mockListeners.get(name)!(event);
}

function emitTranscript(transcript: string) {
  emitEvent('result', { isFinal: false, results: [{ transcript }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('asks for recognition on the device', () => {
  void startListening();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'ru-RU', requiresOnDeviceRecognition: true }),
  );
});

it('resolves with the latest transcript', async () => {
  const result = startListening();
  emitTranscript('стакан');
  emitTranscript('стакан воды');
  emitEvent('end');

  expect(await result).toEqual({ status: 'recognized', transcript: 'стакан воды' });
});

it('stops two seconds after the last word', () => {
  void startListening();
  emitTranscript('стакан');

  jest.advanceTimersByTime(2000);

  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

it('drops words that a call interrupted', async () => {
  const result = startListening();
  emitTranscript('вес семьдесят');
  emitEvent('error', { error: 'interrupted' });
  emitEvent('end');

  expect(await result).toEqual({ status: 'failed' });
});

it('releases the microphone when it is cancelled', async () => {
  const controller = new AbortController();
  const result = startListening(controller.signal);

  controller.abort();

  expect(await result).toEqual({ status: 'cancelled' });
  expect(recognizer.abort).toHaveBeenCalled();
});

it('does not listen on an iPhone without recognition on the device', async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValueOnce(false);

  expect(await startListening()).toEqual({ status: 'dictationOff' });
});

it.each([
  ['languageMissing', ['en-US', 'ru-RU']],
  ['unsupported', []],
])('reports %s on an Android phone that offers %j', async (status, locales) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales: [] });

  expect(await startListening()).toEqual({ status });
});
