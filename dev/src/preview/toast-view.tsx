import { Icon } from '@classroom/mobile/src/ui/icon';
import { Text } from '@classroom/mobile/src/ui/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from 'tamagui';
import { useStore } from 'zustand';

import type { Feedback } from './feedback';
import { FloatingSurface } from './floating-surface';

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'connected' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

export function ToastView({ feedback }: { feedback: Feedback }): ReactNode {
  const toast = useStore(feedback.store, (state) => state.toast);
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <YStack
      position="absolute"
      top={insets.top + 8}
      left={16}
      right={16}
      alignItems="center"
      pointerEvents="none"
    >
      <FloatingSurface
        role={toast.kind === 'error' ? 'alert' : 'status'}
        flexDirection="row"
        alignItems="center"
        gap={10}
        maxWidth="100%"
        paddingHorizontal={18}
        paddingVertical={13}
      >
        <Icon {...TOAST_ICONS[toast.kind]} />
        <Text variant="label">{toast.message}</Text>
      </FloatingSurface>
    </YStack>
  );
}
