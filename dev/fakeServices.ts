import { createFakePrivacyLock, type FakePrivacyLock } from './fakePrivacyLock';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakeAppIcon } from './fakeAppIcon';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakeBilling } from './fakeBilling';
import { createFakePasskeys } from './fakePasskeys';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { createFakeAuth } from './fakeAuth';
import { createFakeApi } from './fakeApi';
import type { DevServices } from './devServices';
import { createFakeBarcodeScanner, type FakeBarcodeScanner } from './fakeBarcodeScanner';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermissions } from './fakePermissions';

/** A stand-in for every device service, for the browser preview and the component tests. */
export interface FakeServices extends DevServices {
  barcodeScanner: FakeBarcodeScanner;
  photoPicker: FakePhotoPicker;
  mediaStore: FakeMediaStore;
  privacyLock: FakePrivacyLock;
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
    billing: createFakeBilling({ storage, clock }),
    browser: { openUrl: async () => undefined },
    catalog,
    clock,
    createId: () => crypto.randomUUID(),
    fileSharing: { shareCsv: async () => undefined },
    haptics: { play: () => undefined },
    identityProviders: createFakeIdentityProviders(),
    passkeys: createFakePasskeys(),
    mediaStore: createFakeMediaStore(),
    privacyLock: createFakePrivacyLock(),
    network,
    permissions,
    storage,
  };
}
