import { createFoodCatalog } from '@dayring/core/food/foodCatalog';
import { deviceClock } from '@dayring/mobile/src/services/clock/deviceClock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openBrowserAsync } from 'expo-web-browser';
import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorServices } from '../emulatorServices';
import { createFakePhotoPicker } from '../fakePhotoPicker';
import { createWasmCatalogDatabase } from './wasmCatalogDatabase';
import { createFakeClock } from '../fakeClock';
import { createFakeServices, type FakeServices } from '../fakeServices';
import { browserPhotoFiles } from '../photo/browserPhotoFiles';
import { browserFileSharing } from '../sync/browserFileSharing';

/** Stand-ins for what a browser lacks. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices({
    catalog: createFoodCatalog(createWasmCatalogDatabase()),
    clock: createFakeClock(deviceClock),
    storage: AsyncStorage,
  });

  return {
    ...services,
    ...createEmulatorServices({
      clock: services.clock,
      network: services.network,
      persistence: browserLocalPersistence,
    }),
    browser: { openUrl: openBrowserAsync },
    photoPicker: createFakePhotoPicker(browserPhotoFiles),
    fileSharing: browserFileSharing,
  };
}
