import {
  asksNutrition,
  countsMetric,
  hasAlternatives,
  hasAmount,
  hasCue,
  hasFoodPreposition,
  hasNoSubject,
  hasOnlyKnownWords,
  hasQuestionForm,
  hasSeveralAmounts,
  hasSlot,
  isAbout,
  isQuestion,
  lacksCue,
  matchAll,
  matchAny,
  namesFood,
  namesSeveralFoods,
  matchNot,
} from './conditions';

const mentionsEating = hasCue('eaten', 'drunk');

/** Whether the message lists a meal with its amounts. Its other words, however they sound, then ask nothing. */
export const listsMeal = matchAll(
  hasSeveralAmounts,
  matchAny(namesFood, hasSlot),
  matchAny(hasSlot, hasCue('eat', 'eaten', 'drunk')),
  matchNot(hasQuestionForm),
  lacksCue('fit', 'permission'),
  matchNot(matchAll(hasCue('howMuch'), matchAny(isAbout('kcal'), hasCue('remaining')))),
);

/** "I was so hungry that I ate three bananas", or "выпил протеин". */
const reportsEating = matchAll(
  mentionsEating,
  matchNot(hasQuestionForm),
  lacksCue('howMuch', 'when', 'frequency', 'latest', 'request', 'remaining', 'fit'),
  matchAny(
    namesFood,
    matchAll(
      isAbout('proteinGrams', 'sugarGrams'),
      matchNot(isQuestion),
      lacksCue('total', 'status', 'average', 'exceeded', 'met', 'most', 'least'),
    ),
  ),
);

/** Questions that have no question word. */
const asksTersely = matchAny(
  // "60 g of lentils before cooking" tells.
  matchAll(hasCue('recipe'), matchNot(matchAll(namesFood, hasAmount))),
  hasCue('fit', 'compare', 'suggest', 'ideas', 'frequency', 'latest', 'remaining'),
  hasCue('record', 'stall', 'weightStall'),
  // "A snack under 200 calories".
  matchAll(countsMetric, hasCue('exceeded'), hasOnlyKnownWords),
  // "Rice or pasta".
  matchAll(hasAlternatives, namesSeveralFoods, matchNot(hasAmount), matchNot(hasSlot)),
  // "Banana calories" asks, and "banana 90 calories" tells.
  matchAll(
    asksNutrition,
    matchNot(mentionsEating),
    matchNot(countsMetric),
    matchAny(hasFoodPreposition, isAbout('kcal', 'carbsGrams', 'fiberGrams'), hasCue('nutrition', 'status')),
  ),
);

/** Whether the meal parser should get the message, unless it states a fact. */
export const mayBeMeal = matchAny(
  reportsEating,
  matchAll(
    matchAny(namesFood, hasAmount, matchAll(mentionsEating, matchNot(hasNoSubject))),
    matchNot(isQuestion),
    matchNot(asksTersely),
  ),
);
