import { toast } from 'burnt';
import { AccessibilityInfo, Platform, ToastAndroid } from 'react-native';

import type { Toast } from '../device/toast';

export function showToast({ kind, message }: Toast): void {
  if (Platform.OS === 'android') {
    // burnt 0.13 passes `duration * 1000` where Android expects its SHORT or LONG constant, and any
    // other value means SHORT. Pass seconds here once burnt maps them to those constants.
    toast({ title: message, duration: ToastAndroid.LONG / 1000 });
    return;
  }
  // An icon takes a third of the fixed width of the iOS toast, which would truncate most errors.
  toast({ title: message, preset: kind === 'success' ? 'done' : 'none', haptic: kind });
  AccessibilityInfo.announceForAccessibility(message);
}
