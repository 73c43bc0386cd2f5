import type { SimulatorContext } from './simulator-context';
import { patchWatch, type SimulatedWatch } from './simulator-state';

const ANDROID_SYSTEM_TIMEOUT_MS = 30_000;
const AVAILABILITY_POLL_INTERVAL_MS = 250;

interface AttemptOptions {
  deviceId: string;
  timeoutMs: number | undefined;
  onConnect: (watch: SimulatedWatch) => void;
  onFailure: (errorCode: number) => void;
}

export type FailAttempt = (errorCode: number) => void;

/** Starts a connection attempt. Returns the function that ends it with an error. */
export function startSimulatedAttempt(
  { store, profile, enqueueOperation }: SimulatorContext,
  { deviceId, timeoutMs, onConnect, onFailure }: AttemptOptions,
): FailAttempt {
  const timers: ReturnType<typeof setTimeout>[] = [];

  function endAttempt(): void {
    for (const timer of timers) clearTimeout(timer);
    dequeue();
  }

  function failAttempt(errorCode: number): void {
    endAttempt();
    onFailure(errorCode);
  }

  function scheduleFailure(errorCode: number, delayMs: number): void {
    timers.push(setTimeout(() => failAttempt(errorCode), delayMs));
  }

  function findWatch(): SimulatedWatch | undefined {
    return store.getState().watches.find((watch) => watch.deviceId === deviceId);
  }

  function connectWhenAvailable(): void {
    const watch = findWatch();
    const { connectedWatchIds, connectionLimit } = store.getState();
    const isAtLimit = connectedWatchIds.length >= connectionLimit;
    if (!watch?.isInRange || watch.fault === 'connectHangs' || isAtLimit) {
      timers.push(setTimeout(connectWhenAvailable, AVAILABILITY_POLL_INTERVAL_MS));
    } else if (watch.connectFailureCount > 0) {
      patchWatch(store, watch.id, { connectFailureCount: watch.connectFailureCount - 1 });
      failAttempt(profile.connectFailureErrorCode);
    } else {
      endAttempt();
      onConnect(watch);
    }
  }

  // The caller's timeout also runs while the attempt waits in the queue.
  if (timeoutMs !== undefined) scheduleFailure(profile.connectTimeoutErrorCode, timeoutMs);
  const dequeue = enqueueOperation(() => {
    timers.push(setTimeout(connectWhenAvailable, findWatch()?.connectDelayMs));
    if (profile.name === 'android') {
      scheduleFailure(profile.connectFailureErrorCode, ANDROID_SYSTEM_TIMEOUT_MS);
    }
  });
  return failAttempt;
}
