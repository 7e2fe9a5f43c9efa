import { HOURS_PER_DAY, MINUTES_PER_HOUR, toMinuteOfDay } from '@dayring/core/time/minuteOfDay';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WheelGroup, WheelPicker } from './WheelPicker';
import { useFormat } from '../../hooks/app/useFormat';

const MINUTE_STEP = 5;
const HOURS = range(HOURS_PER_DAY);
const MINUTES = range(0, MINUTES_PER_HOUR, MINUTE_STEP);

/** Returns the latest time at or before `minuteOfDay` that the wheels can show. */
export function floorToWheelStep(minuteOfDay: number): number {
  return minuteOfDay - (minuteOfDay % MINUTE_STEP);
}

interface TimeWheelsProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

export function TimeWheels({ minuteOfDay, onChange }: TimeWheelsProps): ReactNode {
  const { t } = useTranslation('reminders');
  const { formatTime } = useFormat();
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;

  return (
    <WheelGroup>
      <WheelPicker
        label={t('hour')}
        values={HOURS}
        value={hour}
        onChange={(value) => onChange(toMinuteOfDay(value, minute))}
        formatValue={(value) => formatTime(toMinuteOfDay(value)).replace(':00', '')}
      />
      <WheelPicker
        label={t('minute')}
        values={MINUTES}
        value={minute}
        onChange={(value) => onChange(toMinuteOfDay(hour, value))}
        formatValue={(value) => String(value).padStart(2, '0')}
      />
    </WheelGroup>
  );
}
