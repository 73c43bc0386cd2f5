import type { MonotonicClock } from '../device/monotonic-clock';
import type { BleClient } from './ble-client';
import {
  addConnectFailure,
  addConnectSuccess,
  EMPTY_CONNECT_HISTORY,
  isDeviceLimitReached,
} from './device-limit';
import type { DeviceRegistry } from './device-registry';
import type { LinkTracker } from './link-tracker';
import {
  type ConnectionStage,
  openWatchConnection,
  type WatchConnection,
} from './watch-connection';

/** One connection or connection attempt. */
export interface Slot {
  deviceId: string;
  /** Null while the attempt is pending, which it is until the watch's identity has been read. */
  hardwareId: string | null;
  /** The expected watch while pending, then the verified one. Null for an unregistered watch. */
  watchId: string | null;
}

interface OpenSlot extends Slot {
  connection: WatchConnection;
  startedAtMs: number;
}

/** Holds the connections and reports them to the links. The scheduler decides which ones exist. */
export interface ConnectionPool {
  listSlots: () => Slot[];
  openSlot: (deviceId: string, expectedWatchId: string | null) => void;
  /** Disconnects deliberately: the watch does not become lost. */
  releaseSlot: (deviceId: string) => void;
  /** Cleans up a connection that the system has ended: the watch becomes lost. */
  dropSlot: (deviceId: string) => void;
  /** Starts the stream of each identified watch that has since been registered. */
  bindRegisteredWatches: () => void;
  isAtDeviceLimit: () => boolean;
}

interface ConnectionPoolDependencies {
  getBleClient: () => BleClient;
  clock: MonotonicClock;
  links: LinkTracker;
  registry: DeviceRegistry;
  findOwnedWatchId: (hardwareId: string) => string | undefined;
  onChange: () => void;
}

export function createConnectionPool(dependencies: ConnectionPoolDependencies): ConnectionPool {
  const { getBleClient, clock, links, registry, findOwnedWatchId, onChange } = dependencies;
  let slots: OpenSlot[] = [];
  let history = EMPTY_CONNECT_HISTORY;

  function removeSlot(slot: OpenSlot, failedAttemptAtMs: number | null): void {
    slots = slots.filter((otherSlot) => otherSlot !== slot);
    registry.recordClosure(slot.deviceId, { failedAttemptAtMs });
    if (slot.watchId !== null) links.setConnection(slot.watchId, 'disconnected');
  }

  function closeSlot(deviceId: string, { isDeliberate }: { isDeliberate: boolean }): void {
    const slot = slots.find((candidate) => candidate.deviceId === deviceId);
    if (!slot) return;
    slot.connection.close();
    if (isDeliberate && slot.hardwareId !== null && slot.watchId !== null) {
      links.cancelTimers(slot.watchId);
    }
    removeSlot(slot, null);
  }

  // Packets are attributed by the identity read on this connection, never by the advertisement.
  function bindWatch(slot: OpenSlot): void {
    if (slot.hardwareId === null || slot.watchId !== null) return;
    const watchId = findOwnedWatchId(slot.hardwareId);
    if (watchId === undefined || slots.some((otherSlot) => otherSlot.watchId === watchId)) return;
    slot.watchId = watchId;
    slot.connection.startStream({
      onPacket: (packet) => links.recordPacket(watchId, packet),
      onRssi: (rssi) => links.updateLink(watchId, { rssi }),
      onFirmware: (firmware) => links.updateLink(watchId, { firmware }),
    });
    links.setConnection(watchId, 'connected');
  }

  function handleIdentified(slot: OpenSlot, hardwareId: string): void {
    history = addConnectSuccess(history, slots.length);
    registry.recordIdentity(slot.deviceId, hardwareId);
    if (slot.watchId !== null && slot.watchId !== findOwnedWatchId(hardwareId)) {
      links.setConnection(slot.watchId, 'disconnected');
    }
    slot.hardwareId = hardwareId;
    slot.watchId = null;
    bindWatch(slot);
    onChange();
  }

  function handleFailure(slot: OpenSlot, stage: ConnectionStage): void {
    removeSlot(slot, stage === 'receiving' ? null : slot.startedAtMs);
    if (stage === 'connecting') {
      const nowMs = clock.getNowMs();
      history = addConnectFailure(history, { connectionCount: slots.length, nowMs });
    }
    onChange();
  }

  return {
    listSlots: () => slots,
    openSlot: (deviceId, watchId) => {
      const startedAtMs = clock.getNowMs();
      const connection = openWatchConnection({
        bleClient: getBleClient(),
        deviceId,
        onIdentified: (hardwareId) => handleIdentified(slot, hardwareId),
        onFailure: (stage) => handleFailure(slot, stage),
      });
      const slot: OpenSlot = { deviceId, hardwareId: null, watchId, connection, startedAtMs };
      slots = [...slots, slot];
      if (watchId !== null) links.setConnection(watchId, 'connecting');
    },
    releaseSlot: (deviceId) => closeSlot(deviceId, { isDeliberate: true }),
    dropSlot: (deviceId) => closeSlot(deviceId, { isDeliberate: false }),
    bindRegisteredWatches: () => slots.forEach(bindWatch),
    isAtDeviceLimit: () =>
      isDeviceLimitReached(history, {
        connectionCount: slots.filter((slot) => slot.hardwareId !== null).length,
        nowMs: clock.getNowMs(),
      }),
  };
}
