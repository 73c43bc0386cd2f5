import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, PermissionsAndroid } from 'react-native';

import { mockNativeBleModule } from './platform/mock-native-ble-module';
import { signIn } from './support/account-steps';
import { advanceTime, pressButton } from './support/user-actions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('burnt', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');

const API_URL = 'https://api.school.example';
const TIME = '2027-01-04T09:00:00.000Z';
const TIMESTAMPS = { createdAt: TIME, updatedAt: TIME };
const RESPONSE_BODIES_BY_URL = {
  [`${API_URL}/v1/auth/sign-in`]: {
    token: 'secret-token',
    account: { id: '6f1c0f0e-8a55-4b0c-9d53-0c1f5f3a7b21', email: 'teacher@school.example' },
  },
  [`${API_URL}/v1/snapshot`]: {
    snapshot: {
      classes: [{ id: 'c1', name: 'Room 4', color: 'blue', ...TIMESTAMPS }],
      students: [
        { id: 's1', classId: 'c1', displayName: 'AB', sortIndex: 0, watchId: 'w1', ...TIMESTAMPS },
      ],
      watches: [{ id: 'w1', hardwareId: '4F2A91', shortId: '4F2A91', label: null, ...TIMESTAMPS }],
    },
    rejections: [],
    serverTime: TIME,
  },
};

const nativeBleModule = mockNativeBleModule('4F2A91');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Runs mobile/index.tsx, and renders the component that it registers. */
async function launchApp() {
  jest.requireActual('@classroom/mobile/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await advanceTime(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  global.fetch = async (url) => new Response(JSON.stringify(RESPONSE_BODIES_BY_URL[url]));
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  SecureStore.getItemAsync.mockResolvedValue(null);
  SecureStore.setItemAsync.mockClear();
  SplashScreen.hide.mockClear();
  await AsyncStorage.clear();
});

test('keeps the splash screen from hiding by itself', async () => {
  await launchApp();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('holds the splash screen while the token loads', async () => {
  SecureStore.getItemAsync.mockReturnValue(new Promise(() => undefined));

  await launchApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen once the token has loaded', async () => {
  await launchApp();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('stores the token in the secure store', async () => {
  await launchApp();

  await signIn();

  const [, storedValue] = SecureStore.setItemAsync.mock.lastCall;
  expect(storedValue).toContain('secret-token');
});

test('turns a card red on a native notification of the state byte 2', async () => {
  await launchApp();
  await signIn();
  await pressButton(/^Room 4, /);
  await advanceTime(2000);

  act(() => nativeBleModule.emitNotification([2, 1, 0, 0]));

  expect(screen.getByRole('button', { name: /^AB, high fidgeting/ })).toBeOnTheScreen();
  expect(screen.getByTestId('card-surface')).toHaveStyle({ backgroundColor: '#C5352B' });
});
