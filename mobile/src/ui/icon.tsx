import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/use-palette';

interface IconProps {
  icon: LucideIcon;
  color: ColorName;
  size?: number;
}

/** A decorative icon: the text or the control around it carries the meaning. */
export function Icon({ icon: IconComponent, color, size = 20 }: IconProps): ReactNode {
  const palette = usePalette();

  return (
    <View aria-hidden>
      <IconComponent color={palette[color]} size={size} />
    </View>
  );
}
