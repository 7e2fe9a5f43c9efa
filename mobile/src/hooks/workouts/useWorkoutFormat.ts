import type { Muscle } from '@dayring/core/exercises/exercise';
import { MINUTES_PER_HOUR } from '@dayring/core/time/minuteOfDay';
import { convertFromMetric, type DisplayUnit } from '@dayring/core/units/units';
import { getLoadUnit } from '@dayring/core/workouts/load';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { RecordMetric } from '@dayring/core/workouts/personalRecords';
import {
  estimateDurationMinutes,
  type PlannedExercise,
  type Routine,
  type RoutineTitle,
} from '@dayring/core/workouts/routine';
import { SECONDS_PER_MINUTE, type SetValues } from '@dayring/core/workouts/setLog';
import { getDurationMinutes, type WorkoutSummary } from '@dayring/core/workouts/workoutSummary';
import { compact, uniq, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/useFormat';

interface WorkoutFormatter {
  loadUnit: DisplayUnit;
  formatTitle: (title: RoutineTitle) => string;
  formatName: (exercise: LibraryExercise) => string;
  /** Formats a load with its unit, as in "62.5 kg". */
  formatLoad: (weightKg: number, maxFractionDigits?: number) => string;
  /** Formats a duration as "45 min" or "2.5 h". */
  formatMinutes: (minutes: number) => string;
  /** Formats a set as "60 × 8", "12 reps" or "0:45". */
  formatSet: (values: SetValues) => string;
  /** Formats a range of reps or of time, as in "8–12". */
  formatTargetRange: (planned: PlannedExercise, exercise: LibraryExercise) => string;
  formatRest: (planned: PlannedExercise) => string;
  formatMetric: (metric: RecordMetric, value: number) => string;
  formatMuscles: (muscles: readonly Muscle[]) => string;
  /** Formats the main equipment and muscles, as in "Barbell · Chest, shoulders". */
  describeExercise: (exercise: LibraryExercise) => string;
  describeRoutine: (routine: Routine) => string;
  describeSummary: (summary: WorkoutSummary, options?: { hasVolume: boolean }) => string;
}

const DESCRIBED_MUSCLE_COUNT = 2;
const MIN_MINUTES_SHOWN_AS_HOURS = 120;

/** Formats a duration as minutes and seconds, as in "1:24". */
export function formatClock(totalSeconds: number): string {
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}

export function useWorkoutFormat(): WorkoutFormatter {
  const { t } = useTranslation('workouts');
  const { locale, unitSystem, formatNumber, formatInput, formatUnit } = useFormat();
  const loadUnit = getLoadUnit(unitSystem);

  function formatLoad(weightKg: number, maxFractionDigits = 2): string {
    return `${formatNumber(convertFromMetric(weightKg, loadUnit), maxFractionDigits)}\u00A0${formatUnit('bodyWeight')}`;
  }

  function formatMinutes(minutes: number): string {
    return minutes < MIN_MINUTES_SHOWN_AS_HOURS
      ? t('minutes', { value: formatNumber(minutes) })
      : t('hours', { value: formatNumber(minutes / MINUTES_PER_HOUR, 1) });
  }

  function formatMuscles(muscles: readonly Muscle[]): string {
    return muscles.map((muscle) => t(`muscles.${muscle}`).toLowerCase()).join(', ');
  }

  return {
    loadUnit,
    formatLoad,
    formatMinutes,
    formatMuscles,
    formatTitle: ({ name, focus }) => name || t(`focus.${focus}`),
    formatName: ({ name }) => name[locale],
    formatSet: ({ weightKg, reps, durationSeconds }) => {
      if (durationSeconds > 0) return formatClock(durationSeconds);
      return weightKg > 0 ? `${formatInput(weightKg, loadUnit)} × ${reps}` : t('repCount', { count: reps });
    },
    formatTargetRange: ({ targetRange: { min, max } }, { measure }) =>
      uniq([min, max])
        .map(measure === 'time' ? formatClock : String)
        .join('–'),
    formatRest: ({ restSeconds }) =>
      restSeconds > 0 ? t('target.restValue', { time: formatClock(restSeconds) }) : t('target.noRest'),
    formatMetric: (metric, value) => {
      if (metric === 'durationSeconds') return formatClock(Math.round(value));
      return metric === 'reps' ? formatNumber(value) : formatLoad(value, metric === 'oneRepMaxKg' ? 1 : 2);
    },
    describeExercise: ({ equipment, measure, primaryMuscles, secondaryMuscles }) => {
      const muscles = [...primaryMuscles, ...secondaryMuscles].slice(0, DESCRIBED_MUSCLE_COUNT);
      // The user's own exercise can have a load and name no equipment.
      const mainEquipment = equipment[0] ?? (measure === 'weightReps' ? null : 'bodyweight');
      return compact([
        mainEquipment && t(`equipment.${mainEquipment}`),
        upperFirst(formatMuscles(muscles)),
      ]).join(' · ');
    },
    describeRoutine: (routine) =>
      `${t('exerciseCount', { count: routine.exercises.length })} · ${formatMinutes(estimateDurationMinutes(routine))}`,
    describeSummary: (summary, { hasVolume } = { hasVolume: true }) =>
      compact([
        formatMinutes(getDurationMinutes(summary)),
        t('setCount', { count: summary.setCount }),
        hasVolume && summary.volumeKg > 0 && formatLoad(summary.volumeKg, 0),
      ]).join(' · '),
  };
}
