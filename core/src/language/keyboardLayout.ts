import { zip } from 'es-toolkit';

// The same keys in the QWERTY and ЙЦУКЕН layouts, the shifted punctuation keys first.
const LATIN_KEYS = '~{}:"<>`qwertyuiop[]asdfghjkl;\'zxcvbnm,.';
const RUSSIAN_KEYS = 'ёхъжэбюёйцукенгшщзхъфывапролджэячсмитьбю';

const SWITCHED_CHARACTERS = new Map([
  ...zip([...LATIN_KEYS], [...RUSSIAN_KEYS]),
  ...zip([...RUSSIAN_KEYS], [...LATIN_KEYS]),
]);
const DECIMAL_NUMBER_OR_CHARACTER = /\d[.,]\d|./g;

/** Returns, in lower case, what the keys of `text` type in the other layout: "vjkjrj 3,2" gives "молоко 3,2". */
export function switchKeyboardLayout(text: string): string {
  return text
    .toLowerCase()
    .replace(DECIMAL_NUMBER_OR_CHARACTER, (match) => SWITCHED_CHARACTERS.get(match) ?? match);
}
