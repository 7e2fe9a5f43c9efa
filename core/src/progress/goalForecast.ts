import { calculateGoalProgress } from '../profile/goalWeight';
import type { Profile } from '../profile/profile';
import { addDays, type LocalDate } from '../time/localDate';

const MAX_FORECAST_DAYS = 2 * 365;

export type GoalForecast =
  | { status: 'onCourse'; date: LocalDate }
  /** "offCourse" is a trend that is flat or moves away from the goal. "unknown" has no rate yet. */
  | { status: 'reached' | 'offCourse' | 'unknown' };

interface ForecastInput {
  profile: Pick<Profile, 'goal' | 'startWeightKg' | 'goalWeightKg'>;
  trendKg: number;
  weeklyRateKg: number | null;
  today: LocalDate;
}

export function forecastGoal({ profile, trendKg, weeklyRateKg, today }: ForecastInput): GoalForecast {
  if (calculateGoalProgress(profile, trendKg) === 1) return { status: 'reached' };
  if (weeklyRateKg === null) return { status: 'unknown' };

  const dayCount = Math.ceil(((profile.goalWeightKg - trendKg) / weeklyRateKg) * 7);
  const isOnCourse = dayCount > 0 && dayCount <= MAX_FORECAST_DAYS;
  return isOnCourse ? { status: 'onCourse', date: addDays(today, dayCount) } : { status: 'offCourse' };
}
