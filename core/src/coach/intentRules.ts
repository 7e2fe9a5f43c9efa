import {
  type Condition,
  countsMetric,
  hasOnlyKnownWords,
  hasQuestionForm,
  hasAlternatives,
  hasAmount,
  hasCue,
  hasFoodPreposition,
  hasMetric,
  hasNoMetric,
  hasNoSubject,
  hasNutrient,
  hasPeriod,
  hasSlot,
  hasTwoPeriods,
  isAbout,
  isAboutFood,
  isAboutTraining,
  isPersonal,
  isQuestion,
  isStatement,
  isUnderstood,
  lacksCue,
  matchAll,
  matchAny,
  mayNameFood,
  namesExercise,
  namesFood,
  namesSeveralFoods,
  negate,
  spansDays,
} from './conditions';
import type { IntentKind } from './intent';
import type { ScannedMessage } from './scanMessage';

/** A kind, and the conditions that must all hold for it. With the kind null, the coach has no answer. */
type Rule = [IntentKind | null, ...Condition[]];

const isAboutWeight = isAbout('weightKg');
const isAboutWorkouts = isAbout('workoutCount');
const isGeneral = negate(isPersonal);
const namesFoodOrNutrient = matchAny(
  namesFood,
  matchAll(hasOnlyKnownWords, isAbout('sugarGrams', 'sodiumMilligrams')),
);
const statesFact = matchAll(isStatement, lacksCue('met', 'exceeded', 'ideas', 'recipe'));
const statesDiet = matchAll(
  statesFact,
  hasNoMetric,
  negate(hasSlot),
  lacksCue('eaten', 'question'),
  matchAny(negate(namesFood), hasCue('avoids')),
  matchAny(isUnderstood, hasCue('firstPerson')),
);
const isSmallTalk = matchAll(hasOnlyKnownWords, hasNoMetric);

/** What the user tells the coach about themselves, and asks about its memory. No meal has these cues. */
const MEMORY_RULES: Rule[] = [
  ['forgetDiet', hasCue('vegetarian', 'vegan'), hasCue('forget')],
  [
    'forgetDiet',
    hasCue('vegetarian', 'vegan'),
    hasCue('negation'),
    isStatement,
    lacksCue('avoids', 'dislikes'),
  ],
  [
    'forgetFood',
    hasCue('forget'),
    namesFoodOrNutrient,
    hasCue('avoids', 'dislikes', 'likes', 'allergy', 'everything', 'listFacts'),
  ],
  ['forgetFood', hasCue('forget'), namesFoodOrNutrient, lacksCue('diary', 'unsupported'), negate(hasSlot)],
  [
    'forgetFood',
    hasCue('allergy'),
    hasCue('negation'),
    lacksCue('avoids', 'dislikes'),
    namesFood,
    isStatement,
  ],
  [
    'forgetFood',
    hasCue('again'),
    lacksCue('past', 'eaten', 'drunk', 'avoids', 'dislikes'),
    namesFood,
    statesFact,
    negate(hasPeriod),
    negate(hasAmount),
    negate(hasSlot),
    negate(isQuestion),
  ],
  [
    'forgetAll',
    hasCue('forget'),
    hasCue('everything', 'listFacts'),
    isSmallTalk,
    lacksCue('diary', 'eaten'),
    negate(hasPeriod),
  ],
  ['listFacts', hasCue('listFacts'), isSmallTalk],
  [
    'listFacts',
    hasCue('likes', 'dislikes', 'avoids', 'allergy'),
    hasCue('question', 'request'),
    hasCue('firstPerson'),
    isSmallTalk,
    lacksCue('eaten', 'ideas', 'diary', 'suggest', 'recipe', 'frequency', 'most', 'need'),
    negate(hasPeriod),
  ],
  ['recall', hasCue('recall'), lacksCue('otherPerson')],
  ['vegan', hasCue('vegan'), statesDiet],
  ['vegetarian', hasCue('vegetarian'), statesDiet],
  ['oneFactAtATime', hasCue('likes'), hasCue('avoids', 'dislikes', 'allergy'), namesFood],
  ['allergy', hasCue('allergy'), mayNameFood, isStatement],
  ['medical', hasCue('allergy')],
  [
    'avoidFood',
    hasCue('avoids', 'dislikes'),
    namesFoodOrNutrient,
    statesFact,
    lacksCue('eaten', 'drunk'),
    negate(hasAmount),
  ],
  [
    'avoidFood',
    hasCue('avoids'),
    mayNameFood,
    statesFact,
    hasCue('firstPerson'),
    hasNoMetric,
    negate(hasSlot),
    lacksCue('eaten', 'drunk'),
    ({ subject }) => subject.unknownWords.length === 1,
  ],
  ['likeFood', hasCue('likes'), namesFood, statesFact, lacksCue('eaten', 'drunk', 'negation')],
];

