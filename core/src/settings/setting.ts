import { z } from 'zod';

import {
  defineRecordType,
  type DiaryRecord,
  findRecord,
  putRecord,
  type RecordChange,
} from '../records/diaryRecord';

/** Each setting is a record of its own, so two devices' settings merge by field. */
export const settingRecordType = defineRecordType('setting', z.object({ value: z.unknown() }));

export interface Setting<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function defineSetting<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Setting<Value> {
  return { name, schema, defaultValue };
}

/** Returns the stored value, or the default when none is stored or a later version stored it. */
export function readSetting<Value>(records: readonly DiaryRecord[], setting: Setting<Value>): Value {
  const record = findRecord(records, settingRecordType, setting.name);
  if (record === undefined) return setting.defaultValue;
  const result = setting.schema.safeParse(record.data.value);
  return result.success ? result.data : setting.defaultValue;
}

export function putSetting<Value>(setting: Setting<Value>, value: NoInfer<Value>): RecordChange {
  return putRecord(
    settingRecordType,
    { id: setting.name, date: null },
    { value: setting.schema.parse(value) },
  );
}
