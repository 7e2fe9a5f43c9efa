import { PERMISSION_NAMES, type PermissionName } from '@dayring/mobile/src/services/permissions/permissions';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './PanelControls';
import type { DevControls } from '../devControls';

export function DeviceSection({ controls }: { controls: DevControls }): ReactNode {
  const { network, permissions } = controls.services;
  const { isOnline } = useStore(network.state);
  const statuses = useStore(permissions.state);

  // Phones restart an app when one of its permissions changes in the system settings.
  function togglePermission(name: PermissionName): Promise<void> {
    permissions.setStatus(name, statuses[name] === 'denied' ? 'undetermined' : 'denied');
    return controls.restartApp();
  }

  return (
    <PanelSection title="Device">
      <PanelButton label="Offline" isActive={!isOnline} onPress={() => network.setOnline(!isOnline)} />
      {PERMISSION_NAMES.map((name) => (
        <PanelButton
          key={name}
          label={`Deny ${name}`}
          isActive={statuses[name] === 'denied'}
          onPress={() => togglePermission(name)}
        />
      ))}
    </PanelSection>
  );
}
