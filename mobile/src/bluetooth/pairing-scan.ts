import type { Watch } from '@classroom/domain/snapshot';
import { createStore } from 'zustand/vanilla';

import type { MonotonicClock } from '../device/monotonic-clock';
import type { ReadonlyStore } from '../device/readonly-store';
import type { DeviceRegistry } from './device-registry';
import { updateDiscoveredWatches } from './discovered-watches';
import type { PairingState } from './watch-monitor';

const PAIRING_SCAN_DURATION_MS = 30_000;

/** The pairing screen's view of the shared scanner. */
export interface PairingScan {
  store: ReadonlyStore<PairingState>;
  startScan: () => void;
  stopScan: () => void;
  resetScan: () => void;
  isOpen: () => boolean;
  isScanNeeded: () => boolean;
  updateScan: (scanner: { isScanning: boolean }) => void;
}

interface PairingScanDependencies {
  clock: MonotonicClock;
  registry: DeviceRegistry;
  getOwnedWatches: () => Watch[];
  onChange: () => void;
}

export function createPairingScan(dependencies: PairingScanDependencies): PairingScan {
  const { clock, registry, getOwnedWatches, onChange } = dependencies;
  const store = createStore<PairingState>(() => ({ scanStatus: 'idle', discoveredWatches: [] }));
  let requestedAtMs = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function setScanState(state: Partial<PairingState>): void {
    clearTimeout(timeout);
    store.setState(state);
    onChange();
  }

  function isScanNeeded(): boolean {
    const { scanStatus } = store.getState();
    return scanStatus === 'pending' || scanStatus === 'scanning';
  }

  function stopScan(): void {
    if (isScanNeeded()) setScanState({ scanStatus: 'ended' });
  }

  function updateResults(): void {
    const { scanStatus, discoveredWatches: previousRows } = store.getState();
    const discoveredWatches = updateDiscoveredWatches(previousRows, {
      devices: registry.listDevices(),
      ownedWatches: getOwnedWatches(),
      seenAfterMs: scanStatus === 'scanning' ? requestedAtMs : Infinity,
    });
    if (discoveredWatches !== previousRows) store.setState({ discoveredWatches });
  }

  return {
    store,
    startScan: () => {
      requestedAtMs = clock.getNowMs();
      setScanState({ scanStatus: 'pending', discoveredWatches: [] });
    },
    stopScan,
    resetScan: () => setScanState(store.getInitialState()),
    isOpen: () => store.getState().scanStatus !== 'idle',
    isScanNeeded,
    // The duration counts only uninterrupted scanning, so an empty result is never premature.
    updateScan: ({ isScanning }) => {
      const { scanStatus } = store.getState();
      if (scanStatus === 'idle') return;
      if (scanStatus === 'pending' && isScanning) {
        timeout = setTimeout(stopScan, PAIRING_SCAN_DURATION_MS);
        store.setState({ scanStatus: 'scanning' });
      } else if (scanStatus === 'scanning' && !isScanning) {
        clearTimeout(timeout);
        store.setState({ scanStatus: 'pending' });
      }
      updateResults();
    },
  };
}
