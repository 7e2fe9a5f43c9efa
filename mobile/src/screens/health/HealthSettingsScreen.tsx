import { SAMPLE_KINDS, type SampleKind } from '@dayring/core/health/healthSample';
import { healthSyncSetting } from '@dayring/core/health/healthSettings';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthGate } from '../../components/health/HealthGate';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { ListGroup, ListRow, SwitchRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { useWritableKinds } from '../../hooks/health/useActivity';
import { usePlatformName } from '../../hooks/health/useHealthSync';
import { useSetting } from '../../hooks/settings/useSetting';

const KIND_ICONS: Record<SampleKind, IconName> = {
  weight: 'scale-outline',
  height: 'body-outline',
  water: 'water-outline',
};

export function HealthSettingsScreen(): ReactNode {
  const { t } = useTranslation('health');
  const { health } = useServices();
  const platform = usePlatformName();
  const writableKinds = useWritableKinds();
  const [isOn, saveIsOn] = useSetting(healthSyncSetting);

  return (
    <Screen header={<ScreenHeader title={platform} />}>
      <HealthGate>
        <ListGroup footnote={t('settings.syncNote', { platform })}>
          <SwitchRow art={heartArt} title={t('settings.sync')} isOn={isOn} onChange={saveIsOn} />
        </ListGroup>
        <ListGroup title={t('settings.reads')} footnote={t('settings.readsNote')}>
          <ListRow icon="footsteps-outline" title={t('steps')} />
          <ListRow icon="flame-outline" title={t('settings.energy')} subtitle={t('settings.energyNote')} />
        </ListGroup>
        <ListGroup title={t('settings.writes')} footnote={t('settings.writesNote')}>
          {SAMPLE_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`settings.kinds.${kind}`)}
              value={t(writableKinds.includes(kind) ? 'on' : 'settings.notAllowed')}
            />
          ))}
        </ListGroup>
        <Button variant="secondary" label={t('settings.manage')} onPress={health.openSettings} />
      </HealthGate>
    </Screen>
  );
}
