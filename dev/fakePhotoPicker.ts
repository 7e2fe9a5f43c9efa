import type { Photo, PhotoPicker } from '@dayring/mobile/src/services/photoPicker/photoPicker';

/** Files in dev/preview/public. */
export const SAMPLE_PHOTO_URIS = {
  plate: '/samples/plate.jpg',
  label: '/samples/label.jpg',
  noFood: '/samples/no-food.jpg',
};

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets what the camera sees, as a URL or a data URI. Null makes the user cancel. */
  setCameraPhoto(uri: string | null): void;
}

export interface PhotoFiles {
  /** Resolves to the URI of a library photo, or null when the user cancels. */
  chooseFile(): Promise<string | null>;
  readPhoto(uri: string, maxSidePixels: number): Promise<Photo>;
}

/** For component tests, where a photo's content is its URI. */
const STUB_PHOTO_FILES: PhotoFiles = {
  chooseFile: async () => SAMPLE_PHOTO_URIS.plate,
  readPhoto: async (uri, maxSidePixels) => ({
    base64: btoa(uri),
    width: maxSidePixels,
    height: maxSidePixels,
  }),
};

export function createFakePhotoPicker(files = STUB_PHOTO_FILES): FakePhotoPicker {
  let cameraUri: string | null = SAMPLE_PHOTO_URIS.plate;
  return {
    setCameraPhoto(uri) {
      cameraUri = uri;
    },
    async pickPhoto(source, maxSidePixels) {
      const uri = source === 'camera' ? cameraUri : await files.chooseFile();
      return uri === null ? null : files.readPhoto(uri, maxSidePixels);
    },
  };
}
