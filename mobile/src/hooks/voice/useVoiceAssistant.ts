import type { RecordChange } from '@dayring/core/records/diaryRecord';
import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAskCoachAloud, type VoiceReply } from './useAskCoachAloud';
import { useOpenVoiceDestination } from './useOpenVoiceDestination';
import { useVoiceLocale } from './useVoiceLocale';
import { useServices } from '../../context/ServicesContext';
import { getI18n } from '../../locales/i18n';
import { undoCommand } from '../../stores/voice/diaryCommands';
import { handleTranscript } from '../../stores/voice/handleTranscript';
import { useCoachDependencies } from '../coach/useCoachDependencies';

/** After this long the user may have edited the same record, which undoing would overwrite. */
const UNDO_WINDOW_MS = 2 * MS_PER_MINUTE;
const MIN_VISIBLE_MS = 6000;
const READING_MS_PER_CHARACTER = 80;

export interface VoiceTurn {
  transcript: string;
  /** Null while the command runs. */
  reply: VoiceReply | null;
}

interface VoiceAssistant {
  turn: VoiceTurn | null;
  runTranscript: (transcript: string) => Promise<void>;
  dismissTurn: () => void;
}

/** Runs what was said, and speaks and shows one line about it. */
export function useVoiceAssistant(): VoiceAssistant {
  const { t } = useTranslation();
  const { speech, haptics } = useServices();
  const locale = useVoiceLocale();
  const dependencies = { ...useCoachDependencies(), locale };
  const { diary, clock } = dependencies;
  const askCoach = useAskCoachAloud(dependencies);
  const openDestination = useOpenVoiceDestination();
  const [turn, setTurn] = useState<VoiceTurn | null>(null);
  const lastWriteRef = useRef<{ ownerId: string; at: number; undoChanges: RecordChange[] } | null>(null);

  useEffect(() => {
    if (!turn?.reply) return;
    const timer = setTimeout(
      () => setTurn(null),
      MIN_VISIBLE_MS + turn.reply.text.length * READING_MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [turn]);

  const createFixedReply = (key: 'undone' | 'nothingToUndo' | 'failed'): VoiceReply => ({
    text: getI18n(locale).t(`voice:replies.${key}`),
  });

  async function showTurn(transcript: string, pendingReply: Promise<VoiceReply>): Promise<void> {
    setTurn({ transcript, reply: null });
    const reply = await pendingReply.catch(() => createFixedReply('failed'));
    setTurn({ transcript, reply });
    speech.speak(reply.text, locale);
  }

  async function undoLastWrite(): Promise<VoiceReply> {
    const lastWrite = lastWriteRef.current;
    if (lastWrite?.ownerId !== diary.ownerId || clock.getNow() - lastWrite.at > UNDO_WINDOW_MS)
      return createFixedReply('nothingToUndo');
    await undoCommand(diary, lastWrite.undoChanges);
    lastWriteRef.current = null;
    return createFixedReply('undone');
  }

  async function answerTranscript(transcript: string): Promise<VoiceReply> {
    const outcome = await handleTranscript(dependencies, transcript);
    if (outcome.kind === 'undo') return undoLastWrite();
    if (outcome.kind === 'forCoach') {
      lastWriteRef.current = null;
      return askCoach(transcript);
    }

    const { text, undoChanges, destination } = outcome;
    if (destination !== undefined) openDestination(destination);
    if (undoChanges === undefined) return { text };
    haptics.play('success');
    lastWriteRef.current = { ownerId: diary.ownerId, at: clock.getNow(), undoChanges };
    return { text, action: { label: t('undo'), onPress: () => showTurn(transcript, undoLastWrite()) } };
  }

  return {
    turn,
    runTranscript: (transcript) => showTurn(transcript, answerTranscript(transcript)),
    dismissTurn: () => {
      speech.stopSpeaking();
      setTurn(null);
    },
  };
}
