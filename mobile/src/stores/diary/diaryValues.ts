import type { DayIndex, IndexBucket } from '@dayring/core/records/dayIndex';
import { type DiaryRecord, diaryRecordSchema } from '@dayring/core/records/diaryRecord';
import { LIBRARY_PARTITION_IDS, type PartitionId } from '@dayring/core/records/partition';
import { parseRecordData } from '@dayring/core/records/recordTypes';
import { z } from 'zod';

import { defineStoredValue, type StoredValue } from '../storage/storedValue';

export const PARTITION_KEY_PREFIX = 'partition/';
export const INDEX_KEY_PREFIX = 'index/';

const recordSchema = diaryRecordSchema.transform(parseRecordData);
const partitionSchema = z.array(recordSchema);

export function getPartitionValue(partitionId: PartitionId): StoredValue<DiaryRecord[]> {
  return {
    ...defineStoredValue(PARTITION_KEY_PREFIX + partitionId, partitionSchema, []),
    itemSchema: recordSchema,
  };
}

export const LIBRARY_VALUES = LIBRARY_PARTITION_IDS.map(getPartitionValue);

// A zod schema is costly to build, and hooks ask for their buckets at every render.
const bucketSchemas = new Map<DayIndex, z.ZodType>();

export function getBucketValue<Value>(
  index: DayIndex<Value>,
  bucketKey: string,
): StoredValue<IndexBucket<Value>> {
  if (!bucketSchemas.has(index)) {
    // Validation is most of the cost of loading a bucket, and a compiled schema is five times faster.
    bucketSchemas.set(
      index,
      z.lazy(() => z.compile(z.record(z.string(), index.schema))),
    );
  }
  const schema = bucketSchemas.get(index) as z.ZodType<IndexBucket<Value>>;
  return defineStoredValue(`${INDEX_KEY_PREFIX}${index.name}/${bucketKey}`, schema, {});
}

const stringListSchema = z.array(z.string());

/** The months that have a stored day, in order. */
export const monthsValue = defineStoredValue(`${INDEX_KEY_PREFIX}months`, stringListSchema, []);

/** The names of the indexes that are complete. */
export const builtIndexesValue = defineStoredValue(`${INDEX_KEY_PREFIX}built`, stringListSchema, []);

/** The partitions with changes that the server lacks, or null while no backup tracks changes. */
export const syncQueueValue = defineStoredValue('syncQueue', stringListSchema.nullable(), null);
