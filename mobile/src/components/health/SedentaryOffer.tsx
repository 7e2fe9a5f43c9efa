import { sedentaryOfferSetting } from '@dayring/core/health/healthSettings';
import { calculateTargets } from '@dayring/core/profile/calculateTargets';
import couchArt from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';
import { useSetting } from '../../hooks/settings/useSetting';
import { Notice } from '../ui/Notice';

/** Active energy is added in full, so any activity factor above sedentary would count it twice. */
export function SedentaryOffer(): ReactNode {
  const { t } = useTranslation('health');
  const { formatKcal } = useFormat();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const today = useToday();
  const weightKg = useLatestWeightKg(today);
  const [isOffered, saveIsOffered] = useSetting(sedentaryOfferSetting);

  const targets = calculateTargets({ ...profile, activityLevel: 'sedentary', weightKg, today });
  if (!isOffered || profile.activityLevel === 'sedentary' || targets.kcal >= profile.targets.kcal)
    return null;

  const acceptOffer = (): Promise<boolean> =>
    saveProfile(
      { activityLevel: 'sedentary', targets, targetsWeightKg: weightKg },
      t('sedentary.saved', { target: formatKcal(targets.kcal) }),
    );

  return (
    <Notice
      art={couchArt}
      title={t('sedentary.title')}
      message={t('sedentary.message', {
        current: formatKcal(profile.targets.kcal),
        proposed: formatKcal(targets.kcal),
      })}
      action={{ label: t('sedentary.accept'), onPress: acceptOffer }}
      secondaryAction={{ label: t('sedentary.decline'), onPress: () => saveIsOffered(false) }}
    />
  );
}
