import { PRO_PRODUCT_ID } from '@dayring/core/billing/plan';
import { gaxios } from 'google-auth-library';
import { describe, expect, it, vi } from 'vitest';

import { createPlayStoreVerifier, type GoogleClient } from './playStoreVerifier';
import { VerificationError } from './storeVerifier';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const EXPIRY_TIME = '2027-02-07T12:00:00.123Z';
const CONFIG = { packageName: 'test.dayring', pushAccountEmail: 'push@example.test' };
const PURCHASES_URL =
  'https://androidpublisher.googleapis.com/androidpublisher/v3/applications/test.dayring/purchases';

function createVerifier({ state = 'ACTIVE', purchase = {}, lineItem = {} } = {}) {
  const client = {
    sendRequest: vi.fn<GoogleClient['sendRequest']>().mockResolvedValue({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      lineItems: [
        {
          productId: PRO_PRODUCT_ID,
          expiryTime: EXPIRY_TIME,
          autoRenewingPlan: { autoRenewEnabled: true },
          ...lineItem,
        },
      ],
      ...purchase,
    }),
    verifyIdToken: vi
      .fn<GoogleClient['verifyIdToken']>()
      .mockResolvedValue({ email: CONFIG.pushAccountEmail, email_verified: true }),
  };
  return { client, verifier: createPlayStoreVerifier(CONFIG, client, () => NOW) };
}

function createHttpError(status: number) {
  const error = new gaxios.GaxiosError(`HTTP ${status}`, {
    url: new URL(PURCHASES_URL),
    headers: new Headers(),
  });
  return Object.assign(error, { status });
}

function createPush(notification: object) {
  const data = Buffer.from(JSON.stringify({ packageName: CONFIG.packageName, ...notification })).toString(
    'base64',
  );
  return { body: { message: { data } }, authorizationHeader: 'Bearer id-token' };
}

describe('verifyReceipt', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'gives access until the expiry time when %s',
    async (state) => {
      const { subscription } = await createVerifier({ state }).verifier.verifyReceipt('token');

      expect(subscription.expiresAt).toBe(Date.parse(EXPIRY_TIME));
    },
  );

  it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])('gives no access when %s', async (state) => {
    const { subscription } = await createVerifier({ state }).verifier.verifyReceipt('token');

    expect(subscription.expiresAt).toBe(NOW);
  });

  it('recognizes the free period', async () => {
    const { verifier } = createVerifier({ lineItem: { offerPhase: { freeTrial: {} } } });

    expect((await verifier.verifyReceipt('token')).subscription.isFreePeriod).toBe(true);
  });

  it('names the purchase that a new one replaces', async () => {
    const { verifier } = createVerifier({ purchase: { linkedPurchaseToken: 'earlier' } });

    expect((await verifier.verifyReceipt('token')).replacedPurchaseId).toBe('earlier');
  });

  it('acknowledges a new purchase', async () => {
    const { client, verifier } = createVerifier({
      purchase: { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' },
    });

    await verifier.verifyReceipt('token');

    expect(client.sendRequest).toHaveBeenLastCalledWith(
      'POST',
      `${PURCHASES_URL}/subscriptions/${PRO_PRODUCT_ID}/tokens/token:acknowledge`,
    );
  });

  it('keeps the token within its path segment', async () => {
    const { client, verifier } = createVerifier();

    await verifier.verifyReceipt('a/b?c');

    expect(client.sendRequest).toHaveBeenCalledWith(
      'GET',
      `${PURCHASES_URL}/subscriptionsv2/tokens/a%2Fb%3Fc`,
    );
  });

  it('rejects a purchase of another product', async () => {
    const { verifier } = createVerifier({ lineItem: { productId: 'other' } });

    await expect(verifier.verifyReceipt('token')).rejects.toThrow(VerificationError);
  });

  it('rejects a token that Google Play does not know', async () => {
    const { client, verifier } = createVerifier();
    client.sendRequest.mockRejectedValue(createHttpError(400));

    await expect(verifier.verifyReceipt('token')).rejects.toThrow(VerificationError);
  });

  it('does not blame the receipt for an outage', async () => {
    const { client, verifier } = createVerifier();
    client.sendRequest.mockRejectedValue(createHttpError(503));

    await expect(verifier.verifyReceipt('token')).rejects.toThrow(gaxios.GaxiosError);
  });
});

describe('verifyNotification', () => {
  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'looks up the purchase of a %s',
    async (kind) => {
      const push = createPush({ [kind]: { purchaseToken: 'token' } });

      expect(await createVerifier().verifier.verifyNotification(push)).toMatchObject({ purchaseId: 'token' });
    },
  );

  it('ignores a test notification', async () => {
    expect(
      await createVerifier().verifier.verifyNotification(createPush({ testNotification: {} })),
    ).toBeNull();
  });

  it('rejects a push without a valid ID token', async () => {
    const { client, verifier } = createVerifier();
    client.verifyIdToken.mockRejectedValue(new Error('Invalid token signature'));

    await expect(verifier.verifyNotification(createPush({}))).rejects.toThrow(VerificationError);
  });

  it('rejects a push from another Google account', async () => {
    const { client, verifier } = createVerifier();
    client.verifyIdToken.mockResolvedValue({ email: 'other@example.test', email_verified: true });

    await expect(verifier.verifyNotification(createPush({}))).rejects.toThrow(VerificationError);
  });
});
