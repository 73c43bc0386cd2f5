import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { XStack } from 'tamagui';

import { ContentColumn } from './content-column';
import { HeaderButton } from './header-button';
import { Heading } from './heading';
import { useScreenPadding } from './use-screen-padding';

interface SheetScreenProps extends PropsWithChildren {
  title: ReactNode;
  onDone: () => void;
}

/** The content of a native form sheet. It draws its own title: Android sheets have no header. */
export function SheetScreen({ title, onDone, children }: SheetScreenProps): ReactNode {
  const padding = useScreenPadding();

  return (
    <ScrollView
      nestedScrollEnabled
      contentContainerStyle={{
        ...padding.horizontal,
        paddingTop: 20,
        paddingBottom: padding.bottom,
      }}
    >
      <ContentColumn gap={12}>
        <XStack alignItems="center" justifyContent="space-between" marginLeft={4} marginRight={-10}>
          <Heading>{title}</Heading>
          <HeaderButton label="Done" isPrimary onPress={onDone} />
        </XStack>
        {children}
      </ContentColumn>
    </ScrollView>
  );
}
