import type { EventBlock } from '@dayring/core/blocks/calendarEvent';
import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { selectEntries, sumEntries } from '@dayring/core/diary/entry';
import { readWeightKg } from '@dayring/core/profile/weightLog';
import { getLocalDate, getMinuteOfDay, type LocalDate } from '@dayring/core/time/localDate';
import { readPlanDay } from '@dayring/core/workouts/planDay';
import { selectWorkouts } from '@dayring/core/workouts/workout';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/useFormat';
import { useDay, useLibrary } from '../diary/useRecords';
import { useWaterProgress } from '../water/useWaterProgress';
import { useWorkoutFormat } from '../workouts/useWorkoutFormat';

export interface BlockDescription {
  time: string;
  title: string;
  detail: string | null;
}

export function useDescribeBlock(date: LocalDate): (block: DayBlock | EventBlock) => BlockDescription {
  const { t } = useTranslation('blocks');
  const { formatDate, formatKcal, formatMeasure, formatMeasureValue, formatTime } = useFormat();
  const { formatTitle } = useWorkoutFormat();
  const water = useWaterProgress(date);
  const entries = useDay(date, selectEntries) ?? [];
  const weightKg = useDay(date, readWeightKg);
  const plannedRoutine = useLibrary((records) => readPlanDay(records, date));
  const routine = useDay(date, (records) => selectWorkouts(records, date)[0]) ?? plannedRoutine;

  function describeEntry({ kind, isLogged }: DayBlock): string | null {
    switch (kind) {
      case 'weight':
        return weightKg ? formatMeasure('bodyWeight', weightKg) : null;
      case 'workout':
        return routine && formatTitle(routine);
      case 'water':
        return water
          ? `${formatMeasureValue('volume', water.totalMl)} / ${formatMeasure('volume', water.targetMl)}`
          : null;
      default:
        return isLogged
          ? formatKcal(sumEntries(entries.filter(({ data }) => data.slot === kind)).kcal)
          : null;
    }
  }

  function describeEvent({ title, span, minuteOfDay, endAt }: EventBlock): BlockDescription {
    const shownTitle = title || t('events.untitled');
    if (span === 'allDay') return { time: t('events.allDay'), title: shownTitle, detail: null };

    const end = { time: formatTime(getMinuteOfDay(endAt)), day: formatDate(getLocalDate(endAt), 'dayMonth') };
    const detail = t(span === 'overnight' ? 'events.untilLaterDay' : 'events.until', end);
    return { time: formatTime(minuteOfDay), title: shownTitle, detail };
  }

  return (block) => {
    if (block.kind === 'calendar') return describeEvent(block);

    const time = formatTime(block.minuteOfDay);
    if (block.kind === 'custom') return { time, title: block.title, detail: null };
    const detail = describeEntry(block) ?? t(block.isChecked ? 'checkedByHand' : 'notLogged');
    return { time, title: t(`kinds.${block.kind}`), detail };
  };
}
