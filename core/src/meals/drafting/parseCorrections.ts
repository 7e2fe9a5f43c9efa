import { createPhraseReader, createPhraseSkipper } from '../../language/phraseReader';
import { findSpans, removeSpans } from '../../language/reader';
import { readNumber } from '../../language/readNumber';
import type { Token } from '../../language/tokenize';
import { ENGLISH_MEALS } from '../vocabulary/english';
import type { CorrectionWord } from '../vocabulary/mealGrammar';
import { RUSSIAN_MEALS } from '../vocabulary/russian';

export type Correction =
  | { kind: 'add'; tokens: Token[] }
  | { kind: 'remove'; target: Token[] }
  /** `tokens` give a food, an amount or both. Without a `target`, they also have to identify the line. */
  | { kind: 'change'; target: Token[] | null; tokens: Token[]; isExplicit: boolean };

const readCorrectionWord = createPhraseReader([ENGLISH_MEALS.corrections, RUSSIAN_MEALS.corrections]);
const skipRejection = createPhraseSkipper(ENGLISH_MEALS.rejections, RUSSIAN_MEALS.rejections);
export const readConjunction = createPhraseReader([
  { en: ENGLISH_MEALS.functionWords.and, ru: RUSSIAN_MEALS.functionWords.and },
]);

function isPunctuation(token: Token | undefined): boolean {
  return token?.kind === 'symbol' && token.text !== '%';
}

/** Returns `tokens` without the punctuation and the correction words at either end. */
function trimTokens(tokens: readonly Token[]): Token[] {
  const content = removeSpans(tokens, findSpans(tokens, readCorrectionWord)).filter(
    (token) => !isPunctuation(token),
  );
  const [first] = content;
  return first === undefined
    ? []
    : tokens.slice(tokens.indexOf(first), tokens.indexOf(content.at(-1) ?? first) + 1);
}

function createChange(target: readonly Token[], tokens: readonly Token[]): Correction {
  const targetTokens = trimTokens(target);
  return {
    kind: 'change',
    target: targetTokens.length > 0 ? targetTokens : null,
    tokens: trimTokens(tokens),
    isExplicit: true,
  };
}

/** Parses "replace A with B", "не A, а B", "вместо A B", "B instead of A" and "B, not A". */
function parseReplacement(tokens: readonly Token[]): Correction | null {
  const [opening, ...others] = findSpans(tokens, readCorrectionWord).filter(
    ({ value }) => value !== 'filler' && value !== 'set',
  );
  if (opening === undefined || !['replace', 'not', 'insteadOf'].includes(opening.value)) return null;
  const before = tokens.slice(0, opening.start);
  if (trimTokens(before).length > 0 && opening.value !== 'replace')
    return createChange(tokens.slice(opening.end), before);

  const commaIndex = tokens.findIndex((token, index) => index > opening.end && isPunctuation(token));
  const boundary =
    others.find(({ value }) => value === 'replacement')?.start ?? Math.max(commaIndex, opening.end + 1);
  return createChange(tokens.slice(0, boundary), tokens.slice(boundary));
}

function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (let index = 0; index < tokens.length;) {
    const end = readNumber(tokens, index)?.end ?? index + 1;
    if (isPunctuation(tokens[index]) || readConjunction(tokens, index) !== null) clauses.push([]);
    clauses.at(-1)?.push(...tokens.slice(index, end));
    index = end;
  }
  return clauses;
}

/** Returns the last verb before the content of `clause`, or the removal after it in "хлеба не было". */
function readVerb(clause: readonly Token[]): CorrectionWord | undefined {
  const [firstContentToken] = trimTokens(clause);
  const contentIndex = clause.findIndex((token) => token === firstContentToken);
  return findSpans(clause, readCorrectionWord).findLast(({ value, end }) =>
    end <= contentIndex ? value !== 'filler' : value === 'remove' && end === clause.length,
  )?.value;
}

/** Returns the corrections in `tokens`, which name no day or slot. A verb holds until the next one. */
export function parseCorrections(messageTokens: readonly Token[]): Correction[] {
  // "No, rice" rejects the draft, and "no rice" removes a line.
  const removesFood =
    readCorrectionWord(messageTokens, 0)?.value === 'remove' &&
    messageTokens[1]?.kind === 'word' &&
    readCorrectionWord(messageTokens, 1) === null &&
    readNumber(messageTokens, 1) === null;
  const tokens = messageTokens.slice(removesFood ? 0 : skipRejection(messageTokens, 0));
  if (trimTokens(tokens).length === 0) return [];
  const replacement = parseReplacement(tokens);
  if (replacement !== null) return [replacement];

  const isExplicit =
    tokens.length < messageTokens.length ||
    findSpans(tokens, readCorrectionWord).some(({ value }) => value === 'set');
  const clauses = splitClauses(tokens).filter((clause) => trimTokens(clause).length > 0);
  const corrections: Correction[] = [];
  let verb: CorrectionWord | undefined;
  for (const [index, clause] of clauses.entries()) {
    verb = readVerb(index === 0 ? clause : clause.slice(1)) ?? verb;
    if (verb === 'add' || verb === 'replacement')
      return [...corrections, { kind: 'add', tokens: trimTokens(clauses.slice(index).flat()) }];
    const content = trimTokens(clause);
    corrections.push(
      verb === 'remove'
        ? { kind: 'remove', target: content }
        : { kind: 'change', target: null, tokens: content, isExplicit },
    );
  }
  return corrections;
}
