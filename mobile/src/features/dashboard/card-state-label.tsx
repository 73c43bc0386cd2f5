import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StateGlyph } from '../../ui/state-glyph';
import { usePalette } from '../../ui/theme/use-palette';
import type { CardContentProps } from './card-content-props';
import { CardText } from './card-text';
import { getDisplayState } from '../watch-status/card-status';

export function CardStateLabel({ cardData, layout, color }: CardContentProps): ReactNode {
  const { status, statusLabel } = cardData;
  const { isStacked, glyphWidth, labelFontSize } = layout.metrics;
  const palette = usePalette();
  const displayState = getDisplayState(status);

  return (
    <View
      style={
        isStacked ? { gap: 4 } : { flexDirection: 'row', alignItems: 'center', gap: glyphWidth / 4 }
      }
    >
      {/* The longer no-data labels need a small card's whole width. */}
      {isStacked || displayState !== 'noData' ? (
        <StateGlyph
          state={displayState}
          color={palette[color]}
          width={glyphWidth * layout.fontScale}
        />
      ) : null}
      <CardText color={color} fontSize={labelFontSize}>
        {statusLabel}
      </CardText>
    </View>
  );
}
