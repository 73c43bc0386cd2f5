import { Button } from '@classroom/mobile/src/ui/button';
import { Heading } from '@classroom/mobile/src/ui/heading';
import { Text } from '@classroom/mobile/src/ui/text';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { XStack, YStack } from 'tamagui';
import { useStore } from 'zustand';

import type { Feedback } from './feedback';
import { FloatingSurface } from './floating-surface';

// The buttons share a row if both labels fit, as in a native alert.
const BUTTON_STYLE = { flexGrow: 1, minWidth: '47%' } as const;

export function ConfirmationDialog({ feedback }: { feedback: Feedback }): ReactNode {
  const confirmation = useStore(feedback.store, (state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, cancelLabel, confirmLabel, isDestructive, resolveConfirmation } =
    confirmation;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => resolveConfirmation(false)}>
      <YStack
        flex={1}
        alignItems="center"
        justifyContent="center"
        padding={16}
        backgroundColor="rgba(0, 0, 0, 0.45)"
      >
        <FloatingSurface width="100%" maxWidth={340} padding={20} gap={8}>
          <Heading variant="heading">{title}</Heading>
          <Text color="$muted">{message}</Text>
          <XStack flexWrap="wrap-reverse" gap={8} marginTop={12}>
            <Button
              label={cancelLabel}
              variant="secondary"
              style={BUTTON_STYLE}
              onPress={() => resolveConfirmation(false)}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              style={BUTTON_STYLE}
              onPress={() => resolveConfirmation(true)}
            />
          </XStack>
        </FloatingSurface>
      </YStack>
    </Modal>
  );
}
