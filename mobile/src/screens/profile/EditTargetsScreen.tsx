import { calculateTargets } from '@dayring/core/profile/calculateTargets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetFields } from '../../components/profile/TargetFields';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { useToday } from '../../hooks/app/useClock';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSaveProfile } from '../../hooks/profile/useSaveProfile';
import { useTargetsForm } from '../../hooks/profile/useTargetsForm';

export function EditTargetsScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const today = useToday();
  const weightKg = useLatestWeightKg(today);
  const targetsForm = useTargetsForm(profile.targets, { goal: profile.goal, weightKg });

  return (
    <FormScreen
      title={t('goals.targets')}
      form={targetsForm.form}
      onSave={(targets) => saveProfile({ targets, targetsWeightKg: weightKg }, t('goals.saved'))}
    >
      <TargetFields targetsForm={targetsForm} />
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t('goals.recalculate')}
        onPress={() => targetsForm.replaceTargets(calculateTargets({ ...profile, weightKg, today }))}
      />
    </FormScreen>
  );
}
