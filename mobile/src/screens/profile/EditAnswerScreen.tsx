import { type Answers, listProfileChanges, type Question } from '@dayring/core/onboarding/answers';
import type { Targets } from '@dayring/core/profile/targets';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QuestionFlow } from '../../components/onboarding/QuestionFlow';
import { useToday } from '../../hooks/app/useClock';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';

/** Asks one of onboarding's questions again. */
export function EditAnswerScreen({ route }: StaticScreenProps<{ question: Question }>): ReactNode {
  const { question } = route.params;
  const navigation = useNavigation();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const weightKg = useLatestWeightKg(useToday());

  async function saveAnswers(answers: Answers, targets: Targets): Promise<void> {
    if (await saveProfile(listProfileChanges(profile, answers, targets))) navigation.goBack();
  }

  return (
    <QuestionFlow
      questions={question === 'goal' ? ['goal', 'goalWeightKg'] : [question]}
      initialAnswers={{ ...profile, weightKg }}
      currentTargets={profile.targets}
      onFinish={saveAnswers}
    />
  );
}
