import type { PropsWithChildren, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { YStack } from 'tamagui';

import { ContentColumn } from './content-column';
import { ScreenFooter } from './screen-footer';
import { MAX_CONTENT_WIDTH } from './theme/metrics';
import { useScreenPadding } from './use-screen-padding';

// Room for the focused field's error message and the control that follows it.
const KEYBOARD_BOTTOM_OFFSET = 120;

interface ScreenProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  footer?: ReactNode;
  hasNativeHeader?: boolean;
  maxWidth?: number;
}

/** A scrolling page that stays clear of the safe areas and the keyboard. */
export function Screen({
  children,
  footer,
  hasNativeHeader = true,
  maxWidth = MAX_CONTENT_WIDTH,
  refreshControl,
}: ScreenProps): ReactNode {
  const padding = useScreenPadding();

  return (
    <YStack flex={1} paddingTop={hasNativeHeader ? 0 : padding.top} backgroundColor="$background">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={{
          ...padding.horizontal,
          flexGrow: 1,
          paddingTop: 8,
          paddingBottom: footer ? 8 : padding.bottom,
        }}
      >
        <ContentColumn flexGrow={1} gap={16} maxWidth={maxWidth}>
          {children}
        </ContentColumn>
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </YStack>
  );
}
