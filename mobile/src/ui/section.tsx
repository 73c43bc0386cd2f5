import type { PropsWithChildren, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Text } from './text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <YStack gap={8}>
      <Text variant="label" color="$muted" paddingHorizontal={4}>
        {title}
      </Text>
      {children}
    </YStack>
  );
}
