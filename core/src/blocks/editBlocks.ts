import { type DayBlock, dayBlockRecordType } from './dayBlock';
import { dailyBlocksSetting, type PlannedBlock } from './dayPlan';
import { putRecord, type RecordChange } from '../records/diaryRecord';
import { putSetting } from '../settings/setting';
import type { LocalDate } from '../time/localDate';

/** Adds `block` to `date`, or replaces the block with its id there. */
export function putBlock(date: LocalDate, block: PlannedBlock & Pick<DayBlock, 'isChecked'>): RecordChange {
  return putRecord(dayBlockRecordType, { id: block.id, date }, { ...block, isRemoved: false });
}

export function putBlockCheck(date: LocalDate, block: PlannedBlock, isChecked: boolean): RecordChange {
  return putBlock(date, { ...block, isChecked });
}

/** Stores a flag, since a tombstone would bring the plan's own block back. */
export function putBlockRemoval(date: LocalDate, block: PlannedBlock): RecordChange {
  return putRecord(
    dayBlockRecordType,
    { id: block.id, date },
    { ...block, isChecked: false, isRemoved: true },
  );
}

export function putDailyBlock(dailyBlocks: readonly PlannedBlock[], block: PlannedBlock): RecordChange {
  return putSetting(dailyBlocksSetting, [...dailyBlocks.filter(({ id }) => id !== block.id), block]);
}

export function deleteDailyBlock(dailyBlocks: readonly PlannedBlock[], blockId: string): RecordChange {
  return putSetting(
    dailyBlocksSetting,
    dailyBlocks.filter(({ id }) => id !== blockId),
  );
}
