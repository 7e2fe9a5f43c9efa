import type { DiaryRecord, RecordChange } from './diaryRecord';
import type { LocalDate } from '../time/localDate';

export interface WriteContext {
  date: LocalDate;
  /** The day's records before the write. */
  previousRecords: readonly DiaryRecord[];
  /** The day's records with the write applied. */
  records: readonly DiaryRecord[];
  /** The undated records with the write applied. */
  libraryRecords: readonly DiaryRecord[];
  /** The latest weight as of `today`, before the write, or null when none is logged. */
  latestWeightKg: number | null;
  today: LocalDate;
  now: number;
}

/**
 * A rule that adds changes to the same day whenever the user writes to it, whichever screen wrote.
 * The additions are stored atomically with the write. Records that arrive by sync run no trigger.
 */
export type WriteTrigger = (context: WriteContext) => RecordChange[];
