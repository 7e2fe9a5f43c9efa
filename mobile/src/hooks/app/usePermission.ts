import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { PermissionName, PermissionStatus } from '../../services/permissions/permissions';

interface Permission {
  /** Undefined until it has been read. It is read again on foreground, after the system settings. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({ queryKey, queryFn: () => permissions.getStatus(name) });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.request(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission, openSystemSettings: permissions.openSystemSettings };
}
