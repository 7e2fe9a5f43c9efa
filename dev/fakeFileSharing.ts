import type { FileSharing } from '@dayring/mobile/src/services/fileSharing/fileSharing';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: { fileName: string; csv: string }[];
}

/** A share sheet that only records what it was given. */
export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: FakeFileSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareCsv(fileName, csv) {
      sharedFiles.push({ fileName, csv });
    },
  };
}
