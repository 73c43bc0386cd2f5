import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

// A warning is outlined, not amber or red: on the dashboard those colors mean a student's state.
const BANNER_COLORS = {
  info: { backgroundColor: '$accentTint', borderColor: '$accentTint' },
  warning: { backgroundColor: '$surface', borderColor: '$text' },
} as const;

interface BannerProps {
  icon: LucideIcon;
  message: string;
  kind?: keyof typeof BANNER_COLORS;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  kind = 'info',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  useAnnouncement(message);

  return (
    <XStack
      {...BANNER_COLORS[kind]}
      alignItems="center"
      minHeight={MIN_TOUCH_SIZE}
      paddingLeft={12}
      paddingRight={onDismiss ? 0 : 12}
      borderRadius="$button"
      borderWidth={1.5}
    >
      <Icon icon={icon} color={kind === 'info' ? 'accent' : 'text'} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={12} marginLeft={10}>
        <Text role="status" variant="footnote" flexGrow={1} flexBasis={96} paddingVertical={8}>
          {message}
        </Text>
        {action ? (
          <Touchable onPress={action.onPress}>
            <Text variant="label" color="$accent">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </XStack>
      {onDismiss ? <IconButton icon={X} label="Dismiss" size={20} onPress={onDismiss} /> : null}
    </XStack>
  );
}
