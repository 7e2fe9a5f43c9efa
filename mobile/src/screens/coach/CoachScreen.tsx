import { listSuggestions } from '@dayring/core/coach/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '../../components/account/SignInPrompt';
import { ProLockedState } from '../../components/billing/ProLockedState';
import { ChatMenu } from '../../components/coach/ChatMenu';
import { CoachIntroduction } from '../../components/coach/CoachIntroduction';
import { Composer } from '../../components/coach/Composer';
import { MessageList } from '../../components/coach/MessageList';
import { ListScreen, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { useAccount } from '../../hooks/account/useAccount';
import { useProAccess } from '../../hooks/billing/useProAccess';
import { useChatHistory } from '../../hooks/coach/useChatHistory';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation('coach');
  const { exchanges, loadEarlierPage } = useChatHistory();
  const isSignedIn = useAccount().status === 'signedIn';
  const { isPro } = useProAccess();
  const canSend = isSignedIn && isPro;
  const hasMessages = exchanges !== undefined && exchanges.length > 0;

  const header = <ScreenHeader title={t('title')} actions={<ChatMenu hasMessages={hasMessages} />} />;
  // The history stays readable without Pro, so the prompt then takes only the composer's place.
  const accessPrompt = isSignedIn ? (
    <ProLockedState feature="coach" isCompact={hasMessages} />
  ) : (
    <SignInPrompt feature="coach" isCompact={hasMessages} />
  );

  if (exchanges === undefined || !(canSend || hasMessages)) {
    return <Screen header={header}>{exchanges === undefined ? <SkeletonList /> : accessPrompt}</Screen>;
  }

  const latestIntent = exchanges.find(({ reply }) => reply !== null)?.reply?.intent ?? null;
  return (
    <ListScreen
      header={header}
      footer={canSend ? <Composer suggestions={listSuggestions(latestIntent)} /> : accessPrompt}
    >
      {hasMessages ? (
        <MessageList exchanges={exchanges} onLoadEarlier={loadEarlierPage} />
      ) : (
        <CoachIntroduction />
      )}
    </ListScreen>
  );
}
