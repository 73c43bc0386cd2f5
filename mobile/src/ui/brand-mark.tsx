import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { GLYPH_PATHS, GLYPH_STROKE } from './glyph-paths';
import { PALETTES } from './theme/palettes';
import { STATE_COLORS } from './theme/state-colors';
import { usePalette } from './theme/use-palette';

const TILES = [
  { state: 'calm', transform: 'translate(44 50) rotate(-9)' },
  { state: 'low', transform: 'translate(112 42)' },
  { state: 'high', transform: 'translate(180 50) rotate(9)' },
] as const;

/** The three state tiles of the app icon, in their light colors in both themes. */
export function BrandMark({ width = 224 }: { width?: number }): ReactNode {
  const { background } = usePalette();

  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 96) / 224} viewBox="0 0 224 96">
        {TILES.map(({ state, transform }) => (
          <G key={state} transform={transform}>
            <Rect
              x={-40}
              y={-40}
              width={80}
              height={80}
              rx={22}
              fill={PALETTES.light[STATE_COLORS[state].fill]}
              stroke={background}
              strokeWidth={4}
            />
            <Path
              d={GLYPH_PATHS[state]}
              transform="scale(1.35) translate(-16 -12)"
              stroke={PALETTES.light[STATE_COLORS[state].text]}
              {...GLYPH_STROKE}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
