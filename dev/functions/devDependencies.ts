import path from 'node:path';

import type { AccountConfig } from '@dayring/functions/account/accountDependencies';
import type { ServerDependencies } from '@dayring/functions/server/dependencies';

import { createDevBillingDependencies } from './devBillingDependencies';
import { DEV_PASSKEY_DOMAIN, DEV_PORTS, LOOPBACK_HOST } from './devServer';

const accountConfig: AccountConfig = {
  smtpUrl: `smtp://${LOOPBACK_HOST}:${DEV_PORTS.smtp}`,
  mailFrom: 'Dayring <sign-in@dayring.test>',
  smsGatewayTemplate: '{digits}@sms.dayring.test',
  codeHashKey: 'development',
  passkeyDomain: DEV_PASSKEY_DOMAIN,
  passkeyOrigins: [`https://${DEV_PASSKEY_DOMAIN}`],
};

/** Adds the mail catcher, the stand-in stores and the files of the repository at `rootDirectory`. */
export function createDevDependencies(
  rootDirectory: string,
  services: Pick<ServerDependencies, 'auth' | 'firestore' | 'clock'>,
): ServerDependencies {
  return {
    ...services,
    logError: console.error,
    assets: {
      modelDirectory: path.join(rootDirectory, 'functions/models'),
      catalogPath: path.join(rootDirectory, 'catalog/output/catalog.db'),
    },
    account: { secrets: [], getConfig: () => accountConfig },
    billing: createDevBillingDependencies(),
  };
}
