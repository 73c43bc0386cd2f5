import type { Watch } from '@classroom/domain/snapshot';

import type { MonotonicClock } from '../device/monotonic-clock';
import type { BleClient } from './ble-client';
import { createConnectionPool } from './connection-pool';
import type { DeviceRegistry } from './device-registry';
import type { LinkTracker } from './link-tracker';
import { NO_OVER_LIMIT, updateOverLimit } from './over-limit';
import { createRequestTracker, type RequestTracker } from './request-tracker';
import { isScanNeeded, isTarget, selectSlotAction, type SlotState } from './slot-selection';
import type { WatchTargets } from './watch-monitor';

/** Opens and releases the pool's slots for the targets and for the user's request. */
export interface ConnectionScheduler extends Pick<RequestTracker, 'startRequest' | 'endRequest'> {
  setTargets: (watchTargets: WatchTargets) => void;
  getOwnedWatches: () => Watch[];
  hasTargets: () => boolean;
  /** Releases the unneeded slots and takes at most one step towards a new connection. */
  reconcileSlots: (options: { isPairingOpen: boolean }) => {
    isScanNeeded: boolean;
    overLimitWatchIds: string[];
  };
  /** Closes every slot. Its watch becomes lost unless `isDeliberate`. */
  closeSlots: (options: { isDeliberate: boolean }) => void;
}

interface SchedulerDependencies {
  getBleClient: () => BleClient;
  clock: MonotonicClock;
  links: LinkTracker;
  registry: DeviceRegistry;
  onChange: () => void;
}

export function createConnectionScheduler(
  dependencies: SchedulerDependencies,
): ConnectionScheduler {
  const { clock, links, registry, onChange } = dependencies;
  let ownedWatches: Watch[] = [];
  let targets: Watch[] = [];
  let priorityWatchIds: string[] = [];
  let isConnectingEnabled = false;
  let overLimit = NO_OVER_LIMIT;
  const pool = createConnectionPool({
    ...dependencies,
    findOwnedWatchId: (hardwareId) =>
      ownedWatches.find((watch) => watch.hardwareId === hardwareId)?.id,
  });
  const requests = createRequestTracker({ pool, links, onChange });

  function releaseWatch(watchId: string): void {
    const request = requests.getRequest();
    if (request?.type === 'reconnect' && request.watch.id === watchId) requests.endRequest();
    const slot = pool.listSlots().find((candidate) => candidate.watchId === watchId);
    if (slot) pool.releaseSlot(slot.deviceId);
    links.resetConnection(watchId);
  }

  function getSlotState({ isPairingOpen }: { isPairingOpen: boolean }): SlotState {
    requests.updateRequest();
    return {
      targets,
      priorityWatchIds,
      slots: pool.listSlots(),
      devices: registry.listDevices(),
      waitingRequest: requests.getWaitingRequest(),
      // Pairing can preempt a target, which must then be able to reconnect.
      isConnectingEnabled: isConnectingEnabled || isPairingOpen,
      isAtDeviceLimit: pool.isAtDeviceLimit(),
      nowMs: clock.getNowMs(),
    };
  }

  return {
    startRequest: requests.startRequest,
    endRequest: requests.endRequest,
    setTargets: (watchTargets) => {
      const isLastScreenClosed = isConnectingEnabled && !watchTargets.isConnectingEnabled;
      if (isLastScreenClosed && requests.getRequest()?.type === 'reconnect') requests.endRequest();
      const watchesById = new Map(watchTargets.ownedWatches.map((watch) => [watch.id, watch]));
      const deletedWatches = ownedWatches.filter(({ id }) => !watchesById.has(id));
      const formerTargets = targets.filter(({ id }) => !watchTargets.targetWatchIds.includes(id));
      ownedWatches = watchTargets.ownedWatches;
      priorityWatchIds = watchTargets.priorityWatchIds;
      isConnectingEnabled = watchTargets.isConnectingEnabled;
      targets = watchTargets.targetWatchIds.flatMap((id) => watchesById.get(id) ?? []);
      for (const { id } of [...formerTargets, ...deletedWatches]) releaseWatch(id);
      for (const { id } of deletedWatches) links.removeLink(id);
      pool.bindRegisteredWatches();
    },
    getOwnedWatches: () => ownedWatches,
    hasTargets: () => targets.length > 0,
    reconcileSlots: (options) => {
      for (const slot of pool.listSlots()) {
        const isNeeded = isTarget(targets, slot.watchId) || slot === requests.findRequestedSlot();
        if (!isNeeded) pool.releaseSlot(slot.deviceId);
      }
      const action = selectSlotAction(getSlotState(options));
      if (action?.type === 'open') pool.openSlot(action.deviceId, action.watchId);
      if (action?.type === 'release') pool.releaseSlot(action.deviceId);

      const state = getSlotState(options);
      overLimit = updateOverLimit(overLimit, state);
      return { isScanNeeded: isScanNeeded(state), overLimitWatchIds: overLimit.watchIds };
    },
    closeSlots: ({ isDeliberate }) => {
      const closeSlot = isDeliberate ? pool.releaseSlot : pool.dropSlot;
      for (const { deviceId } of pool.listSlots()) closeSlot(deviceId);
      requests.updateRequest();
      registry.clearFailures();
      overLimit = NO_OVER_LIMIT;
    },
  };
}
