import { foldCase } from '../language/normalizeText';

/** Restricted anywhere in a word. */
const RESTRICTED_FRAGMENT =
  /fuck|nigger|nigga|faggot|bitch|whore|asshole|hitler|dayring|пизд|пидор|пидар|бляд|мудак|залуп|гандон|шлюх|гитлер|долбоеб/;

/** Restricted only as a whole word, because harmless words contain these: "Scunthorpe", "хлеб". */
const RESTRICTED_WORD =
  /^(?:(?:cunt|shit|dick|cock|slut|nazi|rape|rapist|porn|retard)s?|admin|moderator|support|(?:на|по|о)?ху[йеяи].*|(?:за|у|вы|на)?еб[алуои].*|сук[аи]|бля(?:ть)?|админ|модератор|поддержка)$/;

const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };

/** Detects common obscenities and names that pose as the app's staff. Users report what it misses. */
export function isRestrictedName(name: string): boolean {
  const text = foldCase(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const spellings = [text, text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit)];
  return spellings.some((spelling) => {
    const words = spelling.match(/\p{L}+/gu) ?? [];
    const isSpelledOut = words.every((word) => word.length <= 2);
    const checkedWords = isSpelledOut ? [words.join('')] : words;
    return checkedWords.some((word) => RESTRICTED_FRAGMENT.test(word) || RESTRICTED_WORD.test(word));
  });
}
