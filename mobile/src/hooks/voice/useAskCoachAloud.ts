import { useNavigation } from '@react-navigation/native';
import { attemptAsync } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { getI18n } from '../../locales/i18n';
import type { CoachDependencies } from '../../stores/coach/coachDependencies';
import { storeQuestion } from '../../stores/coach/sendMessage';
import { useAccount } from '../account/useAccount';
import { useRequirePro } from '../billing/useProAccess';
import { classifySendFailure, type SendFailure, useAnswerMutation } from '../coach/useSendMessage';

export interface VoiceReply {
  text: string;
  action?: { label: string; onPress: () => unknown };
}

const FAILURE_KEYS = {
  needsConnection: 'needsConnection',
  proRequired: 'needsPro',
  unauthenticated: 'needsAccount',
  rateLimited: 'failed',
  other: 'failed',
} as const;

/** Returns a function that sends a transcript to the chat. A meal opens the chat, where its draft waits. */
export function useAskCoachAloud(
  dependencies: CoachDependencies,
): (transcript: string) => Promise<VoiceReply> {
  const { t } = useTranslation(['voice', 'account']);
  const navigation = useNavigation();
  const account = useAccount();
  const requirePro = useRequirePro();
  const { mutateAsync } = useAnswerMutation(dependencies);

  const describeFailure = (failure: SendFailure): string =>
    getI18n(dependencies.locale).t(`voice:replies.${FAILURE_KEYS[failure]}`);
  const chatAction = { label: t('openChat'), onPress: () => navigation.navigate('Coach') };
  const signInAction = { label: t('account:signIn'), onPress: () => navigation.navigate('SignIn') };

  return async (text) => {
    if (account.status !== 'signedIn')
      return { text: describeFailure('unauthenticated'), action: signInAction };
    if (!requirePro()) return { text: describeFailure('proRequired') };

    const exchange = await storeQuestion(dependencies, {
      id: dependencies.createId(),
      text,
      inputMethod: 'voice',
    });
    const [error, answer] = await attemptAsync(() => mutateAsync(exchange));
    if (answer?.message.entryDraft) navigation.navigate('Coach');
    return {
      text: answer?.message.shortText ?? describeFailure(classifySendFailure(error)),
      action: chatAction,
    };
  };
}
