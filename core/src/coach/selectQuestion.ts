import { createPhraseFinder } from './phraseMatching';
import { classifyMessage } from './rules/classifyMessage';
import { listsMeal } from './rules/mealConditions';
import type { ScannedMessage } from './scanMessage';
import { isAlternativeWord } from './subject';
import { listGrammarParts } from './vocabulary/grammars';
import { createPhraseSkipper } from '../language/phraseReader';
import type { Token } from '../language/tokenize';

export interface SelectedQuestion {
  message: ScannedMessage;
  /** Whether the user asked something else too. */
  isPartial: boolean;
}

const findQuestionOpeners = createPhraseFinder(...listGrammarParts('questionOpeners'));
const skipConjunction = createPhraseSkipper(...listGrammarParts('conjunctions'));

/** Returns the index at which a question begins after another clause, or undefined. */
function findClauseBreak(tokens: readonly Token[]): number | undefined {
  return findQuestionOpeners(tokens).find(({ start }) => {
    const [previousToken, token] = [tokens[start - 1], tokens[start]];
    if (previousToken === undefined || token === undefined || isAlternativeWord(token)) return false;
    return previousToken.kind === 'symbol' || skipConjunction(tokens, start) > start;
  })?.start;
}

/** Whether both name a period, a metric or a food, so that the first would be mistaken for the one asked about. */
function hasConflict(first: ScannedMessage, second: ScannedMessage): boolean {
  return (
    (first.periods.length > 0 && second.periods.length > 0) ||
    (first.metric !== null && second.metric !== null) ||
    (first.subject.type !== null && second.subject.type !== null)
  );
}

/** Scans the first of two questions, the question after a remark that could mislead, or else all of `tokens`. */
export async function selectQuestion(
  tokens: readonly Token[],
  scanTokens: (tokens: readonly Token[]) => Promise<ScannedMessage>,
): Promise<SelectedQuestion> {
  const whole = { message: await scanTokens(tokens), isPartial: false };
  const breakIndex = findClauseBreak(tokens);
  // "200 g of stew, which had oil" asks nothing.
  if (breakIndex === undefined || listsMeal(whole.message)) return whole;

  const first = await scanTokens(tokens.slice(0, breakIndex));
  const second = await scanTokens(tokens.slice(breakIndex));
  const [firstKind, secondKind] = [classifyMessage(first), classifyMessage(second)];
  if (secondKind === null) return whole;
  if (first.opensAsQuestion && firstKind !== null && firstKind !== 'greeting') {
    // "How many steps and how much water yesterday?" names one period for both.
    const sharesPeriod = firstKind === secondKind && first.periods.length === 0;
    return { message: sharesPeriod ? { ...first, periods: second.periods } : first, isPartial: true };
  }
  return hasConflict(first, second) && whole.message.topic === null
    ? { message: { ...second, metric: second.metric ?? first.metric }, isPartial: false }
    : whole;
}
