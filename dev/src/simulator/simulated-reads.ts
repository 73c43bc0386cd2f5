import {
  BLE_ERROR_CODES,
  type BleClient,
  type CharacteristicValue,
} from '@classroom/mobile/src/bluetooth/ble-client';
import {
  DEVICE_INFORMATION_SERVICE_UUID,
  FIRMWARE_CHARACTERISTIC_UUID,
  SERIAL_CHARACTERISTIC_UUID,
} from '@classroom/mobile/src/bluetooth/watch-protocol';

import { encodeBase64 } from './encode-base64';
import { SimulatedBleError } from './simulated-ble-error';
import type { SimulatedConnection, SimulatedConnections } from './simulated-connections';
import type { SimulatorContext } from './simulator-context';
import { getWatch, type SimulatedWatch } from './simulator-state';

const DISCOVERY_DURATION_MS = 200;
const READ_DURATION_MS = 30;

type SimulatedReads = Pick<
  BleClient,
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'readCharacteristicForDevice'
  | 'readRSSIForDevice'
>;

function readDeviceInformation(
  watch: SimulatedWatch,
  characteristicUuid: string,
): CharacteristicValue {
  if (characteristicUuid === SERIAL_CHARACTERISTIC_UUID && watch.fault === 'serialReadFails') {
    throw new SimulatedBleError(BLE_ERROR_CODES.characteristicReadFailed);
  }
  const textsByUuid: Record<string, string | null> = {
    [SERIAL_CHARACTERISTIC_UUID]: watch.serial,
    [FIRMWARE_CHARACTERISTIC_UUID]: watch.firmware,
  };
  const text = textsByUuid[characteristicUuid] ?? null;
  if (text === null) throw new SimulatedBleError(BLE_ERROR_CODES.characteristicNotFound);
  return { value: encodeBase64(new TextEncoder().encode(text)) };
}

export function createSimulatedReads(
  { store, profile }: SimulatorContext,
  connections: SimulatedConnections,
): SimulatedReads {
  /** Resolves after `durationMs`, or never if the watch has `hangFault`. Rejects on disconnection. */
  function runOperation(
    deviceId: string,
    durationMs: number,
    hangFault?: SimulatedWatch['fault'],
  ): Promise<SimulatedConnection> {
    return new Promise((resolve, reject) => {
      const connection = connections.findConnection(deviceId);
      if (!connection) throw new SimulatedBleError(BLE_ERROR_CODES.deviceNotConnected);
      const handleClose = ({ isReported }: { isReported: boolean }): void => {
        clearTimeout(timer);
        if (isReported) reject(new SimulatedBleError(BLE_ERROR_CODES.deviceDisconnected));
      };
      const timer = setTimeout(() => {
        if (getWatch(store, connection.watchId).fault === hangFault) return;
        connection.closeHandlers.delete(handleClose);
        resolve(connection);
      }, durationMs);
      connection.closeHandlers.add(handleClose);
    });
  }

  return {
    discoverAllServicesAndCharacteristicsForDevice: async (deviceId) => {
      const connection = await runOperation(deviceId, DISCOVERY_DURATION_MS, 'discoveryHangs');
      connection.isDiscovered = true;
    },
    readCharacteristicForDevice: async (deviceId, serviceUuid, characteristicUuid) => {
      const { watchId, isDiscovered } = await runOperation(deviceId, READ_DURATION_MS);
      const watch = getWatch(store, watchId);
      const hasService = watch.serial !== null || watch.firmware !== null;
      if (!isDiscovered || !hasService || serviceUuid !== DEVICE_INFORMATION_SERVICE_UUID) {
        throw new SimulatedBleError(profile.missingServiceErrorCode);
      }
      return readDeviceInformation(watch, characteristicUuid);
    },
    readRSSIForDevice: async (deviceId) => {
      const { watchId } = await runOperation(deviceId, READ_DURATION_MS, 'rssiReadHangs');
      return { rssi: getWatch(store, watchId).rssi };
    },
  };
}
