import { deviceMediaStore } from './deviceMediaStore';

jest.mock('../../../modules/backup-exclusion/backupExclusionModule', () => {
  const fileNames = new Set();
  return {
    backupExclusionModule: {
      writeFileAsync: async (fileName: string) => fileNames.add(fileName),
      getFileUriAsync: async (fileName: string) =>
        fileNames.has(fileName) ? `file:///no_backup/${fileName}` : null,
      deleteFileAsync: async (fileName: string) => fileNames.delete(fileName),
    },
  };
});

it('stores a file in the directory that backups leave out', async () => {
  await deviceMediaStore.put('first', { base64: 'anBlZw==' });

  expect(await deviceMediaStore.get('first')).toBe('file:///no_backup/first.jpg');
});

it('removes a file', async () => {
  await deviceMediaStore.put('first', { base64: 'anBlZw==' });

  await deviceMediaStore.remove('first');

  expect(await deviceMediaStore.get('first')).toBeNull();
});
