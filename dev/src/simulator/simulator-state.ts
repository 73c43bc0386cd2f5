import type { ActivityState } from '@classroom/domain/activity-state';
import type { AdapterState } from '@classroom/mobile/src/bluetooth/ble-client';
import type { StoreApi } from 'zustand/vanilla';

type WatchFault =
  'connectHangs' | 'dropsBeforeDiscovery' | 'discoveryHangs' | 'serialReadFails' | 'rssiReadHangs';

export interface SimulatedWatch {
  /** The simulator's key for this watch, unrelated to the id of an account's `Watch`. */
  id: string;
  /** The id under which the simulated device's Bluetooth stack knows this watch. */
  deviceId: string;
  /** Null for a watch without the serial characteristic, which advertises no name either. */
  serial: string | null;
  firmware: string | null;
  isNameless: boolean;
  activityState: ActivityState;
  /** When true, `activityState` changes at random while the app is subscribed. */
  isAutomatic: boolean;
  rssi: number | null;
  /** A silent watch stays connected, but notifies only through `sendPacket`. */
  isSilent: boolean;
  isInRange: boolean;
  connectDelayMs: number;
  /** How many of the next connection attempts fail, as with Android's GATT status 133. */
  connectFailureCount: number;
  fault: WatchFault | null;
}

export type WatchSettings = Omit<SimulatedWatch, 'id' | 'deviceId'>;

/** The phone or tablet on which the app runs. */
export interface SimulatedDevice {
  adapterState: Exclude<AdapterState, 'Unauthorized'>;
  /** With `prompt`, the system's dialog stays unanswered until this value changes. */
  permission: 'granted' | 'denied' | 'prompt';
  /** Only the Android profile needs Location to scan. */
  isLocationEnabled: boolean;
  /** Connection attempts hang while this many watches are connected. */
  connectionLimit: number;
  /** When false, switching Bluetooth off ends every connection without a callback. */
  hasPowerOffEvents: boolean;
}

export interface SimulatorState extends SimulatedDevice {
  watches: SimulatedWatch[];
  connectedWatchIds: string[];
}

export type SimulatorStore = StoreApi<SimulatorState>;

export const INITIAL_SIMULATOR_STATE: SimulatorState = {
  adapterState: 'PoweredOn',
  permission: 'granted',
  isLocationEnabled: true,
  connectionLimit: 15,
  hasPowerOffEvents: true,
  watches: [],
  connectedWatchIds: [],
};

export const DEFAULT_WATCH: Omit<WatchSettings, 'serial'> = {
  firmware: '1.4.2',
  isNameless: false,
  activityState: 'calm',
  isAutomatic: false,
  rssi: -58,
  isSilent: false,
  isInRange: true,
  connectDelayMs: 300,
  connectFailureCount: 0,
  fault: null,
};

export function getWatch(store: SimulatorStore, watchId: string): SimulatedWatch {
  const watch = store.getState().watches.find(({ id }) => id === watchId);
  if (!watch) throw new Error(`No simulated watch has the id "${watchId}"`);
  return watch;
}

export function patchWatch(
  store: SimulatorStore,
  watchId: string,
  changes: Partial<WatchSettings>,
): void {
  const patchedWatch = { ...getWatch(store, watchId), ...changes };
  store.setState(({ watches }) => ({
    watches: watches.map((watch) => (watch.id === watchId ? patchedWatch : watch)),
  }));
}
