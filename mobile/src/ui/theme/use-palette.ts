import { useThemeName } from 'tamagui';

import { type Palette, PALETTES } from './palettes';

/** Returns the theme's color values, for components that do not take Tamagui tokens. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
