import { bluetoothPermission } from '@classroom/mobile/src/platform/bluetooth-permission';
import { PermissionsAndroid, Platform } from 'react-native';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function mockDevice({ os = 'android', version = 31, grantedPermissions = [], promptResults = {} }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => grantedPermissions.includes(permission));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(promptResults);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  { version: 30, expectedPermissions: [FINE_LOCATION] },
  { version: 31, expectedPermissions: [SCAN, CONNECT] },
])('requests $expectedPermissions on API $version', async ({ version, expectedPermissions }) => {
  mockDevice({ version });

  await bluetoothPermission.requestPermission();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test.each([
  { scanResult: 'granted', connectResult: 'granted', isGranted: true },
  { scanResult: 'granted', connectResult: 'denied', isGranted: false },
  { scanResult: 'denied', connectResult: 'denied', isGranted: false },
  { scanResult: 'never_ask_again', connectResult: 'never_ask_again', isGranted: false },
])(
  'resolves to $isGranted for the prompt results $scanResult, $connectResult',
  async ({ scanResult, connectResult, isGranted }) => {
    mockDevice({ promptResults: { [SCAN]: scanResult, [CONNECT]: connectResult } });

    expect(await bluetoothPermission.requestPermission()).toBe(isGranted);
  },
);

test.each([
  { version: 30, grantedPermissions: [FINE_LOCATION], isGranted: true },
  { version: 30, grantedPermissions: [], isGranted: false },
  { version: 31, grantedPermissions: [SCAN, CONNECT], isGranted: true },
  { version: 31, grantedPermissions: [SCAN], isGranted: false },
  { version: 31, grantedPermissions: [FINE_LOCATION], isGranted: false },
])(
  'reports $isGranted on API $version with $grantedPermissions',
  async ({ version, grantedPermissions, isGranted }) => {
    mockDevice({ version, grantedPermissions });

    expect(await bluetoothPermission.checkPermission()).toBe(isGranted);
  },
);

test('does not prompt for a check', async () => {
  mockDevice({ grantedPermissions: [] });

  await bluetoothPermission.checkPermission();

  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test('needs no runtime permission on iOS', async () => {
  mockDevice({ os: 'ios' });

  expect(await bluetoothPermission.requestPermission()).toBe(true);
});
