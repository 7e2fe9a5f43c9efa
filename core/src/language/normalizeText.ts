/** Lower-cases `text` and folds "ё" to "е", which most people type in its place. */
export function foldCase(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}

const ACCENTED_LATIN_LETTER = /[à-ž]/g;
const APOSTROPHE = /['’`]/g;
const WORD_OR_NUMBER = /\p{L}+|\d+(?:[.,]\d+)?/gu;
const TRAILING_ZEROS = /\.0+$|(\.\d*[1-9])0+$/;

/** `word` is a result of `splitWords`. */
export function isNumberWord(word: string): boolean {
  const firstCharacter = word.charAt(0);
  return firstCharacter >= '0' && firstCharacter <= '9';
}

/** `word` is a result of `splitWords`. */
export function isRussianWord(word: string): boolean {
  const lastCharacter = word.charAt(word.length - 1);
  return lastCharacter >= 'а' && lastCharacter <= 'я';
}

/**
 * Splits `text` into lower-case words without accents or apostrophes, and numbers with a decimal point:
 * "Café 3,20%" gives "cafe" and "3.2". Punctuation and emoji only separate words.
 */
export function splitWords(text: string): string[] {
  const foldedText = foldCase(text.normalize('NFC'))
    .replace(ACCENTED_LATIN_LETTER, (letter) => letter.normalize('NFD').charAt(0))
    .replace(APOSTROPHE, '');
  const words = foldedText.match(WORD_OR_NUMBER) ?? [];
  return words.map((word) =>
    isNumberWord(word) ? word.replace(',', '.').replace(TRAILING_ZEROS, '$1') : word,
  );
}
