import { type HintKind, isOffPlan } from '@dayring/core/hints/offPlan';
import { type Hint, hintsOnSetting, planHints } from '@dayring/core/hints/planHints';
import { remindersOnSetting, waterRemindersSetting } from '@dayring/core/reminders/reminderSettings';
import { addDays, getMinuteOfDay } from '@dayring/core/time/localDate';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useDayStanding } from './useDayStanding';
import { type HintContent, useDescribeHint } from './useDescribeHint';
import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { LocalNotification } from '../../services/notifications/notifications';
import { hintLogValue } from '../../stores/hints/hintLog';
import { useClockValue, useMinuteOfDay, useToday } from '../app/useClock';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useDeviceValue } from '../app/useStoredValue';
import { useSettingValue } from '../settings/useSetting';

function useUpdateHintLog(): (getNext: (log: Hint[]) => Hint[]) => Promise<void> {
  const showSaveFailure = useShowSaveFailure();
  const { deviceValues } = useDiarySession();
  return (getNext) => deviceValues.update(hintLogValue, getNext).catch(showSaveFailure);
}

/** Returns a test for a water hint that would arrive together with a reminder that says the same. */
function useRepeatsReminder(): (hint: Hint) => boolean {
  const areRemindersOn = useSettingValue(remindersOnSetting);
  const water = useSettingValue(waterRemindersSetting);
  return ({ kind, sentAt }) =>
    kind === 'water' && areRemindersOn && water.isOn && water.minutesOfDay.includes(getMinuteOfDay(sentAt));
}

/**
 * Replans the hint log at each entry and whenever the wall clock changes, and returns the
 * notifications of its hints. Tomorrow is planned too, since the app may stay closed all day.
 */
export function useHintNotifications(): LocalNotification[] | undefined {
  const { clock } = useServices();
  const isOn = useSettingValue(hintsOnSetting);
  const log = useDeviceValue(hintLogValue);
  const updateLog = useUpdateHintLog();
  const describeHint = useDescribeHint();
  const repeatsReminder = useRepeatsReminder();
  const minuteOfDay = useMinuteOfDay();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const todayStanding = useDayStanding(today);
  const tomorrowStanding = useDayStanding(tomorrow);
  const days = todayStanding &&
    tomorrowStanding && [
      { date: today, standing: todayStanding },
      { date: tomorrow, standing: tomorrowStanding },
    ];

  const replanHints = useEffectEvent(() => {
    if (log === undefined || days === undefined) return;
    const getPlannedLog = (hints: Hint[]): Hint[] => planHints(hints, isOn ? days : [], clock.getNow());
    if (!isEqual(getPlannedLog(log), log)) void updateLog(getPlannedLog);
  });
  useEffect(() => replanHints(), [isOn, log, minuteOfDay, today, todayStanding, tomorrowStanding]);

  if (log === undefined || days === undefined) return undefined;
  return days.flatMap(({ date, standing }) =>
    log
      .filter((hint) => hint.date === date && !repeatsReminder(hint))
      .map(({ kind, sentAt }) => ({
        id: `hint-${date}`,
        fireAt: sentAt,
        ...describeHint(kind, standing),
        hasWaterAction: kind === 'water',
      })),
  );
}

interface ActiveHint extends HintContent {
  kind: HintKind;
  dismiss: () => Promise<void>;
}

/** Returns today's hint from when it was sent until it is dismissed or the day is back on plan. */
export function useActiveHint(): ActiveHint | null {
  const isOn = useSettingValue(hintsOnSetting);
  const today = useToday();
  const minuteOfDay = useMinuteOfDay();
  const standing = useDayStanding(today);
  const hint = useDeviceValue(hintLogValue)?.find(({ date, isDismissed }) => date === today && !isDismissed);
  const isSent = useClockValue((now) => hint !== undefined && hint.sentAt <= now);
  const describeHint = useDescribeHint();
  const updateLog = useUpdateHintLog();
  if (!isOn || !isSent || !hint || !standing || !isOffPlan(hint.kind, standing, minuteOfDay)) return null;

  return {
    kind: hint.kind,
    ...describeHint(hint.kind, standing),
    dismiss: () =>
      updateLog((log) =>
        log.map((entry) => (entry.date === today ? { ...entry, isDismissed: true } : entry)),
      ),
  };
}
