import { verifyEntitlementContract } from '@dayring/core/billing/billingContracts';
import type { Store } from '@dayring/core/billing/entitlement';
import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { savePurchase } from './purchases';
import { VerificationError } from './storeVerifier';
import { verifyEntitlement } from './verifyEntitlement';
import { createCallable } from '../server/createCallable';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createBillingFunctions(dependencies: ServerDependencies): FunctionMap {
  const { billing } = dependencies;
  return {
    ...createCallable(
      dependencies,
      verifyEntitlementContract,
      (claim, context) => verifyEntitlement(billing, claim, context),
      { secrets: billing.secrets },
    ),
    receiveAppStoreNotification: createNotificationWebhook(dependencies, 'appStore'),
    receivePlayStoreNotification: createNotificationWebhook(dependencies, 'playStore'),
  };
}

/** Follows renewals, expiries and refunds. A store sends a notification again until it gets a 200. */
function createNotificationWebhook(
  { billing, firestore, logError }: ServerDependencies,
  store: Store,
): HttpsFunction {
  return onRequest({ secrets: billing.secrets }, async (request, response) => {
    try {
      const verifier = await billing.loadVerifier(store);
      const purchase = await verifier.verifyNotification({
        body: request.body,
        authorizationHeader: request.get('Authorization'),
      });
      if (purchase !== null) await savePurchase(firestore, purchase, null);
      response.sendStatus(200);
    } catch (error) {
      logError(`A notification from ${store} failed`, error);
      response.sendStatus(error instanceof VerificationError ? 400 : 500);
    }
  });
}
