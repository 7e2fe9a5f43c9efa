import { compact } from 'es-toolkit';

import { answerAmount } from './dayAnswers';
import { isOnTarget } from './periodAnswers';
import type { Question } from './question';
import {
  aggregateSamples,
  calculateMeanTarget,
  createEmptyReply,
  listFinalSamples,
  listSamples,
} from './samples';
import { describeWeightChange } from './weightAnswers';
import { listDates } from '../../time/localDate';
import type { Sample } from '../coachLog';
import {
  asPeriod,
  asQuantity,
  type CardOfType,
  createSentence,
  type Reply,
  type SentenceKey,
} from '../reply';

const REVIEWED_METRICS = ['kcal', 'proteinGrams', 'waterMl'] as const;
/** These leave out the period, which the first sentence has named. */
const REVIEW_WEIGHT_KEYS = {
  down: 'reviewWeightDown',
  up: 'reviewWeightUp',
  steady: 'reviewWeightSteady',
} as const;
/** Below this share of the days, or of its target, something becomes the next thing to work on. */
const MIN_GOOD_SHARE = 0.8;

function selectAdvice(
  { period, today }: Question,
  kcalSamples: readonly Sample[],
  rows: CardOfType<'progress'>['rows'],
): SentenceKey {
  const endedDayCount = listDates(period.startDate, period.endDate).filter((date) => date < today).length;
  if (kcalSamples.length < endedDayCount * MIN_GOOD_SHARE) return 'reviewLogMore';
  if (kcalSamples.filter((sample) => isOnTarget(sample, 'kcal')).length < kcalSamples.length / 2)
    return 'reviewCalories';

  const lowMetrics = rows
    .filter(({ value, target }) => value < target * MIN_GOOD_SHARE)
    .map(({ metric }) => metric);
  if (lowMetrics.includes('proteinGrams')) return 'reviewProtein';
  return lowMetrics.includes('waterMl') ? 'reviewWater' : 'reviewPraise';
}

export function answerReview(question: Question): Reply {
  const { period } = question;
  if (period.name === 'day') return answerAmount({ ...question, metric: 'kcal' });
  const kcalSamples = listFinalSamples(question, 'kcal', period);
  if (kcalSamples.length === 0) return createEmptyReply('kcal', period);

  const rows = REVIEWED_METRICS.flatMap((metric) => {
    const samples = listFinalSamples(question, metric, period);
    return samples.length === 0
      ? []
      : [{ metric, value: aggregateSamples(samples, metric), target: calculateMeanTarget(samples) }];
  });
  return {
    sentences: compact([
      createSentence('review', {
        period: asPeriod(period),
        amount: asQuantity('kcal', aggregateSamples(kcalSamples, 'kcal')),
        onTarget: asQuantity('days', kcalSamples.filter((sample) => isOnTarget(sample, 'kcal')).length),
        workouts: asQuantity(
          'workoutCount',
          aggregateSamples(listSamples(question, 'workoutCount', period), 'workoutCount'),
        ),
      }),
      describeWeightChange(question, REVIEW_WEIGHT_KEYS),
      createSentence(selectAdvice(question, kcalSamples, rows)),
    ]),
    card: { type: 'progress', rows },
  };
}
