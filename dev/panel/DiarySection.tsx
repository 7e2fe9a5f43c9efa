import type { ReactNode } from 'react';

import { PanelButton, PanelSection } from './PanelControls';
import type { DevControls } from '../devControls';

export function DiarySection({ controls }: { controls: DevControls }): ReactNode {
  return (
    <PanelSection title="Diary">
      <PanelButton label="Load 90-day diary" onPress={controls.loadSampleDiary} />
      <PanelButton label="Skip onboarding" onPress={controls.skipOnboarding} />
      <PanelButton label="Restart app" onPress={controls.restartApp} />
      <PanelButton label="Reinstall app" onPress={controls.reinstallApp} />
    </PanelSection>
  );
}
