import {
  BLE_ERROR_CODES,
  type BleClient,
  type BleListener,
} from '@classroom/mobile/src/bluetooth/ble-client';

import { type FailAttempt, startSimulatedAttempt } from './simulated-attempt';
import { SimulatedBleError } from './simulated-ble-error';
import type { SimulatorContext } from './simulator-context';
import type { SimulatedWatch } from './simulator-state';

export interface SimulatedConnection {
  watchId: string;
  isDiscovered: boolean;
  /** Pending operations and monitors. With `isReported` false they end without a callback. */
  closeHandlers: Set<(closure: { isReported: boolean }) => void>;
}

export interface SimulatedConnections extends Pick<
  BleClient,
  'connectToDevice' | 'cancelDeviceConnection' | 'onDeviceDisconnected'
> {
  findConnection: (deviceId: string) => SimulatedConnection | undefined;
  closeConnection: (deviceId: string) => void;
  listAttemptedDeviceIds: () => string[];
  getPeakSlotCount: () => number;
  countListeners: () => number;
}

export function createSimulatedConnections(context: SimulatorContext): SimulatedConnections {
  const { store, profile, adapter, enqueueOperation } = context;
  const connections = new Map<string, SimulatedConnection>();
  const attempts = new Map<string, FailAttempt>();
  const subscriptions = new Set<{ deviceId: string; listener: BleListener<{ id: string }> }>();
  const attemptedDeviceIds: string[] = [];
  let peakSlotCount = 0;

  function emitDisconnection(deviceId: string): void {
    for (const subscription of subscriptions) {
      if (subscription.deviceId === deviceId) subscription.listener(null, { id: deviceId });
    }
  }

  function openConnection({ id, deviceId }: SimulatedWatch): void {
    connections.set(deviceId, { watchId: id, isDiscovered: false, closeHandlers: new Set() });
    store.setState(({ connectedWatchIds }) => ({ connectedWatchIds: [...connectedWatchIds, id] }));
  }

  function closeConnection(deviceId: string): void {
    const connection = connections.get(deviceId);
    if (!connection) return;
    connections.delete(deviceId);
    // The watch advertises again only after the queue has run the disconnection.
    enqueueOperation((dequeue) => {
      store.setState(({ connectedWatchIds }) => ({
        connectedWatchIds: connectedWatchIds.filter((id) => id !== connection.watchId),
      }));
      dequeue();
    });
    const isReported = adapter.getErrorCode() === null || store.getState().hasPowerOffEvents;
    for (const handleClose of connection.closeHandlers) handleClose({ isReported });
    if (isReported) emitDisconnection(deviceId);
  }

  function runAttempt(deviceId: string, timeoutMs: number | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const failAttempt = startSimulatedAttempt(context, {
        deviceId,
        timeoutMs,
        onConnect: (watch) => {
          attempts.delete(deviceId);
          openConnection(watch);
          resolve();
          if (watch.fault === 'dropsBeforeDiscovery') closeConnection(deviceId);
        },
        onFailure: (errorCode) => {
          attempts.delete(deviceId);
          reject(new SimulatedBleError(errorCode));
          emitDisconnection(deviceId);
        },
      });
      attempts.set(deviceId, failAttempt);
      peakSlotCount = Math.max(peakSlotCount, connections.size + attempts.size);
    });
  }

  store.subscribe(({ watches }) => {
    const errorCode = adapter.getErrorCode();
    if (errorCode !== null) for (const failAttempt of attempts.values()) failAttempt(errorCode);
    for (const [deviceId, { watchId }] of connections) {
      const isInRange = watches.some((watch) => watch.id === watchId && watch.isInRange);
      if (errorCode !== null || !isInRange) closeConnection(deviceId);
    }
  });

  return {
    connectToDevice: async (deviceId, options) => {
      attemptedDeviceIds.push(deviceId);
      if (profile.name === 'android') {
        // The library awaits isDeviceConnected first. A cancellation in that interval is lost.
        await Promise.resolve();
        closeConnection(deviceId);
      }
      const errorCode = adapter.getErrorCode();
      if (errorCode !== null) throw new SimulatedBleError(errorCode);
      const failPendingAttempt = attempts.get(deviceId);
      if (failPendingAttempt) {
        failPendingAttempt(BLE_ERROR_CODES.operationCancelled);
        throw new SimulatedBleError(profile.overlappingConnectErrorCode);
      }
      if (!connections.has(deviceId)) await runAttempt(deviceId, options?.timeout);
    },
    cancelDeviceConnection: (deviceId) => {
      const isSuccessful =
        connections.has(deviceId) || (attempts.has(deviceId) && profile.name === 'android');
      attempts.get(deviceId)?.(BLE_ERROR_CODES.operationCancelled);
      closeConnection(deviceId);
      return isSuccessful
        ? Promise.resolve()
        : Promise.reject(new SimulatedBleError(profile.idleCancelErrorCode));
    },
    onDeviceDisconnected: (deviceId, listener) => {
      const subscription = { deviceId, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    findConnection: (deviceId) => connections.get(deviceId),
    closeConnection,
    listAttemptedDeviceIds: () => [...attemptedDeviceIds],
    getPeakSlotCount: () => peakSlotCount,
    countListeners: () => subscriptions.size,
  };
}
