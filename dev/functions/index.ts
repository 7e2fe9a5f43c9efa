import path from 'node:path';

import { createFunctions } from '@dayring/functions/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevArenaFunctions } from './devArenaFunctions';
import { createDevDependencies } from './devDependencies';
import { createGateway, requestClock } from './gateway';

// This file runs as functions/dist/dev/functions/index.js.
const rootDirectory = path.resolve(import.meta.dirname, '../../../..');

const app = initializeApp();

const devDependencies = createDevDependencies(rootDirectory, {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: requestClock,
});

const namedFunctions = { ...createFunctions(devDependencies), ...createDevArenaFunctions(devDependencies) };

export const functions = { ...namedFunctions, gateway: createGateway(namedFunctions) };
