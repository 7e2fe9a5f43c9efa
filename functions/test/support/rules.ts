import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

type Operation = 'read' | 'create' | 'update' | 'delete';

// The SDK logs every denied write, and these tests expect many.
setLogLevel('silent');

export const rulesEnvironment = await initializeTestEnvironment({
  projectId: 'demo-dayring-rules',
  firestore: { rules: readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8') },
});

async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Lists what the rules let `client` do with a document that holds `data`. */
export async function listAllowedOperations(client: RulesTestContext, path: string, data: object) {
  const document = client.firestore().doc(path);
  await rulesEnvironment.withSecurityRulesDisabled((admin) => admin.firestore().doc(path).delete());
  const create = await isAllowed(document.set(data));
  await rulesEnvironment.withSecurityRulesDisabled((admin) => admin.firestore().doc(path).set(data));
  const results: Record<Operation, boolean> = {
    read: await isAllowed(document.get({ source: 'server' })),
    create,
    update: await isAllowed(document.set(data)),
    delete: await isAllowed(document.delete()),
  };
  return (Object.keys(results) as Operation[]).filter((operation) => results[operation]);
}

/** Lists the operations allowed to the owner, another user and no user. `{uid}` stands for the owner. */
export async function getPermissions(pathTemplate: string, data: object = { value: 1 }) {
  const uid = crypto.randomUUID();
  const path = pathTemplate.replaceAll('{uid}', uid);
  return {
    owner: await listAllowedOperations(rulesEnvironment.authenticatedContext(uid), path, data),
    otherUser: await listAllowedOperations(rulesEnvironment.authenticatedContext('other-user'), path, data),
    noUser: await listAllowedOperations(rulesEnvironment.unauthenticatedContext(), path, data),
  };
}

export const SERVER_ONLY = { owner: [], otherUser: [], noUser: [] };
export const OWNER_READ_ONLY = { ...SERVER_ONLY, owner: ['read'] };
