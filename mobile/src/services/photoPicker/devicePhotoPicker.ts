import { File } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './deviceImageEncoder';
import type { PhotoPicker } from './photoPicker';

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source, maxSidePixels) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    try {
      const { photo, cachedUri } = await encodePhoto(asset.uri, maxSidePixels);
      new File(cachedUri).delete();
      return photo;
    } finally {
      // This is the picker's copy in the app's cache, and it still holds the location.
      new File(asset.uri).delete();
    }
  },
};
