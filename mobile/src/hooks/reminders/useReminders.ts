import {
  planReminders,
  type Reminder,
  REMINDER_HORIZON_DAY_COUNT,
} from '@dayring/core/reminders/planReminders';
import {
  mealRemindersSetting,
  remindersOnSetting,
  waterRemindersSetting,
} from '@dayring/core/reminders/reminderSettings';
import { addDays, getTimestamp } from '@dayring/core/time/localDate';
import { useTranslation } from 'react-i18next';

import { GROUP_LIMITS, type LocalNotification } from '../../services/notifications/notifications';
import { useMinuteOfDay, useToday } from '../app/useClock';
import { useFormat } from '../app/useFormat';
import { useDaySummaries } from '../diary/useDaySummaries';
import { useSettingValue } from '../settings/useSetting';
import { useWaterProgress } from '../water/useWaterProgress';

/** Returns the reminders that should be pending, or undefined while the diary loads. */
export function usePlannedReminders(): Reminder[] | undefined {
  const isOn = useSettingValue(remindersOnSetting);
  const water = useSettingValue(waterRemindersSetting);
  const meals = useSettingValue(mealRemindersSetting);
  const today = useToday();
  const minuteOfDay = useMinuteOfDay();
  const waterTargetMl = useWaterProgress(today)?.targetMl;
  const summaries = useDaySummaries(today, addDays(today, REMINDER_HORIZON_DAY_COUNT), (days) => days);

  if (!isOn) return [];
  if (waterTargetMl === undefined || summaries === undefined) return undefined;
  return planReminders({
    water,
    meals,
    summaries,
    waterTargetMl,
    today,
    minuteOfDay,
    maxCount: GROUP_LIMITS.reminders,
  });
}

export function useReminderNotifications(): LocalNotification[] | undefined {
  const { t } = useTranslation('reminders', { keyPrefix: 'notifications' });
  const { formatMeasure } = useFormat();
  const today = useToday();
  const water = useWaterProgress(today);

  function getContent({ subject, date }: Reminder): Omit<LocalNotification, 'id' | 'fireAt'> {
    switch (subject) {
      case 'renewal':
        return { title: t('renewalTitle'), body: t('renewalBody'), destination: { screen: 'Home' } };
      case 'water': {
        const body =
          date === today && water
            ? t('waterToday', { amount: formatMeasure('volume', water.targetMl - water.totalMl) })
            : t('waterBody');
        return { title: t('waterTitle'), body, destination: { screen: 'Water' }, hasWaterAction: true };
      }
      default:
        return {
          title: t(`mealTitles.${subject}`),
          body: t('mealBody'),
          destination: { screen: 'FoodSearch', slot: subject },
        };
    }
  }

  return usePlannedReminders()?.map((reminder) => ({
    id: `${reminder.subject}-${reminder.date}-${reminder.minuteOfDay}`,
    fireAt: getTimestamp(reminder.date, reminder.minuteOfDay),
    ...getContent(reminder),
  }));
}
