import { ApiError, createRefusal } from '@dayring/core/api/apiError';
import { type EntitlementClaim, verifyEntitlementContract } from '@dayring/core/billing/billingContracts';
import { MS_PER_DAY, MS_PER_HOUR } from '@dayring/core/time/localDate';
import { fakePurchaseSchema } from '@dayring/dev/billing/fakeReceipt';
import { FAKE_USER } from '@dayring/dev/fakeAuth';
import type { FakeStoreResponse } from '@dayring/dev/fakeBilling';
import { useMutation } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { PaywallScreen } from './PaywallScreen';
import { BillingTask } from '../../components/billing/BillingTask';
import { SubscriptionSettings } from '../../components/billing/SubscriptionSettings';
import { Button } from '../../components/ui/Button';
import { useRequirePro } from '../../hooks/billing/useProAccess';
import { createTestServices, flushUpdates, renderScreen } from '../../test/renderScreen';

function acceptClaim({ trialStart, receipt }: EntitlementClaim) {
  return {
    trialStart,
    subscription: receipt && fakePurchaseSchema.parse(JSON.parse(receipt.token)).subscription,
  };
}

async function renderBilling(element: ReactNode, response: FakeStoreResponse = 'completed') {
  const services = createTestServices();
  services.billing.setResponse(response);
  services.api.setHandler(verifyEntitlementContract, acceptClaim);
  const { user, onNavigate } = await renderScreen(
    <>
      {element}
      <BillingTask />
    </>,
    { services, isSignedIn: true },
  );

  async function pressButton(name: string) {
    await user.press(screen.getByRole('button', { name }));
    await flushUpdates();
  }
  return { services, onNavigate, pressButton };
}

async function applyChange(change: () => unknown) {
  await act(async () => change());
  await flushUpdates();
}

describe('the paywall', () => {
  it("shows the store's price, term and free period", async () => {
    await renderBilling(<PaywallScreen />);

    for (const text of ['$4.99', 'a month', 'First 7 days free'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens Pro after a verified purchase', async () => {
    const { pressButton } = await renderBilling(<PaywallScreen />);

    await pressButton('Try 7 days free');

    expect(screen.getByText('Free until 14 January 2027')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', /Purchase cancelled/],
    ['failed', /payment didn’t go through/],
  ] as const)('explains a %s purchase', async (response, expectedText) => {
    const { pressButton } = await renderBilling(<PaywallScreen />, response);

    await pressButton('Try 7 days free');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens Pro when a pending purchase is approved', async () => {
    const { services, pressButton } = await renderBilling(<PaywallScreen />, 'pending');
    await pressButton('Try 7 days free');

    await applyChange(() => services.billing.setSubscription('trial'));

    expect(screen.getByText('You have Dayring Pro')).toBeOnTheScreen();
  });

  it.each([
    [new ApiError('needsConnection', 'timeout'), 'Needs connection'],
    [createRefusal('invalidReceipt', 'bad signature'), 'We couldn’t confirm your subscription'],
  ])('offers a retry instead of a second purchase after %s', async (error, expectedText) => {
    const { services, pressButton } = await renderBilling(<PaywallScreen />);
    services.api.setHandler(verifyEntitlementContract, () => Promise.reject(error));
    await pressButton('Try 7 days free');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    services.api.setHandler(verifyEntitlementContract, acceptClaim);
    await pressButton('Try again');

    expect(screen.getByText('You have Dayring Pro')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    const { pressButton } = await renderBilling(<PaywallScreen />);

    await pressButton('Restore purchase');

    expect(screen.getByText(/no active subscription/)).toBeOnTheScreen();
  });

  it('says when the store cannot be reached', async () => {
    await renderBilling(<PaywallScreen />, 'unreachable');

    expect(screen.getByText('The store isn’t answering')).toBeOnTheScreen();
  });

  it('promises no free days to a former subscriber', async () => {
    const { services } = await renderBilling(<PaywallScreen />);

    await applyChange(() => services.billing.setSubscription('expired'));

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

describe('the subscription in Settings', () => {
  it('counts the last day of the trial in hours', async () => {
    const { services } = await renderBilling(<SubscriptionSettings />);

    await applyChange(() => services.clock.advance(67 * MS_PER_HOUR));

    expect(screen.getByText('Everything is open for 5 more hours')).toBeOnTheScreen();
  });

  it('follows the renewal at the end of the free days in an open app', async () => {
    const { services } = await renderBilling(<SubscriptionSettings />);
    await applyChange(() => services.billing.setSubscription('trial'));

    await applyChange(() => services.clock.advance(7 * MS_PER_DAY));

    expect(screen.getByText('Renews on 13 February 2027')).toBeOnTheScreen();
  });

  it('does not call a subscription ended while its renewal cannot be checked', async () => {
    const { services } = await renderBilling(<SubscriptionSettings />);
    await applyChange(() => services.billing.setSubscription('trial'));
    services.api.setHandler(verifyEntitlementContract, () =>
      Promise.reject(new ApiError('needsConnection', 'timeout')),
    );

    await applyChange(() => services.clock.advance(7 * MS_PER_DAY));

    expect(screen.getByText('Waiting for the store to confirm your renewal')).toBeOnTheScreen();
  });

  it('returns to the account when its user signs in again after the session has expired', async () => {
    const { services } = await renderBilling(<SubscriptionSettings />);
    await applyChange(() => services.billing.setSubscription('active'));
    await applyChange(() =>
      services.auth.setUser({ ...FAKE_USER, uid: 'anonymous-user', isAnonymous: true }),
    );

    await applyChange(() => services.auth.setUser(FAKE_USER));

    expect(screen.getByText('Renews on 6 February 2027')).toBeOnTheScreen();
  });

  it("does not show one account's subscription to the next", async () => {
    const { services } = await renderBilling(<SubscriptionSettings />);
    await applyChange(() => services.billing.setSubscription('active'));
    services.api.setHandler(verifyEntitlementContract, () =>
      Promise.reject(new ApiError('needsConnection', 'timeout')),
    );

    await applyChange(() => services.auth.setUser({ ...FAKE_USER, uid: 'other-user' }));

    expect(screen.getByText('Everything is open for 3 more days')).toBeOnTheScreen();
  });
});

describe('a paid action', () => {
  function PaidAction({ callServer }: { callServer: () => Promise<void> }) {
    const requirePro = useRequirePro();
    const { mutate } = useMutation({ mutationFn: callServer });
    return <Button label="Paid action" onPress={() => requirePro() && mutate()} />;
  }

  it('runs during the trial', async () => {
    const callServer = jest.fn();
    const { pressButton } = await renderBilling(<PaidAction callServer={callServer} />);

    await pressButton('Paid action');

    expect(callServer).toHaveBeenCalled();
  });

  it('opens the paywall on day 4', async () => {
    const { services, onNavigate, pressButton } = await renderBilling(<PaidAction callServer={jest.fn()} />);
    await applyChange(() => services.clock.advance(3 * MS_PER_DAY));

    await pressButton('Paid action');

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Paywall' }));
  });

  it('opens the paywall when the server answers 403', async () => {
    const callServer = () => Promise.reject(new ApiError('proRequired', 'no entitlement'));
    const { onNavigate, pressButton } = await renderBilling(<PaidAction callServer={callServer} />);

    await pressButton('Paid action');

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Paywall' }));
  });
});
