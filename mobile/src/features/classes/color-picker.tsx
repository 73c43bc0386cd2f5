import { type ClassColor, classColorSchema } from '@classroom/domain/snapshot';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Section } from '../../ui/section';
import { CLASS_COLORS, ON_CLASS_COLOR } from '../../ui/theme/palettes';
import { Touchable } from '../../ui/touchable';

interface ColorPickerProps {
  selectedColor: ClassColor;
  onSelect: (color: ClassColor) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactNode {
  return (
    <Section title="Color">
      <XStack
        role="radiogroup"
        aria-label="Color"
        flexWrap="wrap"
        padding={8}
        borderRadius="$card"
        backgroundColor="$surface"
      >
        {classColorSchema.options.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === selectedColor}
            onPress={() => onSelect(color)}
            style={{ width: '25%', alignItems: 'center', paddingVertical: 4 }}
          >
            <YStack
              padding={3}
              borderRadius={29}
              borderWidth={2}
              borderColor={color === selectedColor ? CLASS_COLORS[color] : 'transparent'}
            >
              <YStack
                width={48}
                height={48}
                alignItems="center"
                justifyContent="center"
                borderRadius={24}
                backgroundColor={CLASS_COLORS[color]}
              >
                {color === selectedColor ? (
                  <Check color={ON_CLASS_COLOR} strokeWidth={2.6} />
                ) : null}
              </YStack>
            </YStack>
          </Touchable>
        ))}
      </XStack>
    </Section>
  );
}
