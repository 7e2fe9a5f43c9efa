import { hasErrorCode } from '@dayring/core/api/apiError';
import type { Exchange, UserMessage } from '@dayring/core/coach/chatMessage';
import { useMutation, type UseMutationResult, useMutationState } from '@tanstack/react-query';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useCoachDependencies } from './useCoachDependencies';
import type { CoachDependencies } from '../../stores/coach/coachDependencies';
import { answerExchange, type CoachAnswer, storeQuestion } from '../../stores/coach/sendMessage';
import { undoCommand } from '../../stores/voice/diaryCommands';
import { showToast } from '../app/showToast';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useReportWrite } from '../diary/useSave';

const ANSWER_MUTATION_KEY = ['coach', 'answer'];
const EXPLAINED_ERROR_CODES = ['needsConnection', 'proRequired', 'unauthenticated', 'rateLimited'] as const;

export type SendFailure = (typeof EXPLAINED_ERROR_CODES)[number] | 'other';
/** The state of a message that has no reply. */
export type SendStatus = 'sending' | SendFailure;

export function classifySendFailure(error: unknown): SendFailure {
  return EXPLAINED_ERROR_CODES.find((code) => hasErrorCode(error, code)) ?? 'other';
}

export function useAnswerMutation(
  dependencies: CoachDependencies,
): UseMutationResult<CoachAnswer, Error, Exchange> {
  return useMutation({
    mutationKey: ANSWER_MUTATION_KEY,
    mutationFn: (exchange: Exchange) => answerExchange(dependencies, exchange),
  });
}

/** Returns the latest attempt's status by message id, whether the chat or the microphone made it. */
export function useSendStatuses(): Map<string, SendStatus> {
  const attempts = useMutationState({
    filters: { mutationKey: ANSWER_MUTATION_KEY },
    select: ({ state }): [string, SendStatus] => [
      (state.variables as Exchange | undefined)?.id ?? '',
      state.status === 'pending' ? 'sending' : classifySendFailure(state.error),
    ],
  });
  return new Map(attempts);
}

interface MessageActions {
  /** Resolves, before the reply, to whether the message was stored. */
  sendMessage: (text: string, inputMethod: UserMessage['inputMethod']) => Promise<boolean>;
  requestReply: (exchange: Exchange) => void;
}

export function useSendMessage(): MessageActions {
  const { t } = useTranslation();
  const showSaveFailure = useShowSaveFailure();
  const dependencies = useCoachDependencies();
  const { mutate } = useAnswerMutation(dependencies);
  const reportWrite = useReportWrite();

  function announceAnswer({ message, undoChanges }: CoachAnswer): void {
    const action = {
      label: t('undo'),
      onPress: () => reportWrite(undoCommand(dependencies.diary, undoChanges)),
    };
    if (undoChanges.length > 0) showToast({ message: message.shortText, action });
    else AccessibilityInfo.announceForAccessibility(message.shortText);
  }

  function requestReply(exchange: Exchange): void {
    mutate(exchange, { onSuccess: announceAnswer });
  }

  return {
    requestReply,
    sendMessage: async (text, inputMethod) => {
      const [, exchange] = await attemptAsync(() =>
        storeQuestion(dependencies, { id: dependencies.createId(), text, inputMethod }),
      );
      if (exchange === null) showSaveFailure();
      else requestReply(exchange);
      return exchange !== null;
    },
  };
}
