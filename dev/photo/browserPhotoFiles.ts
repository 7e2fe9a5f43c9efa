import { encodePhoto } from '@dayring/mobile/src/services/photoPicker/deviceImageEncoder';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoFiles } from '../fakePhotoPicker';

/** In the preview the library is the browser's file dialog, so any photo can be tried. */
export const browserPhotoFiles: PhotoFiles = {
  chooseFile: async () => (await launchImageLibraryAsync()).assets?.[0]?.uri ?? null,
  readPhoto: async (uri, maxSidePixels) => (await encodePhoto(uri, maxSidePixels)).photo,
};
