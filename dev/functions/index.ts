import path from 'node:path';

import type { AccountConfig } from '@dayring/functions/account/accountDependencies';
import { createFunctions } from '@dayring/functions/createFunctions';
import type { ServerDependencies } from '@dayring/functions/server/dependencies';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevArenaFunctions } from './devArenaFunctions';
import { createDevBillingDependencies } from './devBillingDependencies';
import { DEV_PASSKEY_DOMAIN, DEV_PORTS, LOOPBACK_HOST } from './devServer';
import { createGateway, requestClock } from './gateway';

// This file runs as functions/dist/dev/functions/index.js.
const rootDirectory = path.resolve(import.meta.dirname, '../../../..');

const accountConfig: AccountConfig = {
  smtpUrl: `smtp://${LOOPBACK_HOST}:${DEV_PORTS.smtp}`,
  mailFrom: 'Dayring <sign-in@dayring.test>',
  smsGatewayTemplate: '{digits}@sms.dayring.test',
  codeHashKey: 'development',
  passkeyDomain: DEV_PASSKEY_DOMAIN,
  passkeyOrigins: [`https://${DEV_PASSKEY_DOMAIN}`],
};

const app = initializeApp();

const devDependencies: ServerDependencies = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: requestClock,
  logError: console.error,
  assets: {
    modelDirectory: path.join(rootDirectory, 'functions/models'),
    catalogPath: path.join(rootDirectory, 'catalog/output/catalog.db'),
  },
  account: { secrets: [], getConfig: () => accountConfig },
  billing: createDevBillingDependencies(),
};

const namedFunctions = { ...createFunctions(devDependencies), ...createDevArenaFunctions(devDependencies) };

export const functions = { ...namedFunctions, gateway: createGateway(namedFunctions) };
