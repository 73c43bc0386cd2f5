import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from './theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewStyle;
}

/** The base of every control: a button role, the minimum touch size and a pressed state. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.base, pressed && styles.pressed, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
