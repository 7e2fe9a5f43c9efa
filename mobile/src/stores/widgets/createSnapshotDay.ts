import type { Streak } from '@dayring/core/streak/replayStreak';
import { addDays, getTimestamp, type LocalDate } from '@dayring/core/time/localDate';
import { isStreakAtRisk, RESCUE_START_MINUTE } from '@dayring/core/widgets/rescue';
import type { SnapshotDay } from '@dayring/core/widgets/snapshot';

import {
  type BudgetFigures,
  createCaloriesCard,
  createStreakCard,
  createWeightCard,
  type WeightFigures,
} from './createCards';
import type { Formatter } from '../../locales/formatter';
import { getI18n } from '../../locales/i18n';
import { SURFACE_URLS } from '../../services/surfaces/surfaces';

/** A day as it stands if nothing more is logged. */
export interface DayFigures {
  date: LocalDate;
  budget: BudgetFigures;
  water: { totalMl: number; targetMl: number; logIds: string[] };
  weight: WeightFigures;
  streak: Streak;
  steps: number | null;
  isRescueOn: boolean;
}

export function createSnapshotDay(figures: DayFigures, formatter: Formatter): SnapshotDay {
  const { date, budget, water, weight, streak, steps } = figures;
  const endsAt = getTimestamp(addDays(date, 1), 0);
  return {
    date,
    startsAt: getTimestamp(date, 0),
    endsAt,
    cards: {
      calories: createCaloriesCard(budget, formatter),
      weight: createWeightCard(weight, formatter),
      streak: createStreakCard(streak, formatter),
    },
    water: { ...water, targetText: `/ ${formatter.formatMeasure('volume', water.targetMl)}` },
    ...(steps !== null && { steps: formatter.formatNumber(steps) }),
    ...createRescueFields(figures, endsAt, formatter),
  };
}

function createRescueFields(
  { date, streak, isRescueOn }: DayFigures,
  endsAt: number,
  { locale }: Formatter,
): Pick<SnapshotDay, 'rescue' | 'thanks'> {
  if (!isRescueOn || streak.current === 0) return {};

  const t = getI18n(locale).getFixedT(null, 'widgets');
  const startsAt = getTimestamp(date, RESCUE_START_MINUTE);
  const sharedFields = { date, startsAt, endsAt, expiredText: t('rescue.expired') };
  if (isStreakAtRisk(streak)) {
    const title = t('rescue.title', { days: streak.current });
    const body = t(streak.shields > 0 ? 'rescue.bodyWithShield' : 'rescue.body');
    return { rescue: { ...sharedFields, title, body, url: SURFACE_URLS.home } };
  }
  const body = t('rescue.thanksBody', { count: streak.current });
  return { thanks: { ...sharedFields, title: t('rescue.thanksTitle'), body, url: SURFACE_URLS.streak } };
}
