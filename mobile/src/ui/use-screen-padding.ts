import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from './theme/metrics';

interface ScreenPadding {
  /** For a screen without a native header, which otherwise covers the top inset. */
  top: number;
  bottom: number;
  horizontal: { paddingLeft: number; paddingRight: number };
}

/** Returns the padding that keeps content inside the safe area and off the screen's edges. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();

  return {
    top: insets.top + 8,
    bottom: Math.max(insets.bottom + 4, SCREEN_PADDING),
    horizontal: {
      paddingLeft: insets.left + SCREEN_PADDING,
      paddingRight: insets.right + SCREEN_PADDING,
    },
  };
}
