import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toast } from '../device/toast';

// burnt 0.13 passes `duration * 1000` to Android, which shows a long toast only for the value 1
// (Toast.LENGTH_LONG). Remove this once burnt maps seconds to Android's constants.
const ANDROID_LONG_DURATION = 0.001;

export function showToast({ kind, message }: Toast): void {
  if (Platform.OS === 'android') {
    toast({ title: message, duration: ANDROID_LONG_DURATION });
    return;
  }
  // An icon takes a third of the fixed width of the iOS toast, which would truncate most errors.
  toast({ title: message, preset: kind === 'success' ? 'done' : 'none', haptic: kind });
  AccessibilityInfo.announceForAccessibility(message);
}
