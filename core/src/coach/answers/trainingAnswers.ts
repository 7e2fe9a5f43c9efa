import { compact, maxBy, sum } from 'es-toolkit';

import type { Question } from './question';
import { DOTS_LIFTS } from '../../exercises/exercise';
import { calculateDots } from '../../workouts/strength/dots';
import type { CoachLog } from '../coachLog';
import {
  asDayPeriod,
  asPeriod,
  asQuantity,
  asText,
  createReply,
  createSentence,
  type Reply,
  type ReplyCard,
  type Sentence,
} from '../reply';

const MAX_CHARTED_SESSION_COUNT = 30;

export function answerLastWorkout({ log: { lastWorkout }, period }: Question): Reply {
  if (lastWorkout === null) return createReply('noWorkout', { period: asPeriod(period) });
  return createReply('lastWorkout', {
    title: asText(lastWorkout.title),
    day: asDayPeriod(lastWorkout.date),
    sets: asQuantity('sets', lastWorkout.setCount),
    duration: asQuantity('minutes', lastWorkout.minutes),
  });
}

/** Gives the plan of a day, or what was done when the day is past or has no planned workout. */
export function answerPlannedWorkout(question: Question): Reply {
  const { log, period, today } = question;
  const { plan } = log;
  const isPlanned = plan?.date === period.startDate;
  if (period.endDate < today || (!isPlanned && log.lastWorkout !== null)) return answerLastWorkout(question);
  if (plan === null) return createReply('noPlan');
  if (!isPlanned) {
    return {
      sentences: [
        createSentence('restDay', { period: asPeriod(period) }),
        createSentence('nextWorkout', { title: asText(plan.title), day: asDayPeriod(plan.date) }),
      ],
    };
  }

  const plannedSentence = createSentence('plannedWorkout', {
    period: asPeriod(period),
    title: asText(plan.title),
    duration: asQuantity('minutes', plan.minutes),
  });
  return {
    sentences: [plannedSentence, ...(log.lastWorkout === null ? [] : answerLastWorkout(question).sentences)],
    card: {
      type: 'list',
      rows: plan.exercises.map(({ name, setCount }) => ({
        art: null,
        title: asText(name),
        value: asQuantity('sets', setCount),
      })),
    },
  };
}

function describeLatestSet({ name, latestSet }: NonNullable<CoachLog['exercise']>): Sentence | null {
  if (latestSet === undefined) return null;
  const { date, weightKg, reps, durationSeconds, setCount } = latestSet;
  return createSentence(weightKg > 0 ? 'latestLoadedSet' : 'latestSet', {
    name: asText(name),
    day: asDayPeriod(date),
    load: asQuantity('load', weightKg),
    effort: reps > 0 ? asQuantity('reps', reps) : asQuantity('seconds', durationSeconds),
    sets: asQuantity('sets', setCount),
  });
}

export function answerLiftRecord({ log: { exercise } }: Question): Reply {
  if (exercise === null) return createReply('notUnderstood');
  const { unit, bests, heaviestKg } = exercise;
  const name = asText(exercise.name);
  const [first] = bests;
  const record = maxBy(bests, ({ value }) => value);
  if (first === undefined || record === undefined) return createReply('noSets', { name });

  const latestSentence = describeLatestSet(exercise);
  const card: ReplyCard | undefined =
    bests.length < 2 ? undefined : { type: 'line', unit, points: bests.slice(-MAX_CHARTED_SESSION_COUNT) };
  if (latestSentence !== null) return { sentences: [latestSentence], card };

  return {
    sentences: compact([
      createSentence(unit === 'load' ? 'liftRecord' : 'bestSet', {
        name,
        record: asQuantity(unit, record.value),
        day: asDayPeriod(record.date),
      }),
      unit === 'load' && createSentence('heaviestSet', { load: asQuantity('load', heaviestKg) }),
      record.value > first.value &&
        createSentence('liftGain', { gain: asQuantity(unit, record.value - first.value) }),
    ]),
    card,
  };
}

export function answerStrength({ log: { bestLifts }, profile }: Question): Reply {
  const loggedLifts = DOTS_LIFTS.filter((lift) => bestLifts[lift] > 0);
  if (loggedLifts.length === 0) return createReply('noLifts');

  const card: ReplyCard = {
    type: 'list',
    rows: loggedLifts.map((lift) => ({
      art: null,
      title: { type: 'lift', lift },
      value: asQuantity('load', bestLifts[lift]),
    })),
  };
  if (loggedLifts.length < DOTS_LIFTS.length) return { ...createReply('partialStrength'), card };

  const totalKg = sum(Object.values(bestLifts));
  const dots = calculateDots({ sex: profile.sex, bodyweightKg: profile.weightKg, totalKg });
  return {
    ...createReply('strength', { total: asQuantity('load', totalKg), dots: asQuantity('number', dots) }),
    card,
  };
}
