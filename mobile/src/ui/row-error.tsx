import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { InlineMessage } from './inline-message';

/** An error message below the `ListRow` that it belongs to. */
export function RowError({ message }: { message: string }): ReactNode {
  return (
    <YStack paddingHorizontal={16} paddingBottom={12}>
      <InlineMessage kind="error" message={message} />
    </YStack>
  );
}
