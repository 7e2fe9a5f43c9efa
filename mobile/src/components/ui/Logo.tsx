import type { ReactNode } from 'react';

import { Ring } from './Ring';

/** Dayring's mark: an open ring. `isClosed` completes it. */
export function Logo({ size, isClosed }: { size: number; isClosed?: boolean }): ReactNode {
  return (
    <Ring
      size={size}
      thickness={size * 0.2}
      initialProgress={0.75}
      progress={isClosed ? 1 : 0.75}
      color="accent"
    />
  );
}
