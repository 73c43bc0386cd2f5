import type { DeviceStatus } from '../device/device-status';
import type { MonotonicClock } from '../device/monotonic-clock';
import type { ReadonlyStore } from '../device/readonly-store';

const MIN_BACKGROUND_GAP_MS = 5000;

/**
 * Calls `listener` on each return to the foreground after at least `MIN_BACKGROUND_GAP_MS`.
 * Returns the unsubscribe function.
 */
export function subscribeToBackgroundGaps(
  deviceStatus: ReadonlyStore<DeviceStatus>,
  clock: MonotonicClock,
  listener: (gapMs: number) => void,
): () => void {
  let lastChangeAtMs = clock.getNowMs();

  return deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground === previousStatus.isForeground) return;
    // `clock` subscribed to `deviceStatus` first, so it already includes the time asleep.
    const nowMs = clock.getNowMs();
    const elapsedMs = nowMs - lastChangeAtMs;
    lastChangeAtMs = nowMs;
    if (status.isForeground && elapsedMs >= MIN_BACKGROUND_GAP_MS) listener(elapsedMs);
  });
}
