import type { Store } from '@dayring/core/billing/entitlement';
import { once } from 'es-toolkit';
import { defineInt, defineSecret, defineString, type SecretParam } from 'firebase-functions/params';

import type { StoreVerifier } from './storeVerifier';

export interface BillingDependencies {
  /** The secrets that a function must bind before it verifies a receipt. */
  secrets: SecretParam[];
  loadVerifier(store: Store): Promise<StoreVerifier>;
}

export function createProductionBillingDependencies(): BillingDependencies {
  const bundleId = defineString('APP_STORE_BUNDLE_ID');
  const appAppleId = defineInt('APP_STORE_APP_ID');
  const issuerId = defineString('APP_STORE_ISSUER_ID');
  const keyId = defineString('APP_STORE_KEY_ID');
  const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');
  const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', {
    description: 'AppleRootCA-G3.cer in base64',
  });
  const packageName = defineString('PLAY_PACKAGE_NAME');
  const pushAccountEmail = defineString('PLAY_PUSH_ACCOUNT_EMAIL');

  const loadAppStoreVerifier = once(async () => {
    const { createAppStoreEnvironments, createAppStoreVerifier } = await import('./appStoreVerifier');
    const environments = createAppStoreEnvironments({
      bundleId: bundleId.value(),
      appAppleId: appAppleId.value(),
      issuerId: issuerId.value(),
      keyId: keyId.value(),
      privateKey: privateKey.value(),
      rootCertificate: Buffer.from(rootCertificate.value(), 'base64'),
    });
    return createAppStoreVerifier(environments, Date.now);
  });

  const loadPlayStoreVerifier = once(async () => {
    const { createGoogleClient, createPlayStoreVerifier } = await import('./playStoreVerifier');
    const config = { packageName: packageName.value(), pushAccountEmail: pushAccountEmail.value() };
    return createPlayStoreVerifier(config, createGoogleClient(), Date.now);
  });

  return {
    secrets: [privateKey],
    loadVerifier: (store) => (store === 'appStore' ? loadAppStoreVerifier() : loadPlayStoreVerifier()),
  };
}
