import type { Vocabulary } from '../../language/phraseReader';

/**
 * How a word is joined to the one before it. A `description` says more about the same food: "in oil".
 * So does a `qualifier`, which is complete by itself: "on the grill", "without sugar". A `comma` is a link
 * only inside a weighed name, where it may separate adjectives: "100 g of ripe, peeled mango".
 */
export type Link = 'and' | 'with' | 'description' | 'qualifier' | 'comma';

/** A `separator` or an `eatingVerb` ends a food. A `filler` means nothing. */
export type FunctionWord = Link | 'without' | 'separator' | 'eatingVerb' | 'filler';

export type FoodState = 'cooked' | 'raw' | 'dry';

export type FoodCategory = 'fruit' | 'vegetable' | 'meat' | 'fish';

/** Dishes that people put together themselves, and so describe by their ingredients. */
export type AssembledDish =
  | 'sandwich'
  | 'salad'
  | 'smoothie'
  | 'proteinShake'
  | 'porridge'
  | 'batterDish'
  | 'eggDish'
  | 'stirFry'
  | 'potDish';

export type CorrectionWord =
  'set' | 'add' | 'remove' | 'replace' | 'replacement' | 'insteadOf' | 'not' | 'filler';

/**
 * Food that was not eaten: a `plan`, a `refusal` of what was served, or the first food of a `swap`. An `offer` counts
 * only before one of the `restrictions`, and a `negation` only before one of the `oppositions`.
 */
export type UneatenMarker = 'plan' | 'refusal' | 'swap' | 'offer' | 'negation';

/** The words that say how much of the described food was eaten. */
export interface ShareGrammar {
  /** By the number of people who ate equal parts. */
  eaterCounts: Vocabulary<'2' | '3' | '4'>;
  /** Verbs that are followed by the eaten amount, besides the `eatingVerb`s. */
  verbs: string;
  /** What may follow that amount in place of a food: "of the pot". */
  wholes: string;
  /** What precedes the number of servings that a recipe makes. */
  yieldPrefixes: string;
  /** The prefixes after which that number needs no noun: "serves 4", unlike "made 4". */
  bareYieldPrefixes: string;
  servings: string;
}

/** The words of one language for describing a meal. Strings are in the syntax of `Vocabulary`. */
export interface MealGrammar {
  functionWords: Vocabulary<FunctionWord>;
  uneaten: Vocabulary<UneatenMarker>;
  /** Words that end a clause as a comma does. */
  contrasts: string;
  /** Past verbs that begin a report of what was eaten. */
  reportVerbs: string;
  oppositions: string;
  restrictions: string;
  /** What is said between a slip and its correction. */
  selfCorrections: string;
  shares: ShareGrammar;
  /** The full words by their short forms. A key ends in a full stop when it is another word without one. */
  abbreviations: Record<string, string>;
  /** Words before a weight that make it the weight of each piece. */
  perItemPrefixes: string;
  perItemSuffixes: string;
  /** Words before a weight that make it the weight of a whole dish. */
  totalPrefixes: string;
  clockPrefixes: string;
  clockSuffixes: string;
  /** Units that make a number something other than an amount of food. */
  otherUnits: string;
  /** Units of a food's size: "12 inch". */
  lengthUnits: string;
  /** Dishes that are measured in eggs, and the word for an egg. */
  eggDishes: string;
  egg: string;
  states: Vocabulary<FoodState>;
  /** Words that say how a food is, and never what it is. */
  modifiers: string;
  /** Words that say that a food has less energy than usual. */
  reductions: string;
  /** The one word that catalogue names use for each category. */
  categories: Record<FoodCategory, string>;
  /** The `description` links that offer another name, and add no ingredient. */
  alternatives: string;
  /** The `description` links that say what an unknown food is. */
  definitions: string;
  /** Foods that only a cook weighs raw. */
  rawIngredients: string;
  /** Foods that only a cook weighs at all. */
  cookingIngredients: string;
  /** Dishes that are cooked in a pot, and whose figures include their `cookingBases`. */
  cookedDishes: string;
  cookingBases: string;
  cookingFats: string;
  /** What adds next to no energy to a weighed food. */
  seasonings: string;
  /** The `description` links that open a list of ingredients. */
  recipeLinks: string;
  assembledDishes: Vocabulary<AssembledDish>;
  /** What stands between one of `assembledDishes` and the list of its ingredients. */
  listOpeners: string;
  /** Words of a story about a meal. A part that has only these is not reported as an unknown food. */
  remarkWords: string;
  /** Restaurants and makers whose name comes before their food. */
  chains: string;
  /** What people leave out. After "without", a list of these is left out as a whole. */
  additives: string;
  /** Foods that are served beside another, so that "with" after them starts a new line. */
  sideDishes: string;
  /** Dishes whose filling may come before or after them: "soup with beans" is bean soup. */
  filledDishes: string;
  /** Foods that are put on top of another or eaten with it, and get a line of their own. */
  toppings: string;
  /** Exceptions to `sideDishes` and `toppings`, without their "and" or "with". */
  fixedDishes: string;
  /** A message that begins with one of these is a question or a remark to the coach. */
  questionOpeners: string;
  /** Words of a question, a wish or a preference. */
  nonMealWords: string;
  /** Rejects the draft before a correction: "no, for lunch". */
  rejections: string;
  corrections: Vocabulary<CorrectionWord>;
}
