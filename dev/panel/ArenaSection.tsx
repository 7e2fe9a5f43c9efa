import { type ReactNode, useState } from 'react';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import { seedArenaContract } from '../arena/seedContract';
import type { DevControls } from '../devControls';
import { EMULATOR_HOST } from '../emulatorHost';
import { runAllScheduledJobs } from '../functions/scheduledJobs';

export function ArenaSection({ controls }: { controls: DevControls }): ReactNode {
  const { api, clock } = controls.services;
  const [note, setNote] = useState('With a nickname, the seed also gives you a clan and friends.');

  function reportOutcome(operation: Promise<unknown>): void {
    setNote('Running…');
    operation.then(
      () => setNote('Done. Open the Arena screen again to see it.'),
      (error: Error) => setNote(error.message),
    );
  }

  return (
    <PanelSection title="Arena">
      <PanelButton label="Seed" onPress={() => reportOutcome(api.call(seedArenaContract, {}))} />
      <PanelButton
        label="Run scheduled jobs"
        onPress={() => reportOutcome(runAllScheduledJobs(clock.getNow(), EMULATOR_HOST))}
      />
      <PanelNote>{note}</PanelNote>
    </PanelSection>
  );
}
