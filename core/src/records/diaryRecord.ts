import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../time/localDate';

/**
 * The envelope of everything that the user stores. Storage, sync and the server handle only the
 * envelope, so a record of a type that a later version adds passes through them unchanged.
 */
export const diaryRecordSchema = z.object({
  type: z.string().min(1).max(40),
  /** Unique among the records of one type on one date. */
  id: z.string().min(1).max(120),
  /** The local date that the record belongs to, or null for a library record such as a setting. */
  date: localDateSchema.nullable(),
  updatedAt: z.int().nonnegative(),
  /** Null marks a tombstone. */
  data: z.record(z.string(), z.unknown()).nullable(),
});
export type DiaryRecord = z.infer<typeof diaryRecordSchema>;

export type RecordData = Record<string, unknown>;

export interface RecordType<Data extends RecordData = RecordData> {
  name: string;
  schema: z.ZodType<Data>;
}

/** A record that is not a tombstone, with its data typed. */
export interface LiveRecord<Data extends RecordData> extends DiaryRecord {
  data: Data;
}

/** A write before the store has stamped it with `updatedAt`. */
export type RecordChange = Omit<DiaryRecord, 'updatedAt'>;

export interface RecordAddress {
  id: string;
  date: LocalDate | null;
}

export function defineRecordType<Data extends RecordData>(
  name: string,
  schema: z.ZodType<Data>,
): RecordType<Data> {
  return { name, schema };
}

/** Builds the change that creates or replaces a record. Throws a `ZodError` when `data` is invalid. */
export function putRecord<Data extends RecordData>(
  recordType: RecordType<Data>,
  { id, date }: RecordAddress,
  data: Data,
): RecordChange {
  return { type: recordType.name, id, date, data: recordType.schema.parse(data) };
}

/** Builds the change that replaces a record with a tombstone. */
export function deleteRecord(recordType: RecordType, { id, date }: RecordAddress): RecordChange {
  return { type: recordType.name, id, date, data: null };
}

/** Returns the live records of one type. `records` have passed `parseRecordData`. */
export function selectRecords<Data extends RecordData>(
  records: readonly DiaryRecord[],
  recordType: RecordType<Data>,
): LiveRecord<Data>[] {
  return records.filter(
    (record): record is LiveRecord<Data> => record.type === recordType.name && record.data !== null,
  );
}

export function findRecord<Data extends RecordData>(
  records: readonly DiaryRecord[],
  recordType: RecordType<Data>,
  id: string,
): LiveRecord<Data> | undefined {
  return records.find(
    (record): record is LiveRecord<Data> =>
      record.id === id && record.type === recordType.name && record.data !== null,
  );
}

/** Returns the key that identifies a record within its partition. */
export function getRecordKey({ type, id }: RecordChange): string {
  return `${type}/${id}`;
}
