import {
  listDeletedSamples,
  listSamples,
  SAMPLE_KINDS,
  type SampleKey,
  type SampleKind,
  sampleRevisionIndex,
} from '@dayring/core/health/healthSample';
import { readProfile } from '@dayring/core/profile/profile';
import {
  addDays,
  getLocalDate,
  listMonths,
  type LocalDate,
  type LocalMonth,
} from '@dayring/core/time/localDate';
import { attemptAsync, isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { Services } from '../../services/services';
import type { DiaryStore } from '../diary/diaryStore';
import { defineStoredValue, type StoredValue } from '../storage/storedValue';

export interface HealthDependencies extends Pick<Services, 'clock' | 'health'> {
  diary: DiaryStore;
}

/** New access exports this many days. An older day is exported when it changes. */
const BACKFILL_DAY_COUNT = 7;
/** Bounds the cost of a pass: changes to days older than this are not followed. */
const FOLLOWED_DAY_COUNT = 365;

const numbersByKeySchema = z.record(z.string(), z.number());

/** The revision of each day at its last complete export, and the kinds that were writable then. */
const checkpointValue = defineStoredValue(
  'health/exportCheckpoint',
  z.object({ kinds: z.array(z.enum(SAMPLE_KINDS)), revisions: numbersByKeySchema }).nullable(),
  null,
);

const exportedHeightValue = defineStoredValue('health/exportedHeightCm', z.number().nullable(), null);

/** The exported version of each of a day's samples, by sample id. */
function getVersionsValue(date: LocalDate): StoredValue<Record<string, number>> {
  return defineStoredValue(`health/exportedVersions/${date}`, numbersByKeySchema, {});
}

export function listFollowedMonths(today: LocalDate): LocalMonth[] {
  return listMonths(addDays(today, -FOLLOWED_DAY_COUNT), today);
}

/**
 * Brings the platform's water and weight in line with the diary. A day that fails does not hold up
 * the others: the first error is thrown at the end, and the next pass tries that day again.
 */
export async function exportDays(dependencies: HealthDependencies, kinds: SampleKind[]): Promise<void> {
  const { diary, clock } = dependencies;
  const today = getLocalDate(clock.getNow());
  const lastOldDate = addDays(today, -BACKFILL_DAY_COUNT);
  const currentRevisions = await diary.readIndex(sampleRevisionIndex, listFollowedMonths(today));
  const checkpoint = await diary.values.read(checkpointValue);
  const hasNewAccess = !isEqual(checkpoint?.kinds, kinds);

  const revisions: Record<LocalDate, number> = {};
  const errors: unknown[] = [];
  for (const [date, revision] of Object.entries(currentRevisions)) {
    if (date > today) continue;
    const hasChanged = checkpoint !== null && checkpoint.revisions[date] !== revision;
    try {
      if (hasChanged || (hasNewAccess && date > lastOldDate)) await exportDay(dependencies, date, kinds);
      revisions[date] = revision;
    } catch (error) {
      errors.push(error);
    }
  }

  if (!isEqual(checkpoint, { kinds, revisions }))
    await diary.values.write(checkpointValue, { kinds, revisions });
  if (errors.length > 0) throw errors[0];
}

async function exportDay(
  { diary, health, clock }: HealthDependencies,
  date: LocalDate,
  kinds: SampleKind[],
): Promise<void> {
  const records = await diary.readDay(date);
  const versions = await diary.values.read(getVersionsValue(date));
  const needsExport = ({ kind, id, version }: SampleKey): boolean =>
    kinds.includes(kind) && versions[id] !== version;
  const markExported = ({ id, version }: SampleKey): Promise<void> =>
    diary.values.update(getVersionsValue(date), (storedVersions) => ({ ...storedVersions, [id]: version }));

  for (const sample of listSamples(records, date, clock.getNow()).filter(needsExport)) {
    await health.saveSample(sample);
    await markExported(sample);
  }

  for (const key of listDeletedSamples(records).filter(needsExport)) {
    const [error] = await attemptAsync(() => health.deleteSample(key));
    // A sample that this diary never exported exists only if an earlier installation wrote it.
    if (error !== null && key.id in versions) throw error;
    await markExported(key);
  }
}

export async function exportHeight({ diary, health, clock }: HealthDependencies): Promise<void> {
  const heightCm = readProfile(diary.getLibraryRecords())?.heightCm;
  if (heightCm === undefined || heightCm === (await diary.values.read(exportedHeightValue))) return;

  const now = clock.getNow();
  await health.saveSample({ kind: 'height', id: 'height', version: now, value: heightCm, measuredAt: now });
  await diary.values.write(exportedHeightValue, heightCm);
}
