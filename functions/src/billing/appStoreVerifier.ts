import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { PRO_PRODUCT_ID } from '@dayring/core/billing/plan';
import { z } from 'zod';

import { type StoreVerifier, VerificationError, type VerifiedPurchase } from './storeVerifier';

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  /** In DER. */
  rootCertificate: Buffer;
}

export interface AppStoreEnvironment {
  verifier: SignedDataVerifier;
  client: Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
}

const notificationBodySchema = z.object({ signedPayload: z.string() });

const lastTransactionSchema = z.object({
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

/** App Review and TestFlight buy in the sandbox with the production build, so both are accepted. */
export function createAppStoreEnvironments(config: AppStoreConfig): AppStoreEnvironment[] {
  const { bundleId, appAppleId, issuerId, keyId, privateKey, rootCertificate } = config;
  const shouldCheckRevocation = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    verifier: new SignedDataVerifier(
      [rootCertificate],
      shouldCheckRevocation,
      environment,
      bundleId,
      appAppleId,
    ),
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
  }));
}

export function createAppStoreVerifier(
  environments: readonly AppStoreEnvironment[],
  getNow: () => number,
): StoreVerifier {
  /** Returns the payload that `decodePayload` verifies, with the environment that it was signed for. */
  async function decodeSignedData<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<{ environment: AppStoreEnvironment; payload: Payload }> {
    const statusNames: string[] = [];
    for (const environment of environments) {
      try {
        return { environment, payload: await decodePayload(environment.verifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    throw new VerificationError(`The signed data is valid in no environment: ${statusNames.join(', ')}`);
  }

  async function verifyReceipt(signedTransaction: string): Promise<VerifiedPurchase> {
    const { environment, payload } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    if (payload.productId !== PRO_PRODUCT_ID || payload.originalTransactionId === undefined) {
      throw new VerificationError(`productId must be ${PRO_PRODUCT_ID}, received ${payload.productId}`);
    }
    return fetchPurchase(environment, payload.originalTransactionId, getNow());
  }

  return {
    verifyReceipt,
    async verifyNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
      if (signedPayload === undefined) throw new VerificationError('The body must hold signedPayload');

      const { payload } = await decodeSignedData((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const signedTransaction = payload.data?.signedTransactionInfo;
      return signedTransaction === undefined ? null : verifyReceipt(signedTransaction);
    },
  };
}

async function fetchPurchase(
  { verifier, client }: AppStoreEnvironment,
  originalTransactionId: string,
  now: number,
): Promise<VerifiedPurchase> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const { status, signedTransactionInfo, signedRenewalInfo } = lastTransactionSchema.parse(
    groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId),
  );
  const { expiresDate = now, offerDiscountType } =
    await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const { gracePeriodExpiresDate = now, autoRenewStatus } =
    await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);

  let expiresAt = Math.min(expiresDate, now);
  if (status === Status.ACTIVE) expiresAt = expiresDate;
  if (status === Status.BILLING_GRACE_PERIOD) expiresAt = gracePeriodExpiresDate;

  return {
    purchaseId: originalTransactionId,
    replacedPurchaseId: null,
    checkedAt: now,
    subscription: {
      store: 'appStore',
      expiresAt,
      isFreePeriod: offerDiscountType === OfferDiscountType.FREE_TRIAL,
      willRenew: autoRenewStatus === AutoRenewStatus.ON,
    },
  };
}
