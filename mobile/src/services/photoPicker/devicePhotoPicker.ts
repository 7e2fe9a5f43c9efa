import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './deviceImageEncoder';
import type { PhotoPicker } from './photoPicker';

/** Where expo-image-picker and expo-image-manipulator write their copies. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export function createDevicePhotoPicker(): PhotoPicker {
  // Android can end the app while the camera is open, which leaves the photo behind with its location.
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }

  return {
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
}
