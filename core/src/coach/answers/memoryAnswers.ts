import { compact, unionBy, uniq, uniqBy } from 'es-toolkit';

import type { CoachCatalog, Question } from './question';
import { MIN_COMPLETE_MATCH_QUALITY } from '../../food/search/findMatches';
import { foldCase, isRussianWord, splitWords } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';
import { createTextMatcher } from '../../language/textMatcher';
import { MAX_FACT_COUNT } from '../coachLog';
import { DIET_FACT_ID, type Fact, getFoodFactId, MAX_FACT_SUBJECT_LENGTH } from '../fact';
import { findFoodGroup } from '../foodGroup';
import { asDate, asDayPeriod, asPeriod, asText, createReply, createSentence, type Reply } from '../reply';
import { splitSubject } from '../subject';
import { FOOD_GROUPS } from '../vocabulary/foodGroups';

const MAX_STATED_FOOD_COUNT = 12;
const MAX_RECALLED_COUNT = 5;
/** The sentence around a quotation ends it. */
const FINAL_PUNCTUATION = /[.?!]+$/;

/** Returns the word of `dictionaryNames` that a Russian `name` is a case of ("рыба" for "рыбу"), or else `name`. */
function toNominative(name: string, dictionaryNames: string): string {
  const [word, ...otherWords] = splitWords(name);
  if (word === undefined || otherWords.length > 0 || !isRussianWord(word)) return name;
  const firstWords = dictionaryNames
    .split(/[,|]/)
    .flatMap((phrase) => phrase.trim().toLowerCase().split(' ', 1));
  return firstWords.find((firstWord) => stemWord(foldCase(firstWord)) === stemWord(word)) ?? name;
}

/** Returns `name` as it is remembered, or null when it names no food. */
async function findFoodName(
  name: string,
  { locale, log }: Question,
  catalog: CoachCatalog,
): Promise<string | null> {
  if (name.length > MAX_FACT_SUBJECT_LENGTH) return null;
  const group = FOOD_GROUPS[findFoodGroup(name) ?? ''];
  if (group !== undefined) return toNominative(name, group.names);
  // Among the branded foods, almost any word is in some name.
  const [match] = await catalog.matchFoods(name, {
    locale,
    limit: 1,
    personalFoods: log.personalFoods,
    isEverydayOnly: true,
  });
  const isFood = match !== undefined && match.quality >= MIN_COMPLETE_MATCH_QUALITY;
  return isFood ? toNominative(name, match.food.name.ru) : null;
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
    const foodName = await findFoodName(name, question, catalog);
    if (foodName === null) unknownNames.push(name);
    else foodNames.push(foodName);
  }

  const unknownSentence = createSentence('unknownFood', { name: asText(unknownNames.join(', ')) });
  if (foodNames.length === 0) return { sentences: [unknownSentence] };
  return rememberFacts(
    question,
    foodNames.map((subject) => ({ id: getFoodFactId(subject), kind, subject })),
    {
      sentences: compact([
        createSentence(kind, { name: { type: 'names', names: foodNames, hasMore: false } }),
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
      createSentence('recall', {
        day: asDayPeriod(latest.date),
        text: asText(latest.text.replace(FINAL_PUNCTUATION, '')),
      }),
      createSentence('recallReply', { text: asText(latest.replyText) }),
      rows.length > 0 && createSentence('recallEarlier'),
    ]),
    card: rows.length === 0 ? undefined : { type: 'list', rows },
  };
}
