import type { DiaryRecord } from '../records/diaryRecord';

/** Leaves room for the other fields under Firestore's limit of 1 MiB a document. */
export const MAX_PARTITION_BYTES = 900_000;

/** About a century of days. */
export const MAX_BACKUP_PARTITION_COUNT = 40_000;

export const MAX_BATCH_PARTITION_COUNT = 50;

// A batch must cross a slow mobile link within the 15 s timeout. It exceeds its size only when it
// consists of one partition.
export const UPLOAD_BATCH_BYTES = 200_000;
export const DOWNLOAD_PAGE_BYTES = 500_000;

const textEncoder = new TextEncoder();

/** Returns the size of `records` as UTF-8 JSON. */
export function countRecordBytes(records: readonly DiaryRecord[]): number {
  return textEncoder.encode(JSON.stringify(records)).length;
}
