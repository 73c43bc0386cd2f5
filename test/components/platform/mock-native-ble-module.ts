import { DeviceEventEmitter, NativeModules } from 'react-native';

/**
 * Replaces the native half of react-native-ble-plx with one watch in range, whose serial is
 * `shortId`. Call it before the library loads.
 */
export function mockNativeBleModule(shortId: string) {
  const device = { id: 'C4:7F:51:4F:2A:91', localName: `CW${shortId}`, rssi: -55 };
  const getDevice = async () => device;
  const encodeValue = (value) => ({ value: Buffer.from(value).toString('base64') });
  let monitorTransactionId: string | undefined;

  NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    cancelTransaction: jest.fn(),
    stopDeviceScan: jest.fn(),
    state: async () => 'PoweredOn',
    startDeviceScan: async () => {
      setTimeout(() => DeviceEventEmitter.emit('ScanEvent', [null, device]), 100);
    },
    isDeviceConnected: async () => false,
    connectToDevice: getDevice,
    cancelDeviceConnection: getDevice,
    discoverAllServicesAndCharacteristicsForDevice: getDevice,
    readRSSIForDevice: getDevice,
    servicesForDevice: async () => [],
    readCharacteristicForDevice: async (_deviceId, _serviceUuid, characteristicUuid) =>
      encodeValue(characteristicUuid.startsWith('00002a25') ? shortId : '1.4.2'),
    // The native promise stays pending for as long as the monitor runs.
    monitorCharacteristicForDevice: (_deviceId, _serviceUuid, _characteristicUuid, transactionId) =>
      new Promise(() => {
        monitorTransactionId = transactionId;
      }),
  };

  return {
    emitNotification(bytes: number[]) {
      DeviceEventEmitter.emit('ReadEvent', [null, encodeValue(bytes), monitorTransactionId]);
    },
  };
}
