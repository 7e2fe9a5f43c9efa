import { getExercise, listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import type { CoachLog } from '@dayring/core/coach/coachLog';
import type { Intent } from '@dayring/core/coach/intent';
import { isInPeriod } from '@dayring/core/coach/period';
import { findRecord, selectRecords } from '@dayring/core/records/diaryRecord';
import { addDays, listDates, listMonths, type LocalDate } from '@dayring/core/time/localDate';
import { findAliasedExerciseId } from '@dayring/core/voice/exerciseAlias';
import {
  convertOwnExercise,
  type LibraryExercise,
  ownExerciseRecordType,
  selectOwnExercises,
} from '@dayring/core/workouts/ownExercise';
import {
  dailyBestsIndex,
  listDailyBestsBuckets,
  listMetricPoints,
  mergeBests,
  RECORD_METRICS,
} from '@dayring/core/workouts/personalRecords';
import { readPlanDay } from '@dayring/core/workouts/planDay';
import { estimateDurationMinutes, type RoutineTitle } from '@dayring/core/workouts/routine';
import { searchExercises } from '@dayring/core/workouts/searchExercises';
import { setLogRecordType } from '@dayring/core/workouts/setLog';
import {
  getDurationMinutes,
  listWorkoutSummaries,
  workoutIndex,
} from '@dayring/core/workouts/workoutSummary';
import { orderBy, pick } from 'es-toolkit';

import type { CoachDependencies } from './coachDependencies';
import { getI18n } from '../../locales/i18n';

const RECORD_UNITS = {
  oneRepMaxKg: 'load',
  weightKg: 'load',
  reps: 'reps',
  durationSeconds: 'seconds',
} as const;

export function findExerciseByName(
  { diary, locale }: CoachDependencies,
  name: string,
): LibraryExercise | undefined {
  const aliasedId = findAliasedExerciseId(name);
  if (aliasedId !== null) return getExercise(aliasedId);
  return searchExercises([...selectOwnExercises(diary.getLibraryRecords()), ...listExercises()], {
    query: name,
    locale,
  })[0];
}

export function findExerciseById({ diary }: CoachDependencies, id: string): LibraryExercise | undefined {
  const ownRecord = findRecord(diary.getLibraryRecords(), ownExerciseRecordType, id);
  return ownRecord === undefined ? getExercise(id) : convertOwnExercise(id, ownRecord.data);
}

function formatTitle({ locale }: CoachDependencies, { name, focus }: RoutineTitle): string {
  return name || getI18n(locale).t(`workouts:focus.${focus}`);
}

export function readPlan(dependencies: CoachDependencies, { period }: Intent): CoachLog['plan'] {
  const { diary, locale } = dependencies;
  const libraryRecords = diary.getLibraryRecords();
  const date =
    listDates(period.startDate, addDays(period.startDate, 6)).find(
      (candidate) => readPlanDay(libraryRecords, candidate) !== null,
    ) ?? period.startDate;
  const routine = readPlanDay(libraryRecords, date);
  if (routine === null) return null;

  const exercises = routine.exercises.map(({ exerciseId, setCount }) => ({
    name:
      findExerciseById(dependencies, exerciseId)?.name[locale] ?? getI18n(locale).t('workouts:own.unknown'),
    setCount,
  }));
  return {
    date,
    title: formatTitle(dependencies, routine),
    minutes: estimateDurationMinutes(routine),
    exercises,
  };
}

export async function readLastWorkout(
  dependencies: CoachDependencies,
  { period }: Intent,
): Promise<CoachLog['lastWorkout']> {
  const workouts = await dependencies.diary.readIndex(
    workoutIndex,
    listMonths(period.startDate, period.endDate),
  );
  const summary = listWorkoutSummaries(workouts).find(({ date }) => isInPeriod(date, period));
  if (summary === undefined) return null;
  return {
    date: summary.date,
    title: formatTitle(dependencies, summary),
    setCount: summary.setCount,
    minutes: getDurationMinutes(summary),
  };
}

/** Returns the heaviest working set of an exercise on `date`, or else the longest. */
async function readTopSet(
  { diary }: CoachDependencies,
  exerciseId: string,
  date: LocalDate,
): Promise<NonNullable<CoachLog['exercise']>['latestSet']> {
  const sets = selectRecords(await diary.readDay(date), setLogRecordType)
    .map(({ data }) => data)
    .filter((set) => set.exerciseId === exerciseId && set.kind === 'working');
  const [topSet] = orderBy(sets, ['weightKg', 'reps', 'durationSeconds'], ['desc']);
  return topSet && { ...pick(topSet, ['weightKg', 'reps', 'durationSeconds']), date, setCount: sets.length };
}

export async function readExercise(
  dependencies: CoachDependencies,
  { subject, isLatest }: Intent,
): Promise<CoachLog['exercise']> {
  const { diary, locale } = dependencies;
  const exercise = findExerciseByName(dependencies, subject);
  if (exercise === undefined) return null;

  const dailyBests = await diary.readIndex(
    dailyBestsIndex,
    listDailyBestsBuckets(exercise.id, diary.getMonths()),
  );
  const bests = mergeBests(Object.values(dailyBests));
  const [mainMetric] = RECORD_METRICS[exercise.measure];
  // Sets of more than 12 reps give no estimate of a maximum.
  const metric = bests[mainMetric] > 0 ? mainMetric : 'reps';
  const latestDate = isLatest ? Object.keys(dailyBests).sort().at(-1) : undefined;
  return {
    ...(latestDate !== undefined && { latestSet: await readTopSet(dependencies, exercise.id, latestDate) }),
    name: exercise.name[locale],
    unit: RECORD_UNITS[metric],
    bests: listMetricPoints(dailyBests, metric),
    heaviestKg: bests.weightKg,
  };
}
