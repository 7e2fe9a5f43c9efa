import type { MealGrammar } from './mealGrammar';

export const ENGLISH_FILLED_DISHES =
  'sandwich, wrap, panini, toastie, burrito, taco, pizza, pie, omelet, omelette, soup, smoothie, muffin';

/** Nouns that take a food before them as their flavour or filling: "salmon sandwich" is one food. */
export const ENGLISH_COMPOUND_HEADS = `${ENGLISH_FILLED_DISHES}, burger, roll, salad, stew, curry, casserole, patty, meat,
  juice, shake, drink, soft drink, soda, nectar, compote, yogurt, yoghurt, jam, puree, sauce, dressing, oil, flour,
  powder, syrup, cake, tart, donut, bun, cookie, biscuit, bar, pudding, ice cream`;

/** In the singular, these share a filled dish that follows "and": "ham and tomato sandwich" is one food. */
export const ENGLISH_FILLINGS = `=ham, =egg, =cheese, =chicken, =turkey, =beef, =tuna, =salmon, =bacon, =tomato, =spinach, =mushroom,
  =avocado, =leek, =carrot, =strawberry, =fruit`;

/** Nouns that say less about a food than the word before them: "rabbit meat". */
export const ENGLISH_VAGUE_HEADS =
  'meat, dish, meal, food, mix, puree, fillet, beverage, spice, leaf, grain, flavor, slice, bowl, powder, seed, fruit, fat, white';

/** Phrases that act as one adjective, although they begin with a food. */
export const ENGLISH_COMPOUND_ADJECTIVES = `sugar|fat|gluten|lactose|dairy|salt free, low|full|high|medium|reduced fat|sugar|salt,
  salt and|& vinegar, cookies and|&|n cream, sour cream and|& onion, sweet and|& salty`;

export const ENGLISH_MEALS: MealGrammar = {
  functionWords: {
    and: 'and, &, n',
    with: `topped|served|mixed|paired|combined|dressed|drizzled|sprinkled|sweetened|seasoned|cooked? with, w,
      spread? on, on top of, over, into`,
    description: `made|prepared|filled|stuffed|fortified|enriched|flavored|flavoured|coated with|from|of|by|in,
      in, from, of, like, such as, or, which, that, =thats, containing, contains, includes, at, by, for, to`,
    qualifier: 'on the grill|rocks|bone, with the? skin|peel|ice',
    without: `without any?, with? no, w o, hold the, minus, didnt|not eat|have|use|add any|the?`,
    separator: `., ;, :, !, (, ), +, plus, then, also, later, after that, afterwards, along|together with, as well as?,
      followed by, alongside, accompanied|complemented by, on the side, on top, for dessert, to drink, but,
      additionally, lastly, finally, including, had, have, having, add, added, adding, grabbed, got, ordered, enjoyed, enjoying,
      finished, included, used, using, i made|cooked, tossed|threw in?, sprinkled|drizzled on?, wash|washed it? all? down with?`,
    eatingVerb: 'ate, eat, eaten, eating, drank, drinking, consumed',
    filler: `i, im, ive, are, has, been, weighs, ill, we, am, was, were, =is, will, just, only, some, the, my, =this, it, =its, there, =theres,
      log, track, record, please, um, uh, oh, so, ok, okay, hi, hey, hello, too, now, earlier, again, another, more, leftover, usual, delicious, tasty,
      a? little|tiny? bit of, a little, a touch|hint of, a small? amount of, lots of, a lot of, in total, total,
      at home|work|school, before|after the|my? workout|gym|training, to my? diary`,
  },
  perItemPrefixes: 'x, ×, *',
  perItemSuffixes: 'each, apiece',
  clockPrefixes: 'at around|about?',
  clockSuffixes: 'am, pm, oclock',
  otherUnits: 'kcal, cal, calorie, minute, min, hour, day, week, step, km, mile, rep, set',
  eggDishes: 'omelet, omelette, frittata, scramble',
  egg: 'egg',
  states: {
    cooked: 'cooked, boiled, steamed, fried, stewed, canned, prepared, porridge',
    uncooked: 'raw, uncooked, dry, dried',
  },
  additives: `added|extra|sour|whipped? sugar|milk|cream|salt|oil|butter|sauce|dressing|mayo|mayonnaise|ketchup|cheese,
    onion, pickle, ice, skin, bone, syrup, sweetener`,
  sideDishes: 'rice, buckwheat, chicken, salmon, egg, bacon, yogurt, avocado',
  toppings: 'sour cream, honey, syrup, granola, berry, banana',
  fixedDishes: 'rice bean, chicken dumpling',
  questionOpeners: `what|=whats|how|why|when|where|which|who|should|could|would|=does|=is|are, can|do|did|am|have|was i|you,
    tell|show|give me, suggest|recommend|help|explain|compare, thanks|cheers`,
  nonMealWords: `how much|many, calorie|protein|carb in, dont|never|cant|cannot eat|drink|like|have, do not,
    i really? like|love|hate|prefer|avoid|need|feel|weigh, want a|an|some, want to eat|lose|gain, craving, allergic,
    intolerant, recipe for, i didnt|havent eat|eaten|have|had, i skipped, should i, =is|are not|bad|good|healthy`,
  rejections: 'no, nope',
  corrections: {
    set: 'make|set it|that|them? to?, it|that|there was|were, should be, only, actually, sorry, oops, i meant|mean',
    add: 'add, also, plus, and also?, i? forgot the?',
    remove: 'no, remove, delete, drop, skip, without, take out|off, leave out, minus, i? didnt eat|have',
    replace: 'replace, swap, change, switch, move',
    replacement: 'with, for, to, but',
    insteadOf: 'instead of, rather than',
    not: 'not',
    filler: 'wait, please, the, it, =its, that, was, were, instead',
  },
};
