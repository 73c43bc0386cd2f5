import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

const BAR_HEIGHTS = [5, 8, 12, 16];

export function formatSignalLabel(barCount: number): string {
  return `Signal ${barCount} of ${BAR_HEIGHTS.length} bars`;
}

interface SignalBarsProps {
  barCount: number;
  color: string;
  width?: number;
}

export function SignalBars({ barCount, color, width = 20 }: SignalBarsProps): ReactNode {
  return (
    <View role="img" aria-label={formatSignalLabel(barCount)}>
      <Svg width={width} height={width * 0.8} viewBox="0 0 20 16" fill={color}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * 5.4}
            y={16 - height}
            width={3.8}
            height={height}
            rx={1.9}
            opacity={index < barCount ? 1 : 0.28}
          />
        ))}
      </Svg>
    </View>
  );
}
