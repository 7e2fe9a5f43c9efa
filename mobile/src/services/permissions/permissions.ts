/** "exactAlarms" lets notifications arrive on time. It has no prompt, so its request opens the settings. */
export const PERMISSION_NAMES = ['camera', 'microphone', 'notifications', 'calendar', 'exactAlarms'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** "undetermined" can still be requested; "denied" can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
