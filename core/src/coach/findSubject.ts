import { dropRightWhile, orderBy, range } from 'es-toolkit';

import type { Lexicon, NameType } from './lexicon';
import { listSpanTokens } from './phraseMatching';
import { isConnector, listRuns, trimConnectors } from './subject';
import { findSpans } from '../language/reader';
import { readQuantity } from '../language/readQuantity';
import { joinTokens, type Token } from '../language/tokenize';

export interface Subject {
  /** The user's words for the foods or the exercise with their amounts, or else the unknown words. */
  text: string;
  /** It is null when the lexicon has none of the words. */
  type: NameType | null;
  tokens: Token[];
  /** The tokens that the lexicon has. */
  nameTokens: ReadonlySet<Token>;
  /** The words that are in neither the vocabulary, an amount, nor a phrase with a name. */
  unknownWords: Token[];
  /** The unknown words, and those that only stand next to a name. Any of them may be misspelled. */
  unnamedWords: Token[];
  amountCount: number;
}

export interface TokenRoles {
  /** Outside the vocabulary. */
  isUnlisted: (token: Token) => boolean;
  /** In the vocabulary, but possibly part of a name: "protein" in "protein bar". */
  isModifier: (token: Token) => boolean;
  /** In the vocabulary, and never the first or the last word of a name: "the", "how", "calories". */
  isBoundary: (token: Token) => boolean;
}

/** How many words of the vocabulary a name can have at either end. */
const MAX_EXTENSION_LENGTH = 2;
const MAX_NAME_LENGTH = 8;

/** Looks up each run of words whole, then without its last modifiers, without any, and word by word. */
async function findNames(
  runs: readonly Token[][],
  isUnlisted: TokenRoles['isUnlisted'],
  lexicon: Lexicon,
): Promise<Map<Token, NameType>> {
  const typesByToken = new Map<Token, NameType>();
  for (const run of runs) {
    const words = run.filter(isUnlisted);
    for (const candidate of words.length === 0
      ? []
      : [run, dropRightWhile(run, (token) => !isUnlisted(token)), words, ...words.map((word) => [word])]) {
      const type = candidate.some((token) => typesByToken.has(token))
        ? null
        : await lexicon.findNameType(candidate);
      if (type !== null) candidate.forEach((token) => typesByToken.set(token, type));
    }
  }
  return typesByToken;
}

/** Returns the longest whole name around `foodTokens`, whatever its other words mean elsewhere: "flat white", "tuna in oil". */
async function extendFoodName(
  tokens: readonly Token[],
  foodTokens: readonly Token[],
  { isBoundary }: TokenRoles,
  lexicon: Lexicon,
): Promise<Token[]> {
  const start = tokens.findIndex((token) => foodTokens.includes(token));
  const end = tokens.findLastIndex((token) => foodTokens.includes(token)) + 1;
  const extensions = range(MAX_EXTENSION_LENGTH + 1);
  const candidates = extensions
    .flatMap((before) => extensions.map((after) => tokens.slice(Math.max(0, start - before), end + after)))
    .filter((name) => name.length > foodTokens.length && name.length <= MAX_NAME_LENGTH)
    .filter((name) => ![...name.slice(0, 1), ...name.slice(-1)].some(isBoundary));

  for (const name of orderBy(candidates, ['length'], ['desc'])) {
    if (await lexicon.isWholeFoodName(name)) return name;
  }
  return [];
}

/** Separates what a message is about from the other words that the vocabulary lacks. */
export async function findSubject(
  tokens: readonly Token[],
  roles: TokenRoles,
  lexicon: Lexicon,
): Promise<Subject> {
  const { isUnlisted, isModifier } = roles;
  const amountSpans = findSpans(tokens, readQuantity).filter(({ start, end }) =>
    tokens.slice(start, end).some(isUnlisted),
  );
  const amountTokens = new Set(listSpanTokens(tokens, amountSpans));
  const isWord = (token: Token): boolean => token.kind === 'word' && !amountTokens.has(token);
  const wordRuns = listRuns(tokens, (token) => isWord(token) && (isUnlisted(token) || isModifier(token)));
  const typesByToken = await findNames(wordRuns, isUnlisted, lexicon);
  // "White" is no food by itself, but "flat white" is.
  const foodTokens = tokens.filter((token) =>
    typesByToken.size === 0 ? isWord(token) && isUnlisted(token) : typesByToken.get(token) === 'food',
  );
  if (foodTokens.length > 0) {
    const isBoundary = (token: Token): boolean => !isWord(token) || roles.isBoundary(token);
    for (const token of await extendFoodName(tokens, foodTokens, { ...roles, isBoundary }, lexicon))
      typesByToken.set(token, 'food');
  }

  const isName = (token: Token): boolean => typesByToken.has(token);
  const phrases = listRuns(
    tokens,
    (token) => isUnlisted(token) || isName(token) || amountTokens.has(token) || isConnector(token),
  )
    .map(trimConnectors)
    .filter((phrase) => phrase.length > 0);
  const namedPhrases = phrases.filter((phrase) => phrase.some(isName));
  const otherPhrases = phrases.filter((phrase) => !phrase.some(isName));
  const unnamedWords = tokens.filter((token) => isWord(token) && isUnlisted(token) && !isName(token));

  // The amount can stand apart from the name: "rice per 100 g".
  const separateAmounts = otherPhrases.filter((phrase) => !phrase.some(isWord));
  const namePhrases =
    namedPhrases.length > 0 ? namedPhrases : otherPhrases.filter((phrase) => phrase.some(isWord));
  const types = [...typesByToken.values()];
  const nameText = namePhrases.map(joinTokens).join(', ');
  return {
    text: nameText === '' ? '' : [nameText, ...separateAmounts.map(joinTokens)].join(' '),
    type: types.includes('food') ? 'food' : (types[0] ?? null),
    tokens: namePhrases.flat(),
    nameTokens: new Set(typesByToken.keys()),
    unknownWords: unnamedWords.filter((token) => !namedPhrases.some((phrase) => phrase.includes(token))),
    unnamedWords,
    amountCount: amountSpans.length,
  };
}
