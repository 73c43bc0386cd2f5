import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useThemeName } from 'tamagui';
import { useStore } from 'zustand';

import { useAppController } from '../../services/app-context';
import { usePalette } from '../../ui/theme/use-palette';

export function RootLayout(): ReactNode {
  const isSignedIn = useStore(useAppController().store, (state) => state.accountServices !== null);
  const { background, accent, text } = usePalette();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: background, primary: accent, text };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
