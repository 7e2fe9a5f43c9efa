import { voiceOnSetting } from '@dayring/core/voice/voiceSettings';
import { useIsFocused } from '@react-navigation/native';
import { attemptAsync } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useVoiceLocale } from './useVoiceLocale';
import { useServices } from '../../context/ServicesContext';
import type { ListenFailure, ListenResult } from '../../services/speech/speech';
import { useAppStateChange } from '../app/useAppStateChange';
import { usePermission } from '../app/usePermission';
import { useSettingValue } from '../settings/useSetting';

export type SpeechProblem = ListenFailure | 'permissionDenied' | 'languageDownloading' | 'downloadFailed';

type SpeechState =
  | { status: 'idle' }
  | { status: 'listening'; transcript: string }
  | { status: 'problem'; problem: SpeechProblem };

export interface SpeechInput {
  /** False when voice is off or the permission is denied, which hides the microphone. */
  isOffered: boolean;
  state: SpeechState;
  /** The input level, from 0 to 1. */
  level: SharedValue<number>;
  toggleListening: () => void;
  /** Stops listening without a transcript, and hides a problem. */
  cancelListening: () => void;
  downloadLanguage: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

/** Listens after a tap, and only while its screen is in front. */
export function useSpeechInput(onTranscript: (transcript: string) => unknown): SpeechInput {
  const { speech } = useServices();
  const locale = useVoiceLocale();
  const isVoiceOn = useSettingValue(voiceOnSetting);
  const permission = usePermission('microphone');
  const isFocused = useIsFocused();
  const level = useSharedValue(0);
  const [state, setState] = useState<SpeechState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useAppStateChange((status) => {
    if (status === 'background') controllerRef.current?.abort();
  });
  useEffect(() => () => controllerRef.current?.abort(), [isFocused]);

  function showProblem(problem: SpeechProblem): void {
    setState({ status: 'problem', problem });
  }

  async function startListening(): Promise<void> {
    speech.stopSpeaking();
    if (permission.status !== 'granted' && (await permission.requestPermission()) !== 'granted')
      return showProblem('permissionDenied');

    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setState({ status: 'listening', transcript: '' });
    const result = await speech
      .listen({
        locale,
        signal: controllerRef.current.signal,
        onTranscript: (transcript) => setState({ status: 'listening', transcript }),
        onLevel: (newLevel) => level.set(newLevel),
      })
      .catch((): ListenResult => ({ status: 'failed' }));

    level.set(0);
    setState({ status: 'idle' });
    if (result.status === 'recognized') onTranscript(result.transcript);
    else if (result.status !== 'cancelled') showProblem(result.status);
  }

  function cancelListening(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  function toggleListening(): void {
    if (state.status !== 'listening') void startListening();
    else if (state.transcript === '') cancelListening();
    else speech.stopListening();
  }

  async function downloadLanguage(): Promise<void> {
    showProblem('languageDownloading');
    const [error, isReady] = await attemptAsync(() => speech.downloadLanguage(locale));
    if (error === null && !isReady) return;
    // A download takes long enough for the user to have moved on.
    const nextState: SpeechState = isReady
      ? { status: 'idle' }
      : { status: 'problem', problem: 'downloadFailed' };
    setState((currentState) => (currentState.status === 'problem' ? nextState : currentState));
  }

  return {
    isOffered: isVoiceOn && permission.status !== 'denied',
    state,
    level,
    toggleListening,
    cancelListening,
    downloadLanguage,
    openSystemSettings: permission.openSystemSettings,
  };
}
