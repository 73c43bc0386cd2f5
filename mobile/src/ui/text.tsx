import type { TextStyle } from 'react-native';
import { styled, Text as TamaguiText } from 'tamagui';

/** Keeps a running time from changing its width. */
export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const MAX_FONT_SCALE = 2;

export const Text = styled(TamaguiText, {
  color: '$text',
  flexShrink: 1,
  textAlign: 'left',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  variants: {
    variant: {
      caption: { fontFamily: '$regular', fontSize: 12, lineHeight: 16 },
      footnote: { fontFamily: '$regular', fontSize: 14, lineHeight: 20 },
      label: { fontFamily: '$semibold', fontSize: 14, lineHeight: 20 },
      body: { fontFamily: '$regular', fontSize: 17, lineHeight: 23 },
      strong: { fontFamily: '$semibold', fontSize: 17, lineHeight: 23 },
      heading: { fontFamily: '$bold', fontSize: 22, lineHeight: 28 },
      title: { fontFamily: '$bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
      largeTitle: { fontFamily: '$bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
    },
  } as const,
  defaultVariants: { variant: 'body' },
});
