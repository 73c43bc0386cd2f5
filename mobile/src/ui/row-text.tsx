import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { Text } from './text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  isEmphasized?: boolean;
}

/** A list row's title and subtitle. It takes the row's remaining width. */
export function RowText({ title, subtitle, isEmphasized = true }: RowTextProps): ReactNode {
  return (
    <YStack flex={1}>
      <Text variant={isEmphasized ? 'strong' : 'body'}>{title}</Text>
      {subtitle ? (
        <Text variant="footnote" color="$muted">
          {subtitle}
        </Text>
      ) : null}
    </YStack>
  );
}