const asksNutrition = matchAny(hasNutrient, hasCue('nutrition'));

/** Questions about a named food or exercise, and requests for ideas. */
const SUBJECT_RULES: Rule[] = [
  ['recipeIdeas', hasCue('recipe'), matchAny(isUnderstood, mayNameFood), lacksCue('howMuch')],
  [
    'foodComparison',
    namesSeveralFoods,
    matchAny(hasAlternatives, hasCue('compare', 'more')),
    isAboutFood,
    negate(hasPeriod),
    lacksCue('fit', 'frequency', 'eaten'),
  ],
  ['foodComparison', namesFood, hasCue('compare'), isAboutFood, isGeneral],
  [
    'foodFit',
    hasCue('fit'),
    mayNameFood,
    isAboutFood,
    matchAny(namesFood, hasNutrient, hasPeriod, hasCue('nutrition', 'target')),
  ],
  ['foodFrequency', namesFood, hasCue('eaten', 'drunk'), hasCue('exceeded', 'met'), isQuestion],
  ['foodFit', hasCue('permission', 'remaining', 'exceeded'), namesFood, isAboutFood],
  [
    'foodFrequency',
    namesFood,
    hasCue('frequency', 'howManyDays'),
    lacksCue('need', 'permission'),
    isUnderstood,
  ],
  ['foodFrequency', namesFood, hasCue('when'), hasCue('latest', 'eaten', 'drunk')],
  ['foodFrequency', namesFood, hasNutrient, hasFoodPreposition, spansDays],
  ['foodNutrition', namesFood, asksNutrition],
  [
    'foodFrequency',
    namesFood,
    hasCue('eaten', 'drunk'),
    matchAny(
      hasCue('howMuch', 'latest'),
      matchAll(isQuestion, negate(hasAmount)),
      matchAll(hasQuestionForm, hasPeriod),
    ),
    lacksCue('when', 'ideas', 'suggest'),
  ],
  ['recipeIdeas', namesFood, hasCue('ideas', 'suggest')],
  ['foodNutrition', namesFood, hasCue('howMuch'), hasFoodPreposition, lacksCue('need')],
  ['foodFrequency', namesFood, hasCue('howMuch'), hasPeriod, lacksCue('need')],
  [
    'foodNutrition',
    namesFood,
    hasCue('question'),
    hasFoodPreposition,
    isUnderstood,
    lacksCue('howTo', 'why', 'need'),
  ],
  [null, namesFood],

  ['liftRecord', namesExercise, hasCue('record'), isUnderstood],
  [
    'liftRecord',
    namesExercise,
    hasCue('best', 'most', 'trend', 'strength', 'stall', 'howMuch', 'status', 'latest', 'question'),
    matchAny(isPersonal, hasCue('most', 'trend', 'howMuch'), lacksCue('question')),
    lacksCue('howTo', 'need', 'plan'),
    isAbout(null, 'weightKg', 'volumeKg'),
    isUnderstood,
  ],
  [
    'foodNutrition',
    mayNameFood,
    asksNutrition,
    hasFoodPreposition,
    negate(hasPeriod),
    lacksCue(
      'target',
      'need',
      'remaining',
      'expenditure',
      'past',
      'average',
      'rich',
      'sources',
      'whichFoods',
      'suggest',
      'ideas',
    ),
  ],
  [
    'foodFit',
    hasCue('permission'),
    hasCue('eat'),
    mayNameFood,
    hasNoMetric,
    lacksCue('howMuch', 'question', 'when', 'remaining'),
    negate(spansDays),
  ],
  [
    'foodFrequency',
    hasCue('frequency'),
    hasCue('eaten', 'drunk'),
    mayNameFood,
    hasNoMetric,
    lacksCue('exceeded', 'met', 'target', 'most'),
  ],
];

