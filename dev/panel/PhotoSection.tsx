import type { ReactNode } from 'react';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import { type FakePhotoPicker, SAMPLE_PHOTO_URIS } from '../fakePhotoPicker';

export function PhotoSection({ picker }: { picker: FakePhotoPicker }): ReactNode {
  return (
    <PanelSection title="Point the camera at">
      <PanelButton label="A plate" onPress={() => picker.setCameraPhoto(SAMPLE_PHOTO_URIS.plate)} />
      <PanelButton label="A label" onPress={() => picker.setCameraPhoto(SAMPLE_PHOTO_URIS.label)} />
      <PanelButton label="An empty table" onPress={() => picker.setCameraPhoto(SAMPLE_PHOTO_URIS.noFood)} />
      <PanelNote>“Choose from library” opens a photo from this computer.</PanelNote>
    </PanelSection>
  );
}
