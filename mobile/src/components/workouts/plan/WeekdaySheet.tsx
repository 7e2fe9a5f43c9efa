import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekdayName } from '../../../hooks/workouts/useWeekdayName';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { useWeekPlan } from '../../../hooks/workouts/useWorkouts';
import { type MenuItem, MenuSheet } from '../MenuSheet';

interface WeekdaySheetProps {
  title: string;
  weekdays: readonly number[];
  /** Says what happens to a weekday's routine, given its title. */
  describeConflict: (title: string) => string;
  onSelect: (weekday: number) => unknown;
  onClose: () => void;
}

/** Picks a day of the plan. */
export function WeekdaySheet({
  title,
  weekdays,
  describeConflict,
  onSelect,
  onClose,
}: WeekdaySheetProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatTitle } = useWorkoutFormat();
  const getWeekdayName = useWeekdayName();
  const plan = useWeekPlan();
  const items = weekdays.map((weekday): MenuItem => ({
    icon: plan[weekday] ? 'barbell-outline' : 'moon-outline',
    title: getWeekdayName(weekday),
    subtitle: plan[weekday] ? describeConflict(formatTitle(plan[weekday])) : t('today.rest'),
    onPress: () => onSelect(weekday),
  }));
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
