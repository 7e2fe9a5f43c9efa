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
    barcodeScanner: deviceBarcodeScanner,
    browser: { openUrl: openBrowserAsync },
    catalog: createFoodCatalog(createDeviceCatalogDatabase()),
    clock: deviceClock,
    createId: randomUUID,
    haptics: deviceHaptics,
    identityProviders: createDeviceIdentityProviders({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    network: createDeviceNetwork(),
    passkeys: devicePasskeys,
    permissions: devicePermissions,
    storage: AsyncStorage,
  };
}
