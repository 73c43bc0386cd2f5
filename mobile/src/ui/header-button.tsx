import type { ReactNode } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

/** A native header has a fixed height, which larger text would overflow. */
export const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function HeaderButton({ label, onPress, isPrimary = false }: HeaderButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={{ paddingHorizontal: 14 }}>
      <Text
        variant={isPrimary ? 'strong' : 'body'}
        color="$accent"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
