import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Text } from './text';

export function PageHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <YStack paddingHorizontal={4}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="$muted">{subtitle}</Text>
    </YStack>
  );
}
