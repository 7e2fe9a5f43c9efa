/**
 * The words of nutrition labels, in lower case and without diacritics, as the recognizer returns
 * them. A term also matches as the stem of a longer word. Languages besides English and Russian
 * are listed because European packs print several in each row.
 */
export const TERMS = {
  energy: [
    ...['energy', 'calories', 'энергетическая', 'энергоценность', 'калорийность', 'калории', 'энергия'],
    ...['energie', 'energia', 'energetique', 'energetico', 'brennwert'],
  ],
  protein: [...['protein', 'белки', 'белок', 'белка', 'белков', 'протеин'], ...['eiweis', 'eiwit']],
  fat: [
    ...['fat', 'total fat', 'жир', 'жиры', 'жира', 'жиров'],
    ...['matieres grasses', 'lipides', 'graisses', 'fett', 'vet', 'vetten', 'grassi', 'grasas'],
  ],
  carbs: [
    ...['carbohydrate', 'total carb', 'carbs', 'углеводы', 'углеводов'],
    ...['glucides', 'kohlenhydrate', 'koolhydraten', 'carboidrati', 'hidratos de carbono'],
  ],
  fiber: [...['fiber', 'fibre', 'волокна', 'клетчатка'], ...['ballaststoffe', 'vezels']],
  sugar: [...['sugar', 'сахар'], ...['sucre', 'zucker', 'suiker', 'zuccheri', 'azucares']],
  salt: [...['salt', 'соль', 'соли'], ...['sel', 'sal', 'zout']],
  sodium: [...['sodium', 'натрий'], ...['natrium', 'sodio']],
  /** Beside one of these, a word for fat does not mean the total. */
  fatPart: [
    ...['saturate', 'unsaturate', 'sat fat', 'trans', 'fatty acids', 'omega', 'from fat', 'fat cal'],
    ...['насыщенные', 'жирные кислоты', 'транс', 'растительн', 'молочн'],
    ...[
      'acides gras',
      'satures',
      'gesattigte',
      'fettsauren',
      'verzadigd',
      'vetzuren',
      'acidi grassi',
      'saturadas',
    ],
  ],
  /** Rows that are not read, but whose values must not be taken for a neighbouring row's. */
  otherNutrient: [
    ...[
      'added sugar',
      'sugar alcohol',
      'includes',
      'other carbohydrate',
      'starch',
      'polyols',
      'lactose',
      'soluble',
      'gluten',
    ],
    ...['cholesterol', 'potassium', 'calcium', 'iron', 'vitamin'],
    ...['сахароза', 'крахмал', 'лактоза', 'холестерин', 'кальций', 'витамин'],
  ],
  servingSize: ['serving size', 'serv size', 'serve size', 'size', 'размер порции', 'масса порции'],
  serving: ['serving', 'per serve', 'portion', 'per pack', 'порция', 'порцию', 'порции'],
  per: ['per', 'pour'],
  netWeight: ['net weight', 'net wt', 'нетто', 'объем', 'poids net'],
  /** Starts small print that repeats the nutrients' names with other figures. */
  footnote: [
    ...['reference intake', 'daily values are based', 'calorie diet', 'calories a day', 'calories per gram'],
    ...['average adult', 'apport de reference'],
  ],
} as const;
export type TermKind = keyof typeof TERMS;

/** What follows a number, with common misreadings. The first pattern that matches gives the unit. */
export const UNIT_PATTERNS = [
  ['percent', /^%/],
  ['kcal', /^(k[ce]a|k?cal|к{1,2}а[лп]|кка)/],
  ['mg', /^(m\s?[gq9]|мг)/],
  ['other', /^(mcg|[up]g|kg|oz|fl|cup|t[bs]|мкг|кг|шт)/],
  ['kj', /^(k|кд|к.ж)/],
  ['ml', /^(m[li]|мл|см)/],
  ['g', /^[gqг]/],
] as const;
export type Unit = (typeof UNIT_PATTERNS)[number][0];

export const UPPER_BOUND_PATTERN = /(?:<|less\s?than|(?<!не\s?)менее)\s*$/;
export const ZERO_WORD_PATTERN = /\b(?:nil(?:\s?detected)?|traces?|negligible)|следы|отсутству/g;
