import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@dayring/mobile/src/services/permissions/permissions';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakePermissions extends Permissions {
  state: StoreApi<Partial<Record<PermissionName, PermissionStatus>>>;
  setStatus(name: PermissionName, status: PermissionStatus): void;
}

/** Grants each request unless the permission is set to denied. On a phone, `device` has the last word. */
export function createFakePermissions(device?: Permissions): FakePermissions {
  const state: FakePermissions['state'] = createStore(() => ({}));
  const getStoredStatus = (name: PermissionName): PermissionStatus =>
    state.getState()[name] ?? 'undetermined';

  return {
    state,
    setStatus: (name, status) => state.setState({ [name]: status }),
    async getStatus(name) {
      const status = getStoredStatus(name);
      return status !== 'denied' && device ? device.getStatus(name) : status;
    },
    async request(name) {
      if (getStoredStatus(name) === 'denied') return 'denied';
      if (device) return device.request(name);
      state.setState({ [name]: 'granted' });
      return 'granted';
    },
    openSystemSettings: async () => device?.openSystemSettings(),
  };
}
