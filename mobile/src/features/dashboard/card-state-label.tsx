import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { StateGlyph } from '../../ui/state-glyph';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme/use-palette';
import type { CardContentProps } from './card-content-props';
import { getDisplayState } from '../watch-status/card-status';

export function CardStateLabel({ cardData, layout, color }: CardContentProps): ReactNode {
  const { status, statusLabel } = cardData;
  const { isStacked, glyphWidth, labelFontSize } = layout.metrics;
  const palette = usePalette();
  const displayState = getDisplayState(status);

  return (
    <XStack
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'flex-start' : 'center'}
      gap={isStacked ? 4 : glyphWidth / 4}
    >
      {/* The longer no-data labels need a small card's whole width. */}
      {isStacked || displayState !== 'noData' ? (
        <StateGlyph
          state={displayState}
          color={palette[color]}
          width={glyphWidth * layout.fontScale}
        />
      ) : null}
      <Text
        variant="label"
        color={`$${color}`}
        fontSize={labelFontSize}
        lineHeight={Math.round(labelFontSize * 1.2)}
      >
        {statusLabel}
      </Text>
    </XStack>
  );
}