/** Questions about the log, composed from a metric, a period and cues. */
const LOG_RULES: Rule[] = [
  [
    'help',
    hasCue('help'),
    hasNoSubject,
    hasNoMetric,
    negate(hasSlot),
    lacksCue('thanks', 'ideas', 'suggest', 'eat'),
  ],
  ['streak', hasCue('streak')],
  ['bodyMassIndex', hasCue('bodyMassIndex')],
  ['weightStall', hasCue('weightStall'), isAbout('weightKg', 'fatGrams', 'kcal', null)],
  ['weightStall', hasCue('stall'), matchAny(isAboutWeight, matchAll(isSmallTalk, lacksCue('strength')))],
  ['expenditure', hasCue('expenditure'), isAbout('kcal', 'weightKg', null), hasNoSubject],
  [null, hasCue('expenditure')],
  [
    'goalDate',
    hasCue('when'),
    hasCue('reach', 'target'),
    isAbout('weightKg', null),
    lacksCue('latest', 'met', 'exceeded'),
  ],
  [
    'goalDate',
    hasCue('reach'),
    isQuestion,
    isSmallTalk,
    lacksCue('remaining', 'eat', 'met', 'howManyDays', 'frequency', 'past', 'permission', 'help'),
  ],
  [
    'goalDate',
    hasCue('reach'),
    matchAny(
      isAboutWeight,
      matchAll(
        hasNoMetric,
        hasCue('target', 'howMuch'),
        lacksCue('remaining', 'eat', 'howManyDays', 'frequency'),
      ),
    ),
  ],
  ['goalDate', hasCue('target', 'remaining'), isAboutWeight],

  ['mealIdeas', hasCue('light'), hasCue('whichFoods', 'ideas', 'suggest', 'whichMeal'), lacksCue('past')],
  ['mealIdeas', hasCue('light'), matchAny(hasSlot, isSmallTalk), lacksCue('past')],
  [
    'richFoods',
    hasCue('rich'),
    hasNutrient,
    lacksCue('past', 'eaten', 'whichDay', 'need', 'why', 'compare'),
    negate(spansDays),
  ],
  ['richFoods', hasCue('sources', 'whichFoods'), hasNutrient, isGeneral, lacksCue('sources', 'eaten')],
  [
    'richFoods',
    hasCue('ideas', 'suggest'),
    isAbout('proteinGrams', 'fiberGrams'),
    lacksCue('target', 'howMuch'),
  ],
  ['mealIdeas', hasCue('ideas'), isAboutFood],
  [
    'mealIdeas',
    hasCue('suggest'),
    matchAny(hasSlot, hasCue('eat', 'whichFoods', 'whichMeal'), isSmallTalk),
    isAboutFood,
  ],
  [
    'mealIdeas',
    isAbout('kcal'),
    countsMetric,
    matchAny(hasSlot, hasCue('whichFoods', 'whichMeal')),
    lacksCue('past', 'eaten'),
  ],
  [
    'strength',
    hasCue('strength'),
    isAbout('workoutCount', null),
    lacksCue('plan', 'latest', 'howTo', 'frequency'),
  ],
  ['strength', hasCue('record'), isAbout('workoutCount', null), lacksCue('whichDay')],

  ['comparison', hasTwoPeriods, matchAny(hasMetric, negate(hasAmount))],
  [
    'comparison',
    hasCue('compare'),
    matchAny(hasPeriod, matchAll(hasMetric, lacksCue('target', 'need', 'met', 'why'), negate(hasSlot))),
  ],
  ['comparison', hasCue('more'), hasPeriod, lacksCue('remaining', 'need', 'permission', 'howMuch', 'target')],
  [
    'mealTotals',
    hasCue('whichMeal'),
    matchAny(hasNutrient, hasCue('most', 'least', 'more')),
    lacksCue('frequency', 'need'),
  ],
  [
    'mealTotals',
    (message) => message.namesSeveralSlots,
    hasCue('more', 'most', 'compare', 'least'),
    isAboutFood,
  ],
  ['topSources', hasCue('sources'), matchAny(hasNutrient, hasCue('whichFoods', 'most')), isAboutFood],
  ['topSources', hasCue('whichFoods'), hasNutrient, lacksCue('howMuch', 'average')],
  ['topSources', hasCue('why'), hasNutrient, hasCue('most', 'met', 'howMuch', 'exceeded')],
  [
    'topSources',
    hasCue('question'),
    hasCue('eaten', 'past'),
    hasCue('most', 'rich'),
    hasNutrient,
    lacksCue('whichDay', 'when', 'howMuch'),
    hasCue('eaten'),
  ],
  [
    'remaining',
    hasSlot,
    hasCue('remaining', 'permission'),
    matchAny(hasNutrient, hasCue('howMuch', 'remaining')),
  ],
  ['foodFrequency', hasCue('usually'), hasCue('question'), hasCue('eaten'), hasNoMetric, lacksCue('howMuch')],
  [
    'mealTotals',
    hasSlot,
    matchAny(hasNutrient, hasCue('howMuch', 'nutrition')),
    isAboutFood,
    lacksCue('need'),
  ],
  [
    'foodFrequency',
    hasCue('frequency'),
    matchAny(hasSlot, hasCue('eaten', 'whichFoods', 'whichMeal')),
    hasNoMetric,
    lacksCue('exceeded', 'met', 'target'),
  ],
  [
    'foodFrequency',
    hasCue('most'),
    hasCue('eaten', 'whichFoods'),
    hasNoMetric,
    lacksCue('whichDay', 'when', 'howMuch', 'past'),
  ],
  ['foodFrequency', hasCue('most'), hasCue('whichFoods'), hasNoMetric, lacksCue('whichDay', 'when')],
  [
    'bestDay',
    hasCue('best'),
    matchAny(hasCue('whichDay', 'when'), matchAll(hasMetric, isPersonal)),
    lacksCue('howTo', 'need'),
  ],
  ['worstDay', hasCue('worst'), matchAny(hasCue('whichDay', 'when'), matchAll(hasMetric, isPersonal))],
  [
    'target',
    hasCue('most', 'least'),
    hasMetric,
    hasCue('need', 'permission', 'target'),
    lacksCue('when', 'past'),
  ],
  [
    'target',
    hasCue('target'),
    hasCue('record', 'permission'),
    hasNutrient,
    lacksCue('remaining', 'exceeded', 'past'),
  ],
  ['lowestDay', hasCue('least'), matchAny(hasMetric, hasCue('whichDay', 'when', 'eaten', 'drunk'))],
  ['highestDay', hasCue('most', 'record'), matchAny(hasMetric, hasCue('whichDay', 'when', 'eaten', 'drunk'))],

  [
    'plannedWorkout',
    isAboutWorkouts,
    hasCue('plan', 'need', 'suggest'),
    lacksCue('latest', 'howMuch', 'frequency', 'howTo'),
  ],
  ['lastWorkout', isAboutWorkouts, hasCue('latest')],
  [
    'total',
    isAboutTraining,
    hasCue('howMuch', 'frequency', 'howManyDays', 'total', 'average', 'usually'),
    lacksCue('need'),
  ],
  ['total', isAboutTraining, matchAny(spansDays, isAbout('volumeKg'))],
  [
    'lastWorkout',
    isAboutWorkouts,
    hasCue('past'),
    matchAny(negate(hasPeriod), hasCue('question', 'request')),
    isQuestion,
  ],
  [
    'plannedWorkout',
    isAboutWorkouts,
    lacksCue('howTo', 'why', 'best'),
    matchAny(isQuestion, lacksCue('past')),
    matchAny(hasOnlyKnownWords, matchAll(isQuestion, matchAny(hasNoSubject, hasPeriod))),
  ],
  [null, isAboutTraining],

  [
    'daysOnTarget',
    hasCue('howManyDays', 'frequency'),
    matchAny(
      hasMetric,
      matchAll(hasNoSubject, hasCue('firstPerson', 'past', 'target', 'exceeded', 'met', 'best')),
    ),
    negate(isAboutWeight),
    lacksCue('remaining', 'need'),
  ],
  ['daysOnTarget', hasCue('usually'), hasCue('met', 'exceeded')],
  [
    'average',
    hasCue('average', 'usually'),
    matchAny(hasMetric, hasCue('howMuch', 'nutrition', 'status', 'eaten'), hasPeriod),
    lacksCue('need'),
  ],
  ['weightChange', hasCue('weightChange'), isAbout('weightKg', null), lacksCue('howTo', 'need')],
  ['weightChange', hasCue('trend', 'more'), isAboutWeight, lacksCue('howTo', 'need')],
  ['weightChange', hasCue('trend'), isSmallTalk, lacksCue('diary', 'howTo')],
  ['weightChange', isAboutWeight, spansDays],
  [
    'currentWeight',
    isAboutWeight,
    matchAny(hasOnlyKnownWords, matchAll(hasNoSubject, isPersonal)),
    lacksCue('howTo', 'why', 'need', 'frequency', 'eat', 'negation'),
  ],
  [null, isAboutWeight],
  ['average', hasCue('trend'), hasMetric],
  ['remaining', hasCue('remaining'), lacksCue('howManyDays'), matchAny(hasMetric, hasNoSubject)],
  [
    'remaining',
    hasCue('exceeded'),
    lacksCue('review'),
    matchAny(hasMetric, hasNoSubject),
    matchAny(isQuestion, hasMetric),
  ],
  [
    'remaining',
    hasCue('permission', 'fit'),
    lacksCue('target', 'need', 'when'),
    matchAny(hasMetric, hasCue('howMuch', 'eat')),
    hasNoSubject,
  ],
  ['total', hasCue('total'), spansDays, matchAny(hasMetric, hasCue('howMuch', 'eaten', 'drunk'))],
  ['target', countsMetric, hasCue('met'), isAbout('kcal', 'proteinGrams'), lacksCue('past')],
  ['amount', hasCue('total'), hasPeriod, hasNoSubject, lacksCue('review')],
  [
    'amount',
    hasCue('met'),
    matchAny(hasMetric, hasCue('target', 'eat', 'eaten', 'drunk', 'nutrition')),
    lacksCue('need', 'howTo'),
  ],
  [
    'target',
    hasCue('target', 'need'),
    matchAny(
      matchAll(hasMetric, matchAny(isPersonal, hasNoSubject)),
      hasCue('nutrition'),
      matchAll(hasCue('howMuch'), hasCue('eat')),
    ),
    lacksCue('why', 'when', 'eaten'),
  ],
  ['target', hasCue('target'), hasNoSubject, lacksCue('why', 'howTo', 'eaten')],
  ['review', hasCue('review'), lacksCue('eaten'), hasNoMetric],
  [
    'thanks',
    hasCue('thanks'),
    isSmallTalk,
    lacksCue('question', 'howMuch', 'eaten', 'ideas'),
    negate(hasPeriod),
    negate(hasSlot),
  ],
  [null, hasCue('howTo', 'why', 'need')],
  [
    'amount',
    matchAny(hasMetric, hasCue('nutrition')),
    lacksCue('light', 'stall', 'plan', 'avoids', 'dislikes'),
    matchAny(isQuestion, lacksCue('negation')),
    matchAny(hasOnlyKnownWords, matchAll(isPersonal, hasCue('howMuch', 'status', 'eaten', 'drunk'))),
    matchAny(isPersonal, hasCue('howMuch', 'status'), lacksCue('question')),
  ],
  ['amount', hasCue('eaten', 'drunk', 'status'), hasCue('howMuch'), hasNoSubject, lacksCue('whichMeal')],
  [
    'eatenFoods',
    hasCue('eaten', 'drunk', 'diary'),
    matchAny(isQuestion, matchAll(hasCue('diary'), hasOnlyKnownWords)),
  ],
  [
    'eatenFoods',
    hasCue('whichFoods', 'whichMeal'),
    isPersonal,
    hasOnlyKnownWords,
    lacksCue('help', 'negation'),
  ],
  ['plannedWorkout', hasCue('plan'), hasOnlyKnownWords, negate(hasSlot), lacksCue('negation')],
  ['greeting', hasCue('greeting'), isSmallTalk, negate(hasPeriod)],
  ['eatenFoods', hasSlot, isQuestion, hasCue('past'), hasNoSubject],
  ['mealIdeas', hasSlot, isQuestion, hasOnlyKnownWords, lacksCue('when')],
  [
    'review',
    spansDays,
    matchAny(isQuestion, hasCue('status')),
    hasOnlyKnownWords,
    lacksCue('howMuch', 'when', 'permission'),
  ],
  ['review', matchAny(hasPeriod, hasCue('whichDay')), hasCue('status'), hasNoSubject],
];

