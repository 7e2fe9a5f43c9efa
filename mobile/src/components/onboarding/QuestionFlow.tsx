import {
  type Answers,
  answersSchema,
  type DraftAnswers,
  type Question,
  updateAnswers,
} from '@dayring/core/onboarding/answers';
import type { Targets } from '@dayring/core/profile/targets';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanStep } from './PlanStep';
import { QuestionStep } from './QuestionStep';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { ProgressBar } from '../ui/ProgressBar';
import { HeaderBar } from '../ui/ScreenHeader';
import { Column } from '../ui/Stack';

const QUESTIONS_WITHOUT_EFFECT_ON_TARGETS: Question[] = ['diet', 'trainingLocation'];

interface QuestionFlowProps {
  questions: readonly Question[];
  initialAnswers: DraftAnswers;
  /** The targets in force. There are none during onboarding. */
  currentTargets?: Targets;
  onFinish: (answers: Answers, targets: Targets) => Promise<unknown>;
}

/** Asks one question a screen, and ends on the plan when the answers bear on it. Back keeps the answers. */
export function QuestionFlow({
  questions,
  initialAnswers,
  currentTargets,
  onFinish,
}: QuestionFlowProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const [answers, setAnswers] = useState(initialAnswers);
  const [stepIndex, setStepIndex] = useState(0);

  const askedQuestions = questions.filter((name) => name !== 'goalWeightKg' || answers.goal !== 'keep');
  const question = askedQuestions[stepIndex];
  const keptTargets =
    questions.every((name) => QUESTIONS_WITHOUT_EFFECT_ON_TARGETS.includes(name)) && currentTargets;
  const stepCount = askedQuestions.length + (keptTargets ? 0 : 1);

  const goBack = (): void => (stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1));
  const finishFlow = (targets: Targets): Promise<unknown> => onFinish(answersSchema.parse(answers), targets);
  useHardwareBack(goBack);

  const header = (
    <HeaderBar onBack={goBack}>
      <Column grow>
        <ProgressBar
          progress={(stepIndex + 1) / stepCount}
          label={t('progress', { step: stepIndex + 1, total: stepCount })}
        />
      </Column>
    </HeaderBar>
  );

  if (question === undefined) {
    return (
      <PlanStep
        header={header}
        answers={answersSchema.parse(answers)}
        currentTargets={currentTargets}
        onFinish={finishFlow}
      />
    );
  }

  return (
    <QuestionStep
      key={question}
      header={header}
      question={question}
      answers={answers}
      onChange={(change) => setAnswers((previousAnswers) => updateAnswers(previousAnswers, change))}
      submitAction={
        keptTargets
          ? { label: t('common:save'), onPress: () => finishFlow(keptTargets) }
          : { label: t('common:continue'), onPress: () => setStepIndex(stepIndex + 1) }
      }
    />
  );
}
