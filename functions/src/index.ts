import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';

import { createProductionAccountDependencies } from './account/accountDependencies';
import { createProductionBillingDependencies } from './billing/billingDependencies';
import { createFunctions } from './createFunctions';
import type { ServerDependencies } from './server/dependencies';
import { redactError } from './server/redactError';

// Bounds the bill, and how far a caller can exceed a per-instance rate limit.
setGlobalOptions({ maxInstances: 20 });

const app = initializeApp();

const productionDependencies: ServerDependencies = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { getNow: () => Date.now() },
  logError: (message, error) => logger.error(message, redactError(error)),
  assets: {
    modelDirectory: path.join(import.meta.dirname, 'models'),
    catalogPath: path.join(import.meta.dirname, 'catalog.db'),
  },
  account: createProductionAccountDependencies(),
  billing: createProductionBillingDependencies(),
};

export const functions = createFunctions(productionDependencies);
