import { z } from 'zod';

import { mealSlotSchema } from '../diary/mealSlot';
import { defineSetting } from '../settings/setting';
import { minuteOfDaySchema, toMinuteOfDay } from '../time/minuteOfDay';

export const MAX_WATER_REMINDER_COUNT = 12;

export const remindersOnSetting = defineSetting('remindersOn', z.boolean(), false);

const waterRemindersSchema = z.object({
  isOn: z.boolean(),
  minutesOfDay: z.array(minuteOfDaySchema).max(MAX_WATER_REMINDER_COUNT),
});
export type WaterReminders = z.infer<typeof waterRemindersSchema>;

export const waterRemindersSetting = defineSetting('waterReminders', waterRemindersSchema, {
  isOn: true,
  minutesOfDay: [10, 12, 15, 17, 19].map((hour) => toMinuteOfDay(hour)),
});

/** The minute of the day of each meal's reminder, or null for a meal without one. */
const mealRemindersSchema = z.record(mealSlotSchema, minuteOfDaySchema.nullable());
export type MealReminders = z.infer<typeof mealRemindersSchema>;

export const mealRemindersSetting = defineSetting('mealReminders', mealRemindersSchema, {
  breakfast: toMinuteOfDay(9),
  lunch: toMinuteOfDay(13, 30),
  dinner: toMinuteOfDay(20),
  snack: null,
});
