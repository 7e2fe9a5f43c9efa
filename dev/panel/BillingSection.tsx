import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './PanelControls';
import { FAKE_STORE_RESPONSES, FAKE_SUBSCRIPTION_STATES, type FakeBilling } from '../fakeBilling';

export function BillingSection({ billing }: { billing: FakeBilling }): ReactNode {
  const state = useStore(billing.state);
  return (
    <>
      <PanelSection title="Subscription">
        <PanelButton label="End the 3 open days" onPress={billing.endOpenDays} />
        {FAKE_SUBSCRIPTION_STATES.map((name) => (
          <PanelButton
            key={name}
            label={upperFirst(name)}
            isActive={state.subscriptionState === name}
            onPress={() => billing.setSubscription(name)}
          />
        ))}
      </PanelSection>
      <PanelSection title="The next purchase">
        {FAKE_STORE_RESPONSES.map((name) => (
          <PanelButton
            key={name}
            label={upperFirst(name)}
            isActive={state.response === name}
            onPress={() => billing.setResponse(name)}
          />
        ))}
      </PanelSection>
    </>
  );
}
