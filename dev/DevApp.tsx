import { App } from '@dayring/mobile/src/App';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from './devControls';

/** The app, which the dev controls can stop and start. */
export function DevApp({ controls }: { controls: DevControls }): ReactNode {
  const { isAppRunning } = useStore(controls.state);
  return isAppRunning && <App services={controls.services} />;
}
