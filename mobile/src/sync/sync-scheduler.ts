import type { DeviceStatus } from '../device/device-status';
import type { ReadonlyStore } from '../device/readonly-store';

const POLL_INTERVAL_MS = 60_000;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SyncScheduler {
  /** Starts a request at once, or after the one in flight. Resolves when no request remains. */
  requestSync: () => Promise<void>;
  /** Starts sending the outbox, unless that is in progress or a retry is scheduled. */
  sendOutbox: () => void;
  dispose: () => void;
}

interface SyncSchedulerOptions {
  deviceStatus: ReadonlyStore<DeviceStatus>;
  hasPendingMutations: () => boolean;
  sendNextRequest: () => Promise<'completed' | 'failed'>;
}

/** Decides when requests start. At most one is in flight. */
export function createSyncScheduler({
  deviceStatus,
  hasPendingMutations,
  sendNextRequest,
}: SyncSchedulerOptions): SyncScheduler {
  let activeRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSyncRequested = false;
  let isDisposed = false;

  function isRequestDue(): boolean {
    return !isDisposed && (isSyncRequested || (failureCount === 0 && hasPendingMutations()));
  }

  async function sendRequests(): Promise<void> {
    clearTimeout(timer);
    try {
      while (isRequestDue()) {
        isSyncRequested = false;
        const outcome = await sendNextRequest();
        failureCount = outcome === 'completed' ? 0 : failureCount + 1;
      }
    } finally {
      // Store subscribers run inside `sendNextRequest`, and an error in one must not stop syncing.
      activeRun = null;
      scheduleNextRun();
    }
  }

  function scheduleNextRun(): void {
    if (isDisposed) return;
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount);
    timer = setTimeout(handleTimer, delayMs);
  }

  function requestSync(): Promise<void> {
    isSyncRequested = true;
    activeRun ??= sendRequests();
    return activeRun;
  }

  function sendOutbox(): void {
    if (!activeRun && failureCount === 0) void requestSync();
  }

  function handleTimer(): void {
    if (deviceStatus.getState().isForeground || hasPendingMutations()) void requestSync();
  }

  const unsubscribe = deviceStatus.subscribe((status, previousStatus) => {
    const hasReconnected = status.isOnline && !previousStatus.isOnline;
    const hasEnteredForeground = status.isForeground && !previousStatus.isForeground;
    if (!hasReconnected && !hasEnteredForeground) return;
    failureCount = 0;
    void requestSync();
  });

  function dispose(): void {
    isDisposed = true;
    clearTimeout(timer);
    unsubscribe();
  }

  return { requestSync, sendOutbox, dispose };
}

// The jitter keeps a school's devices from retrying together after an outage.
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
