import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../../ui/theme/use-palette';
import { createStackOptions } from './screen-options';

export function AuthLayout(): ReactNode {
  const palette = usePalette();

  return (
    <Stack screenOptions={{ ...createStackOptions(palette), headerTitle: () => null }}>
      <Stack.Screen name="sign-in" options={{ title: 'Sign in', headerShown: false }} />
    </Stack>
  );
}
