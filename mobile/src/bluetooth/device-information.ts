import { hardwareIdSchema } from '@classroom/domain/mutation';

import { BLE_ERROR_CODES, type BleClient, hasErrorCode } from './ble-client';
import {
  decodeBase64,
  DEVICE_INFORMATION_SERVICE_UUID,
  FIRMWARE_CHARACTERISTIC_UUID,
  parseDeviceText,
  SERIAL_CHARACTERISTIC_UUID,
} from './watch-protocol';

async function readText(
  bleClient: BleClient,
  deviceId: string,
  characteristicUuid: string,
): Promise<string> {
  const { value } = await bleClient.readCharacteristicForDevice(
    deviceId,
    DEVICE_INFORMATION_SERVICE_UUID,
    characteristicUuid,
  );
  return parseDeviceText(decodeBase64(value ?? ''));
}

/**
 * Resolves to the serial, or to `deviceId` if the watch has no serial characteristic. Rejects if
 * the serial is unreadable or invalid: a fallback there would give one watch two identities.
 */
export async function readHardwareId(bleClient: BleClient, deviceId: string): Promise<string> {
  try {
    const serial = await readText(bleClient, deviceId, SERIAL_CHARACTERISTIC_UUID);
    return hardwareIdSchema.parse(serial.toUpperCase());
  } catch (error) {
    const isAbsent =
      hasErrorCode(error, BLE_ERROR_CODES.serviceNotFound) ||
      hasErrorCode(error, BLE_ERROR_CODES.characteristicNotFound);
    if (isAbsent) return deviceId.toUpperCase();
    throw error;
  }
}

/** Resolves to null if the firmware version is absent, empty or unreadable. */
export async function readFirmware(bleClient: BleClient, deviceId: string): Promise<string | null> {
  const text = await readText(bleClient, deviceId, FIRMWARE_CHARACTERISTIC_UUID).catch(() => '');
  return text === '' ? null : text;
}
