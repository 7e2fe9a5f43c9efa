import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { deviceSpeech } from './deviceSpeech';
import { speechSupportModule } from '../../../modules/speech-support/speechSupportModule';

const mockListeners = new Set<{ name: string; listener: (event: unknown) => void }>();

jest.mock('../../../modules/speech-support/speechSupportModule', () => ({
  speechSupportModule: { canRecognizeOnDevice: jest.fn() },
}));
jest.mock('expo-speech', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    addListener: (name: string, listener: (event: unknown) => void) => {
      const subscription = { name, listener };
      mockListeners.add(subscription);
      return { remove: () => mockListeners.delete(subscription) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

function startListening(signal = new AbortController().signal) {
  return deviceSpeech.listen({ locale: 'ru', signal, onTranscript: jest.fn(), onLevel: jest.fn() });
}

function emitEvent(name: string, event: unknown = null) {
  for (const subscription of mockListeners) {
    if (subscription.name === name) subscription.listener(event);
  }
}

function emitTranscript(transcript: string) {
  emitEvent('result', { isFinal: false, results: [{ transcript }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(speechSupportModule!.canRecognizeOnDevice).mockReturnValue(true);
  mockListeners.clear();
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

it("ends an iPhone's audio session, also after a cancellation", () => {
  const controller = new AbortController();
  void startListening(controller.signal);

  controller.abort();
  emitEvent('end');

  expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});

it('does not listen on an iPhone that recognizes only another language on the device', async () => {
  jest.mocked(speechSupportModule!.canRecognizeOnDevice).mockImplementation((tag) => tag === 'en-US');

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
