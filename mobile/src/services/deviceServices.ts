import { createFoodCatalog } from '@dayring/core/food/foodCatalog';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createDeviceAppIcon } from './appIcon/deviceAppIcon';
import { deviceBarcodeScanner } from './barcodeScanner/deviceBarcodeScanner';
import { createDeviceBilling } from './billing/deviceBilling';
import { deviceCalendar } from './calendar/deviceCalendar';
import { createDeviceCatalogDatabase } from './catalog/deviceCatalogDatabase';
import { deviceClock } from './clock/deviceClock';
import { createDeviceFileSharing } from './fileSharing/deviceFileSharing';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceHealth } from './health/deviceHealth';
import { createDeviceIdentityProviders } from './identityProviders/deviceIdentityProviders';
import { deviceMediaStore } from './mediaStore/deviceMediaStore';
import { createDeviceNetwork } from './network/deviceNetwork';
import { createDeviceNotifications } from './notifications/deviceNotifications';
import { devicePasskeys } from './passkeys/devicePasskeys';
import { devicePermissions } from './permissions/devicePermissions';
import { createDevicePhotoPicker } from './photoPicker/devicePhotoPicker';
import { devicePoseCamera } from './poseCamera/devicePoseCamera';
import { devicePrivacyLock } from './privacyLock/devicePrivacyLock';
import type { ServerServices } from './serverServices';
import type { Services } from './services';
import { deviceSpeech } from './speech/deviceSpeech';
import { createJournaledStorage } from './storage/journaledStorage';
import { createDeviceSurfaces } from './surfaces/deviceSurfaces';
import { deviceTextSharing } from './textSharing/deviceTextSharing';

export function createDeviceServices(): Omit<Services, keyof ServerServices> {
  return {
    appIcon: createDeviceAppIcon(),
    barcodeScanner: deviceBarcodeScanner,
    billing: createDeviceBilling({
      termsOfUse: process.env.EXPO_PUBLIC_TERMS_URL ?? '',
      privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '',
    }),
    browser: { openUrl: openBrowserAsync },
    calendar: deviceCalendar,
    catalog: createFoodCatalog(createDeviceCatalogDatabase()),
    clock: deviceClock,
    createId: randomUUID,
    fileSharing: createDeviceFileSharing(),
    textSharing: deviceTextSharing,
    haptics: deviceHaptics,
    health: deviceHealth,
    identityProviders: createDeviceIdentityProviders({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    mediaStore: deviceMediaStore,
    network: createDeviceNetwork(),
    notifications: createDeviceNotifications(),
    passkeys: devicePasskeys,
    permissions: devicePermissions,
    photoPicker: createDevicePhotoPicker(),
    poseCamera: devicePoseCamera,
    privacyLock: devicePrivacyLock,
    speech: deviceSpeech,
    // On Android, `multiSet` is one SQLite transaction.
    storage: Platform.OS === 'android' ? AsyncStorage : createJournaledStorage(AsyncStorage),
    surfaces: createDeviceSurfaces(),
  };
}
