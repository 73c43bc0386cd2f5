import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Each lock has its own tag, so the screen stays on until the last one is released. */
export function acquireWakeLock(): () => void {
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
