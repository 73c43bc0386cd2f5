import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen readers whenever it changes. Live regions exist only on Android. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
