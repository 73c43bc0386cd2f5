import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { formatTimer } from '../../ui/format-time';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import type { CardContentProps } from './card-content-props';
import { RecentActivityBars } from './recent-activity-bars';

const BARS_WIDTH_RATIO = 0.46;
const MAX_BARS_WIDTH = 120;

export function CardFooter({ student, cardData, layout, color }: CardContentProps): ReactNode {
  const { fidgetMs } = cardData;
  const { timeFontSize, labelFontSize, padding } = layout.metrics;
  const lineHeight = Math.round(timeFontSize * 1.25);
  const barsWidth = Math.min((layout.cardWidth - 2 * padding) * BARS_WIDTH_RATIO, MAX_BARS_WIDTH);

  if (fidgetMs === null && student.watchId === null) {
    return (
      <Text color={`$${color}`} fontSize={labelFontSize} lineHeight={lineHeight}>
        Tap to assign
      </Text>
    );
  }

  return (
    <XStack alignItems="center" justifyContent="space-between">
      <Text
        variant="strong"
        flexShrink={0}
        color={`$${color}`}
        fontSize={timeFontSize}
        lineHeight={lineHeight}
        style={TABULAR_FIGURES}
      >
        {fidgetMs === null ? '--:--' : formatTimer(fidgetMs)}
      </Text>
      {fidgetMs === null ? null : (
        <RecentActivityBars
          student={student}
          color={color}
          width={Math.floor(barsWidth)}
          height={timeFontSize}
        />
      )}
    </XStack>
  );
}
