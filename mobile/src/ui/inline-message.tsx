import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const MESSAGE_STYLES = {
  error: { icon: CircleAlert, iconColor: 'danger', textColor: '$danger', role: 'alert' },
  note: { icon: Info, iconColor: 'muted', textColor: '$muted', role: 'status' },
  success: { icon: CircleCheck, iconColor: 'connected', textColor: '$text', role: 'status' },
} as const;

interface InlineMessageProps {
  kind: keyof typeof MESSAGE_STYLES;
  message: string;
}

export function InlineMessage({ kind, message }: InlineMessageProps): ReactNode {
  const { icon, iconColor, textColor, role } = MESSAGE_STYLES[kind];
  useAnnouncement(message);

  return (
    <XStack gap={8} paddingHorizontal={2}>
      <YStack paddingTop={2}>
        <Icon icon={icon} color={iconColor} size={16} />
      </YStack>
      <Text role={role} variant="label" color={textColor}>
        {message}
      </Text>
    </XStack>
  );
}
