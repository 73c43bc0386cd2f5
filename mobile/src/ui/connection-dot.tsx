import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

/** A green disc when connected and an empty ring otherwise, so color is not the only signal. */
export function ConnectionDot({ isConnected }: { isConnected: boolean }): ReactNode {
  return (
    <YStack
      role="img"
      aria-label={isConnected ? 'Connected' : 'Not connected'}
      width={10}
      height={10}
      borderRadius={5}
      borderWidth={1.5}
      borderColor={isConnected ? '$connected' : '$border'}
      backgroundColor={isConnected ? '$connected' : 'transparent'}
    />
  );
}
