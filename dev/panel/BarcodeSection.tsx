import type { ReactNode } from 'react';

import { PanelButton, PanelSection } from './PanelControls';
import type { FakeBarcodeScanner } from '../fakeBarcodeScanner';

export function BarcodeSection({ scanner }: { scanner: FakeBarcodeScanner }): ReactNode {
  return (
    <PanelSection title="Show the open scanner">
      <PanelButton label="A code of the full catalogue" onPress={() => scanner.scan('4607018919162')} />
      <PanelButton label="An unknown code" onPress={() => scanner.scan('2000000000015')} />
    </PanelSection>
  );
}
