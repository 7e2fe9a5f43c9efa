import { type DiaryRecord, getRecordKey, type RecordChange } from './diaryRecord';

/**
 * Merges two versions of one partition, record by record. The merge is commutative, associative
 * and idempotent, and its result is sorted by record key.
 */
export function mergeRecords(left: readonly DiaryRecord[], right: readonly DiaryRecord[]): DiaryRecord[] {
  const recordsByKey = new Map<string, DiaryRecord>();
  for (const record of [...left, ...right]) {
    const key = getRecordKey(record);
    const existing = recordsByKey.get(key);
    if (existing === undefined || isNewerVersion(record, existing)) recordsByKey.set(key, record);
  }
  return [...recordsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, record]) => record);
}

/**
 * Applies local changes to one partition. Each change is stamped later than the version that it
 * replaces, so a device clock that runs behind cannot undo it.
 */
export function applyChanges(
  records: readonly DiaryRecord[],
  changes: readonly RecordChange[],
  now: number,
): DiaryRecord[] {
  if (changes.length === 0) return [...records];
  const updatedAtByKey = new Map(records.map((record) => [getRecordKey(record), record.updatedAt]));
  const stampedRecords = changes.map((change) => {
    const key = getRecordKey(change);
    const updatedAt = Math.max(now, (updatedAtByKey.get(key) ?? 0) + 1);
    updatedAtByKey.set(key, updatedAt);
    return { ...change, updatedAt };
  });
  return mergeRecords(records, stampedRecords);
}

/** Lists the changes that put back what `changes` replace in `records`. */
export function invertChanges(
  records: readonly DiaryRecord[],
  changes: readonly RecordChange[],
): RecordChange[] {
  return changes.map((change) => {
    const replacedRecord = records.find(
      (record) => record.date === change.date && getRecordKey(record) === getRecordKey(change),
    );
    return { ...change, data: replacedRecord?.data ?? null };
  });
}

function isNewerVersion(candidate: DiaryRecord, existing: DiaryRecord): boolean {
  if (candidate.updatedAt !== existing.updatedAt) return candidate.updatedAt > existing.updatedAt;
  // Equal stamps: any total order makes every device keep the same version. The longer one wins,
  // so a copy from which an older app version stripped unknown fields never replaces the original.
  const candidateJson = JSON.stringify(candidate.data);
  const existingJson = JSON.stringify(existing.data);
  if (candidateJson.length !== existingJson.length) return candidateJson.length > existingJson.length;
  return candidateJson > existingJson;
}
