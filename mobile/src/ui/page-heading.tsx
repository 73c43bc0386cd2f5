import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Heading } from './heading';
import { Text } from './text';

const MAX_LARGE_TITLE_LENGTH = 20;

export function PageHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <YStack paddingHorizontal={4}>
      <Heading variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'largeTitle'}>
        {title}
      </Heading>
      <Text color="$muted">{subtitle}</Text>
    </YStack>
  );
}
