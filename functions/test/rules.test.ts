import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { getPermissions, SERVER_ONLY } from './support/rules';
import { NAME_COLLECTIONS } from '../src/arena/documents';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

const SERVER_ONLY_PATHS = [
  'signInCodes/{uid}',
  'passkeyChallenges/{uid}',
  'quotas/{uid}',
  'purchases/{uid}',
  'users/{uid}',
  'users/{uid}/passkeys/first',
  'users/{uid}/quotas/recognizePlate-1',
  'users/{uid}/billing/entitlement',
  'users/{uid}/backupGenerations/1',
  'users/{uid}/challengeBests/2027-01-04',
  'players/{uid}',
  'players/{uid}/rewards/duelWin',
  'nicknames/{uid}',
  'clans/{uid}',
  'clanNames/{uid}',
  'battles/{uid}',
  'histograms/{uid}',
  'reports/{uid}',
  'challenges/{uid}',
  'challenges/{uid}/histogramShards/0',
];

/** sync/backupRules.test.ts tests these. */
const OWNER_PATHS = ['users/{uid}/backup/state', 'users/{uid}/backupGenerations/1/partitions/2027-01-07'];

function listCollectionIds(firestorePath: string) {
  return firestorePath.split('/').filter((_segment, index) => index % 2 === 0);
}

/** Lists the argument of each `collection` and `collectionGroup` call in the server's source, as it is written. */
function listCollectionArguments() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\.collection(?:Group)?\(\s*([^\s,)]+)/g)])
    .map(([, argument]) => argument!);
}

const isLiteral = (argument: string) => /^['`]/.test(argument);

it.each(SERVER_ONLY_PATHS)('lets no client reach %s', async (pathTemplate) => {
  expect(await getPermissions(pathTemplate)).toEqual(SERVER_ONLY);
});

it.each(['unlisted/{uid}', 'users/{uid}/unlisted/first'])('closes the unknown %s', async (pathTemplate) => {
  expect(await getPermissions(pathTemplate)).toEqual(SERVER_ONLY);
});

it('has a case for exactly the collections that the functions use', () => {
  const literalPaths = listCollectionArguments()
    .filter(isLiteral)
    .map((argument) => argument.slice(1, -1));
  const usedIds = uniq([...literalPaths, ...NAME_COLLECTIONS].flatMap(listCollectionIds));

  const testedIds = uniq([...SERVER_ONLY_PATHS, ...OWNER_PATHS].flatMap(listCollectionIds));

  expect(testedIds.sort()).toEqual(usedIds.sort());
});

it('finds no computed collection name that the check above would miss', () => {
  const computedArguments = listCollectionArguments().filter((argument) => !isLiteral(argument));

  // One of NAME_COLLECTIONS, and the path of a collection that was named elsewhere.
  expect(difference(computedArguments, ['collection', 'collection.path'])).toEqual([]);
});
