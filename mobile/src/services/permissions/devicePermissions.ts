import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from './permissions';
import { exactAlarmsModule } from '../../../modules/exact-alarms/exactAlarmsModule';

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

type PermissionApi = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: Notifications.getPermissionsAsync, request: Notifications.requestPermissionsAsync },
  calendar: { get: getCalendarPermissions, request: requestCalendarPermissions },
  exactAlarms: { get: getExactAlarmPermission, request: requestExactAlarmPermission },
};

async function getExactAlarmPermission(): Promise<PermissionResponse> {
  return { granted: exactAlarmsModule?.isAllowed() ?? true, canAskAgain: false };
}

async function requestExactAlarmPermission(): Promise<PermissionResponse> {
  await exactAlarmsModule?.openSettingsAsync();
  return getExactAlarmPermission();
}

function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const devicePermissions: Permissions = {
  getStatus: async (name) => toStatus(await PERMISSION_APIS[name].get()),
  request: async (name) => toStatus(await PERMISSION_APIS[name].request()),
  openSystemSettings: () => Linking.openSettings(),
};
