import type { FoodCatalog } from '@dayring/core/food/foodCatalog';

import type { Api } from './api/api';
import type { AppIcon } from './appIcon/appIcon';
import type { Auth } from './auth/auth';
import type { BarcodeScanner } from './barcodeScanner/barcodeScanner';
import type { Billing } from './billing/billing';
import type { Browser } from './browser/browser';
import type { Calendar } from './calendar/calendar';
import type { Clock } from './clock/clock';
import type { FileSharing } from './fileSharing/fileSharing';
import type { Haptics } from './haptics/haptics';
import type { Health } from './health/health';
import type { IdentityProviders } from './identityProviders/identityProviders';
import type { MediaStore } from './mediaStore/mediaStore';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { Passkeys } from './passkeys/passkeys';
import type { Permissions } from './permissions/permissions';
import type { PhotoPicker } from './photoPicker/photoPicker';
import type { PoseCamera } from './poseCamera/poseCamera';
import type { PrivacyLock } from './privacyLock/privacyLock';
import type { Speech } from './speech/speech';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { Surfaces } from './surfaces/surfaces';
import type { TextSharing } from './textSharing/textSharing';

/** Everything that the app needs from the device and the server. An entry point hands it to `App`. */
export interface Services {
  api: Api;
  appIcon: AppIcon;
  auth: Auth;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  browser: Browser;
  calendar: Calendar;
  catalog: FoodCatalog;
  clock: Clock;
  createId: () => string;
  fileSharing: FileSharing;
  haptics: Haptics;
  health: Health;
  identityProviders: IdentityProviders;
  mediaStore: MediaStore;
  network: Network;
  notifications: Notifications;
  passkeys: Passkeys;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  poseCamera: PoseCamera;
  privacyLock: PrivacyLock;
  speech: Speech;
  storage: KeyValueStorage;
  surfaces: Surfaces;
  textSharing: TextSharing;
}
