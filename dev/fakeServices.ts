import type { DevServices } from './devServices';
import { createFakeApi } from './fakeApi';
import { createFakeAppIcon } from './fakeAppIcon';
import { createFakeAuth } from './fakeAuth';
import { createFakeBarcodeScanner, type FakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeBilling } from './fakeBilling';
import { fakeCalendar } from './fakeCalendar';
import { createFakeHealth, type FakeHealth } from './fakeHealth';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakePasskeys } from './fakePasskeys';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePoseCamera, type FakePoseCamera } from './fakePoseCamera';
import { createFakePrivacyLock, type FakePrivacyLock } from './fakePrivacyLock';
import { createFakeSpeech, type FakeSpeech } from './fakeSpeech';
import { createFakeSurfaces, type FakeSurfaces } from './fakeSurfaces';
import { createFakeTextSharing, type FakeTextSharing } from './fakeTextSharing';

/** A stand-in for every device service, for the browser preview and the component tests. */
export interface FakeServices extends DevServices {
  barcodeScanner: FakeBarcodeScanner;
  health: FakeHealth;
  notifications: FakeNotifications;
  photoPicker: FakePhotoPicker;
  poseCamera: FakePoseCamera;
  mediaStore: FakeMediaStore;
  privacyLock: FakePrivacyLock;
  textSharing: FakeTextSharing;
  speech: FakeSpeech;
  surfaces: FakeSurfaces;
}

export function createFakeServices({
  catalog,
  clock,
  storage,
}: Pick<DevServices, 'catalog' | 'clock' | 'storage'>): FakeServices {
  const network = createFakeNetwork();
  const permissions = createFakePermissions();

  return {
    api: createFakeApi(),
    appIcon: createFakeAppIcon(),
    auth: createFakeAuth(),
    barcodeScanner: createFakeBarcodeScanner(),
    photoPicker: createFakePhotoPicker(),
    poseCamera: createFakePoseCamera(clock),
    billing: createFakeBilling({ storage, clock }),
    browser: { openUrl: async () => undefined },
    calendar: fakeCalendar,
    catalog,
    clock,
    createId: () => crypto.randomUUID(),
    fileSharing: { shareCsv: async () => undefined },
    haptics: { play: () => undefined },
    health: createFakeHealth(clock),
    notifications: createFakeNotifications(clock),
    identityProviders: createFakeIdentityProviders(),
    passkeys: createFakePasskeys(),
    mediaStore: createFakeMediaStore(),
    privacyLock: createFakePrivacyLock(),
    textSharing: createFakeTextSharing(),
    speech: createFakeSpeech(),
    surfaces: createFakeSurfaces(clock),
    network,
    permissions,
    storage,
  };
}
