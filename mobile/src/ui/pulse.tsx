import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** A decorative shape that fades in and out on the UI thread. With Reduce Motion it is static. */
export function Pulse({ style }: { style: ViewStyle }): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      testID="pulse"
      style={[styles.base, style, !isMotionReduced && styles.animated]}
    />
  );
}

const styles = css.create({
  base: { position: 'absolute', pointerEvents: 'none', opacity: 0.25 },
  animated: {
    animationName: { from: { opacity: 0.4 }, to: { opacity: 0.08 } },
    animationDuration: 1000,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
