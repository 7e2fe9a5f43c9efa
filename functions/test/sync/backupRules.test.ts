import { describe, expect, it } from 'vitest';

import { getPermissions, listAllowedOperations, OWNER_READ_ONLY, rulesEnvironment } from '../support/rules';

const PARTITION = { revision: 1, recordsJson: '[]' };
const PARTITION_PATH = '2/partitions/2027-01-07';

/** Creates a backup in its second generation, and returns its owner's uid. */
async function createBackup({ isOn } = { isOn: true }) {
  const uid = crypto.randomUUID();
  await rulesEnvironment.withSecurityRulesDisabled((admin) =>
    admin.firestore().doc(`users/${uid}/backup/state`).set({ isOn, generation: 2 }),
  );
  return uid;
}

function listOwnerOperations(uid: string, path: string, data: object) {
  return listAllowedOperations(
    rulesEnvironment.authenticatedContext(uid),
    `users/${uid}/backupGenerations/${path}`,
    data,
  );
}

describe('backup rules', () => {
  it('let only the server write the switch', async () => {
    expect(await getPermissions('users/{uid}/backup/state', { isOn: true })).toEqual(OWNER_READ_ONLY);
  });

  it('let the owner read and write a partition', async () => {
    const operations = await listOwnerOperations(await createBackup(), PARTITION_PATH, PARTITION);

    expect(operations).toEqual(['read', 'create', 'update', 'delete']);
  });

  it.each([
    ['another user', rulesEnvironment.authenticatedContext('other-user')],
    ['a client with no user', rulesEnvironment.unauthenticatedContext()],
  ])('close a partition to %s', async (_description, client) => {
    const path = `users/${await createBackup()}/backupGenerations/${PARTITION_PATH}`;

    expect(await listAllowedOperations(client, path, PARTITION)).toEqual([]);
  });

  it('refuse a write while backup is off', async () => {
    const operations = await listOwnerOperations(
      await createBackup({ isOn: false }),
      PARTITION_PATH,
      PARTITION,
    );

    expect(operations).toEqual(['read', 'delete']);
  });

  it.each([
    ['an earlier generation', '1/partitions/2027-01-07', PARTITION],
    ['an id that names no partition', '2/partitions/notes', PARTITION],
    ['an unknown field', PARTITION_PATH, { ...PARTITION, isPro: true }],
    ['a revision that is not an integer', PARTITION_PATH, { ...PARTITION, revision: '1' }],
    ['oversized records', PARTITION_PATH, { ...PARTITION, recordsJson: 'x'.repeat(900_001) }],
  ])('refuse a write with %s', async (_description, path, data) => {
    expect(await listOwnerOperations(await createBackup(), path, data)).toEqual(['read', 'delete']);
  });
});
