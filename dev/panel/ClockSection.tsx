import { MS_PER_DAY, MS_PER_HOUR } from '@dayring/core/time/localDate';
import dayjs from 'dayjs';
import { type ReactNode, useSyncExternalStore } from 'react';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { FakeClock } from '../fakeClock';

export function ClockSection({ clock }: { clock: FakeClock }): ReactNode {
  const time = useSyncExternalStore(clock.subscribe, () =>
    dayjs(clock.getNow()).format('ddd D MMM YYYY, HH:mm'),
  );
  return (
    <PanelSection title="Clock">
      <PanelNote>{time}</PanelNote>
      <PanelButton label="−1 day" onPress={() => clock.advance(-MS_PER_DAY)} />
      <PanelButton label="+1 hour" onPress={() => clock.advance(MS_PER_HOUR)} />
      <PanelButton label="+1 day" onPress={() => clock.advance(MS_PER_DAY)} />
      <PanelButton label="Real time" onPress={() => clock.setNow(Date.now())} />
    </PanelSection>
  );
}
