import { sortBy, unionBy } from 'es-toolkit';
import { z } from 'zod';

import {
  BLOCK_KINDS,
  createEntryBlock,
  type DayPlan,
  ENTRY_BLOCK_KINDS,
  type EntryBlockKind,
  type PlannedBlock,
  plannedBlockSchema,
} from './dayPlan';
import { selectEntries } from '../diary/entry';
import { readWeightKg, weightLogRecordType } from '../profile/weightLog';
import { defineRecordType, type DiaryRecord, findRecord, selectRecords } from '../records/diaryRecord';
import { getMinuteOfDay, type LocalDate } from '../time/localDate';
import { selectWaterLogs, sumWaterMl } from '../water/waterLog';
import { calculateWaterTargetMl } from '../water/waterTarget';
import { countLoggedWorkouts, selectWorkouts } from '../workouts/workout';

/** What the user did to one block on one date. It overrides the plan's block with the same id. */
export const dayBlockRecordType = defineRecordType(
  'dayBlock',
  plannedBlockSchema.omit({ id: true }).extend({
    kind: z.enum([...BLOCK_KINDS, 'calendar']),
    isChecked: z.boolean(),
    isRemoved: z.boolean(),
  }),
);

export interface DayBlock extends PlannedBlock {
  /** False for a block that is shown only because its entry was logged. */
  isPlanned: boolean;
  /** Whether the diary has the entry that completes the block. */
  isLogged: boolean;
  /** Whether the user checked the block by hand. */
  isChecked: boolean;
}

export function isBlockDone({ isLogged, isChecked }: DayBlock): boolean {
  return isLogged || isChecked;
}

export function isCheckedByHand(records: readonly DiaryRecord[], blockId: string): boolean {
  return findRecord(records, dayBlockRecordType, blockId)?.data.isChecked ?? false;
}

/** Lists the planned blocks of one day, and those of its unplanned entries, in time order. */
export function listDayBlocks(records: readonly DiaryRecord[], date: LocalDate, plan: DayPlan): DayBlock[] {
  const plannedBlocks = listPlannedBlocks(records, plan);
  const loggedBlocks = ENTRY_BLOCK_KINDS.flatMap((kind) => {
    const minuteOfDay = findLoggedMinute(kind, records, date, plan);
    return minuteOfDay === undefined ? [] : [createEntryBlock(kind, minuteOfDay)];
  });

  const blocks = unionBy(plannedBlocks, loggedBlocks, ({ id }) => id).map((block) => ({
    ...block,
    isPlanned: plannedBlocks.includes(block),
    isLogged: loggedBlocks.some(({ id }) => id === block.id),
    isChecked: isCheckedByHand(records, block.id),
  }));
  return sortBy(blocks, ['minuteOfDay', 'id']);
}

function listPlannedBlocks(records: readonly DiaryRecord[], plan: DayPlan): PlannedBlock[] {
  const blocksById = new Map(plan.blocks.map((block) => [block.id, block]));
  for (const { id, data } of selectRecords(records, dayBlockRecordType)) {
    const { kind, title, minuteOfDay, isRemoved } = data;
    if (isRemoved) blocksById.delete(id);
    else if (kind !== 'calendar') blocksById.set(id, { id, kind, title, minuteOfDay });
  }
  return [...blocksById.values()];
}

/** Returns the time of the entry that completes a block of `kind`, or undefined without one. */
function findLoggedMinute(
  kind: EntryBlockKind,
  records: readonly DiaryRecord[],
  date: LocalDate,
  plan: DayPlan,
): number | undefined {
  switch (kind) {
    case 'weight': {
      const [weightLog] = selectRecords(records, weightLogRecordType);
      return weightLog && getMinuteOfDay(weightLog.data.loggedAt);
    }
    case 'workout':
      return selectWorkouts(records, date).find(({ sets }) => sets.length > 0)?.minuteOfDay;
    case 'water': {
      const targetMl = calculateWaterTargetMl({
        sex: plan.sex,
        weightKg: readWeightKg(records) ?? plan.weightKg,
        workoutCount: countLoggedWorkouts(records),
      });
      return sumWaterMl(records) >= targetMl ? selectWaterLogs(records).at(-1)?.data.minuteOfDay : undefined;
    }
    default:
      return selectEntries(records).find(({ data }) => data.slot === kind)?.data.minuteOfDay;
  }
}
