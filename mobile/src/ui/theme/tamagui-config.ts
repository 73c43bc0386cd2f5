import { createTamagui } from 'tamagui';

import { FONT_FAMILIES } from './fonts';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING } from './metrics';
import { PALETTES } from './palettes';

// Tamagui reads each token group's default from its `true` key.
const fontSizes = { true: 17 };

export const tamaguiConfig = createTamagui({
  fonts: {
    regular: { family: FONT_FAMILIES.regular, size: fontSizes },
    medium: { family: FONT_FAMILIES.medium, size: fontSizes },
    semibold: { family: FONT_FAMILIES.semibold, size: fontSizes },
    bold: { family: FONT_FAMILIES.bold, size: fontSizes },
  },
  tokens: {
    radius: { ...RADII, true: RADII.card },
    size: { true: MIN_TOUCH_SIZE },
    space: { true: SCREEN_PADDING },
    zIndex: { true: 0 },
  },
  themes: PALETTES,
  settings: {
    defaultFont: 'regular',
    defaultPosition: 'relative',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
