import type { Locale } from '@dayring/core/language/locale';
import { attempt, clamp } from 'es-toolkit';
import * as Synthesizer from 'expo-speech';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognizer,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { ListenFailure, ListenOptions, ListenResult, Speech } from './speech';
import { speechSupportModule } from '../../../modules/speech-support/speechSupportModule';

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-US', ru: 'ru-RU' };

// The recognizers' own end-of-speech detection differs by platform and version.
const FIRST_WORD_TIMEOUT_MS = 8000;
const SILENCE_TIMEOUT_MS = 2000;
/** `volumechange` reports -2 to 10, and anything below 0 is inaudible. */
const MAX_VOLUME = 10;

function translateError(code: ExpoSpeechRecognitionErrorCode): ListenFailure {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'language-not-supported':
      return Platform.OS === 'android' ? 'languageMissing' : 'unsupported';
    // On iOS these mean that Dictation is off or lacks the language. "not-allowed" is the refusal of
    // Apple's server, whose permission the app never requests.
    case 'service-not-allowed':
    case 'not-allowed':
      return Platform.OS === 'ios' ? 'dictationOff' : 'unsupported';
    default:
      return 'failed';
  }
}

function recognizeSpeech(
  languageTag: string,
  { signal, onTranscript, onLevel }: ListenOptions,
): Promise<ListenResult> {
  if (signal.aborted) return Promise.resolve({ status: 'cancelled' });

  return new Promise((resolve) => {
    let transcript = '';
    let failure: ListenFailure = 'noSpeech';
    let silenceTimer = setTimeout(() => Recognizer.stop(), FIRST_WORD_TIMEOUT_MS);

    const subscriptions = [
      Recognizer.addListener('result', ({ results }) => {
        const newTranscript = results[0]?.transcript.trim() ?? '';
        if (newTranscript === '' || newTranscript === transcript) return;
        transcript = newTranscript;
        onTranscript(transcript);
        clearTimeout(silenceTimer);
        silenceTimer = setTimeout(() => Recognizer.stop(), SILENCE_TIMEOUT_MS);
      }),
      Recognizer.addListener('volumechange', ({ value }) => onLevel(clamp(value / MAX_VOLUME, 0, 1))),
      Recognizer.addListener('error', ({ error }) => {
        failure = translateError(error);
      }),
      // "end" is always the last event. Words that an error cut off are not run as a command.
      Recognizer.addListener('end', () =>
        finishListening(
          transcript !== '' && failure === 'noSpeech'
            ? { status: 'recognized', transcript }
            : { status: failure },
        ),
      ),
    ];

    function finishListening(result: ListenResult): void {
      clearTimeout(silenceTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', cancelListening);
      resolve(result);
    }

    function cancelListening(): void {
      finishListening({ status: 'cancelled' });
      Recognizer.abort();
    }

    signal.addEventListener('abort', cancelListening);
    Recognizer.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      maxAlternatives: 1,
      volumeChangeEventOptions: { enabled: true },
      // The library's default session stops the user's music, and its "measurement" mode makes the reply quiet.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'mixWithOthers'],
        mode: 'default',
      },
    });
  });
}

/** Android lists no languages where it cannot recognize on the device, as before Android 13. */
async function listenOnAndroid(options: ListenOptions): Promise<ListenResult> {
  const { locales, installedLocales } = await Recognizer.getSupportedLocales({});
  const isAskedLanguage = (languageTag: string): boolean => languageTag.startsWith(options.locale);
  const installedTag = installedLocales.find(isAskedLanguage);
  if (installedTag !== undefined) return recognizeSpeech(installedTag, options);
  return { status: locales.some(isAskedLanguage) ? 'languageMissing' : 'unsupported' };
}

async function listenOnIos(options: ListenOptions): Promise<ListenResult> {
  const languageTag = LANGUAGE_TAGS[options.locale];
  // For any other language, the library drops `requiresOnDeviceRecognition` and sends the audio to Apple.
  if (!speechSupportModule?.canRecognizeOnDevice(languageTag)) return { status: 'dictationOff' };

  // The library leaves its recording session active, which keeps Bluetooth headphones at call quality.
  const subscription = Recognizer.addListener('end', () => {
    subscription.remove();
    // This fails while another sound is playing, and the next recognition then tries again.
    attempt(() => Recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }));
  });
  return recognizeSpeech(languageTag, options);
}

export const deviceSpeech: Speech = {
  listen: (options) => (Platform.OS === 'android' ? listenOnAndroid(options) : listenOnIos(options)),
  stopListening: () => Recognizer.stop(),
  async downloadLanguage(locale) {
    const { status } = await Recognizer.androidTriggerOfflineModelDownload({ locale: LANGUAGE_TAGS[locale] });
    return status === 'download_success';
  },
  speak: (text, locale) =>
    Synthesizer.speak(text, { language: LANGUAGE_TAGS[locale], useApplicationAudioSession: false }),
  stopSpeaking: () => void Synthesizer.stop(),
};
