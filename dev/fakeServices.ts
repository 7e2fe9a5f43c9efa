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
    auth: createFakeAuth(),
    barcodeScanner: createFakeBarcodeScanner(),
    browser: { openUrl: async () => undefined },
    catalog,
    clock,
    createId: () => crypto.randomUUID(),
    haptics: { play: () => undefined },
    identityProviders: createFakeIdentityProviders(),
    passkeys: createFakePasskeys(),
    network,
    permissions,
    storage,
  };
}
