import { ENGLISH_ABBREVIATIONS } from './abbreviations';
import type { MealGrammar } from './mealGrammar';
import type { FoodArtName } from '../../food/foodArt';

const FILLED_DISHES =
  'sandwich, wrap, panini, toastie, burrito, taco, pizza, pie, omelet, omelette, soup, smoothie, muffin';

/** Nouns that take a food before them as their flavour or filling: "salmon sandwich" is one food. */
export const ENGLISH_COMPOUND_HEADS = `${FILLED_DISHES}, burger, roll, salad, stew, curry, casserole, pilaf, patty, meat,
  juice, shake, drink, soft drink, soda, nectar, compote, yogurt, yoghurt, jam, puree, sauce, dressing, oil, flour,
  powder, syrup, ramen, bagel, baguette, crumble, gumbo, dip, sausage, crisps, mcmuffin, steak, cutlet, mince, rasher, naan, croissant, cider, curd, cake, tart, donut, bun, cookie, biscuit, bar, pudding, ice cream, croissant, chutney, porridge`;

/** Foods that are named after several ingredients of one kind: "millet and corn bread". */
export const ENGLISH_BLENDED_DISHES = `bread, flatbread, injera, flour, noodle, porridge, juice, nectar, drink, compote,
  smoothie, yogurt, yoghurt, jam, puree, chutney, cake, tart, muffin, sausage, meat, patty, burger`;

/** Dishes that are named after ingredients of any kind: "beef and vegetable pie". */
export const ENGLISH_MIXED_DISHES = `sandwich, wrap, pizza, pie, pastry, empanada, omelet, omelette, soup, stew, curry,
  casserole, salad, tortellini, ravioli, dumpling, formula, cookie, biscuit, bar`;

export const ENGLISH_GRAINS = 'wheat, rye, sorghum, teff, spelt, oat, barley, millet, maize, corn, buckwheat';

/** Nouns that name no food, and leave that to what follows "with". */
export const ENGLISH_CONTAINERS = 'meal, dish, platter, combo';

/** In the singular, these share a filled dish that follows "and": "ham and tomato sandwich" is one food. */
export const ENGLISH_FILLINGS = `=ham, =egg, =cheese, =chicken, =turkey, =beef, =tuna, =salmon, =bacon, =tomato,
  =spinach, =mushroom, =avocado, =leek, =carrot, =strawberry, =fruit`;

/** Nouns that say less about a food than the word before them: "rabbit meat". */
export const ENGLISH_VAGUE_HEADS = `meat, dish, meal, food, mix, mixture, product, treat, something, puree, paste,
  fillet, drink, beverage, spice, seasoning, leaf, shoot, top, grain, kernel, slice, piece, stick, bowl, powder,
  granule, concentrate, seed, fruit, flesh, pulp, half, sauce, cereal, fish, fat, white`;

/**
 * What a description that ends in one of `heads` means when no name has that word, unless the food that its other
 * words name has one of `arts`: "a mango drink" is a fruit drink, and "a coffee drink" is coffee.
 */
export const ENGLISH_FOOD_KINDS: readonly { heads: string; name: string; arts: readonly FoodArtName[] }[] = [
  {
    heads: 'drink, beverage',
    name: 'fruit drink',
    arts: [
      'milk',
      'coffee',
      'tea',
      'softDrink',
      'juice',
      'water',
      'beer',
      'wine',
      'cocktail',
      'spirits',
      'mate',
    ],
  },
  { heads: 'leaf, tops, shoots', name: 'leafy greens', arts: ['leafyGreen', 'herb', 'tea', 'coffee'] },
  {
    heads: 'puree',
    name: 'fruit puree',
    arts: ['potato', 'carrot', 'broccoli', 'steak', 'poultry', 'beans', 'peas', 'salad'],
  },
  { heads: 'sauce', name: 'tomato sauce', arts: ['jar', 'pouringLiquid', 'chili', 'herb'] },
];

/** Nouns that are not eaten by themselves in this form, and so describe the next food: "raspberry tea". */
export const ENGLISH_ATTRIBUTES = `vanilla, =caramel, peppermint, =raspberry, =strawberry, =blueberry, =cranberry,
  =blackcurrant, =cherry, =hazelnut, =almond, =pistachio, wheat, rye, sorghum, teff, spelt, =oat, =raisin`;

