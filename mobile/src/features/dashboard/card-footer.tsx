import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimer } from '../../ui/format-time';
import { TABULAR_FIGURES } from '../../ui/text';
import type { CardContentProps } from './card-content-props';
import { CardText, LINE_HEIGHT_RATIO } from './card-text';
import { RecentActivityBars } from './recent-activity-bars';

const BARS_WIDTH_RATIO = 0.46;
const MAX_BARS_WIDTH = 120;

export function CardFooter({ student, cardData, layout, color }: CardContentProps): ReactNode {
  const { fidgetMs } = cardData;
  const { timeFontSize, labelFontSize, padding } = layout.metrics;
  const barsWidth = Math.min((layout.cardWidth - 2 * padding) * BARS_WIDTH_RATIO, MAX_BARS_WIDTH);

  if (fidgetMs === null && student.watchId === null) {
    const lineHeight = Math.round(timeFontSize * LINE_HEIGHT_RATIO);
    return (
      <CardText color={color} fontSize={labelFontSize} weight="regular" style={{ lineHeight }}>
        Tap to assign
      </CardText>
    );
  }

  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }}>
      <CardText color={color} fontSize={timeFontSize} style={{ ...TABULAR_FIGURES, flexShrink: 0 }}>
        {fidgetMs === null ? '--:--' : formatTimer(fidgetMs)}
      </CardText>
      {fidgetMs === null ? null : (
        <RecentActivityBars
          student={student}
          color={color}
          width={Math.floor(barsWidth)}
          height={timeFontSize}
        />
      )}
    </View>
  );
}
