import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelNote, PanelSection } from './PanelControls';
import type { FakeTextSharing } from '../fakeTextSharing';

export function SharingSection({ textSharing }: { textSharing: FakeTextSharing }): ReactNode {
  const { lastMessage } = useStore(textSharing.state);
  if (lastMessage === null) return null;
  return (
    <PanelSection title="Share sheet">
      <PanelNote>{lastMessage}</PanelNote>
    </PanelSection>
  );
}
