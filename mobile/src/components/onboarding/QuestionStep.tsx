import {
  type Answers,
  type DraftAnswers,
  findAnswerError,
  type Question,
} from '@dayring/core/onboarding/answers';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BirthDateQuestion } from './BirthDateQuestion';
import { GoalWeightQuestion, HeightQuestion, WeightQuestion } from './BodyQuestions';
import {
  ActivityQuestion,
  DietQuestion,
  GoalQuestion,
  SexQuestion,
  TrainingLocationQuestion,
} from './ChoiceQuestions';
import type { QuestionProps } from './questionProps';
import { useToday } from '../../hooks/app/useClock';
import { useAnswerErrorMessage } from '../../hooks/onboarding/useAnswerErrorMessage';
import { type Action, Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';

const QUESTION_COMPONENTS: Record<Question, ComponentType<QuestionProps>> = {
  sex: SexQuestion,
  birthDate: BirthDateQuestion,
  heightCm: HeightQuestion,
  weightKg: WeightQuestion,
  goal: GoalQuestion,
  goalWeightKg: GoalWeightQuestion,
  diet: DietQuestion,
  activityLevel: ActivityQuestion,
  trainingLocation: TrainingLocationQuestion,
};

interface QuestionStepProps {
  header: ReactNode;
  question: Question;
  answers: DraftAnswers;
  onChange: (change: Partial<Answers>) => void;
  /** Runs only when the answer is valid. */
  submitAction: Action;
}

export function QuestionStep({
  header,
  question,
  answers,
  onChange,
  submitAction,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const [isTextValid, setIsTextValid] = useState(true);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errorMessage = useAnswerErrorMessage(findAnswerError(question, answers, useToday()), answers);
  const QuestionFields = QUESTION_COMPONENTS[question];

  function changeAnswer(change: Partial<Answers> | null): void {
    setIsTextValid(change !== null);
    if (change !== null) onChange(change);
  }

  async function submitAnswer(): Promise<void> {
    setWasSubmitted(true);
    if (isTextValid && errorMessage === null) await submitAction.onPress();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitAction.label}
          disabled={answers[question] === undefined}
          onPress={submitAnswer}
        />
      }
    >
      <PageTitle title={t(`questions.${question}.title`)} subtitle={t(`questions.${question}.subtitle`)} />
      <QuestionFields answers={answers} onChange={changeAnswer} wasSubmitted={wasSubmitted} />
      {wasSubmitted && isTextValid && <FieldError message={errorMessage} align="center" />}
    </Screen>
  );
}
