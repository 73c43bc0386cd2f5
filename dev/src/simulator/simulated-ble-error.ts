import type { BleError } from '@classroom/mobile/src/bluetooth/ble-client';

export class SimulatedBleError extends Error implements BleError {
  readonly errorCode: number;

  constructor(errorCode: number) {
    super(`BLE operation failed with errorCode ${errorCode}`);
    this.name = 'BleError';
    this.errorCode = errorCode;
  }
}
