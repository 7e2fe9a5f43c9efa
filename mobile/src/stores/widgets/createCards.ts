import { calculateRemainder } from '@dayring/core/diary/dayBudget';
import { MACRO_NAMES, type MacroName, type Nutrients } from '@dayring/core/food/nutrients';
import type { Targets } from '@dayring/core/profile/targets';
import { countDaysToNextShield, DAYS_PER_SHIELD, type Streak } from '@dayring/core/streak/replayStreak';
import { convertFromMetric } from '@dayring/core/units/units';
import type { WidgetBar, WidgetCard, WidgetKind } from '@dayring/core/widgets/snapshot';
import { clamp, round } from 'es-toolkit';

import type { Formatter } from '../../locales/formatter';
import { getI18n } from '../../locales/i18n';
import { SURFACE_URLS } from '../../services/surfaces/surfaces';

export interface BudgetFigures {
  targets: Targets;
  eaten: Nutrients;
  activeKcal: number;
}

export interface WeightFigures {
  latestKg: number | null;
  weeklyRateKg: number | null;
  startKg: number;
  goalKg: number;
}

const MACRO_COLOR_NAMES: Record<MacroName, WidgetBar['colorName']> = {
  proteinGrams: 'protein',
  carbsGrams: 'carbs',
  fatGrams: 'fat',
};

function calculateProgress(amount: number, target: number): number {
  return target === 0 ? 0 : clamp(amount / target, 0, 1);
}

/** Creates a card that has no figure, and says in `caption` what to do. */
export function createPromptCard(kind: WidgetKind, caption: string, { locale }: Formatter): WidgetCard {
  const title = getI18n(locale).t(`widgets:titles.${kind}`);
  return { kind, title, caption, summary: caption, bars: [], isPrivate: false, url: SURFACE_URLS.home };
}

export function createCaloriesCard(budget: BudgetFigures, formatter: Formatter): WidgetCard {
  const { t } = getI18n(formatter.locale);
  const { targets, eaten, activeKcal } = budget;
  const remainder = calculateRemainder(budget);
  const kcalLeft = Math.round(remainder.kcal);
  const value = formatter.formatNumber(Math.abs(kcalLeft));
  const caption = t(kcalLeft < 0 ? 'widgets:calories.over' : 'widgets:calories.left');

  function createMacroBar(name: MacroName): WidgetBar {
    const gramsLeft = Math.round(remainder[name]);
    const amount = formatter.formatGrams(Math.abs(gramsLeft));
    return {
      label: t(`nutrients.${name}`),
      value: t(gramsLeft < 0 ? 'widgets:calories.amountOver' : 'widgets:calories.amountLeft', { amount }),
      progress: calculateProgress(eaten[name], targets[name]),
      colorName: MACRO_COLOR_NAMES[name],
    };
  }

  return {
    kind: 'calories',
    title: t('widgets:titles.calories'),
    value,
    caption,
    summary: `${value} ${caption}`,
    ringProgress: calculateProgress(eaten.kcal, targets.kcal + activeKcal),
    bars: MACRO_NAMES.map(createMacroBar),
    isPrivate: false,
    url: SURFACE_URLS.home,
  };
}

export function createWeightCard(weight: WeightFigures, formatter: Formatter): WidgetCard {
  const { t } = getI18n(formatter.locale);
  const { latestKg, weeklyRateKg, startKg, goalKg } = weight;
  if (latestKg === null) {
    return {
      ...createPromptCard('weight', t('widgets:weight.empty'), formatter),
      url: SURFACE_URLS.logWeight,
    };
  }

  const bars: WidgetBar[] = [];
  if (goalKg !== startKg) {
    bars.push({
      label: t('widgets:weight.goal'),
      value: formatter.formatMeasure('bodyWeight', goalKg),
      progress: calculateProgress(latestKg - startKg, goalKg - startKg),
      colorName: 'accent',
    });
  }
  const title = t('widgets:titles.weight');
  const value = formatter.formatMeasure('bodyWeight', latestKg);
  const caption = weeklyRateKg === null ? t('widgets:weight.latest') : describeRate(weeklyRateKg, formatter);
  const summary = `${title}: ${value}`;
  return {
    kind: 'weight',
    title,
    value,
    caption,
    summary,
    bars,
    isPrivate: true,
    url: SURFACE_URLS.progress,
  };
}

function describeRate(weeklyRateKg: number, { locale, units, formatNumber, formatUnit }: Formatter): string {
  const rate = round(convertFromMetric(Math.abs(weeklyRateKg), units.bodyWeight), 1);
  const sign = weeklyRateKg < 0 ? '−' : '+';
  const change = `${rate === 0 ? '' : sign}${formatNumber(rate, 1)} ${formatUnit('bodyWeight')}`;
  return getI18n(locale).t('widgets:weight.weeklyRate', { change });
}

export function createStreakCard(streak: Streak, formatter: Formatter): WidgetCard {
  const { t } = getI18n(formatter.locale);
  if (streak.current === 0) return createPromptCard('streak', t('widgets:streak.empty'), formatter);

  const title = t('widgets:titles.streak');
  const value = t('widgets:streak.days', { count: streak.current });
  const daysToShield = countDaysToNextShield(streak);
  return {
    kind: 'streak',
    title,
    value,
    caption: t(streak.isTodaySuccessful ? 'widgets:streak.done' : 'widgets:streak.open'),
    summary: `${title}: ${value}`,
    bars: [
      {
        label: t('widgets:streak.nextShield'),
        value: t('widgets:streak.days', { count: daysToShield }),
        progress: 1 - daysToShield / DAYS_PER_SHIELD,
        colorName: 'accent',
      },
    ],
    isPrivate: false,
    url: SURFACE_URLS.streak,
  };
}
