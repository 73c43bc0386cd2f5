import { ACTIVITY_STATES } from '@classroom/domain/activity-state';
import {
  BLE_ERROR_CODES,
  type BleClient,
  type BleListener,
  type CharacteristicValue,
} from '@classroom/mobile/src/bluetooth/ble-client';
import {
  ACTIVITY_CHARACTERISTIC_UUID,
  ACTIVITY_SERVICE_UUID,
} from '@classroom/mobile/src/bluetooth/watch-protocol';

import { getNextActivityState } from './automatic-behavior';
import { encodeBase64 } from './encode-base64';
import { SimulatedBleError } from './simulated-ble-error';
import type { SimulatedConnection, SimulatedConnections } from './simulated-connections';
import type { SimulatorContext } from './simulator-context';
import { getWatch, patchWatch } from './simulator-state';

const NOTIFICATION_INTERVAL_MS = 2000;
const MONITOR_REMOVAL_DELAY_MS = 20;

type MonitorListener = BleListener<CharacteristicValue>;

interface SimulatedNotifications extends Pick<BleClient, 'monitorCharacteristicForDevice'> {
  /** Sends the watch's current state with its next sequence number. */
  sendState: (watchId: string) => void;
  sendBytes: (watchId: string, bytes: number[] | null) => void;
  resetSequenceNumber: (watchId: string) => void;
  countListeners: () => number;
}

export function createSimulatedNotifications(
  { store, profile }: SimulatorContext,
  connections: SimulatedConnections,
): SimulatedNotifications {
  const monitors = new Set<{ watchId: string; listener: MonitorListener }>();
  const sequenceNumbersByWatchId = new Map<string, number>();

  function createPacket(watchId: string): number[] {
    const sequenceNumber = sequenceNumbersByWatchId.get(watchId) ?? 0;
    sequenceNumbersByWatchId.set(watchId, (sequenceNumber + 1) % 256);
    return [ACTIVITY_STATES.indexOf(getWatch(store, watchId).activityState), sequenceNumber, 0, 0];
  }

  function sendBytes(watchId: string, bytes: number[] | null): void {
    const value = bytes && encodeBase64(bytes);
    for (const monitor of monitors) {
      if (monitor.watchId === watchId) monitor.listener(null, { value });
    }
  }

  function sendPeriodicPacket(watchId: string): void {
    const { isSilent, isAutomatic, activityState } = getWatch(store, watchId);
    if (isSilent) return;
    if (isAutomatic) {
      const nextState = getNextActivityState(activityState, Math.random());
      if (nextState !== activityState) patchWatch(store, watchId, { activityState: nextState });
    }
    sendBytes(watchId, createPacket(watchId));
  }

  /** Returns the function that removes the monitor. */
  function startMonitor(connection: SimulatedConnection, listener: MonitorListener): () => void {
    const { watchId } = connection;
    const monitor = { watchId, listener };
    const timer = setInterval(() => sendPeriodicPacket(watchId), NOTIFICATION_INTERVAL_MS);
    monitors.add(monitor);

    connection.closeHandlers.add(({ isReported }) => {
      clearInterval(timer);
      if (!monitors.delete(monitor) || !isReported) return;
      for (let count = 0; count < profile.monitorErrorCount; count++) {
        listener(new SimulatedBleError(BLE_ERROR_CODES.deviceDisconnected), null);
      }
    });

    return () => {
      clearInterval(timer);
      if (!monitors.delete(monitor)) return;
      const inFlightValue = encodeBase64(createPacket(watchId));
      setTimeout(() => {
        listener(null, { value: inFlightValue });
        listener(new SimulatedBleError(BLE_ERROR_CODES.operationCancelled), null);
      }, MONITOR_REMOVAL_DELAY_MS);
    };
  }

  return {
    monitorCharacteristicForDevice: (deviceId, serviceUuid, characteristicUuid, listener) => {
      const connection = connections.findConnection(deviceId);
      const isActivityCharacteristic =
        serviceUuid === ACTIVITY_SERVICE_UUID &&
        characteristicUuid === ACTIVITY_CHARACTERISTIC_UUID;
      if (connection?.isDiscovered && isActivityCharacteristic) {
        return { remove: startMonitor(connection, listener) };
      }
      const errorCode = connection
        ? profile.missingServiceErrorCode
        : BLE_ERROR_CODES.deviceNotConnected;
      const timer = setTimeout(() => listener(new SimulatedBleError(errorCode), null));
      return { remove: () => clearTimeout(timer) };
    },
    sendState: (watchId) => sendBytes(watchId, createPacket(watchId)),
    sendBytes,
    resetSequenceNumber: (watchId) => void sequenceNumbersByWatchId.delete(watchId),
    countListeners: () => monitors.size,
  };
}
