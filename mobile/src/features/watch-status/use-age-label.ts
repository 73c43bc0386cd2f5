import { useSyncExternalStore } from 'react';

import { useAccountServices } from '../../services/account-context';
import { formatAge } from '../../ui/format-time';

const TICK_INTERVAL_MS = 1000;

/** Returns, for example, "2 min ago", or null if `timeMs` is null. Re-renders when it changes. */
export function useAgeLabel(timeMs: number | null): string | null {
  const { clock } = useAccountServices();
  const isTicking = timeMs !== null;

  function subscribeToTicks(onTick: () => void): () => void {
    const timer = isTicking ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(subscribeToTicks, () =>
    timeMs === null ? null : formatAge(clock.getNowMs() - timeMs),
  );
}
