import { Dimensions, Vibration } from 'react-native';

const MIN_TABLET_WIDTH = 600;

/** Returns null on a tablet: no iPad and few Android tablets have a vibration motor. */
export function createVibrationPlayer(): (() => void) | null {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) >= MIN_TABLET_WIDTH) return null;

  // Haptic feedback is too faint to feel in a pocket, and iOS turns it off in Low Power Mode.
  return () => Vibration.vibrate();
}
