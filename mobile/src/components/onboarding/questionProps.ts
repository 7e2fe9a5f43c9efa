import type { Answers, DraftAnswers } from '@dayring/core/onboarding/answers';

export interface QuestionProps {
  answers: DraftAnswers;
  /** Null reports typed text that is not a valid answer. */
  onChange: (change: Partial<Answers> | null) => void;
  /** Whether the user has tried to continue, after which errors are shown. */
  wasSubmitted: boolean;
}
