import type { DeviceStatus } from './device-status';
import type { ReadonlyStore } from './readonly-store';

/** Milliseconds from an arbitrary origin, unaffected by changes of the device's date and time. */
export interface MonotonicClock {
  getNowMs: () => number;
  dispose: () => void;
}

export function createMonotonicClock(deviceStatus: ReadonlyStore<DeviceStatus>): MonotonicClock {
  const getDriftMs = (): number => Date.now() - performance.now();
  let backgroundDriftMs = getDriftMs();
  let sleepMs = 0;

  // performance.now() pauses while the device sleeps. Date.now() does not, so the growth of their
  // difference in the background is the time asleep.
  const unsubscribe = deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground === previousStatus.isForeground) return;
    if (status.isForeground) {
      sleepMs += Math.max(0, getDriftMs() - backgroundDriftMs);
    } else {
      backgroundDriftMs = getDriftMs();
    }
  });

  return { getNowMs: () => Math.round(performance.now() + sleepMs), dispose: unsubscribe };
}
