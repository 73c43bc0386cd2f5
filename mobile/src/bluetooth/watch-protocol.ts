import { ACTIVITY_STATES, type ActivityState } from '@classroom/domain/activity-state';
import { SHORT_ID_LENGTH } from '@classroom/domain/limits';

export const ACTIVITY_SERVICE_UUID = '63e10001-4002-4cbe-9124-019c97ffb617';
export const ACTIVITY_CHARACTERISTIC_UUID = '63e10002-4002-4cbe-9124-019c97ffb617';
export const DEVICE_INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
export const SERIAL_CHARACTERISTIC_UUID = '00002a25-0000-1000-8000-00805f9b34fb';
export const FIRMWARE_CHARACTERISTIC_UUID = '00002a26-0000-1000-8000-00805f9b34fb';

const PACKET_LENGTH = 4;
const LOCAL_NAME_PATTERN = /^CW([A-Z0-9]{6})$/;

export interface ActivityPacket {
  state: ActivityState;
  sequenceNumber: number;
}

export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Returns null if `bytes` is shorter than a packet or byte 0 is not a known state. */
export function parseActivityPacket(bytes: Uint8Array): ActivityPacket | null {
  if (bytes.length < PACKET_LENGTH) return null;
  const [stateByte = 0, sequenceNumber = 0] = bytes;
  const state = ACTIVITY_STATES[stateByte];
  return state === undefined ? null : { state, sequenceNumber };
}

/** Decodes a Device Information string, which firmware often pads with NULs or spaces. */
export function parseDeviceText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replaceAll('\0', '').trim();
}

export function parseAdvertisedShortId(localName: string | null): string | null {
  return localName?.trim().toUpperCase().match(LOCAL_NAME_PATTERN)?.[1] ?? null;
}

export function getShortId(hardwareId: string): string {
  return hardwareId
    .replace(/[^A-Z0-9]/g, '')
    .slice(-SHORT_ID_LENGTH)
    .padStart(SHORT_ID_LENGTH, '0');
}
