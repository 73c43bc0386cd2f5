import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GLYPH_PATHS, GLYPH_STROKE } from './glyph-paths';
import type { DisplayState } from './theme/state-colors';

interface StateGlyphProps {
  state: DisplayState;
  color: string;
  width: number;
}

export function StateGlyph({ state, color, width }: StateGlyphProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 32 24">
        <Path d={GLYPH_PATHS[state]} stroke={color} {...GLYPH_STROKE} />
      </Svg>
    </View>
  );
}
