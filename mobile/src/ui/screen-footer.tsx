import type { PropsWithChildren, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { ContentColumn } from './content-column';
import { useScreenPadding } from './use-screen-padding';

/** Holds a screen's main buttons below its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const padding = useScreenPadding();

  return (
    <YStack {...padding.horizontal} paddingTop={12} paddingBottom={padding.bottom}>
      <ContentColumn gap={8}>{children}</ContentColumn>
    </YStack>
  );
}
