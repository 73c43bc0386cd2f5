import { useEffect, useState } from 'react';

import { useAccountServices } from './account-context';

/** Returns the monotonic time and re-renders every `intervalMs`. Use it in small components. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useAccountServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return nowMs;
}
