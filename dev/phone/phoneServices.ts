import { secureStorage } from '@dayring/mobile/src/services/auth/secureStorage';
import { createDeviceServices } from '@dayring/mobile/src/services/deviceServices';
import { getReactNativePersistence } from 'firebase/auth';

import type { DevServices } from '../devServices';
import { EMULATOR_HOST } from '../emulatorHost';
import { createEmulatorServices } from '../emulatorServices';
import { createFakeBilling } from '../fakeBilling';
import { createFakeClock } from '../fakeClock';
import { createFakeNetwork } from '../fakeNetwork';
import { createFakePermissions } from '../fakePermissions';

/** The real device services, with stand-ins only where the dev panel needs control. */
export function createPhoneServices(): DevServices {
  const device = createDeviceServices();
  const clock = createFakeClock(device.clock);
  const network = createFakeNetwork();

  return {
    ...device,
    billing: createFakeBilling({ storage: device.storage, clock }),
    ...createEmulatorServices({
      clock,
      network,
      persistence: getReactNativePersistence(secureStorage),
      host: EMULATOR_HOST,
    }),
    clock,
    network,
    permissions: createFakePermissions(device.permissions),
  };
}
