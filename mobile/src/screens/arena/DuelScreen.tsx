import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverviewGate } from '../../components/arena/ArenaGate';
import { DuelDetails } from '../../components/arena/duel/DuelDetails';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export function DuelScreen(): ReactNode {
  const { t } = useTranslation('arena');
  return (
    <Screen header={<ScreenHeader title={t('duel.title')} />}>
      <OverviewGate>{(overview) => <DuelDetails overview={overview} />}</OverviewGate>
    </Screen>
  );
}
