import type { MediaFile, MediaStore } from '@dayring/mobile/src/services/mediaStore/mediaStore';

export interface FakeMediaStore extends MediaStore {
  files: Map<string, MediaFile>;
}

/** Keeps files in memory, so reloading the preview loses them. */
export function createFakeMediaStore(): FakeMediaStore {
  const files = new Map<string, MediaFile>();
  return {
    files,
    async put(id, file) {
      files.set(id, file);
    },
    async get(id) {
      const file = files.get(id);
      return file ? `data:image/jpeg;base64,${file.base64}` : null;
    },
    async remove(id) {
      files.delete(id);
    },
  };
}
