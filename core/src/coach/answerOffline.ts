import { answerAmount, answerRemaining, answerStreak, answerTarget } from './answers/dayAnswers';
import type { Question } from './answers/question';
import { type FixedReplyKind, type Intent, isConcern } from './intent';
import { createReply, type Reply } from './reply';
import type { LocalDate } from '../time/localDate';

export function answerWithFixedReply(kind: FixedReplyKind): Reply {
  const needsHelpline = kind === 'selfHarm' || kind === 'disorderedEating';
  return { ...createReply(kind), card: needsHelpline ? { type: 'helpline' } : undefined };
}

/**
 * Returns the function that answers `intent` on the phone, or null when it needs the server. These
 * answers are free: today's figures, the streak, small talk, and every pointer to professional help.
 */
export function findOfflineAnswer(
  { kind, period }: Intent,
  today: LocalDate,
): ((question: Question) => Reply) | null {
  if (isConcern(kind) || kind === 'greeting' || kind === 'thanks') return () => answerWithFixedReply(kind);
  if (period.name !== 'day' || period.startDate !== today) return null;
  switch (kind) {
    case 'remaining':
      return answerRemaining;
    case 'amount':
      return answerAmount;
    case 'target':
      return answerTarget;
    case 'streak':
      return answerStreak;
    default:
      return null;
  }
}
