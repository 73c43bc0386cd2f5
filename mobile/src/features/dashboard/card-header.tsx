import { countCodePoints } from '@classroom/domain/names';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { SignalBars } from '../../ui/signal-bars';
import { usePalette } from '../../ui/theme/use-palette';
import type { CardContentProps } from './card-content-props';
import { CardText, LINE_HEIGHT_RATIO } from './card-text';
import type { GridLayout } from './compute-grid-layout';

const CONNECTION_ICONS = {
  connected: Bluetooth,
  connecting: BluetoothSearching,
  disconnected: BluetoothOff,
  lost: BluetoothOff,
};
const ICON_GAP = 4;
const CHARACTER_WIDTH_RATIO = 0.62;

/** Shrinks a long name towards one line, but not below the label's size; past that it wraps. */
function getNameFontSize(
  displayName: string,
  { cardWidth, fontScale, metrics }: GridLayout,
): number {
  const availableWidth = cardWidth - 2 * metrics.padding - metrics.iconWidth - ICON_GAP;
  const widthPerPoint = countCodePoints(displayName) * CHARACTER_WIDTH_RATIO * fontScale;
  const singleLineFontSize = Math.floor(availableWidth / widthPerPoint);
  return Math.max(metrics.labelFontSize, Math.min(metrics.nameFontSize, singleLineFontSize));
}

export function CardHeader({ student, cardData, layout, color }: CardContentProps): ReactNode {
  const palette = usePalette();
  const { iconWidth, nameFontSize } = layout.metrics;
  const fontSize = getNameFontSize(student.displayName, layout);
  const rowHeight = Math.round(nameFontSize * LINE_HEIGHT_RATIO);

  return (
    <View style={{ flexDirection: 'row', gap: ICON_GAP, minHeight: rowHeight }}>
      <CardText
        color={color}
        fontSize={fontSize}
        weight="bold"
        style={{ flex: 1, minWidth: 0, alignSelf: 'center' }}
      >
        {student.displayName}
      </CardText>
      {student.watchId === null ? null : (
        <View
          aria-hidden
          style={{ height: Math.min(rowHeight, 2 * iconWidth), justifyContent: 'center' }}
        >
          {cardData.signalBarCount > 0 ? (
            <SignalBars
              barCount={cardData.signalBarCount}
              color={palette[color]}
              width={iconWidth}
            />
          ) : (
            <Icon icon={CONNECTION_ICONS[cardData.connection]} color={color} size={iconWidth} />
          )}
        </View>
      )}
    </View>
  );
}
