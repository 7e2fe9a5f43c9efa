import { type Question, QUESTIONS } from '@dayring/core/onboarding/answers';

import type { AppDriver } from './appDriver';

/** Goes from the first screen to the plan. `onAnswered` runs on each question's screen. */
export async function answerOnboarding(
  app: AppDriver,
  onAnswered?: (question: Question) => Promise<void>,
): Promise<void> {
  const choices: Partial<Record<Question, string>> = {
    sex: app.t('onboarding:sex.female'),
    goal: app.t('onboarding:options.lose.title'),
    diet: app.t('onboarding:options.omni.title'),
    activityLevel: app.t('onboarding:options.moderate.title'),
    trainingLocation: app.t('onboarding:options.gym.title'),
  };

  await app.press(app.t('onboarding:welcome.start'));
  for (const question of QUESTIONS) {
    await app.expectText(app.t(`onboarding:questions.${question}.title`));
    if (choices[question]) await app.choose(choices[question]);
    await onAnswered?.(question);
    await app.press(app.t('continue'));
  }
}
