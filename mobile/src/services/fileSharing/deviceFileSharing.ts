import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './fileSharing';

export function createDeviceFileSharing(): FileSharing {
  // On Android the receiving app reads the file after the sheet has closed, so an export is deleted
  // only at the next launch.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();

  return {
    async shareCsv(fileName, csv) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(csv);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },
  };
}
