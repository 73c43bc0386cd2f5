import { createBleClientGetter } from '@classroom/mobile/src/platform/ble-manager';
import { BleManager } from 'react-native-ble-plx';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test('does not construct the manager before its first use', () => {
  createBleClientGetter();

  expect(BleManager).not.toHaveBeenCalled();
});

test('returns the same manager on every call', () => {
  const getBleClient = createBleClientGetter();

  expect(getBleClient()).toBe(getBleClient());
});
