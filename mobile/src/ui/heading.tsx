import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GetProps } from 'tamagui';

import { Text } from './text';

/** Text that screen readers announce, and jump to, as a heading. */
export function Heading(props: GetProps<typeof Text>): ReactNode {
  return (
    <View accessible role="heading" style={{ flexShrink: 1 }}>
      <Text variant="heading" {...props} />
    </View>
  );
}
