import type { Locale } from '@dayring/core/language/locale';
import type { Streak } from '@dayring/core/streak/replayStreak';
import type { UnitSystem } from '@dayring/core/units/units';
import type { Snapshot } from '@dayring/core/widgets/snapshot';
import { getFormatter } from '@dayring/mobile/src/locales/formatter';
import {
  createSnapshot,
  type DiaryFigures,
  type SnapshotAppearance,
} from '@dayring/mobile/src/stores/widgets/createSnapshot';
import type { DayFigures } from '@dayring/mobile/src/stores/widgets/createSnapshotDay';

const TARGETS = { kcal: 2000, proteinGrams: 120, fatGrams: 70, carbsGrams: 220 };

export const STREAK_AT_RISK: Streak = {
  current: 5,
  best: 5,
  shields: 0,
  lastSuccessDate: '2027-01-06',
  isTodaySuccessful: false,
};
export const SAVED_STREAK: Streak = { ...STREAK_AT_RISK, current: 6, isTodaySuccessful: true };
export const NO_STREAK: Streak = { ...STREAK_AT_RISK, current: 0 };

export const TODAY_FIGURES: DayFigures = {
  date: '2027-01-07',
  budget: {
    targets: TARGETS,
    eaten: { kcal: 1500, proteinGrams: 60, fatGrams: 80, carbsGrams: 110 },
    activeKcal: 0,
  },
  water: { totalMl: 500, targetMl: 2450, logIds: ['glass'] },
  weight: { latestKg: 72.5, weeklyRateKg: -0.42, startKg: 80, goalKg: 65 },
  streak: STREAK_AT_RISK,
  steps: 6400,
  isRescueOn: true,
};

const TOMORROW_FIGURES: DayFigures = {
  ...TODAY_FIGURES,
  date: '2027-01-08',
  budget: {
    targets: TARGETS,
    eaten: { kcal: 0, proteinGrams: 0, fatGrams: 0, carbsGrams: 0 },
    activeKcal: 0,
  },
  water: { totalMl: 0, targetMl: 2450, logIds: [] },
  streak: NO_STREAK,
  steps: null,
};

export interface SnapshotOptions {
  today?: Partial<DayFigures>;
  tomorrow?: Partial<DayFigures>;
  /** Null gives the first-use snapshot. */
  diary?: Partial<DiaryFigures> | null;
  locale?: Locale;
  unitSystem?: UnitSystem;
  themeId?: SnapshotAppearance['themeId'];
}

export function createTestSnapshot(options: SnapshotOptions = {}): Snapshot {
  const { today, tomorrow, diary = {}, locale = 'en', unitSystem = 'metric', themeId = 'system' } = options;
  const days = [
    { ...TODAY_FIGURES, ...today },
    { ...TOMORROW_FIGURES, ...tomorrow },
  ];
  return createSnapshot(
    { formatter: getFormatter(locale, unitSystem), themeId },
    diary && { ownerId: 'user', days, coachStatus: 'ready', exchanges: [], outcomes: [], ...diary },
  );
}
