import { range } from 'es-toolkit';
import { z } from 'zod';

import { type DayStanding, HINT_KINDS, isOffPlan } from './offPlan';
import { defineSetting } from '../settings/setting';
import { getTimestamp, type LocalDate, localDateSchema, MS_PER_DAY } from '../time/localDate';
import { toMinuteOfDay } from '../time/minuteOfDay';

export const hintsOnSetting = defineSetting('hintsOn', z.boolean(), true);

export const hintSchema = z.object({
  kind: z.enum(HINT_KINDS),
  date: localDateSchema,
  /** In the future while the hint is pending. */
  sentAt: z.int(),
  isDismissed: z.boolean(),
});
export type Hint = z.infer<typeof hintSchema>;

const MAX_WEEKLY_HINT_COUNT = 4;
const WEEK_MS = 7 * MS_PER_DAY;

/** A hint is sent on the hour or half hour, from 11:00 and before 19:00. */
const SEND_MINUTES = range(toMinuteOfDay(11), toMinuteOfDay(19), 30);

export interface HintDay {
  date: LocalDate;
  standing: DayStanding;
}

/**
 * Returns the new hint log: the hints of `log` that were sent in the trailing week, and a pending
 * hint for each of `days` that will be off plan unless something more is logged.
 */
export function planHints(log: readonly Hint[], days: readonly HintDay[], now: number): Hint[] {
  const hints = log.filter(({ sentAt }) => sentAt <= now && sentAt > now - WEEK_MS);
  for (const day of days) {
    const hint = findNextHint(hints, day, now);
    if (hint !== null) hints.push(hint);
  }
  return hints;
}

function findNextHint(hints: readonly Hint[], { date, standing }: HintDay, now: number): Hint | null {
  if (hints.some((hint) => hint.date === date)) return null;

  for (const minuteOfDay of SEND_MINUTES) {
    const sentAt = getTimestamp(date, minuteOfDay);
    const weeklyCount = hints.filter((hint) => hint.sentAt > sentAt - WEEK_MS).length;
    if (sentAt <= now || weeklyCount >= MAX_WEEKLY_HINT_COUNT) continue;

    const kind = HINT_KINDS.find((candidate) => isOffPlan(candidate, standing, minuteOfDay));
    if (kind !== undefined) return { kind, date, sentAt, isDismissed: false };
  }
  return null;
}
