import type { PrivacyLock } from './privacyLock/privacyLock';
import type { MediaStore } from './mediaStore/mediaStore';
import type { AppIcon } from './appIcon/appIcon';
import type { PhotoPicker } from './photoPicker/photoPicker';
import type { FileSharing } from './fileSharing/fileSharing';
import type { Billing } from './billing/billing';
import type { Passkeys } from './passkeys/passkeys';
import type { IdentityProviders } from './identityProviders/identityProviders';
import type { Auth } from './auth/auth';
import type { Api } from './api/api';
import type { FoodCatalog } from '@dayring/core/food/foodCatalog';

import type { BarcodeScanner } from './barcodeScanner/barcodeScanner';
import type { Browser } from './browser/browser';
import type { Clock } from './clock/clock';
import type { Haptics } from './haptics/haptics';
import type { Network } from './network/network';
import type { Permissions } from './permissions/permissions';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Everything that the app needs from the device and the server. An entry point hands it to `App`. */
export interface Services {
  api: Api;
  appIcon: AppIcon;
  auth: Auth;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  browser: Browser;
  catalog: FoodCatalog;
  clock: Clock;
  createId: () => string;
  fileSharing: FileSharing;
  haptics: Haptics;
  identityProviders: IdentityProviders;
  mediaStore: MediaStore;
  network: Network;
  passkeys: Passkeys;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  privacyLock: PrivacyLock;
  storage: KeyValueStorage;
}
