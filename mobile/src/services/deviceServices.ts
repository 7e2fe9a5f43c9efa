import { devicePrivacyLock } from './privacyLock/devicePrivacyLock';
import { deviceMediaStore } from './mediaStore/deviceMediaStore';
import { createDeviceAppIcon } from './appIcon/deviceAppIcon';
import { devicePhotoPicker } from './photoPicker/devicePhotoPicker';
import { createDeviceFileSharing } from './fileSharing/deviceFileSharing';
import { createDeviceBilling } from './billing/deviceBilling';
import type { ServerServices } from './serverServices';
import { devicePasskeys } from './passkeys/devicePasskeys';
import { createDeviceIdentityProviders } from './identityProviders/deviceIdentityProviders';
import { createFoodCatalog } from '@dayring/core/food/foodCatalog';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';

import { deviceBarcodeScanner } from './barcodeScanner/deviceBarcodeScanner';
import { createDeviceCatalogDatabase } from './catalog/deviceCatalogDatabase';
import { deviceClock } from './clock/deviceClock';
import { deviceHaptics } from './haptics/deviceHaptics';
import { createDeviceNetwork } from './network/deviceNetwork';
import { devicePermissions } from './permissions/devicePermissions';
import type { Services } from './services';

export function createDeviceServices(): Omit<Services, keyof ServerServices> {
  return {
    appIcon: createDeviceAppIcon(),
    barcodeScanner: deviceBarcodeScanner,
    billing: createDeviceBilling({
      termsOfUse: process.env.EXPO_PUBLIC_TERMS_URL ?? '',
      privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '',
    }),
    browser: { openUrl: openBrowserAsync },
    catalog: createFoodCatalog(createDeviceCatalogDatabase()),
    clock: deviceClock,
    createId: randomUUID,
    fileSharing: createDeviceFileSharing(),
    haptics: deviceHaptics,
    identityProviders: createDeviceIdentityProviders({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    mediaStore: deviceMediaStore,
    network: createDeviceNetwork(),
    passkeys: devicePasskeys,
    permissions: devicePermissions,
    photoPicker: devicePhotoPicker,
    privacyLock: devicePrivacyLock,
    storage: AsyncStorage,
  };
}
