import type {
  ListenFailure,
  ListenOptions,
  ListenResult,
  Speech,
} from '@dayring/mobile/src/services/speech/speech';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SPEAKING_LEVEL = 0.7;

interface SpeechActivity {
  isListening: boolean;
  spokenText: string | null;
  /** Ends each attempt to listen. */
  failure: ListenFailure | null;
}

export interface FakeSpeech extends Speech {
  /** Unlike a stand-in's `state`, this store does not outlive a restart. */
  activity: StoreApi<SpeechActivity>;
  /** Reports words while the user is still speaking. */
  emitInterimTranscript(transcript: string): void;
  /** Reports words, and then silence. */
  emitFinalTranscript(transcript: string): void;
}

/** Takes a typed transcript in place of the microphone, and keeps the last line in place of speaking it. */
export function createFakeSpeech(): FakeSpeech {
  const activity = createStore<SpeechActivity>(() => ({
    isListening: false,
    spokenText: null,
    failure: null,
  }));
  let session: (ListenOptions & { transcript: string; resolve: (result: ListenResult) => void }) | null =
    null;

  function finishListening(result: ListenResult): void {
    session?.resolve(result);
    session = null;
    activity.setState({ isListening: false });
  }

  function emitInterimTranscript(transcript: string): void {
    if (session === null) return;
    session.transcript = transcript;
    session.onTranscript(transcript);
    session.onLevel(SPEAKING_LEVEL);
  }

  function stopListening(): void {
    finishListening(
      session?.transcript ? { status: 'recognized', transcript: session.transcript } : { status: 'noSpeech' },
    );
  }

  return {
    activity,
    emitInterimTranscript,
    stopListening,
    emitFinalTranscript(transcript) {
      emitInterimTranscript(transcript);
      stopListening();
    },
    async listen(options) {
      const { failure } = activity.getState();
      if (failure !== null) return { status: failure };
      return new Promise((resolve) => {
        session = { ...options, transcript: '', resolve };
        options.signal.addEventListener('abort', () => finishListening({ status: 'cancelled' }));
        activity.setState({ isListening: true });
      });
    },
    async downloadLanguage() {
      activity.setState({ failure: null });
      return false;
    },
    speak: (spokenText) => activity.setState({ spokenText }),
    stopSpeaking: () => undefined,
  };
}
