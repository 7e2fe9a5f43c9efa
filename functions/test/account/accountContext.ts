import { DEV_PORTS, LOOPBACK_HOST } from '@dayring/dev/functions/devServer';

import type { AccountContext } from '../../src/account/accountContext';
import { auth, firestore } from '../support/admin';

/** A signed-out caller of a server that has neither an SMS gateway nor a passkey domain. */
export function createAccountContext(): AccountContext {
  const config = {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${DEV_PORTS.smtp}`,
    mailFrom: 'sign-in@dayring.test',
    codeHashKey: 'test',
    smsGatewayTemplate: null,
    passkeyDomain: null,
    passkeyOrigins: [],
  };
  return { uid: null, isAnonymous: false, now: Date.now(), auth, firestore, config, logError: console.error };
}