export const ENGLISH_FLAVOR_SUFFIXES = 'flavor, flavored, flavour, flavoured';

/** Phrases that act as one adjective, although they begin with a food. */
export const ENGLISH_COMPOUND_ADJECTIVES = `sugar|fat|gluten|lactose|dairy|salt free,
  low|full|high|medium|reduced fat|sugar|salt, full cream, salt and|& vinegar, cookies and|&|n cream, sour cream and|& onion,
  sweet and|& salty, non|no fat, semi skim|skimmed, ready to eat|drink|cook|serve, follow on, all purpose,
  sun dried, thin|thick|stuffed crust, free range, stir|deep|pan|air fried`;

/** Names that begin with the last word of a function phrase: "with ice cream" is not "with ice". */
export const ENGLISH_OVERLAPPING_NAMES = 'ice cream|lolly|pop|tea';

/** Names that begin with a word that elsewhere is a verb. */
export const ENGLISH_VERB_LOOKALIKES = 'drinking water|yogurt|yoghurt|chocolate';

const EGG_DISHES = 'omelet, omelette, frittata, scramble';
const COOKING = 'cooking|boiling|frying|baking|grilling';
const BEFORE_COOKING = `before ${COOKING}`;
const EXCLUDED_PREFIX = 'any|the|a|my? added|extra?';

