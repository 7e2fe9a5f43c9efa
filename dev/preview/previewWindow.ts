import type { DevControls } from '../devControls';
import type { FakeServices } from '../fakeServices';

export type PreviewControls = DevControls<FakeServices>;

declare global {
  interface Window {
    /** Lets the end-to-end tests, and a developer in the console, do what the dev panel does. */
    dayring: PreviewControls;
    /** Set by a test that prepares the stand-ins and then calls `startApp` itself. */
    isDayringStartDeferred?: boolean;
  }
}
