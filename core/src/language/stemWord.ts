import { isRussianWord } from './normalizeText';

type RewriteRule = readonly [pattern: RegExp, replacement: string];

const ENGLISH_RULES: readonly RewriteRule[] = [
  [/(ss|us)$/, '$1'],
  [/(lea|loa|hal)ves$/, '$1f'],
  // "cookies" cannot be told from "berries", so "cookie" takes the same ending as "berry".
  [/(..)ies?$/, '$1y'],
  [/(..o|ch|sh|ss|x)es?$/, '$1'],
  [/(...)s$/, '$1'],
];

/** Words that the rules would confuse with another food ("сыр" and "сырой") or whose stem changes. */
const RUSSIAN_EXCEPTIONS: Record<string, string> = {
  сырой: 'сырой сырая сырое сырые сырого сырую сырых сырым сырыми',
  печенье: 'печенье печенья печеньем печений печеньями печенька печеньки печенек',
  печень: 'печень печени печенью',
  салями: 'салями',
  варенье: 'варенье варенья варенью вареньем',
  яйц: 'яиц',
  щи: 'щей щами',
  чай: 'чай чая чаю чаем чаи',
  соя: 'соя сои сою соей',
  уха: 'уха ухи уху ухой',
  лед: 'льда льдом',
  лен: 'льна льном',
  вафл: 'вафель',
  вишн: 'вишен',
  черешн: 'черешен',
  олад: 'оладий',
  цикор: 'цикория цикорию цикорием',
};
const RUSSIAN_STEMS_BY_WORD = new Map(
  Object.entries(RUSSIAN_EXCEPTIONS).flatMap(([stem, words]) => words.split(' ').map((word) => [word, stem])),
);

const RUSSIAN_ADJECTIVE_ENDINGS = 'ый ий ой ая яя ое ее ые ие ую юю ых их ым ого его ому ему ыми ими'.split(
  ' ',
);
const RUSSIAN_NOUN_ENDINGS = 'а я о е ы и у ю ь й ов ев ей ом ем ам ям ах ях ами ями'.split(' ');
const RUSSIAN_ENDINGS = new Set([...RUSSIAN_ADJECTIVE_ENDINGS, ...RUSSIAN_NOUN_ENDINGS]);
const RUSSIAN_ENDING_LENGTHS = [3, 2, 1];
const MIN_RUSSIAN_STEM_LENGTH = 3;
/** The vowel of "огурец" and "пирожок" that "огурцы" and "пирожки" lack. */
const FLEETING_VOWEL = /(..)[еоь]([цк])$/;

function stemEnglishWord(word: string): string {
  if (!word.endsWith('s') && !word.endsWith('e')) return word;
  const rule = ENGLISH_RULES.find(([pattern]) => pattern.test(word));
  return rule === undefined ? word : word.replace(rule[0], rule[1]);
}

function stemRussianWord(word: string): string {
  const exceptionStem = RUSSIAN_STEMS_BY_WORD.get(word);
  if (exceptionStem !== undefined) return exceptionStem;
  const endingLength = RUSSIAN_ENDING_LENGTHS.find(
    (length) => word.length - length >= MIN_RUSSIAN_STEM_LENGTH && RUSSIAN_ENDINGS.has(word.slice(-length)),
  );
  const stem = word.slice(0, word.length - (endingLength ?? 0));
  return stem.endsWith('ь') ? stem.slice(0, -1) : stem.replace(FLEETING_VOWEL, '$1$2');
}

/**
 * Returns a key that the English singular and plural, or the Russian cases, of `word` share. `word` is a
 * result of `splitWords`. Unlike Snowball, it keeps derived words apart ("dressing" and "dress") and
 * joins forms with a fleeting vowel.
 */
export function stemWord(word: string): string {
  return isRussianWord(word) ? stemRussianWord(word) : stemEnglishWord(word);
}

/** Whether `word` is an English plural. */
export function isPlural(word: string): boolean {
  return word.endsWith('s') && stemWord(word) !== word;
}

export function hasRussianAdjectiveEnding(word: string): boolean {
  return (
    RUSSIAN_ADJECTIVE_ENDINGS.includes(word.slice(-2)) || RUSSIAN_ADJECTIVE_ENDINGS.includes(word.slice(-3))
  );
}
