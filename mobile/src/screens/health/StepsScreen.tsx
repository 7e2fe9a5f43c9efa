import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthGate } from '../../components/health/HealthGate';
import { StepsHistory } from '../../components/health/StepsHistory';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function StepsScreen(): ReactNode {
  const { t } = useTranslation('health');
  return (
    <Screen header={<ScreenHeader title={t('steps')} />}>
      <HealthGate>
        <StepsHistory />
      </HealthGate>
    </Screen>
  );
}
