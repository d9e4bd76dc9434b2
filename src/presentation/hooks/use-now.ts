import { useEffect, useState } from 'react';

import { useApplication } from './use-application';

/** Re-reads the clock every `intervalMs` and on foreground, since timers stop during sleep. */
export function useNow(intervalMs: number): Date {
  const { clock, appLifecycle } = useApplication().services;
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    function updateNow(): void {
      setNow(clock.getNow());
    }
    const intervalId = setInterval(updateNow, intervalMs);
    const unsubscribe = appLifecycle.subscribeToForeground(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);

  return now;
}
