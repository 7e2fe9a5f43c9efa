import type { UserMessage } from '@dayring/core/coach/chatMessage';
import type { CoachRequest } from '@dayring/core/coach/coachContract';
import { type CoachLog, coachLogSchema, type LogSection, MAX_FACT_COUNT } from '@dayring/core/coach/coachLog';
import { createSamples } from '@dayring/core/coach/dayMetrics';
import { selectFacts } from '@dayring/core/coach/fact';
import { type Intent, type IntentKind, isConcern } from '@dayring/core/coach/intent';
import { getKindTraits } from '@dayring/core/coach/kindTraits';
import { createDayPeriod, isInPeriod } from '@dayring/core/coach/period';
import { type Profile, readProfile } from '@dayring/core/profile/profile';
import { findLatestWeightKg } from '@dayring/core/profile/weightLog';
import { getLocalDate, getMinuteOfDay, type LocalDate } from '@dayring/core/time/localDate';

import type { CoachDependencies } from './coachDependencies';
import { readDays, readWeights } from './readDays';
import { readEatenFoods, readPersonalFoods } from './readFoods';
import { readRecentExchanges } from './readHistory';
import { readExercise, readLastWorkout, readPlan } from './readTraining';
import { readStreak } from '../streak/readStreak';
import { readBestLifts } from '../workouts/readBestLifts';

const MAX_RECALLED_EXCHANGE_COUNT = 100;
const MAX_RECALLED_TEXT_LENGTH = 200;
const UNRECALLED_KINDS: readonly IntentKind[] = ['recall', 'greeting', 'thanks'];

type SectionReaders = {
  [Section in LogSection]: (
    dependencies: CoachDependencies,
    intent: Intent,
    profile: Profile,
    today: LocalDate,
  ) => CoachLog[Section] | Promise<CoachLog[Section]>;
};

/** A message about a concern is neither sent to the server nor quoted back. */
function isRecallable(intent: Intent | null): boolean {
  return intent === null || !(isConcern(intent.kind) || UNRECALLED_KINDS.includes(intent.kind));
}

async function readPastQuestions(
  { diary }: CoachDependencies,
  { period }: Intent,
): Promise<CoachLog['pastQuestions']> {
  const exchanges = await readRecentExchanges(diary, MAX_RECALLED_EXCHANGE_COUNT, (date) =>
    isInPeriod(date, period),
  );
  return exchanges.flatMap(({ date, question, reply }) =>
    reply !== null && isRecallable(reply.intent)
      ? [
          {
            date,
            text: question.text.slice(0, MAX_RECALLED_TEXT_LENGTH),
            replyText: reply.shortText,
            metric: reply.intent?.metric ?? null,
          },
        ]
      : [],
  );
}

async function readSamples(
  { diary }: CoachDependencies,
  { kind, metric, period, comparedPeriod }: Intent,
  profile: Profile,
  today: LocalDate,
): Promise<CoachLog['samples']> {
  const days = {
    ...(comparedPeriod && (await readDays(diary, profile, comparedPeriod))),
    ...(await readDays(diary, profile, period)),
  };
  const metrics = getKindTraits(kind).sampledMetrics ?? [metric ?? 'kcal'];
  return Object.fromEntries(metrics.map((name) => [name, createSamples(days, name, today)]));
}

const SECTION_READERS: SectionReaders = {
  day: async ({ diary }, { period }, profile) =>
    period.name === 'day' ? ((await readDays(diary, profile, period))[period.startDate] ?? null) : null,
  samples: readSamples,
  days: ({ diary }, { period }, profile) => readDays(diary, profile, period),
  weights: ({ diary }, { period }) => readWeights(diary, period),
  eatenFoods: readEatenFoods,
  personalFoods: readPersonalFoods,
  facts: ({ diary }) => selectFacts(diary.getLibraryRecords()).slice(-MAX_FACT_COUNT),
  pastQuestions: readPastQuestions,
  streak: ({ diary, clock }) => readStreak(diary, clock.getNow()),
  plan: readPlan,
  lastWorkout: readLastWorkout,
  exercise: readExercise,
  bestLifts: ({ diary }) => readBestLifts(diary),
};

async function readLog(
  dependencies: CoachDependencies,
  intent: Intent | null,
  profile: Profile,
  today: LocalDate,
): Promise<CoachLog> {
  const emptyLog = coachLogSchema.parse({});
  if (intent === null) return { ...emptyLog, personalFoods: await readPersonalFoods(dependencies) };

  const sections = getKindTraits(intent.kind).sections.map(async (name) => [
    name,
    await SECTION_READERS[name](dependencies, intent, profile, today),
  ]);
  return { ...emptyLog, ...Object.fromEntries(await Promise.all(sections)) };
}

/** Adds to a message the parts of the diary that its intent needs, and no others. "Today" is the day it was written. */
export async function buildRequest(
  dependencies: CoachDependencies,
  {
    text,
    at,
    intent,
    openDraft,
  }: Pick<UserMessage, 'text' | 'at'> & Pick<CoachRequest, 'intent' | 'openDraft'>,
): Promise<CoachRequest> {
  const { diary, locale } = dependencies;
  const profile = readProfile(diary.getLibraryRecords());
  if (profile === null) throw new Error(`The diary of ${diary.ownerId} has no profile`);

  const today = getLocalDate(at);
  const weightKg =
    findLatestWeightKg(await readWeights(diary, createDayPeriod(today)), today) ?? profile.startWeightKg;
  const log = await readLog(dependencies, intent, profile, today);
  return {
    text,
    locale,
    today,
    minuteOfDay: getMinuteOfDay(at),
    intent,
    openDraft,
    profile: { ...profile, weightKg },
    log,
  };
}
