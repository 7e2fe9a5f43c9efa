import type { FileSharing } from '@dayring/mobile/src/services/fileSharing/fileSharing';

/** The preview has no share sheet, so it downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareCsv(fileName, csv) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
