import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to screen readers whenever it changes. Live regions exist only on Android. */
export function useAnnouncement(message: string): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    // Screens lower in the stack stay mounted, and would repeat or interrupt the visible one.
    const isScreenVisible = navigation?.isFocused() ?? true;
    if (isScreenVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
