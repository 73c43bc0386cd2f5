import type { PropsWithChildren, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Heading } from './heading';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Fills a `Screen` with an explanation. `children` are the buttons that lead on. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={24} paddingBottom={40}>
      {illustration}
      <YStack gap={8} maxWidth={300}>
        <Heading textAlign="center">{title}</Heading>
        <Text color="$muted" textAlign="center">
          {message}
        </Text>
      </YStack>
      <YStack gap={8} width="100%" maxWidth={300}>
        {children}
      </YStack>
    </YStack>
  );
}
