import type { MediaStore } from './mediaStore';
import { backupExclusionModule } from '../../../modules/backup-exclusion/backupExclusionModule';

// Callers keep the id and not the path, which on iOS changes with every update of the app.
function getFileName(id: string): string {
  return `${id}.jpg`;
}

export const deviceMediaStore: MediaStore = {
  put: (id, { base64 }) => backupExclusionModule.writeFileAsync(getFileName(id), base64),
  get: (id) => backupExclusionModule.getFileUriAsync(getFileName(id)),
  remove: (id) => backupExclusionModule.deleteFileAsync(getFileName(id)),
};
