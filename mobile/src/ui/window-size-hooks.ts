import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

/** In a narrow window, or with large text, ornaments and button icons give way to text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH * fontScale;
}

/** In a short window, illustrations shrink to leave room for the controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
