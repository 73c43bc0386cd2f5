import type { ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Text } from './text';
import { RADII } from './theme/metrics';
import { usePalette } from './theme/use-palette';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();

  return (
    <XStack role="tablist" padding={3} borderRadius="$button" backgroundColor="$surface">
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={{
            flex: 1,
            paddingHorizontal: 8,
            borderRadius: RADII.field,
            backgroundColor: value === selectedValue ? palette.accentTint : undefined,
          }}
        >
          <Text
            variant="label"
            textAlign="center"
            color={value === selectedValue ? '$accent' : '$muted'}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </XStack>
  );
}
