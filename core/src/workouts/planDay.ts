import { type Routine, routineSchema } from './routine';
import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';
import { getIsoWeekday, type LocalDate } from '../time/localDate';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Routines by ISO weekday. A weekday without one is a rest day. */
export type WeekPlan = Partial<Record<number, Routine>>;

/** The id is the ISO weekday, so two devices' plans merge by day. */
export const planDayRecordType = defineRecordType('planDay', routineSchema);

export function readWeekPlan(libraryRecords: readonly DiaryRecord[]): WeekPlan {
  return Object.fromEntries(
    selectRecords(libraryRecords, planDayRecordType).map(({ id, data }) => [id, data]),
  );
}

export function readPlanDay(libraryRecords: readonly DiaryRecord[], date: LocalDate): Routine | null {
  return readWeekPlan(libraryRecords)[getIsoWeekday(date)] ?? null;
}

export function countTrainingDays(plan: WeekPlan): number {
  return Object.keys(plan).length;
}

/** Returns the first training day after `weekday`, in this week or the next. */
export function findNextTrainingWeekday(plan: WeekPlan, weekday: number): number | undefined {
  const trainingWeekdays = ISO_WEEKDAYS.filter((candidate) => plan[candidate] !== undefined);
  return trainingWeekdays.find((candidate) => candidate > weekday) ?? trainingWeekdays[0];
}

/** Without a plan, no day is a planned rest day. */
export function isPlannedRestDay(libraryRecords: readonly DiaryRecord[], date: LocalDate): boolean {
  return countTrainingDays(readWeekPlan(libraryRecords)) > 0 && readPlanDay(libraryRecords, date) === null;
}

/** A `routine` that is undefined or has no exercises makes `weekday` a rest day. */
export function putPlanDay(weekday: number, routine: Routine | undefined): RecordChange {
  const address = { id: String(weekday), date: null };
  return routine === undefined || routine.exercises.length === 0
    ? deleteRecord(planDayRecordType, address)
    : putRecord(planDayRecordType, address, routine);
}

export function putWeekPlan(plan: WeekPlan): RecordChange[] {
  return ISO_WEEKDAYS.map((weekday) => putPlanDay(weekday, plan[weekday]));
}

/** Exchanges two weekdays, either of which may be a rest day. */
export function movePlanDay(plan: WeekPlan, sourceWeekday: number, targetWeekday: number): RecordChange[] {
  return [putPlanDay(targetWeekday, plan[sourceWeekday]), putPlanDay(sourceWeekday, plan[targetWeekday])];
}
