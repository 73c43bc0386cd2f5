import type { PropsWithChildren, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { BrandMark } from '../../ui/brand-mark';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/heading';
import { Text } from '../../ui/text';
import { useIsShortWindow } from '../../ui/window-size-hooks';

const MAX_FORM_WIDTH = 420;

interface AuthPageProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  hasNativeHeader?: boolean;
}

export function AuthPage({
  title,
  subtitle,
  hasNativeHeader = true,
  children,
}: AuthPageProps): ReactNode {
  const isTallWindow = !useIsShortWindow();

  return (
    <Screen hasNativeHeader={hasNativeHeader} maxWidth={MAX_FORM_WIDTH}>
      <YStack
        flexGrow={1}
        justifyContent="center"
        gap={isTallWindow ? 16 : 12}
        paddingHorizontal={8}
        paddingBottom={isTallWindow && hasNativeHeader ? 96 : 0}
      >
        <YStack
          alignItems="center"
          gap={isTallWindow ? 12 : 4}
          marginBottom={isTallWindow ? 16 : 0}
        >
          <BrandMark width={isTallWindow ? 224 : 112} />
          <Heading
            variant={isTallWindow ? 'largeTitle' : 'heading'}
            textAlign="center"
            marginTop={8}
          >
            {title}
          </Heading>
          <Text color="$muted" textAlign="center">
            {subtitle}
          </Text>
        </YStack>
        {children}
      </YStack>
    </Screen>
  );
}
