import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from './theme/palettes';
import { usePalette } from './theme/use-palette';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactNode {
  const palette = usePalette();

  return <ActivityIndicator aria-label="In progress" color={palette[color]} size={size} />;
}
