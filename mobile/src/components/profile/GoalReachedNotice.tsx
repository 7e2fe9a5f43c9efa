import partyArt from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { useGoalProgress } from '../../hooks/profile/useGoalProgress';
import { useProfile } from '../../hooks/profile/useProfile';
import { Notice } from '../ui/Notice';

/** Asks for a new goal once the weight is reached, since the targets would keep their deficit or surplus. */
export function GoalReachedNotice(): ReactNode {
  const { t } = useTranslation('profile');
  const { formatMeasure } = useFormat();
  const navigation = useNavigation();
  const { goal, goalWeightKg } = useProfile();
  const progress = useGoalProgress();
  if (goal === 'keep' || progress !== 1) return null;

  return (
    <Notice
      art={partyArt}
      title={t('goalReached.title', { weight: formatMeasure('bodyWeight', goalWeightKg) })}
      message={t(`goalReached.${goal}`)}
      action={{
        label: t('goalReached.action'),
        onPress: () => navigation.navigate('EditAnswer', { question: 'goal' }),
      }}
    />
  );
}
