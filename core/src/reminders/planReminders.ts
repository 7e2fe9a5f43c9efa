import { sortBy } from 'es-toolkit';

import type { MealReminders, WaterReminders } from './reminderSettings';
import type { DaySummary } from '../diary/daySummary';
import { MEAL_SLOTS, type MealSlot } from '../diary/mealSlot';
import { addDays, listDates, type LocalDate } from '../time/localDate';

/** However few reminders a day has, none is scheduled further ahead than this. */
export const REMINDER_HORIZON_DAY_COUNT = 28;

export interface Reminder {
  /** "renewal" ends every schedule, and asks the user to open the app so that it can be extended. */
  subject: MealSlot | 'water' | 'renewal';
  date: LocalDate;
  minuteOfDay: number;
}

export interface ReminderInput {
  water: WaterReminders;
  meals: MealReminders;
  /** What is already logged, today or ahead. */
  summaries: Record<LocalDate, Pick<DaySummary, 'loggedSlots' | 'waterMl'>>;
  waterTargetMl: number;
  today: LocalDate;
  minuteOfDay: number;
  maxCount: number;
}

/** Lists the next `maxCount` reminders that are still needed, in time order. */
export function planReminders(input: ReminderInput): Reminder[] {
  const { today, minuteOfDay, maxCount } = input;
  const reminders = listDates(today, addDays(today, REMINDER_HORIZON_DAY_COUNT))
    .flatMap((date) => listDayReminders(date, input))
    .filter((reminder) => reminder.date > today || reminder.minuteOfDay > minuteOfDay)
    .slice(0, maxCount);

  const lastReminder = reminders.pop();
  return lastReminder === undefined ? [] : [...reminders, { ...lastReminder, subject: 'renewal' }];
}

function listDayReminders(
  date: LocalDate,
  { water, meals, summaries, waterTargetMl }: ReminderInput,
): Reminder[] {
  const summary = summaries[date];
  const needsWater = water.isOn && (summary?.waterMl ?? 0) < waterTargetMl;
  const waterReminders = needsWater
    ? water.minutesOfDay.map((minuteOfDay): Reminder => ({ subject: 'water', date, minuteOfDay }))
    : [];

  const mealReminders = MEAL_SLOTS.flatMap((slot): Reminder[] => {
    const minuteOfDay = meals[slot];
    return minuteOfDay === null || summary?.loggedSlots.includes(slot)
      ? []
      : [{ subject: slot, date, minuteOfDay }];
  });
  return sortBy([...waterReminders, ...mealReminders], ['minuteOfDay']);
}
