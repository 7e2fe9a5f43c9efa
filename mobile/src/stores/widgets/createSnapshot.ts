import type { Exchange } from '@dayring/core/coach/chatMessage';
import { removeEmphasis } from '@dayring/core/coach/emphasis';
import { sumDraftLines } from '@dayring/core/meals/mealDraft';
import { WEIGHT_KG_RANGE } from '@dayring/core/profile/weightLog';
import type { ThemeId } from '@dayring/core/settings/appearance';
import type { NumberRange } from '@dayring/core/units/numberRange';
import { convertRangeFromMetric, type Measure } from '@dayring/core/units/units';
import { WATER_ML_RANGE } from '@dayring/core/water/waterLog';
import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import type { Outcome } from '@dayring/core/widgets/inboxAction';
import {
  type InputRule,
  paletteSchema,
  type Snapshot,
  SNAPSHOT_VERSION,
  type SnapshotCoach,
} from '@dayring/core/widgets/snapshot';

import { createPromptCard } from './createCards';
import { createSnapshotDay, type DayFigures } from './createSnapshotDay';
import { THEMES } from '../../constants/themes';
import type { Formatter } from '../../locales/formatter';
import { getI18n } from '../../locales/i18n';

const WATCH_EXCHANGE_COUNT = 3;

export interface SnapshotAppearance {
  formatter: Formatter;
  themeId: ThemeId | 'system';
}

export interface DiaryFigures {
  ownerId: string;
  days: DayFigures[];
  coachStatus: SnapshotCoach['status'];
  /** The latest first. */
  exchanges: Exchange[];
  outcomes: Outcome[];
}

/** `diary` is null before onboarding and after a sign-out, which gives the first-use state. */
export function createSnapshot(
  { formatter, themeId }: SnapshotAppearance,
  diary: DiaryFigures | null,
): Snapshot {
  const t = getI18n(formatter.locale).getFixedT(null, 'widgets');
  const prompt = t(diary === null ? 'firstUse' : 'outdated');
  const glassMl = getWaterPresetMl('glass', formatter.unitSystem);
  const coachStatus = diary?.coachStatus ?? 'signedOut';
  const exchanges = diary?.coachStatus === 'ready' ? diary.exchanges.slice(0, WATCH_EXCHANGE_COUNT) : [];

  return {
    version: SNAPSHOT_VERSION,
    ownerId: diary?.ownerId,
    palettes: {
      light: paletteSchema.parse(THEMES[themeId === 'system' ? 'light' : themeId].colors),
      dark: paletteSchema.parse(THEMES[themeId === 'system' ? 'dark' : themeId].colors),
    },
    days: diary?.days.map((figures) => createSnapshotDay(figures, formatter)) ?? [],
    fallbackCards: {
      calories: createPromptCard('calories', prompt, formatter),
      weight: createPromptCard('weight', prompt, formatter),
      streak: createPromptCard('streak', prompt, formatter),
    },
    glassMl,
    waterInput: createInputRule('volume', WATER_ML_RANGE, 'waterSaved', formatter),
    weightInput: createInputRule('bodyWeight', WEIGHT_KG_RANGE, 'weightSaved', formatter),
    coach: {
      status: coachStatus,
      statusText: t(`watch.coachStatus.${coachStatus}`),
      exchanges: exchanges.map((exchange) => describeExchange(exchange, formatter)),
    },
    outcomes: diary?.outcomes ?? [],
    labels: {
      ...t('watch.labels', { returnObjects: true }),
      addGlass: `+${formatter.formatMeasure('volume', glassMl)}`,
    },
  };
}

function createInputRule(
  measure: Measure,
  range: NumberRange,
  savedKey: 'waterSaved' | 'weightSaved',
  { locale, units, formatNumber, formatUnit }: Formatter,
): InputRule {
  const { t } = getI18n(locale);
  const unit = formatUnit(measure);
  const { min, max } = convertRangeFromMetric(range, units[measure]);
  return {
    ...range,
    metricFactor: units[measure].metricFactor,
    rangeText: t('validation.rangeWithUnit', { min: formatNumber(min, 2), max: formatNumber(max, 2), unit }),
    savedText: t(`widgets:assistant.${savedKey}`, { amount: `%@ ${unit}` }),
  };
}

function describeExchange(
  { id, date, question, reply }: Exchange,
  { locale, formatKcal, formatMeasure }: Formatter,
): SnapshotCoach['exchanges'][number] {
  const lines = reply?.entryDraft?.status === 'open' ? reply.entryDraft.lines : [];
  return {
    id,
    date,
    question: question.text,
    ...(reply && { reply: removeEmphasis(reply.text) }),
    draftLines: lines.map((line) => {
      const weight = formatMeasure('foodWeight', line.amount.grams);
      return `${line.food.name[locale]} · ${weight} · ${formatKcal(sumDraftLines([line]).kcal)}`;
    }),
  };
}
