import { z } from 'zod';

import { MAX_NOTE_LENGTH } from './routine';
import {
  defineRecordType,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
} from '../records/diaryRecord';

/** A note that is shown whenever its exercise is, such as a seat height. The id is the exercise's. */
export const exerciseNoteRecordType = defineRecordType(
  'exerciseNote',
  z.object({ text: z.string().trim().max(MAX_NOTE_LENGTH) }),
);

export function readExerciseNote(libraryRecords: readonly DiaryRecord[], exerciseId: string): string {
  return findRecord(libraryRecords, exerciseNoteRecordType, exerciseId)?.data.text ?? '';
}

export function putExerciseNote(exerciseId: string, text: string): RecordChange {
  return putRecord(exerciseNoteRecordType, { id: exerciseId, date: null }, { text });
}
