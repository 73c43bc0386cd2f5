import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Linking, Platform, type ScaledSize } from 'react-native';

import { settleScreen } from './user-actions';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Runs `emit`, which changes something outside the app, and waits for the screen to follow. */
export async function emitEvent(emit: () => unknown): Promise<void> {
  await act(async () => void (await emit()));
  await settleScreen();
}

/** Sets the window to a 390 × 844 phone with `overrides`. Call it before rendering. */
export function setWindow(overrides: Partial<ScaledSize>): void {
  const size = { ...PHONE_WINDOW, ...overrides };
  Dimensions.set({ window: size, screen: size });
}

export function openDeepLink(path: string): Promise<void> {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return emitEvent(() => handleUrl({ url: `classglance://${path}` }));
}

/** Presses Android's back button, or swipes the top screen away on iOS. */
export function navigateBack(): Promise<void> {
  if (Platform.OS === 'android') {
    return emitEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
  // A modal nests a second native screen for its header, which has no `screenId`.
  const topScreen = screen.root.findAll(({ props }) => props.screenId !== undefined).at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return emitEvent(() => fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } }));
}
