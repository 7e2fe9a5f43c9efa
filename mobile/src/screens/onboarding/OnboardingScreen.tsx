import { INITIAL_ANSWERS, QUESTIONS } from '@dayring/core/onboarding/answers';
import type { ReactNode } from 'react';

import { QuestionFlow } from '../../components/onboarding/QuestionFlow';
import { useOfferSignIn } from '../../hooks/account/useSignInNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';

export function OnboardingScreen(): ReactNode {
  const saveProfile = useSaveProfile();
  const today = useToday();
  const offerSignIn = useOfferSignIn();
  return (
    <QuestionFlow
      questions={QUESTIONS}
      initialAnswers={INITIAL_ANSWERS}
      onFinish={async ({ weightKg, ...answers }, targets) => {
        const isSaved = await saveProfile({
          ...answers,
          targets,
          startWeightKg: weightKg,
          targetsWeightKg: weightKg,
          startDate: today,
        });
        if (isSaved) offerSignIn();
      }}
    />
  );
}
