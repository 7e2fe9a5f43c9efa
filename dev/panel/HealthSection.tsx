import { SAMPLE_KINDS } from '@dayring/core/health/healthSample';
import type { HealthStatus } from '@dayring/mobile/src/services/health/health';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { PreviewControls } from '../preview/previewWindow';

export function HealthSection({ controls }: { controls: PreviewControls }): ReactNode {
  const { state } = controls.services.health;
  const { status, samples, isFailing } = useStore(state);
  const sampleCounts = SAMPLE_KINDS.map(
    (kind) => `${Object.values(samples).filter((sample) => sample.kind === kind).length} ${kind}`,
  );

  function toggleStatus(toggledStatus: HealthStatus): Promise<void> {
    state.setState({ status: status === toggledStatus ? 'undetermined' : toggledStatus });
    return controls.restartApp();
  }

  return (
    <PanelSection title="Health platform">
      <PanelButton
        label="Deny health"
        isActive={status === 'denied'}
        onPress={() => toggleStatus('denied')}
      />
      <PanelButton
        label="Unavailable"
        isActive={status === 'unavailable'}
        onPress={() => toggleStatus('unavailable')}
      />
      <PanelButton
        label="Fail"
        isActive={isFailing}
        onPress={() => state.setState({ isFailing: !isFailing })}
      />
      <PanelNote>Samples written: {sampleCounts.join(', ')}</PanelNote>
    </PanelSection>
  );
}
