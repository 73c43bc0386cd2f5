import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive = false,
}: ActionRowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'accent';

  return (
    <Touchable onPress={onPress}>
      <ListRow>
        <Icon icon={icon} color={color} />
        <Text variant="strong" color={`$${color}`}>
          {label}
        </Text>
      </ListRow>
    </Touchable>
  );
}
