import partyArt from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/app/useFormat';
import { useIsGoalReached } from '../../hooks/profile/useGoalProgress';
import { useProfile } from '../../hooks/profile/useProfile';
import { Notice } from '../ui/Notice';

/** Asks for a new goal once the weight is reached, since the targets would keep their deficit or surplus. */
export function GoalReachedNotice(): ReactNode {
  const { t } = useTranslation('profile');
  const { formatMeasure } = useFormat();
  const navigation = useNavigation();
  const { goal, goalWeightKg } = useProfile();
  const isGoalReached = useIsGoalReached();
  if (!isGoalReached) return null;

  return (
    <Notice
      art={partyArt}
      title={t('goalReached.title', { weight: formatMeasure('bodyWeight', goalWeightKg) })}
      message={t(goal === 'lose' ? 'goalReached.lose' : 'goalReached.gain')}
      action={{
        label: t('goalReached.action'),
        onPress: () => navigation.navigate('EditAnswer', { question: 'goal' }),
      }}
    />
  );
}
