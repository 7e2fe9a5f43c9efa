import { NEGATION_MARK } from './phrase';
import { isRussianWord } from '../../language/normalizeText';
import { stemWord } from '../../language/stemWord';

function stemWords(words: string): string[] {
  return words.split(' ').map(stemWord);
}

/** Words that replace each other in any name. A synonym for one food belongs in that record's aliases. */
const SYNONYM_GROUPS = [
  'cooked boiled steamed',
  'cooked baked roasted roast grilled broiled',
  'cooked prepared',
  'raw uncooked',
  'dry dried',
  'canned tinned',
  'ground minced mince',
  'skim skimmed nonfat',
  'mashed mash',
  'ice iced',
  'whole wholegrain wholemeal wholewheat',
  'yogurt yoghurt yog yogh',
  'omelet omelette',
  'donut doughnut',
  'shrimp prawn',
  'tomato toms',
  'eggplant aubergine',
  'zucchini courgette',
  'beet beetroot',
  'vegetable veggie veg',
  'barbecue bbq',
  'mayonnaise mayo',
  'fillet filet',
  'corn maize',
  'peanut groundnut',
  'pork pig',
  'beef bovine',
  'tea infusion',
  'porridge gruel',
  'grilled griddled',
  'puree pureed',
  'powder powdered',
  'fried sauteed',
  'drink beverage',
  'soy soya soybean',
  'flavored flavoured',
  'chili chilli chile',
  'gelatin gelatine',
  'sticky glutinous',
  'dal dhal daal dahl',
  'lasagna lasagne',
  'sweetened sugary sugared',
  'chocolate choc choccy',
  'biscuit bikkie biccy',
  'potato spud tater tattie',
  'banana nana',
  'avocado avo',
  'sandwich sarnie sanga sammich',
  'chicken chx chix chkn chook',
  'mozzarella mozz',
  'greek grk',
  'pizza za',
  'шоколад шоколадка',
  'мороженое мороженка мороженко',
  'шаурма шаверма шавуха шава',
  'протеин протик прот',
  'борщ борш',
  'вареный отварной',
  'запеченный печеный гриль духовке',
  'жареный жаренный обжаренный',
  'сушеный сухой вяленый',
  'консервированный консервы',
  'картофель картошка картоха картофан картофельный',
  'помидор томат томатный',
  'морковь морковка морковный',
  'гречка греча гречневый',
  'сельдь селедка селедочка',
  'курица куриный кура курочка цыпленок',
  'говядина говяжий',
  'свинина свиной',
  'баранина бараний',
  'индейка индюшиный индюшка',
  'утка утиный',
  'яйцо яичный',
  'яблоко яблочный',
  'молоко молочный',
  'чеснок чесночный',
  'творог творожный',
  'тыква тыквенный',
  'клюква клюквенный',
].map(stemWords);

/** Words that people add to a food without meaning another food. */
const DESCRIPTOR_STEMS = new Set([
  ...stemWords('fresh plain regular homemade organic natural ripe large big medium small sliced chopped'),
  ...stemWords('skinless boneless seedless peeled diced grated shredded classic original'),
  ...stemWords('slice piece cup glass bowl'),
  ...stemWords('свежий обычный простой домашний натуральный классический спелый большой средний маленький'),
  ...stemWords('крупный мелкий очищенный нарезанный тертый охлажденный'),
  ...stemWords('кусок кусочек ломтик чашка стакан тарелка'),
]);

/** First words of USDA's names that say what group a food is in. Later in a name, they say what it is. */
const GENERIC_GROUP_STEMS = new Set(
  stemWords('beverages fish crustaceans mollusks spices nuts seeds snacks candies cereals game restaurant'),
);
/** Words of USDA's names that say that a food is as people usually eat it. */
const GENERIC_NOTE_STEMS = new Set(
  stemWords(
    'raw fresh cooked boiled drained plain regular common mature seeds mixed species all types varieties',
  ),
);

/** The end of a noun's stem and of its adjective's: "банан" and "банановый", "клубника" and "клубничный". */
const RUSSIAN_DERIVATIONS = [
  ['', 'ов'],
  ['', 'ев'],
  ['', 'н'],
  ['к', 'чн'],
  ['ц', 'чн'],
] as const;
const MIN_ROOT_LENGTH = 3;

function replaceSuffix(stem: string, suffix: string, replacement: string): string[] {
  const rootLength = stem.length - suffix.length;
  return stem.endsWith(suffix) && rootLength >= MIN_ROOT_LENGTH
    ? [stem.slice(0, rootLength) + replacement]
    : [];
}

function listDerivedStems(stem: string): string[] {
  if (!isRussianWord(stem)) return [];
  return RUSSIAN_DERIVATIONS.flatMap(([nounSuffix, adjectiveSuffix]) => [
    ...replaceSuffix(stem, nounSuffix, adjectiveSuffix),
    ...replaceSuffix(stem, adjectiveSuffix, nounSuffix),
  ]);
}

/** Returns the stems of the synonyms of `stem`, and of the Russian adjective or noun with its root. */
export function listRelatedStems(stem: string): string[] {
  const synonymStems = SYNONYM_GROUPS.filter((group) => group.includes(stem)).flat();
  return [...synonymStems, ...listDerivedStems(stem)].filter((relatedStem) => relatedStem !== stem);
}

/** Whether a description may lack `stem`, which is the word at `index` of a USDA name. */
export function isGenericNote(stem: string, index: number): boolean {
  const isGroup = index === 0 && GENERIC_GROUP_STEMS.has(stem);
  return isGroup || GENERIC_NOTE_STEMS.has(stem) || stem.startsWith(NEGATION_MARK);
}

export function isDescriptor(stem: string): boolean {
  return DESCRIPTOR_STEMS.has(stem);
}
