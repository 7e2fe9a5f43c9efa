import type { Exchange } from '@dayring/core/coach/chatMessage';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ExchangeRow } from './ExchangeRow';
import { spacing } from '../../constants/tokens';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useSendMessage, useSendStatuses } from '../../hooks/coach/useSendMessage';
import { ScrollEdgeFade } from '../ui/ScrollEdgeFade';

interface MessageListProps {
  /** The latest first. */
  exchanges: readonly Exchange[];
  onLoadEarlier: () => void;
}

/** The list is inverted, so it stays at the latest message as replies grow and the keyboard opens. */
export function MessageList({ exchanges, onLoadEarlier }: MessageListProps): ReactNode {
  const { formatDay } = useFormat();
  const today = useToday();
  const { requestReply } = useSendMessage();
  const statuses = useSendStatuses();
  const isSending = [...statuses.values()].includes('sending');
  const listRef = useRef<FlatList<Exchange>>(null);
  const latestId = exchanges[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={exchanges}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onEndReached={onLoadEarlier}
        renderItem={({ item: exchange, index }) => (
          <ExchangeRow
            exchange={exchange}
            dayTitle={
              exchanges[index + 1]?.date === exchange.date ? undefined : formatDay(exchange.date, today)
            }
            status={statuses.get(exchange.id) ?? 'other'}
            isSending={isSending}
            onRetry={() => requestReply(exchange)}
          />
        )}
      />
      <ScrollEdgeFade edge="top" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
