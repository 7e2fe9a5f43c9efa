import { putSetting, readSetting, type Setting } from '@dayring/core/settings/setting';

import { useLibrary } from '../diary/useRecords';
import { useSave } from '../diary/useSave';

export function useSettingValue<Value>(setting: Setting<Value>): Value {
  return useLibrary((records) => readSetting(records, setting));
}

export function useSetting<Value>(setting: Setting<Value>): [Value, (value: Value) => Promise<boolean>] {
  const save = useSave();
  return [useSettingValue(setting), (value) => save([putSetting(setting, value)])];
}
