import type { ActivityState } from '@classroom/domain/activity-state';
import type { Watch } from '@classroom/domain/snapshot';

import type { ReadonlyStore } from '../device/readonly-store';
import { type BluetoothDependencies, createBluetoothController } from './bluetooth-controller';
import type { WatchLink } from './watch-link';
import { getShortId } from './watch-protocol';

export type BluetoothStatus =
  /** Nothing has needed Bluetooth yet, or the adapter has not reported its state. */
  | 'unknown'
  | 'requestingPermission'
  | 'denied'
  | 'poweredOff'
  | 'unsupported'
  | 'locationOff'
  /** The system refuses to scan. Switching Bluetooth off and on is the usual remedy. */
  | 'scanFailed'
  | 'ready';

export interface WatchMonitorState {
  bluetoothStatus: BluetoothStatus;
  /** A watch without an entry is in the state of `INITIAL_WATCH_LINK`. */
  linksByWatchId: Record<string, WatchLink>;
  targetWatchIds: string[];
  /** Targets that have no connection because of the app's or the device's connection limit. */
  overLimitWatchIds: string[];
}

export interface DiscoveredWatch {
  deviceId: string;
  /** Null when the advertisement has no `CW` name. */
  shortId: string | null;
  rssi: number | null;
  /** The account's watch that the advertisement matches, or null for a new watch. */
  watchId: string | null;
}

export interface PairingState {
  /** `pending` while a requested scan waits for Bluetooth to become ready. */
  scanStatus: 'idle' | 'pending' | 'scanning' | 'ended';
  /** In order of discovery, so that rows never move under a finger. */
  discoveredWatches: DiscoveredWatch[];
}

export interface ActivityReading {
  watchId: string;
  state: ActivityState;
  sequenceNumber: number;
  receivedAtMs: number;
}

export interface WatchTargets {
  ownedWatches: Watch[];
  /** The watches to keep connected, in order of priority. */
  targetWatchIds: string[];
  /** The targets that take the slot of another target when none is free. */
  priorityWatchIds: string[];
  /** When false, existing connections stay, but no scan or attempt starts for a missing target. */
  isConnectingEnabled: boolean;
}

type IdentifyResult =
  { status: 'identified'; hardwareId: string; shortId: string } | { status: 'failed' };

interface WatchPairing {
  store: ReadonlyStore<PairingState>;
  /** Requests the permission if necessary, clears the results and scans for 30 s. */
  startScan: () => void;
  stopScan: () => void;
  /** Connects to `deviceId` and reads its identity. Never rejects. */
  identifyWatch: (deviceId: string) => Promise<IdentifyResult>;
  /** Stops the scan, clears the results and releases the watch being paired. */
  closePairing: () => void;
}

export interface WatchMonitor {
  store: ReadonlyStore<WatchMonitorState>;
  pairing: WatchPairing;
  setTargets: (targets: WatchTargets) => void;
  /** Calls `listener` for each accepted packet. Returns the unsubscribe function. */
  subscribeToReadings: (listener: (reading: ActivityReading) => void) => () => void;
  /** Drops the watch's last state, so that it cannot appear under the watch's next student. */
  clearReading: (watchId: string) => void;
  /**
   * Retries at once, also for an owned watch that is not a target. A target that is over the limit
   * takes the slot of the last connected target.
   */
  reconnectWatch: (watchId: string) => void;
  /** Prompts for the permission where the system allows it. Resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  dispose: () => void;
}

export function createWatchMonitor(dependencies: BluetoothDependencies): WatchMonitor {
  const { store, adapter, links, scheduler, pairingScan, reconcileState } =
    createBluetoothController(dependencies);

  const pairing: WatchPairing = {
    store: pairingScan.store,
    startScan: () => {
      void adapter.requestPermission();
      pairingScan.startScan();
    },
    stopScan: pairingScan.stopScan,
    identifyWatch: async (deviceId) => {
      const hardwareId = await scheduler.startRequest({ type: 'identify', deviceId });
      if (hardwareId === null) return { status: 'failed' };
      return { status: 'identified', hardwareId, shortId: getShortId(hardwareId) };
    },
    closePairing: () => {
      scheduler.endRequest();
      pairingScan.resetScan();
    },
  };

  return {
    store,
    pairing,
    setTargets: (targets) => {
      scheduler.setTargets(targets);
      store.setState({ targetWatchIds: targets.targetWatchIds });
      if (scheduler.hasTargets()) adapter.activate();
      reconcileState();
    },
    subscribeToReadings: links.subscribeToReadings,
    clearReading: (watchId) => links.updateLink(watchId, { activityState: null }),
    reconnectWatch: (watchId) => {
      const watch = scheduler.getOwnedWatches().find(({ id }) => id === watchId);
      if (!watch) return;
      adapter.activate();
      void scheduler.startRequest({ type: 'reconnect', watch });
    },
    requestPermission: adapter.requestPermission,
    dispose: () => {
      adapter.dispose();
      scheduler.setTargets({
        ownedWatches: [],
        targetWatchIds: [],
        priorityWatchIds: [],
        isConnectingEnabled: false,
      });
      pairing.closePairing();
    },
  };
}
