import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Heading } from './heading';
import { Text } from './text';

export function PageHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <YStack paddingHorizontal={4}>
      <Heading variant="largeTitle">{title}</Heading>
      <Text color="$muted">{subtitle}</Text>
    </YStack>
  );
}
