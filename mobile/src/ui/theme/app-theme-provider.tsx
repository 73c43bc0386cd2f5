import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { TamaguiProvider } from 'tamagui';

import { tamaguiConfig } from './tamagui-config';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      {children}
    </TamaguiProvider>
  );
}
