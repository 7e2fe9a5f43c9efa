import { z } from 'zod';

import { isRestrictedName } from './restrictedNames';
import { foldCase } from '../language/normalizeText';
import type { NumberRange } from '../units/numberRange';

export const NICKNAME_LENGTH_RANGE: NumberRange = { min: 3, max: 20 };
export const CLAN_NAME_LENGTH_RANGE: NumberRange = { min: 3, max: 24 };

export type NameError = 'length' | 'characters' | 'phoneNumber' | 'restricted';

// Without "@", "." and "/", a name cannot be an e-mail address or a link.
const ALLOWED_CHARACTERS = /^[\p{L}\d _'-]+$/u;
const INVISIBLE_LETTERS = /[\u115f\u1160]/g;
const SEPARATORS = /[^\p{L}\d]/gu;
const PHONE_NUMBER = /\d{7}/;
const LATIN_HOMOGLYPHS: Record<string, string> = {
  а: 'a',
  в: 'b',
  е: 'e',
  к: 'k',
  м: 'm',
  н: 'h',
  о: 'o',
  р: 'p',
  с: 'c',
  т: 't',
  у: 'y',
  х: 'x',
};

export function normalizeName(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_LETTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Names that differ only in letter case, separators or Cyrillic homoglyphs have the same key. */
export function getNameKey(name: string): string {
  return foldCase(normalizeName(name))
    .replace(SEPARATORS, '')
    .replace(/[а-я]/g, (letter) => LATIN_HOMOGLYPHS[letter] ?? letter);
}

/** Lists the keys that find `name`: every prefix that starts at one of its words. */
export function listSearchKeys(name: string): string[] {
  const words = name.split(/[ _-]/);
  return words.flatMap((_word, wordIndex) => {
    const characters = [...getNameKey(words.slice(wordIndex).join(''))];
    return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
  });
}

/** `name` is a result of `normalizeName`. */
function findNameError(name: string, { min, max }: NumberRange): NameError | null {
  const key = getNameKey(name);
  if (name.length < min || name.length > max) return 'length';
  if (!ALLOWED_CHARACTERS.test(name) || key === '') return 'characters';
  if (PHONE_NUMBER.test(key)) return 'phoneNumber';
  return isRestrictedName(name) ? 'restricted' : null;
}

/** The form and the server share this schema. The form passes `getMessage` to translate its errors. */
export function createNameSchema(
  lengthRange: NumberRange,
  getMessage = (error: NameError): string => `name fails the "${error}" check`,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeName)
    .superRefine((name, context) => {
      const error = findNameError(name, lengthRange);
      if (error !== null) context.addIssue({ code: 'custom', message: getMessage(error) });
    });
}
