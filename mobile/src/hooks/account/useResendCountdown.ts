import { CODE_RESEND_DELAY_MS } from '@dayring/core/account/codeLimits';
import { MS_PER_SECOND } from '@dayring/core/time/localDate';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Counts by the clock, since timers pause while the user reads the code in another app. */
export function useResendCountdown(): { remainingSeconds: number; restart(): void } {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = Math.max(0, Math.ceil((sentAt + CODE_RESEND_DELAY_MS - now) / MS_PER_SECOND));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNow(clock.getNow()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown(): void {
    const restartedAt = clock.getNow();
    setNow(restartedAt);
    setSentAt(restartedAt);
  }

  return { remainingSeconds, restart: restartCountdown };
}
