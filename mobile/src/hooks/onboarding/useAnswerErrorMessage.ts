import type { AnswerError, DraftAnswers } from '@dayring/core/onboarding/answers';
import { calculateMinHealthyWeightKg } from '@dayring/core/profile/goalWeight';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../app/useFormat';

export function useAnswerErrorMessage(error: AnswerError | null, answers: DraftAnswers): string | null {
  const { t } = useTranslation('onboarding');
  const { formatMeasure } = useFormat();
  if (error === null) return null;

  const minWeightKg = Math.ceil(calculateMinHealthyWeightKg(answers.heightCm) * 10) / 10;
  return t(`errors.${error}`, { weight: formatMeasure('bodyWeight', minWeightKg) });
}
