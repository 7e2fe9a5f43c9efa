import { PRO_PRODUCT_ID } from '@dayring/core/billing/plan';
import { gaxios, GoogleAuth, OAuth2Client, type TokenPayload } from 'google-auth-library';
import { z } from 'zod';

import { type StoreVerifier, VerificationError, type VerifiedPurchase } from './storeVerifier';

export interface PlayStoreConfig {
  /** Also the audience of the push subscription's tokens. */
  packageName: string;
  /** The service account as which Pub/Sub pushes Play's notifications. */
  pushAccountEmail: string;
}

export interface GoogleClient {
  /** Returns the response body. Rejects with a `GaxiosError` for an HTTP error status. */
  sendRequest(method: 'GET' | 'POST', url: string): Promise<unknown>;
  verifyIdToken(idToken: string, audience: string): Promise<Partial<TokenPayload> | undefined>;
}

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A cancelled subscription keeps its access until the paid term ends.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const developerNotificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Acts as the functions' own service account, to which the Play Console must grant access. */
export function createGoogleClient(): GoogleClient {
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  const tokenClient = new OAuth2Client();
  return {
    sendRequest: async (method, url) => (await auth.request({ method, url })).data,
    verifyIdToken: async (idToken, audience) =>
      (await tokenClient.verifyIdToken({ idToken, audience })).getPayload(),
  };
}

export function createPlayStoreVerifier(
  config: PlayStoreConfig,
  client: GoogleClient,
  getNow: () => number,
): StoreVerifier {
  const purchasesUrl = `${API_URL}/applications/${config.packageName}/purchases`;

  async function fetchPurchase(purchaseToken: string): Promise<z.infer<typeof subscriptionPurchaseSchema>> {
    try {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      return subscriptionPurchaseSchema.parse(await client.sendRequest('GET', url));
    } catch (error) {
      if (error instanceof gaxios.GaxiosError && UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0)) {
        throw new VerificationError(`Google Play answered purchaseToken with HTTP status ${error.status}`);
      }
      throw error;
    }
  }

  async function verifyReceipt(purchaseToken: string): Promise<VerifiedPurchase> {
    const now = getNow();
    const purchase = await fetchPurchase(purchaseToken);
    const lineItem = purchase.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
    if (lineItem === undefined) throw new VerificationError(`lineItems must include ${PRO_PRODUCT_ID}`);

    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    // Google Play refunds a purchase that is not acknowledged within three days.
    if (isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      const tokenUrl = `${purchasesUrl}/subscriptions/${PRO_PRODUCT_ID}/tokens/${encodeURIComponent(purchaseToken)}`;
      await client.sendRequest('POST', `${tokenUrl}:acknowledge`);
    }

    const { expiryTime = now, offerPhase, autoRenewingPlan } = lineItem;
    return {
      purchaseId: purchaseToken,
      // While its payment is pending, a purchase has not replaced the earlier one.
      replacedPurchaseId: isEntitled ? (purchase.linkedPurchaseToken ?? null) : null,
      checkedAt: now,
      subscription: {
        store: 'playStore',
        expiresAt: isEntitled ? expiryTime : Math.min(expiryTime, now),
        isFreePeriod: offerPhase?.freeTrial !== undefined,
        willRenew: autoRenewingPlan?.autoRenewEnabled ?? false,
      },
    };
  }

  async function authenticatePush(authorizationHeader = ''): Promise<void> {
    const sender = await client
      .verifyIdToken(authorizationHeader.replace('Bearer ', ''), config.packageName)
      .catch(() => {
        // The library's message repeats the token, so it is not passed on.
        throw new VerificationError('The Authorization header must hold a valid Google ID token');
      });
    if (sender?.email !== config.pushAccountEmail || sender.email_verified !== true) {
      throw new VerificationError('The ID token must belong to pushAccountEmail');
    }
  }

  return {
    verifyReceipt,
    async verifyNotification({ body, authorizationHeader }) {
      await authenticatePush(authorizationHeader);
      const json = Buffer.from(pushBodySchema.parse(body).message.data, 'base64').toString();
      const notification = developerNotificationSchema.parse(JSON.parse(json));
      const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return event === undefined ? null : verifyReceipt(event.purchaseToken);
    },
  };
}
