import { compact, unionBy, uniq, uniqBy } from 'es-toolkit';

import type { CoachCatalog, Question } from './question';
import { MIN_COMPLETE_MATCH_QUALITY } from '../../food/search/findMatches';
import { createTextMatcher } from '../../language/textMatcher';
import { MAX_FACT_COUNT } from '../coachLog';
import { DIET_FACT_ID, type Fact, getFoodFactId, MAX_FACT_SUBJECT_LENGTH } from '../fact';
import { findFoodGroup } from '../foodGroup';
import { asDate, asDayPeriod, asPeriod, asText, createReply, createSentence, type Reply } from '../reply';
import { splitSubject } from '../subject';

const MAX_STATED_FOOD_COUNT = 12;
const MAX_RECALLED_COUNT = 5;

async function isFoodName(name: string, { locale, log }: Question, catalog: CoachCatalog): Promise<boolean> {
  if (name.length > MAX_FACT_SUBJECT_LENGTH) return false;
  if (findFoodGroup(name) !== null) return true;
  // Among the branded foods, almost any word is in some name.
  const [match] = await catalog.matchFoods(name, {
    locale,
    limit: 1,
    personalFoods: log.personalFoods,
    isEverydayOnly: true,
  });
  return match !== undefined && match.quality >= MIN_COMPLETE_MATCH_QUALITY;
}

function rememberFacts({ log }: Question, facts: Fact[], reply: Reply): Reply {
  const isFull = unionBy(log.facts, facts, ({ id }) => id).length > MAX_FACT_COUNT;
  return {
    ...(isFull ? createReply('memoryFull') : { ...reply, rememberedFacts: facts }),
    card: { type: 'facts' },
  };
}

export async function answerFoodFact(
  question: Question,
  catalog: CoachCatalog,
  kind: 'avoidFood' | 'allergy' | 'likeFood',
): Promise<Reply> {
  const foodNames: string[] = [];
  const unknownNames: string[] = [];
  for (const name of uniq(splitSubject(question.subject, question.locale)).slice(0, MAX_STATED_FOOD_COUNT)) {
    if (await isFoodName(name, question, catalog)) foodNames.push(name);
    else unknownNames.push(name);
  }

  const unknownSentence = createSentence('unknownFood', { name: asText(unknownNames.join(', ')) });
  if (foodNames.length === 0) return { sentences: [unknownSentence] };
  return rememberFacts(
    question,
    foodNames.map((subject) => ({ id: getFoodFactId(subject), kind, subject })),
    {
      sentences: compact([
        createSentence(kind, { name: asText(foodNames.join(', ')) }),
        kind === 'allergy' && createSentence('checkLabels'),
        unknownNames.length > 0 && unknownSentence,
      ]),
    },
  );
}

export function answerDietFact(question: Question, kind: 'vegetarian' | 'vegan'): Reply {
  return rememberFacts(question, [{ id: DIET_FACT_ID, kind, subject: '' }], createReply(kind));
}

function forgetFacts(facts: readonly Fact[]): Reply {
  return {
    ...createReply(facts.length === 0 ? 'nothingToForget' : 'forgotten'),
    forgottenFactIds: facts.map(({ id }) => id),
    card: { type: 'facts' },
  };
}

export function answerForgetFood({ subject, locale, log }: Question): Reply {
  const ids = splitSubject(subject, locale).map(getFoodFactId);
  return forgetFacts(log.facts.filter(({ id }) => ids.includes(id)));
}

export function answerForgetDiet({ log }: Question): Reply {
  return forgetFacts(log.facts.filter(({ id }) => id === DIET_FACT_ID));
}

export function answerForgetAll({ log }: Question): Reply {
  return forgetFacts(log.facts);
}

export function answerListFacts({ log }: Question): Reply {
  return log.facts.length === 0
    ? createReply('noFacts')
    : { ...createReply('facts'), card: { type: 'facts' } };
}

export function answerRecall({ log, metric, subject, period }: Question): Reply {
  const matchesSubject = createTextMatcher(subject);
  const matches = log.pastQuestions.filter(
    (past) => (metric === null || past.metric === metric) && matchesSubject(past.text),
  );
  const [latest, ...earlier] = uniqBy(matches, ({ text }) => text).slice(0, MAX_RECALLED_COUNT);
  if (latest === undefined) return createReply('nothingRecalled', { period: asPeriod(period) });

  const rows = earlier.map(({ text, date }) => ({ art: null, title: asText(text), value: asDate(date) }));
  return {
    sentences: compact([
      createSentence('recall', { day: asDayPeriod(latest.date), text: asText(latest.text) }),
      createSentence('recallReply', { text: asText(latest.replyText) }),
      rows.length > 0 && createSentence('recallEarlier'),
    ]),
    card: rows.length === 0 ? undefined : { type: 'list', rows },
  };
}
