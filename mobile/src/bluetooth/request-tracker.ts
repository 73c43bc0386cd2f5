import type { ConnectionPool, Slot } from './connection-pool';
import type { LinkTracker } from './link-tracker';
import type { ConnectionRequest } from './slot-selection';

const ADVERTISEMENT_TIMEOUT_MS = 10_000;

/** Follows the one connection that the user asked for last, which need not be a target. */
export interface RequestTracker {
  /** Replaces the current request. Resolves to the watch's hardware id, or to null on failure. */
  startRequest: (request: ConnectionRequest) => Promise<string | null>;
  endRequest: () => void;
  /** Settles or ends the request according to the pool's slots. */
  updateRequest: () => void;
  getRequest: () => ConnectionRequest | undefined;
  getWaitingRequest: () => ConnectionRequest | null;
  findRequestedSlot: () => Slot | undefined;
}

interface ActiveRequest {
  request: ConnectionRequest;
  /** True until the request gets a slot. */
  isWaiting: boolean;
  timeout: ReturnType<typeof setTimeout>;
  resolve: (hardwareId: string | null) => void;
}

interface RequestTrackerDependencies {
  pool: ConnectionPool;
  links: LinkTracker;
  onChange: () => void;
}

export function createRequestTracker(dependencies: RequestTrackerDependencies): RequestTracker {
  const { pool, links, onChange } = dependencies;
  let active: ActiveRequest | undefined;

  function findSlot(request: ConnectionRequest): Slot | undefined {
    return request.type === 'identify'
      ? pool.listSlots().find((slot) => slot.deviceId === request.deviceId)
      : pool.listSlots().find((slot) => slot.watchId === request.watch.id);
  }

  function endRequest(): void {
    if (!active) return;
    const { request, timeout, resolve } = active;
    active = undefined;
    clearTimeout(timeout);
    resolve(null);
    if (request.type === 'reconnect' && !findSlot(request)) {
      links.setConnection(request.watch.id, 'disconnected');
    }
  }

  function handleTimeout(): void {
    endRequest();
    onChange();
  }

  return {
    startRequest: (request) => {
      endRequest();
      if (request.type === 'reconnect') {
        const slot = findSlot(request);
        if (slot && slot.hardwareId !== null) pool.releaseSlot(slot.deviceId);
        links.setConnection(request.watch.id, 'connecting');
      }
      const result = new Promise<string | null>((resolve) => {
        const timeout = setTimeout(handleTimeout, ADVERTISEMENT_TIMEOUT_MS);
        active = { request, isWaiting: true, timeout, resolve };
      });
      onChange();
      return result;
    },
    endRequest,
    updateRequest: () => {
      if (!active) return;
      const slot = findSlot(active.request);
      if (slot) {
        active.isWaiting = false;
        clearTimeout(active.timeout);
        if (slot.hardwareId !== null) active.resolve(slot.hardwareId);
      } else if (!active.isWaiting) {
        endRequest();
      }
    },
    getRequest: () => active?.request,
    getWaitingRequest: () => (active?.isWaiting ? active.request : null),
    findRequestedSlot: () => active && findSlot(active.request),
  };
}
