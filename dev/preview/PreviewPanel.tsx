import { PrivacyLockSection } from '../panel/PrivacyLockSection';
import { PhotoSection } from '../panel/PhotoSection';
import type { ReactNode } from 'react';

import type { PreviewControls } from './previewWindow';
import { BarcodeSection } from '../panel/BarcodeSection';
import { DevPanel } from '../panel/DevPanel';

/** The dev panel, with the controls of the stand-ins that only the preview has. */
export function PreviewPanel({ controls }: { controls: PreviewControls }): ReactNode {
  const { services } = controls;
  return (
    <DevPanel controls={controls}>
      <BarcodeSection scanner={services.barcodeScanner} />
      <PhotoSection picker={services.photoPicker} />
      <PrivacyLockSection privacyLock={services.privacyLock} />
    </DevPanel>
  );
}
