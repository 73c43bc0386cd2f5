import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceStatus } from '../device/device-status';
import type { KeyValueStorage } from '../device/key-value-storage';
import type { MonotonicClock } from '../device/monotonic-clock';
import type { ReadonlyStore } from '../device/readonly-store';
import { getAccountStorageKeys } from '../device/storage-keys';
import type { BleClient } from './ble-client';
import { type BluetoothAdapter, createBluetoothAdapter } from './bluetooth-adapter';
import type { BluetoothPermission } from './bluetooth-permission';
import { type ConnectionScheduler, createConnectionScheduler } from './connection-scheduler';
import { createDeviceIdCache } from './device-id-cache';
import { createDeviceRegistry } from './device-registry';
import { createLinkTracker, type LinkTracker } from './link-tracker';
import { createPairingScan, type PairingScan } from './pairing-scan';
import { createScanner, type ScannerMode } from './scanner';
import type { WatchMonitorState } from './watch-monitor';

// Scan results are handled in batches, so that watches found together connect in order of priority.
const SCAN_BATCH_INTERVAL_MS = 250;

export interface BluetoothDependencies {
  getBleClient: () => BleClient;
  bluetoothPermission: BluetoothPermission;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  clock: MonotonicClock;
  storage: KeyValueStorage;
  accountId: string;
}

interface BluetoothController {
  store: StoreApi<WatchMonitorState>;
  adapter: BluetoothAdapter;
  links: LinkTracker;
  scheduler: ConnectionScheduler;
  pairingScan: PairingScan;
  /** Brings the connections, the scanner and the stores in line with the current inputs. */
  reconcileState: () => void;
}

/** Connects the Bluetooth modules. `reconcileState` runs whenever one of them reports a change. */
export function createBluetoothController(
  dependencies: BluetoothDependencies,
): BluetoothController {
  const { getBleClient, deviceStatus, clock, storage, accountId } = dependencies;
  const store = createStore<WatchMonitorState>(() => ({
    bluetoothStatus: 'unknown',
    linksByWatchId: {},
    targetWatchIds: [],
    overLimitWatchIds: [],
  }));
  const onChange = reconcileState;
  const deviceIdCache = createDeviceIdCache(storage, getAccountStorageKeys(accountId).deviceIds);
  const registry = createDeviceRegistry(deviceIdCache, clock);
  const links = createLinkTracker(store, clock);
  const adapter = createBluetoothAdapter({ ...dependencies, onChange });
  const scanner = createScanner({ getBleClient, clock, onResult: registry.recordScanResult });
  const scheduler = createConnectionScheduler({ getBleClient, clock, links, registry, onChange });
  const { getOwnedWatches } = scheduler;
  const pairingScan = createPairingScan({ clock, registry, getOwnedWatches, onChange });
  let batchTimer: ReturnType<typeof setInterval> | undefined;

  function setScannerMode(mode: ScannerMode): void {
    scanner.setMode(mode);
    pairingScan.updateScan({ isScanning: scanner.isScanning() });
    if (mode === 'on') {
      batchTimer ??= setInterval(reconcileState, SCAN_BATCH_INTERVAL_MS);
    } else {
      clearInterval(batchTimer);
      batchTimer = undefined;
    }
  }

  function publishState(overLimitWatchIds: string[]): void {
    const state = store.getState();
    const bluetoothStatus = scanner.getFailure() ?? adapter.getStatus();
    if (bluetoothStatus !== state.bluetoothStatus) store.setState({ bluetoothStatus });
    if (!shallow(overLimitWatchIds, state.overLimitWatchIds)) store.setState({ overLimitWatchIds });
  }

  function reconcileState(): void {
    if (adapter.isUsable()) {
      const { isScanNeeded, overLimitWatchIds } = scheduler.reconcileSlots({
        isPairingOpen: pairingScan.isOpen(),
      });
      setScannerMode(isScanNeeded || pairingScan.isScanNeeded() ? 'on' : 'idle');
      publishState(overLimitWatchIds);
    } else {
      // A request made before the adapter's first report keeps waiting for it.
      if (adapter.getStatus() !== 'unknown') scheduler.endRequest();
      scheduler.closeSlots({ isDeliberate: !deviceStatus.getState().isForeground });
      setScannerMode('off');
      publishState([]);
    }
  }

  return { store, adapter, links, scheduler, pairingScan, reconcileState };
}
