import { skipCompoundHead } from './isNameOf';
import type { Segment } from './splitNames';
import type { FoodArtName } from '../../food/foodArt';
import { createPhraseSkipper } from '../../language/phraseReader';
import { isPlural } from '../../language/stemWord';
import {
  isFlavorSuffix,
  isModifier,
  isRussian,
  isRussianAdjective,
  isVague,
  listTokens,
  type NameWord,
} from '../syntax/nameWord';
import { skipChain } from '../syntax/scanMeal';
import { ENGLISH_ATTRIBUTES, ENGLISH_FILLINGS, ENGLISH_MEALS } from '../vocabulary/english';
import { RUSSIAN_FLAVORED_FOODS, RUSSIAN_FLAVORS } from '../vocabulary/russian';

const MEAT_ARTS: readonly FoodArtName[] = ['steak', 'poultry', 'meatOnBone', 'bacon'];
const SAVORY_ARTS: readonly FoodArtName[] = [
  ...MEAT_ARTS,
  'fish',
  'shrimp',
  'crab',
  'hotDog',
  'mushroom',
  'cheese',
  'onion',
  'garlic',
];
const SWEET_ARTS: readonly FoodArtName[] = [
  'chocolate',
  'nut',
  'cherries',
  'strawberry',
  'blueberries',
  'lemon',
  'herb',
];
/** The dishes that hold a filling, with the foods that can be one. Any other food beside them is a side dish. */
const FILLINGS: readonly { dishArts: readonly FoodArtName[]; fillingArts: readonly FoodArtName[] }[] = [
  {
    dishArts: ['dumpling', 'pie', 'pizza', 'stuffedFlatbread', 'burrito', 'taco', 'sushi', 'skewer', 'curry'],
    fillingArts: SAVORY_ARTS,
  },
  {
    dishArts: [
      'pie',
      'cake',
      'cupcake',
      'cookie',
      'doughnut',
      'candy',
      'chocolate',
      'iceCream',
      'softIceCream',
    ],
    fillingArts: SWEET_ARTS,
  },
];

const skipFilledDish = createPhraseSkipper(ENGLISH_MEALS.filledDishes);
export const skipFilling = createPhraseSkipper(ENGLISH_FILLINGS);
const skipAttribute = createPhraseSkipper(ENGLISH_ATTRIBUTES);
const skipFlavoredFood = createPhraseSkipper(RUSSIAN_FLAVORED_FOODS);
const skipFlavor = createPhraseSkipper(RUSSIAN_FLAVORS);

function isFillingOf({ art: fillingArt }: Segment, { art: dishArt }: Segment): boolean {
  return FILLINGS.some(
    ({ dishArts, fillingArts }) =>
      dishArts.some((art) => art === dishArt) && fillingArts.some((art) => art === fillingArt),
  );
}

function isChain({ words }: Segment): boolean {
  const tokens = listTokens(words);
  return tokens.length > 0 && skipChain(tokens, 0) === tokens.length;
}

/** Whether one of two adjacent words only describes the other: "vanilla whey", "rye and wheat", "йогурт манго". */
function isAttributePair(first: NameWord, second: NameWord): boolean {
  const beginsWithAttribute = skipAttribute(first.tokens, 0) > 0;
  if (second.link === 'and') return beginsWithAttribute && skipAttribute(second.tokens, 0) > 0;
  const endsWithFlavor = skipFlavoredFood(first.tokens, 0) > 0 && skipFlavor(second.tokens, 0) > 0;
  return (
    second.link === null && (beginsWithAttribute || endsWithFlavor || [first, second].some(isFlavorSuffix))
  );
}

/** Whether a name comes before any link or other noun, so that the words up to it describe it: "dry grated breadcrumbs". */
function beginsWithName(segments: readonly Segment[]): boolean {
  const segment = segments.find(
    ({ words, art }) => art !== null || words.some((word) => word.link !== null || !isModifier(word)),
  );
  return segment !== undefined && segment.art !== null && segment.words[0]?.link === null;
}

/** The bread of "a ham sandwich on rye" and the beef of "самса с говядиной" are inside the dish. */
function continuesAfterWith(previous: Segment, next: Segment): boolean {
  const isSandwich = listTokens(previous.words).some((token) => token.stem === 'sandwich');
  return (
    (isSandwich && next.words[0]?.linkText === 'on') || (isRussian(next.words) && isFillingOf(next, previous))
  );
}

/** "Ham and tomato sandwich" and "cheese and onion pasty" are one food. */
function continuesAfterAnd(lastWord: NameWord, next: Segment, following: Segment | undefined): boolean {
  const [, headWord] = [...next.words, ...(following?.words ?? [])];
  if (skipFilling(lastWord.tokens, 0) === 0 || headWord?.link !== null) return false;
  return skipFilledDish(headWord.tokens, 0) > 0 || (following !== undefined && isFillingOf(next, following));
}

function continuesRussianFood(
  previous: Segment,
  lastWord: NameWord,
  next: Segment,
  precedesName: boolean,
): boolean {
  if (previous.art === null) return next.art === null || isRussianAdjective(lastWord);
  if (next.art === null) return isRussianAdjective(next.words[0]) && !precedesName;
  // "Чай каркаде" and "орехи кешью" name a kind, and then the food.
  return previous.words.length === 1 && isVague(lastWord) && previous.art === next.art;
}

/** Whether the name `previous` is the flavour or filling of the name `next`: "salmon sandwich", "lamb mince". */
function isEnglishCompound(previous: Segment, next: Segment, following: Segment | undefined): boolean {
  const lastToken = listTokens(previous.words).at(-1);
  if (lastToken === undefined) return false;
  const nextTokens = listTokens(next.words);
  // "Chicken avocado sandwich" and "ham egg and cheese sandwich" are one food.
  const fillingTokens = [lastToken, ...nextTokens, ...listTokens(following?.words ?? [])];
  const dishIndex = fillingTokens.findIndex((token) => skipFilling([token], 0) === 0);
  if (
    dishIndex > 1 &&
    skipFilledDish(fillingTokens, dishIndex) > dishIndex &&
    following?.words[0]?.link !== 'with'
  )
    return true;

  if (isPlural(lastToken.text) || skipCompoundHead([lastToken], 0) > 0 || next.words[0]?.link !== null)
    return false;
  return skipCompoundHead(nextTokens, 0) > 0 || isFillingOf(previous, next);
}

/** Whether `next` says more about the food that `previous` began, by the word order of its language. */
export function continuesFood(previous: Segment, next: Segment, laterSegments: readonly Segment[]): boolean {
  const [nextWord] = next.words;
  const lastWord = previous.words.findLast((word) => word.link !== 'qualifier');
  if (nextWord === undefined || lastWord === undefined) return true;
  if (nextWord.link === 'description' || nextWord.link === 'qualifier' || isAttributePair(lastWord, nextWord))
    return true;
  if (nextWord.link === 'with') return continuesAfterWith(previous, next);
  if (nextWord.link === 'and') return continuesAfterAnd(lastWord, next, laterSegments[0]);
  if (nextWord.link === null && (isChain(previous) || isChain(next))) return true;
  if (nextWord.tokens[0]?.kind === 'number' && next.art === null) return true;

  const precedesName = beginsWithName(laterSegments);
  if (isRussian(previous.words)) return continuesRussianFood(previous, lastWord, next, precedesName);
  if (previous.art === null) return true;
  return next.art === null ? !precedesName : isEnglishCompound(previous, next, laterSegments[0]);
}
