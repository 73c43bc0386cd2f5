import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Icon } from './icon';

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <YStack padding={10} borderRadius="$field" backgroundColor="$accentTint">
      <Icon icon={icon} color="accent" size={22} />
    </YStack>
  );
}