export const ENGLISH_MEALS: MealGrammar = {
  functionWords: {
    and: 'and, &, n',
    with: `topped|served|mixed|paired|combined|dressed|drizzled|sprinkled|sweetened|seasoned|cooked? with, w,
      spread? on, on top of, over, into`,
    description: `made|prepared|filled|stuffed|fortified|enriched|flavored|flavoured|coated with|from|of|by|in, in,
      from, of, like, such as, or, which, that, =thats, containing, contains, includes, at, by, for, to, called,
      known as, which|that had|has|contained`,
    qualifier: `on the grill|rocks|bone, with the? skin|peel|ice, with a? filling|topping|breading|coating, medium? rare,
      well done, neat, over easy|medium|hard, sunny side up, skin|fat removed|trimmed|off, not stuffed|filled|sweetened|salted, ${BEFORE_COOKING}, after ${COOKING}, weighed|measured raw|uncooked|dry|cooked|frozen`,
    without: `without|minus|except ${EXCLUDED_PREFIX}, with? no added|extra?, w o, hold the, but? not ${EXCLUDED_PREFIX}, in place of ${EXCLUDED_PREFIX},
      didnt|not use|add ${EXCLUDED_PREFIX}, instead of ${EXCLUDED_PREFIX}, rather than ${EXCLUDED_PREFIX},
      threw|took|picked|scraped out|away|off the, picked|scraped the, removed|binned the`,
    separator: `., stuck to|with, comma, full stop, ;, :, !, (, ), +, plus, then, also, later, after that, afterwards, along|together with,
      as well as?, followed by, alongside, accompanied|complemented by, on the side, on top, for dessert, to drink,
      but, additionally, lastly, finally, including, had, have, having, add, added, adding, grabbed, got, bought, i packed, managed, ordered,
      enjoyed, enjoying, finished, included, used, using, i made|cooked, tossed|threw|stirred in?, mixing|mixed in,
      munched|munching|sipped|sipping on?, to top|round|finish it? all? off|out?,
      topped|finished it? all? off with?, of course, sprinkled|drizzled on?, wash|washed it? all? down with?`,
    eatingVerb: `ate, eat, eaten, eating, drank, drinking, consumed, scoffed, devoured, demolished, downed, nibbled on?,
      refueled|refuelled with|on`,
    filler: `i, im, ive, are, has, been, weighs, ill, we, am, was, were, =is, will, just, only, some, the, my,
      =this, it, =its, there, =theres, log, track, record, please, um, uh, oh, so, ok, okay, hi, hey, hello, too,
      now, earlier, again, another, more, leftover, usual, delicious, tasty, a? little|tiny? bit of, a little,
      a touch|hint of, a small? amount of, lots of, a lot of, in total, total, at home|work|school,
      with a|my|the|some? wife|husband|partner|girlfriend|boyfriend|family|friend|kid|colleague|mum|mom|dad,
      before|after the|my? workout|gym|training, to my? diary, be,
      a? mix|mixture|blend|variety|assortment|type|kind|sort|squeeze of, a? dish called, not too|that? much|many, not a lot of, thank you, dear, yeah, i? think, ended up, lets see, nice, lovely, cheeky, instead, home made, palm|fist|matchbox size|sized, refreshing,
      hearty, juicy, yummy, additional,
      for some|a|that? bit? of? extra|added? flavor|flavour|taste|texture|crunch|sweetness|kick, to taste,
      to stay|keep me? hydrated, fortified|enriched? with added? vitamin a|b|c|d|e,
      fortified|enriched? with added? vitamin a|b|c|d and b|c|d|e`,
  },
  uneaten: {
    plan: `might|may|should|could have|get|grab|eat|make|order, was|were going|planning|about|meant|supposed to,
      was|were gonna, wanted, thought about, =were|=was|=ran out of,
      dog|cat got|stole, dog|cat|kids|wife|husband|son|daughter had|ate|finished, everyone else? had|ate`,
    refusal:
      'didnt|never|havent|couldnt eat|ate|eaten|drink|drank|touch|touched|have|had, skipped, passed on, left the',
    swap: 'swapped, replaced, subbed, switched',
    offer: 'ordered, bought, there was|were, they had|served',
  },
  contrasts: 'but, so, then, just, though, instead',
  reportVerbs: 'had, ate, drank, got, grabbed, ordered, added',
  oppositions: 'but',
  restrictions: 'only ate|had|drank, ate|had|drank only, stuck to|with',
  selfCorrections:
    'no? wait, no sorry, sorry i mean|meant, i mean|meant, actually|no make that|it, scratch that',
  shares: {
    eaterCounts: {
      2: `shared, i|we split, split it|between|with, evenly, half each, between two|2|us, left|gave|saved|saving half of? it? away? for? later|tomorrow?,
        split in half`,
      3: 'split? between three|3, split? three|3 ways',
      4: 'split? between four|4, split? four|4 ways',
    },
    verbs: 'had, tried, could? only? manage|managed|finish|finished',
    wholes: 'of it|them|that|this|those, of the pot|pan|batch|lot|tray|bag|pack|tub|bowl|plate|bottle',
    yieldPrefixes: 'serves, makes, made, into, for',
    bareYieldPrefixes: '=serves',
    servings: 'serving, portion',
  },
  abbreviations: ENGLISH_ABBREVIATIONS,
  perItemPrefixes: 'x, ×, *',
  perItemSuffixes: 'each of?, apiece',
  totalPrefixes: 'that|which? weighs|weighed|weighing|totaling|totalling in? at?',
  clockPrefixes: 'at around|about?',
  clockSuffixes: 'am, pm, oclock',
  otherUnits: 'kcal, cal, calorie, minute, min, hour, day, week, step, km, mile, rep, set',
  lengthUnits: 'inch, inches, cm',
  eggDishes: EGG_DISHES,
  egg: 'egg',
  states: {
    cooked: `cooked, boiled, steamed, fried, stewed, braised, baked, roasted, grilled, canned,
      prepared, porridge, brewed, soaked, liquid, made with milk|water`,
    raw: `raw, uncooked, ${BEFORE_COOKING}`,
    dry: 'dry, dried, dehydrated',
  },
  modifiers: `raw, uncooked, dry, dried, cooked, boiled, steamed, fried, stewed, canned, prepared, brewed, liquid,
    cow, fortified, enriched, unenriched, pasteurized, skim, skimmed, baked, roasted, grilled, broiled, griddled,
    sauteed, stir, deep, pan, blanched, poached, mashed, minced, ground, chopped, diced, sliced, peeled, smoked,
    salted, frozen, fermented, fresh, ripe, plain, whole, regular, natural, homemade, mixed, assorted, =sweet,
    spicy, hot, cold, soft, hard, light, lean, low, high, full, reduced, semi, free, extra, refined, polished,
    black, brown, red, =green, yellow, purple, pink, dark, based, style, type, like, made, weight, crumbled, sulfured,
    drained, split, grated, shredded, instant, herbal, decaf, vegetarian, vegan`,
  reductions: 'sugar|fat free, low|reduced|no|non fat|sugar, diet, light, lite, zero, unsweetened',
  categories: { fruit: 'fruit', vegetable: 'vegetable', meat: 'meat', fish: 'fish' },
  alternatives: 'or',
  definitions: 'of, which, that, thats, like, such as, called, known as',
  rawIngredients: 'meat, beef, veal, pork, lamb, chicken, turkey, mince, sausage, potato, rice, pasta',
  cookingIngredients: 'salt',
  cookedDishes: 'stew, soup, curry, casserole, goulash, tagine, ragout, dal, dhal, sambar, sabzi, bhaji',
  cookingFats: 'vegetable|olive|sunflower|corn|cooking? oil, fat',
  cookingBases: 'onion, tomato, carrot, water, stock',
  seasonings: `table|sea? salt, spice, seasoning, condiment, herb, garlic, ginger, chili|chilli powder|flakes?,
    =pepper, paprika, cumin, turmeric, parsley, dill, coriander, cilantro, basil, oregano, vinegar`,
  recipeLinks:
    'made|prepared|filled|stuffed with|from|of, containing, contains, which|that had|has|contained',
  assembledDishes: {
    sandwich: 'sandwich, toastie, panini, sub, wrap, burrito, taco, burger, quesadilla',
    salad: 'salad',
    smoothie: 'smoothie, milkshake, pudding',
    proteinShake: 'shake',
    porridge: 'porridge, oatmeal, overnight oats, risotto, pilaf, fried rice',
    batterDish: 'pancake, crepe, waffle, muffin, chilla, mug cake',
    eggDish: EGG_DISHES,
    stirFry: 'stir fry',
    potDish: 'soup, stew, curry, casserole, chili, bolognese',
  },
  listOpeners: 'with, using, from, =is, =was',
  remarkWords: `picnic, thali, way home, post|pre workout, ran, smashed, stuck, rough, birthday, office, movies, meal, dish, bowl, plate, everything, all, these, their, ingredient, other, etc, filling, topping, coating, breading,
    flavor, flavour, taste, texture, sweetness, freshness, crunch, kick, heat, depth, balance, touch, bit, measure,
    vitamin, mineral, calcium, iron, caffeine, dietary? fiber|fibre, probiotic, prebiotic, =fat, =protein, food industry,
    season, seasoned, seasoning, sweeten, thicken, thickening, frying, boiling, cooking, dipping, served, poured,
    paired, accompanied, complement, complete, enhance, give, gave, bring, together, wrapped, topped, finishing,
    washing, down, off, up, thing, while, during, before, around, here, though, time, almost, really, actually, very,
    good, great, perfect, delightful, sure, make, keep, stay, stayed, staying, hydrate, hydrated, healthy, me, myself,
    treating, treated, decided, dont|cant|couldnt forget|resist, forgot, respectively, ugh, lol, oops, yum, thanks, sorry,
    well, feeling, hungry, starving, tired, busy, day, work, gym, pub, run, after, finally, kid, let me think, going`,
  chains: `subway, kfc, mcdonalds, burger king, wendys, starbucks, costa, dunkin, dominos, pizza hut, chipotle,
    taco bell, chick fil a, in n out, five guys, costco, greggs, nandos, pret, popeyes, ben and|& jerrys`,
  additives: `added|extra|sour|whipped? sugar|milk|cream|salt|oil|fat|butter|sauce|dressing|mayo|mayonnaise|ketchup|cheese,
    onion, pickle, ice, skin, bone, syrup, sweetener`,
  sideDishes: 'rice, buckwheat, chicken, salmon, egg, bacon, yogurt, avocado',
  toppings: 'bread, toast, sour cream, honey, syrup, granola, berry, banana, mayo, mayonnaise',
  filledDishes: FILLED_DISHES,
  fixedDishes:
    'half half, chicken chips|waffle|noodle, pork bean, rice bean, chicken dumpling, chicken|tuna|egg|potato salad? mayo|mayonnaise',
  questionOpeners: `what|=whats|how|why|when|where|which|who|should|could|would|=does|=is|are, can|do|did|am|have|was i|you,
    tell|show|give me, suggest|recommend|help|explain|compare, thanks|cheers, a|any? recipe`,
  nonMealWords: `how much|many, calorie|protein|carb in, dont|never|cant|cannot eat|drink|like|have, do not,
    i really? like|love|hate|prefer|avoid|need|feel|weigh, want a|an|some, want to eat|lose|gain, craving, allergic,
    intolerant, find|need|want|got|know a|any|some? recipe, should i, =is|are not|bad|good|healthy`,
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
