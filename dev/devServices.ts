import type { Services } from '@dayring/mobile/src/services/services';

import type { FakeBilling } from './fakeBilling';
import type { FakeClock } from './fakeClock';
import type { FakeNetwork } from './fakeNetwork';
import type { FakePermissions } from './fakePermissions';

/** The services of both dev entries: those listed here are stand-ins even on a phone. */
export interface DevServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  network: FakeNetwork;
  permissions: FakePermissions;
}
