import type { ReactNode } from 'react';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { ListRow } from './list-row';
import { TABULAR_FIGURES, Text } from './text';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  labelAccessory?: ReactNode;
  valueAccessory?: ReactNode;
}

export function ValueRow({
  label,
  value,
  labelAccessory,
  valueAccessory,
}: ValueRowProps): ReactNode {
  return (
    <View accessible>
      <ListRow flexWrap="wrap" alignContent="center" rowGap={0}>
        {labelAccessory}
        <Text color="$muted" flexGrow={1}>
          {label}
        </Text>
        <XStack alignItems="center" gap={8} flexShrink={1}>
          {valueAccessory}
          <Text variant="strong" style={TABULAR_FIGURES}>
            {value}
          </Text>
        </XStack>
      </ListRow>
    </View>
  );
}