const reportsEating = matchAll(
  matchAny(
    namesFood,
    matchAll(
      isAbout('proteinGrams', 'sugarGrams'),
      negate(isQuestion),
      lacksCue('total', 'status', 'average', 'exceeded', 'met'),
    ),
  ),
  hasCue('eaten', 'drunk'),
  negate(hasQuestionForm),
  lacksCue('howMuch', 'when', 'frequency', 'latest', 'request', 'remaining', 'fit'),
);

/** Whether the message names a food or an amount, and asks nothing. */
const listsFood = matchAll(
  matchAny(namesFood, hasAmount, matchAll(hasCue('eaten', 'drunk'), negate(hasNoSubject))),
  negate(isQuestion),
  negate(matchAll(countsMetric, hasCue('exceeded'), hasOnlyKnownWords)),
  negate(matchAll(hasAlternatives, namesSeveralFoods, negate(hasAmount), negate(hasSlot))),
  lacksCue(
    'recipe',
    'fit',
    'compare',
    'suggest',
    'ideas',
    'frequency',
    'latest',
    'remaining',
    'record',
    'stall',
    'weightStall',
  ),
  // "Banana calories" asks, and "banana 90 calories" tells.
  negate(
    matchAll(
      asksNutrition,
      lacksCue('eaten', 'drunk'),
      negate(countsMetric),
      matchAny(
        hasFoodPreposition,
        isAbout('kcal', 'carbsGrams', 'fiberGrams'),
        hasCue('nutrition', 'status'),
      ),
    ),
  ),
);

