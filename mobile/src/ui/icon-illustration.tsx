import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from './icon';
import { Pulse } from './pulse';
import { usePalette } from './theme/use-palette';
import { useIsShortWindow } from './window-size-hooks';

interface IconIllustrationProps {
  icon: LucideIcon;
  isPulsing?: boolean;
}

/** An icon at the center of concentric circles. */
export function IconIllustration({ icon, isPulsing = false }: IconIllustrationProps): ReactNode {
  const { accent } = usePalette();
  const size = useIsShortWindow() ? 104 : 160;

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      {isPulsing ? (
        <Pulse style={{ inset: size * 0.14, borderRadius: size, backgroundColor: accent }} />
      ) : null}
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={{ position: 'absolute' }}>
        <Circle r={50} fill={accent} opacity={0.08} />
        <Circle r={36} fill={accent} opacity={0.09} />
        <Circle r={22} fill={accent} />
      </Svg>
      <Icon icon={icon} color="onAccent" size={size * 0.22} />
    </View>
  );
}
