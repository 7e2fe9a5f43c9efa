import {
  chatIndex,
  type Exchange,
  listChatBuckets,
  listLatestChatDates,
  selectExchanges,
} from '@dayring/core/coach/chatMessage';
import { useState } from 'react';

import { useDiary } from '../../context/DiaryContext';
import { clearHistory } from '../../stores/coach/clearHistory';
import { useLastDefined } from '../app/useLastDefined';
import { useDays, useDiaryMonths, useIndex } from '../diary/useRecords';
import { useReportWrite } from '../diary/useSave';

const PAGE_MESSAGE_COUNT = 30;

interface ChatHistory {
  /** The latest first. Undefined until the first page has loaded. */
  exchanges: Exchange[] | undefined;
  loadEarlierPage: () => void;
}

export function useChatHistory(): ChatHistory {
  const [messageCount, setMessageCount] = useState(PAGE_MESSAGE_COUNT);
  const dates = useIndex(chatIndex, listChatBuckets(useDiaryMonths()), (counts) =>
    listLatestChatDates(counts, messageCount),
  );
  const loadedExchanges = useDays(dates ?? [], selectExchanges);
  const exchanges = useLastDefined(dates && loadedExchanges);

  return {
    exchanges,
    loadEarlierPage: () => setMessageCount(2 * (exchanges?.length ?? 0) + PAGE_MESSAGE_COUNT),
  };
}

/** Returns a function that deletes every message, and resolves to whether it did. */
export function useClearHistory(): () => Promise<boolean> {
  const diary = useDiary();
  const reportWrite = useReportWrite();
  return () => reportWrite(clearHistory(diary));
}
