import { z } from 'zod';

import { outcomeSchema } from './inboxAction';
import { getLocalDate, localDateSchema } from '../time/localDate';

// No field is null: iOS stores a widget's props in a property list, which has no null.

/** Raise this, in Swift and Kotlin too, when a field changes its meaning or is removed. */
export const SNAPSHOT_VERSION = 1;

export const WIDGET_KINDS = ['calories', 'weight', 'streak'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

const colorSchema = z.templateLiteral(['#', z.string().regex(/[0-9A-Fa-f]{6}/)]);

export const paletteSchema = z.object({
  card: colorSchema,
  border: colorSchema,
  text: colorSchema,
  textSecondary: colorSchema,
  accent: colorSchema,
  protein: colorSchema,
  carbs: colorSchema,
  fat: colorSchema,
  water: colorSchema,
  success: colorSchema,
});
export type Palette = z.infer<typeof paletteSchema>;

/** Both are the same unless the theme follows the system. */
const palettesSchema = z.object({ light: paletteSchema, dark: paletteSchema });
export type Palettes = z.infer<typeof palettesSchema>;

const progressSchema = z.number().min(0).max(1);

const barSchema = z.object({
  label: z.string(),
  value: z.string(),
  progress: progressSchema,
  colorName: paletteSchema.keyof(),
});
export type WidgetBar = z.infer<typeof barSchema>;

const cardSchema = z.object({
  kind: z.enum(WIDGET_KINDS),
  title: z.string(),
  /** Absent while there is no figure. `caption` then says what to do. */
  value: z.string().optional(),
  caption: z.string(),
  /** One sentence, for screen readers, Siri and the inline lock-screen widget. */
  summary: z.string(),
  /** Present when `value` stands in a ring. */
  ringProgress: progressSchema.optional(),
  bars: z.array(barSchema),
  /** Whether the figures are redacted while the phone is locked. */
  isPrivate: z.boolean(),
  url: z.string(),
});
export type WidgetCard = z.infer<typeof cardSchema>;

const cardsSchema = z.object({ calories: cardSchema, weight: cardSchema, streak: cardSchema });
export type WidgetCards = z.infer<typeof cardsSchema>;

const rescueSchema = z.object({
  date: localDateSchema,
  startsAt: z.int(),
  endsAt: z.int(),
  title: z.string(),
  body: z.string(),
  /** Replaces the countdown after `endsAt`, until the app runs again. */
  expiredText: z.string(),
  url: z.string(),
});
export type Rescue = z.infer<typeof rescueSchema>;

const daySchema = z.object({
  date: localDateSchema,
  startsAt: z.int(),
  endsAt: z.int(),
  cards: cardsSchema,
  water: z.object({
    totalMl: z.number(),
    targetMl: z.number(),
    targetText: z.string(),
    /** Lets the watch add to `totalMl` only those of its queued glasses that it lacks. */
    logIds: z.array(z.string()),
  }),
  steps: z.string().optional(),
  /** Present while the streak is at risk on this day. */
  rescue: rescueSchema.optional(),
  /** The last state of the rescue. Present once this day is successful. */
  thanks: rescueSchema.optional(),
});
export type SnapshotDay = z.infer<typeof daySchema>;

/** Describes a number that is spoken in the user's unit. `min` and `max` are metric. */
const inputRuleSchema = z.object({
  metricFactor: z.number(),
  min: z.number(),
  max: z.number(),
  rangeText: z.string(),
  /** Has "%@" where the number goes. */
  savedText: z.string(),
});
export type InputRule = z.infer<typeof inputRuleSchema>;

const coachSchema = z.object({
  status: z.enum(['ready', 'locked', 'signedOut']),
  statusText: z.string(),
  /** The latest first. */
  exchanges: z.array(
    z.object({
      id: z.string(),
      date: localDateSchema,
      question: z.string(),
      reply: z.string().optional(),
      /** Not empty while the reply has a draft to confirm. */
      draftLines: z.array(z.string()),
    }),
  ),
});
export type SnapshotCoach = z.infer<typeof coachSchema>;

/** All that the widgets, the streak rescue, Siri and the watch show, formatted and translated. */
export const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  /** Absent before onboarding, when no surface accepts an entry. */
  ownerId: z.string().optional(),
  palettes: palettesSchema,
  /** Today and tomorrow, or none before onboarding. */
  days: z.array(daySchema),
  /** Shown on any date that `days` lacks. */
  fallbackCards: cardsSchema,
  glassMl: z.number(),
  waterInput: inputRuleSchema,
  weightInput: inputRuleSchema,
  coach: coachSchema,
  outcomes: z.array(outcomeSchema),
  labels: z.object({
    water: z.string(),
    addGlass: z.string(),
    steps: z.string(),
    coach: z.string(),
    ask: z.string(),
    confirmDraft: z.string(),
    discardDraft: z.string(),
    queued: z.string(),
    unreachable: z.string(),
    openOnPhone: z.string(),
  }),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export function selectDay({ days }: Snapshot, now: number): SnapshotDay | undefined {
  return days.find(({ date }) => date === getLocalDate(now));
}

export function selectCards(snapshot: Snapshot, now: number): WidgetCards {
  return selectDay(snapshot, now)?.cards ?? snapshot.fallbackCards;
}

/** Lists the cards from `now` on, with the time at which each set takes over. */
export function listTimeline(snapshot: Snapshot, now: number): { startsAt: number; cards: WidgetCards }[] {
  const midnights = snapshot.days.map(({ endsAt }) => endsAt).filter((endsAt) => endsAt > now);
  return [now, ...midnights].map((startsAt) => ({ startsAt, cards: selectCards(snapshot, startsAt) }));
}
