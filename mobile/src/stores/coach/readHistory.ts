import {
  chatIndex,
  type Exchange,
  listChatBuckets,
  listLatestChatDates,
  selectExchanges,
} from '@dayring/core/coach/chatMessage';
import type { DiaryRecord } from '@dayring/core/records/diaryRecord';
import type { LocalDate } from '@dayring/core/time/localDate';

import type { DiaryStore } from '../diary/diaryStore';

type DateFilter = (date: LocalDate) => boolean;

/** Reads the latest days that pass `isIncluded` and together hold `messageCount` messages, the latest first. */
export async function readChatDays(
  diary: DiaryStore,
  messageCount: number,
  isIncluded: DateFilter = () => true,
): Promise<DiaryRecord[][]> {
  const countsByDate = await diary.readIndex(chatIndex, listChatBuckets(diary.getMonths()));
  const includedCounts = Object.fromEntries(
    Object.entries(countsByDate).filter(([date]) => isIncluded(date)),
  );
  return diary.readPartitions(listLatestChatDates(includedCounts, messageCount));
}

/** Returns up to `exchangeCount` exchanges, the latest first. */
export async function readRecentExchanges(
  diary: DiaryStore,
  exchangeCount: number,
  isIncluded?: DateFilter,
): Promise<Exchange[]> {
  const days = await readChatDays(diary, 2 * exchangeCount, isIncluded);
  return days.flatMap(selectExchanges).slice(0, exchangeCount);
}
