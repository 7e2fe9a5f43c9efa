import { splitWords } from '@dayring/core/language/normalizeText';
import { capitalize, unescape, upperFirst } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';

/** USDA's notes for its own use. "NFS" and "NS" mean "not further specified" and "not specified". */
const USDA_NOTE = /\s*\(Includes foods for USDA[^)]*\)|, NFS\b|, NS as to [^,]*/gi;
const TRADEMARK_SIGN = /[®™©]/g;
const SURROUNDING_PUNCTUATION = /^[\s,.;:*!|-]+|[\s,;:*&|(-]+$/g;
/** A word of three or more capitals, other than an abbreviation. */
const UPPER_CASE_WORD =
  /(?<=^|\P{L}|Mc)(?!(?:USDA|USA|BBQ|BLT|KFC|UHT|DHA|ARA|GMO|MCT|IPA|ООО|ОАО|ЗАО|ГОСТ)(?!\p{L}))\p{Lu}[\p{Lu}']{2,}(?!\p{L})/gu;
const CAPITALIZED_RUSSIAN_PREPOSITION = / (С|Со|И|В|Из|На|Без|Для) /;
const MAX_PRODUCT_NAME_LENGTH = 88;

function normalizePunctuation(text: string): string {
  return unescape(text)
    .replace(TRADEMARK_SIGN, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?,(?!\d)[ ,]*/g, ', ')
    .replace(SURROUNDING_PUNCTUATION, '');
}

function normalizeCase(text: string): string {
  const isUpperCase = text === text.toUpperCase();
  const needsSentenceCase = isUpperCase ? /[А-Я]/.test(text) : CAPITALIZED_RUSSIAN_PREPOSITION.test(text);
  if (needsSentenceCase) return text.toLowerCase().replace(/\p{L}/u, upperFirst);
  const tidiedText = upperFirst(text.replace(UPPER_CASE_WORD, capitalize));
  return isUpperCase ? tidiedText.replace(/\b[A-Z]{2}\b/g, capitalize) : tidiedText;
}

/** USDA appends a product's flavour to a name that already has it: "Guava Nectar, Guava". */
function removeRepeatedClauses(name: string): string {
  const earlierWords: string[] = [];
  const clauses = name.split(', ').filter((clause, index, allClauses) => {
    const words = splitWords(clause);
    // A name that was cut at a length limit ends in part of a word.
    const cutWord = index === allClauses.length - 1 && words.length > 1 ? words.at(-1) : undefined;
    const isRepeated = words.every((word) =>
      word === cutWord
        ? earlierWords.some((earlier) => earlier.startsWith(word))
        : earlierWords.includes(word),
    );
    earlierWords.push(...words);
    return !isRepeated;
  });
  return clauses.join(', ');
}

/** Returns undefined when `brand` names no brand. */
export function normalizeBrand(brand: string): string | undefined {
  const text = normalizePunctuation(brand);
  if (/^(n\/?a|none|no brand|no manufacturer|not a branded item|нет|без бренда|)$/i.test(text))
    return undefined;
  return upperFirst(text.replace(UPPER_CASE_WORD, capitalize));
}

export function normalizeGenericName(name: string): string {
  return normalizeCase(normalizePunctuation(name.replace(USDA_NOTE, '')));
}

/** `brand` is shown beside the name, so a leading copy of it is removed. */
export function normalizeProductName(name: string, brand: string | undefined): string {
  const text = normalizePunctuation(name);
  const brandPrefix = `${brand}, `.toLowerCase();
  const hasBrandPrefix = brand !== undefined && text.toLowerCase().startsWith(brandPrefix);
  const shortText = removeRepeatedClauses(hasBrandPrefix ? text.slice(brandPrefix.length) : text);
  return truncate(normalizeCase(shortText), {
    length: MAX_PRODUCT_NAME_LENGTH,
    separator: /,? /,
    omission: '…',
  });
}
