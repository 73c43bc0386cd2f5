import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE } from '../../ui/text';
import { FONT_FAMILIES } from '../../ui/theme/fonts';
import type { ColorName } from '../../ui/theme/palettes';
import { usePalette } from '../../ui/theme/use-palette';

export const LINE_HEIGHT_RATIO = 1.18;

interface CardTextProps {
  children: ReactNode;
  color: ColorName;
  fontSize: number;
  weight?: keyof typeof FONT_FAMILIES;
  style?: TextStyle;
}

/** For text that packets re-render. It skips the style resolution of Tamagui's `Text`. */
export function CardText({
  children,
  color,
  fontSize,
  weight = 'semibold',
  style,
}: CardTextProps): ReactNode {
  const palette = usePalette();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        flexShrink: 1,
        color: palette[color],
        fontFamily: FONT_FAMILIES[weight],
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
        ...style,
      }}
    >
      {children}
    </Text>
  );
}
