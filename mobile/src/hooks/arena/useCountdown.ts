import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@dayring/core/time/minuteOfDay';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '../app/useClock';

/** Returns the time until `endsAt`, as in "3 d 4 h" or "12 min". */
export function useCountdown(endsAt: number): string {
  const { t } = useTranslation('arena');
  const totalMinutes = useClockValue((now) => Math.max(1, Math.ceil((endsAt - now) / MS_PER_MINUTE)));
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const hours = totalHours % HOURS_PER_DAY;
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) return t('countdown.days', { days, hours });
  return hours > 0 ? t('countdown.hours', { hours, minutes }) : t('countdown.minutes', { minutes });
}
