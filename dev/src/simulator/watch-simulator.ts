import type { ActivityState } from '@classroom/domain/activity-state';
import type { BleClient } from '@classroom/mobile/src/bluetooth/ble-client';
import type { BluetoothPermission } from '@classroom/mobile/src/bluetooth/bluetooth-permission';
import type { ReadonlyStore } from '@classroom/mobile/src/device/readonly-store';
import { createStore } from 'zustand/vanilla';

import { createOperationQueue } from './operation-queue';
import { createPlatformProfile, hashText, type ProfileName } from './platform-profiles';
import { createSimulatedAdapter } from './simulated-adapter';
import { createSimulatedConnections } from './simulated-connections';
import { createSimulatedNotifications } from './simulated-notifications';
import { createSimulatedReads } from './simulated-reads';
import { createSimulatedScanner } from './simulated-scanner';
import {
  DEFAULT_WATCH,
  getWatch,
  INITIAL_SIMULATOR_STATE,
  patchWatch,
  type SimulatedDevice,
  type SimulatedWatch,
  type SimulatorState,
  type WatchSettings,
} from './simulator-state';

export interface WatchSimulatorOptions {
  profile: ProfileName;
  /** On iOS, a watch has a different device id for each `deviceName`. */
  deviceName?: string;
  advertisingIntervalMs?: number;
}

interface SimulatorStatistics {
  isClientConstructed: boolean;
  isScanning: boolean;
  scanStartCount: number;
  /** State, scan, disconnection and characteristic listeners together. */
  listenerCount: number;
  connectionCount: number;
  /** The most connections and pending attempts that existed at one time. */
  peakSlotCount: number;
  /** The device id of each `connectToDevice` call, in order. */
  attemptedDeviceIds: string[];
}

export interface WatchSimulator {
  store: ReadonlyStore<SimulatorState>;
  getBleClient: () => BleClient;
  bluetoothPermission: BluetoothPermission;
  updateDevice: (changes: Partial<SimulatedDevice>) => void;
  /** `serial` defaults to a generated one, and `id` to the serial. */
  addWatch: (settings?: Partial<WatchSettings> & { id?: string }) => SimulatedWatch;
  /** A change of `activityState` is notified at once, unless the watch is silent. */
  updateWatch: (watchId: string, changes: Partial<WatchSettings>) => void;
  removeWatch: (watchId: string) => void;
  /** Sends one notification, even from a silent watch: a state, raw bytes or a null value. */
  sendPacket: (watchId: string, packet: ActivityState | number[] | null) => void;
  /** Ends the connection from the watch's side. The watch then advertises again. */
  dropConnection: (watchId: string) => void;
  /** Drops the connection and restarts the sequence numbers at 0. */
  rebootWatch: (watchId: string) => void;
  getStatistics: () => SimulatorStatistics;
}

export function createWatchSimulator(options: WatchSimulatorOptions): WatchSimulator {
  const store = createStore(() => INITIAL_SIMULATOR_STATE);
  const profile = createPlatformProfile(options.profile, options.deviceName ?? 'default');
  const adapter = createSimulatedAdapter(store, profile);
  const enqueueOperation = createOperationQueue({ isSerial: profile.name === 'android' });
  const context = { store, profile, adapter, enqueueOperation };
  const scanner = createSimulatedScanner(context, options.advertisingIntervalMs ?? 100);
  const connections = createSimulatedConnections(context);
  const notifications = createSimulatedNotifications(context, connections);
  const bleClient: BleClient = {
    ...createSimulatedReads(context, connections),
    onStateChange: adapter.onStateChange,
    startDeviceScan: scanner.startDeviceScan,
    stopDeviceScan: scanner.stopDeviceScan,
    connectToDevice: connections.connectToDevice,
    cancelDeviceConnection: connections.cancelDeviceConnection,
    onDeviceDisconnected: connections.onDeviceDisconnected,
    monitorCharacteristicForDevice: notifications.monitorCharacteristicForDevice,
  };
  let isClientConstructed = false;
  let addedWatchCount = 0;

  return {
    store,
    getBleClient: () => {
      if (!isClientConstructed) adapter.startAdapter();
      isClientConstructed = true;
      return bleClient;
    },
    bluetoothPermission: adapter.bluetoothPermission,
    updateDevice: (changes) => store.setState(changes),
    addWatch: (settings = {}) => {
      addedWatchCount += 1;
      const serial = `CW1-${hashText(`serial/${addedWatchCount}`).slice(-6)}`;
      const id = settings.id ?? settings.serial ?? serial;
      const { watches } = store.getState();
      if (watches.some((watch) => watch.id === id)) {
        throw new Error(`A simulated watch already has the id "${id}"`);
      }
      const deviceId = profile.getDeviceId(id);
      const watch = { ...DEFAULT_WATCH, serial, ...settings, id, deviceId };
      store.setState({ watches: [...watches, watch] });
      return watch;
    },
    updateWatch: (watchId, changes) => {
      const previousState = getWatch(store, watchId).activityState;
      patchWatch(store, watchId, changes);
      const { activityState, isSilent } = getWatch(store, watchId);
      if (activityState !== previousState && !isSilent) notifications.sendState(watchId);
    },
    removeWatch: (watchId) =>
      store.setState(({ watches }) => ({ watches: watches.filter(({ id }) => id !== watchId) })),
    sendPacket: (watchId, packet) => {
      if (typeof packet === 'string') {
        patchWatch(store, watchId, { activityState: packet });
        notifications.sendState(watchId);
      } else {
        notifications.sendBytes(watchId, packet);
      }
    },
    dropConnection: (watchId) => connections.closeConnection(getWatch(store, watchId).deviceId),
    rebootWatch: (watchId) => {
      connections.closeConnection(getWatch(store, watchId).deviceId);
      notifications.resetSequenceNumber(watchId);
    },
    getStatistics: () => ({
      isClientConstructed,
      isScanning: scanner.isScanning(),
      scanStartCount: scanner.countStarts(),
      listenerCount: [adapter, scanner, connections, notifications].reduce(
        (count, part) => count + part.countListeners(),
        0,
      ),
      connectionCount: store.getState().connectedWatchIds.length,
      peakSlotCount: connections.getPeakSlotCount(),
      attemptedDeviceIds: connections.listAttemptedDeviceIds(),
    }),
  };
}
