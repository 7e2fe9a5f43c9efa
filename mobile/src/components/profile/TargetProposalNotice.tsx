import { proposeTargets } from '@dayring/core/profile/calculateTargets';
import scalesArt from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useIsGoalReached } from '../../hooks/profile/useGoalProgress';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';
import { Notice } from '../ui/Notice';

/** Offers new targets when the weight has moved. They never change without the user's consent. */
export function TargetProposalNotice(): ReactNode {
  const { t } = useTranslation('profile');
  const { formatKcal, formatMeasure } = useFormat();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const today = useToday();
  const weightKg = useLatestWeightKg(today);
  const isGoalReached = useIsGoalReached();

  const targets = proposeTargets(profile, weightKg, today);
  if (targets === null || isGoalReached) return null;

  return (
    <Notice
      art={scalesArt}
      title={t('proposal.title')}
      message={t('proposal.message', {
        weight: formatMeasure('bodyWeight', weightKg),
        proposed: formatKcal(targets.kcal),
        current: formatKcal(profile.targets.kcal),
      })}
      action={{
        label: t('proposal.accept'),
        onPress: () => saveProfile({ targets, targetsWeightKg: weightKg }, t('goals.saved')),
      }}
      secondaryAction={{
        label: t('proposal.decline'),
        onPress: () => saveProfile({ targetsWeightKg: weightKg }),
      }}
    />
  );
}
