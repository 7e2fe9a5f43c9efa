import type { LocalDate } from '@dayring/core/time/localDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDayBudget } from '../../hooks/diary/useDayBudget';
import { Text } from '../ui/Text';

/** Says what would be left of the day's calories after `addedKcal`, or what is left now when it is null. */
export function RemainderPreview({
  date,
  addedKcal,
}: {
  date: LocalDate;
  addedKcal: number | null;
}): ReactNode {
  const { t } = useTranslation('food');
  const { formatDay, formatKcal } = useFormat();
  const today = useToday();
  const budget = useDayBudget(date);
  if (budget === undefined) return null;

  const remainingKcal = Math.round(budget.remainder.kcal - (addedKcal ?? 0));
  const status = remainingKcal < 0 ? 'over' : 'left';
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {date !== today && `${formatDay(date, today)} · `}
      {t(addedKcal === null ? status : `${status}After`, { kcal: formatKcal(Math.abs(remainingKcal)) })}
    </Text>
  );
}
