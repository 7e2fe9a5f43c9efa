import type { Locale } from './locale';
import { splitWords } from './normalizeText';
import { parseDecimal } from './parseDecimal';
import { stemWord } from './stemWord';
import { RUSSIAN_HALF_PREFIX, RUSSIAN_HALVED_WORDS } from './vocabulary/russian';

export interface Token {
  kind: 'word' | 'number' | 'symbol';
  /** A word is in lower case, without accents, apostrophes or "ё". Numbers and symbols are as typed. */
  text: string;
  stem: string;
  /** The value of a number in digits. It is null for other kinds. */
  value: number | null;
  /** The token as it was typed. */
  source: string;
  /** The characters between the previous token and this one, such as spaces and hyphens. */
  gap: string;
}

const WORD = /\p{L}[\p{L}\p{M}]*(?:['’`]\p{L}+)*/u;
const FRACTION = /\d[/⁄]\d(?!\d)|[¼-¾⅓⅔⅛]/u;
const DECIMAL = /\d{1,2}\s000(?!\d)|\d+(?:,\d{3})*(?:[.,]\d+)?|(?<![\p{L}\d.])\.\d+/u;
const SYMBOL = /[%,.;:!?+&()×*\n]/u;
const TOKEN = new RegExp(
  [WORD, FRACTION, DECIMAL, SYMBOL].map(({ source }) => `(${source})`).join('|'),
  'gu',
);

const HALVED_WORDS = new Set(splitWords(RUSSIAN_HALVED_WORDS).map((word) => RUSSIAN_HALF_PREFIX + word));

/** Returns two tokens for a word such as "полстакана", and one for any other. */
function createWordTokens(source: string, gap: string): Token[] {
  const text = splitWords(source).join('');
  if (!HALVED_WORDS.has(text))
    return [{ kind: 'word', text, stem: stemWord(text), value: null, source, gap }];
  return [
    ...createWordTokens(source.slice(0, RUSSIAN_HALF_PREFIX.length), gap),
    ...createWordTokens(source.slice(RUSSIAN_HALF_PREFIX.length), ''),
  ];
}

function parseFraction(text: string): number | null {
  const [numerator, , denominator] = text.normalize('NFKC');
  return denominator === '0' ? null : Number(numerator) / Number(denominator);
}

/** Splits `text` in either language. `locale` decides only whether "1,500" is 1500 or 1.5. */
export function tokenizeText(text: string, locale: Locale): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(TOKEN)) {
    const [source, word, fraction] = match;
    const gap = text.slice(previousEnd, match.index);
    previousEnd = match.index + source.length;
    if (word !== undefined) {
      tokens.push(...createWordTokens(source, gap));
    } else {
      const value = fraction === undefined ? parseDecimal(source, locale) : parseFraction(source);
      tokens.push({
        kind: value === null ? 'symbol' : 'number',
        text: source,
        stem: source,
        value,
        source,
        gap,
      });
    }
  }
  return tokens;
}

/** Whether a dash or an equals sign with spaces, and not a hyphen, stands before `token`. */
export function followsDash(token: Token | undefined): boolean {
  return /\s[-–—=]\s/.test(token?.gap ?? '');
}

/** Returns `tokens` as they were typed. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ gap, source }, index) => (index === 0 ? source : gap + source)).join('');
}
