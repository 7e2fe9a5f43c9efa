import type { Exchange } from '@dayring/core/coach/chatMessage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { CoachBubble, ReplyText, TypingBubble, UserBubble } from './Bubbles';
import { DraftCard } from './DraftCard';
import { ReplyCardView } from './ReplyCardView';
import { spacing } from '../../constants/tokens';
import type { SendFailure, SendStatus } from '../../hooks/coach/useSendMessage';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ExchangeRowProps {
  exchange: Exchange;
  /** Shown above the first message of a day. */
  dayTitle?: string;
  status: SendStatus;
  /** Whether any message of the chat is on its way. */
  isSending: boolean;
  onRetry: () => void;
}

export function ExchangeRow(props: ExchangeRowProps): ReactNode {
  return (
    <Column gap="sm" style={styles.exchange}>
      {props.dayTitle !== undefined && (
        <Text variant="captionStrong" color="textSecondary" align="center">
          {props.dayTitle}
        </Text>
      )}
      <UserBubble text={props.exchange.question.text} />
      <Response {...props} />
    </Column>
  );
}

function Response({ exchange, status, isSending, onRetry }: ExchangeRowProps): ReactNode {
  const { reply, date } = exchange;
  if (reply === null)
    return status === 'sending' ? <TypingBubble /> : <FailureRow failure={status} onRetry={onRetry} />;
  if (reply.entryDraft !== null)
    return <DraftCard draft={reply.entryDraft} address={exchange} isSending={isSending} />;
  return (
    <CoachBubble isWide={reply.card !== null}>
      <ReplyText text={reply.text} />
      {reply.card !== null && <ReplyCardView card={reply.card} date={date} />}
    </CoachBubble>
  );
}

/** It fades in, because a new message is stored a moment before its request starts. */
function FailureRow({ failure, onRetry }: { failure: SendFailure; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['coach', 'common']);
  return (
    <Animated.View entering={FadeIn} style={styles.failure}>
      <Icon name="alert-circle" size={18} color="dangerText" />
      <Text variant="caption" color="dangerText" style={styles.failureText}>
        {t(`failures.${failure}`)}
      </Text>
      <Chip label={t('common:retry')} trailingIcon="refresh" onPress={onRetry} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  exchange: { paddingVertical: spacing.sm },
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  failureText: { flexShrink: 1, marginRight: spacing.xs },
});