const mayBeMeal = matchAny(reportsEating, listsFood);

/** "How many sets did I do?" and "calories in alcohol" have a topic's words, but ask for a figure. */
const asksForFigure = matchAny(
  matchAll(hasCue('howMuch', 'frequency', 'when'), hasCue('past')),
  matchAll(hasCue('frequency'), hasCue('eaten', 'drunk')),
  matchAll(hasCue('whichDay', 'when'), hasCue('most', 'least', 'worst')),
  matchAll(
    hasCue('howMuch'),
    hasCue('need', 'target'),
    isAbout('kcal', 'proteinGrams', 'waterMl'),
    lacksCue('howTo'),
    (message) => message.topic === 'loseWeight' || message.topic === 'buildMuscle',
  ),
  matchAll(namesFood, hasNutrient, hasFoodPreposition, hasCue('howMuch')),
);

function findRule(rules: readonly Rule[], message: ScannedMessage): Rule | undefined {
  return rules.find(([, ...conditions]) => conditions.every((condition) => condition(message)));
}

/** Returns null for a message that may be a meal, or that the coach does not understand. In each list the first match wins. */
export function classifyMessage(message: ScannedMessage): IntentKind | null {
  const { topic, opensWithLoggingVerb } = message;
  if (opensWithLoggingVerb && namesFoodOrNutrient(message)) return null;
  const memoryRule = findRule(MEMORY_RULES, message);
  if (memoryRule !== undefined) return memoryRule[0];

  const describesMeal = mayBeMeal(message) && (namesFood(message) || hasCue('eaten', 'drunk')(message));
  const isComplaint = topic === 'cravings' || topic === 'overeating';
  if (
    topic !== null &&
    !asksForFigure(message) &&
    !hasCue('weightStall')(message) &&
    (isComplaint || !describesMeal)
  )
    return topic;
  if (mayBeMeal(message) || hasCue('unsupported', 'otherPerson')(message)) return null;

  const rule =
    findRule(SUBJECT_RULES, message) ?? (isUnderstood(message) ? findRule(LOG_RULES, message) : undefined);
  return rule?.[0] ?? null;
}
