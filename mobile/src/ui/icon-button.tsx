import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import type { ColorName } from './theme/palettes';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  size = 24,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ alignItems: 'center' }}>
      <Icon icon={icon} color={color} size={size} />
    </Touchable>
  );
}
