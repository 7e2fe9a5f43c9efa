import type { ReactNode } from 'react';

import type { PreviewControls } from './previewWindow';
import { BarcodeSection } from '../panel/BarcodeSection';
import { ChallengeSection } from '../panel/ChallengeSection';
import { DevPanel } from '../panel/DevPanel';
import { HealthSection } from '../panel/HealthSection';
import { NotificationsSection } from '../panel/NotificationsSection';
import { PhotoSection } from '../panel/PhotoSection';
import { PrivacyLockSection } from '../panel/PrivacyLockSection';
import { SharingSection } from '../panel/SharingSection';
import { SurfacesSection } from '../panel/SurfacesSection';
import { VoiceSection } from '../panel/VoiceSection';

/** The dev panel, with the controls of the stand-ins that only the preview has. */
export function PreviewPanel({ controls }: { controls: PreviewControls }): ReactNode {
  const { services } = controls;
  return (
    <DevPanel controls={controls}>
      <VoiceSection speech={services.speech} />
      <BarcodeSection scanner={services.barcodeScanner} />
      <PhotoSection picker={services.photoPicker} />
      <ChallengeSection camera={services.poseCamera} />
      <PrivacyLockSection privacyLock={services.privacyLock} />
      <HealthSection controls={controls} />
      <NotificationsSection services={services} />
      <SurfacesSection surfaces={services.surfaces} />
      <SharingSection textSharing={services.textSharing} />
    </DevPanel>
  );
}
