import type { AuthenticationResult } from '@dayring/mobile/src/services/privacyLock/privacyLock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './PanelControls';
import type { FakePrivacyLock } from '../fakePrivacyLock';

const OPTIONS: { result: AuthenticationResult; label: string }[] = [
  { result: 'passed', label: 'Passes' },
  { result: 'failed', label: 'Fails' },
  { result: 'unavailable', label: 'No screen lock' },
];

export function PrivacyLockSection({ privacyLock }: { privacyLock: FakePrivacyLock }): ReactNode {
  const activeResult = useStore(privacyLock.state, ({ result }) => result);
  return (
    <PanelSection title="Biometric check">
      {OPTIONS.map(({ result, label }) => (
        <PanelButton
          key={result}
          label={label}
          isActive={result === activeResult}
          onPress={() => privacyLock.setResult(result)}
        />
      ))}
    </PanelSection>
  );
}
