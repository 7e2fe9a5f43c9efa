import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { weightLogRecordType } from '../profile/weightLog';
import { defineMonthlyIndex } from '../records/dayIndex';
import { type DiaryRecord, selectRecords } from '../records/diaryRecord';
import { getLocalDate, getMinuteOfDay, getTimestamp, type LocalDate } from '../time/localDate';
import { waterLogRecordType } from '../water/waterLog';

export const SAMPLE_KINDS = ['weight', 'height', 'water'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export interface SampleKey {
  kind: SampleKind;
  /** The same on every device and after a reinstall, so that the platform keeps one copy. */
  id: string;
  /** The platform keeps the highest version of an id. */
  version: number;
}

export interface HealthSample extends SampleKey {
  /** Kilograms, centimetres or millilitres. */
  value: number;
  measuredAt: number;
}

const SAMPLE_KINDS_BY_RECORD_TYPE: Partial<Record<string, SampleKind>> = {
  [waterLogRecordType.name]: 'water',
  [weightLogRecordType.name]: 'weight',
};

function getSampleKey(kind: SampleKind, { id, date, updatedAt }: DiaryRecord): SampleKey {
  return { kind, id: `${kind}/${date}/${id}`, version: updatedAt };
}

/** Lists the samples that the health platform should hold for one day's `records`. */
export function listSamples(records: readonly DiaryRecord[], date: LocalDate, now: number): HealthSample[] {
  // A backdated entry belongs to its own date, and Health Connect rejects a time in the future.
  const getMeasuredAt = (loggedAt: number): number =>
    Math.min(now, getLocalDate(loggedAt) === date ? loggedAt : getTimestamp(date, getMinuteOfDay(loggedAt)));

  return [
    ...selectRecords(records, waterLogRecordType).map((record) => ({
      ...getSampleKey('water', record),
      value: record.data.ml,
      measuredAt: getMeasuredAt(record.data.loggedAt),
    })),
    ...selectRecords(records, weightLogRecordType).map((record) => ({
      ...getSampleKey('weight', record),
      value: record.data.kg,
      measuredAt: getMeasuredAt(record.data.loggedAt),
    })),
  ];
}

export function listDeletedSamples(records: readonly DiaryRecord[]): SampleKey[] {
  return records.flatMap((record) => {
    const kind = SAMPLE_KINDS_BY_RECORD_TYPE[record.type];
    return kind !== undefined && record.data === null ? [getSampleKey(kind, record)] : [];
  });
}

/** A number for each date that grows whenever its water or weight is added, edited or deleted. */
export const sampleRevisionIndex = defineMonthlyIndex('sampleRevisions', z.number(), (records) => {
  const sampleRecords = records.filter(({ type }) => type in SAMPLE_KINDS_BY_RECORD_TYPE);
  return sampleRecords.length > 0 ? sumBy(sampleRecords, ({ updatedAt }) => updatedAt) : null;
});
