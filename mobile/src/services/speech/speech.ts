import type { Locale } from '@dayring/core/language/locale';

export interface ListenOptions {
  locale: Locale;
  /** Ends listening at once, and drops what was heard. */
  signal: AbortSignal;
  /** Receives all that has been heard so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onLevel: (level: number) => void;
}

/** `downloadLanguage` mends "languageMissing". Only the user can mend "dictationOff", in the iOS settings. */
export type ListenFailure = 'noSpeech' | 'languageMissing' | 'dictationOff' | 'unsupported' | 'failed';

export type ListenResult =
  { status: 'recognized'; transcript: string } | { status: 'cancelled' } | { status: ListenFailure };

/** Speech recognition on the device, and speech synthesis. */
export interface Speech {
  /** Listens until silence, `stopListening` or `options.signal`. It needs the microphone permission. */
  listen(options: ListenOptions): Promise<ListenResult>;
  /** Makes `listen` resolve with what has been heard. */
  stopListening(): void;
  /** Resolves to whether the language is ready, and not only scheduled for download. */
  downloadLanguage(locale: Locale): Promise<boolean>;
  speak(text: string, locale: Locale): void;
  stopSpeaking(): void;
}
