import { chatMessageRecordType } from '@dayring/core/coach/chatMessage';
import { deleteRecord, type RecordChange, selectRecords } from '@dayring/core/records/diaryRecord';

import { readChatDays } from './readHistory';
import type { DiaryStore } from '../diary/diaryStore';

export async function clearHistory(diary: DiaryStore): Promise<RecordChange[]> {
  const messages = selectRecords((await readChatDays(diary, Infinity)).flat(), chatMessageRecordType);
  return diary.write(messages.map((message) => deleteRecord(chatMessageRecordType, message)));
}
