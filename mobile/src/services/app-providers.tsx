import { useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppThemeProvider } from '../ui/theme/app-theme-provider';
import { FONT_SOURCES } from '../ui/theme/fonts';
import { AppContext } from './app-context';
import { createAppController } from './app-controller';
import type { Services } from './services';

/** Sits above the router, so a render error in a screen does not end a class session. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [appController] = useState(() => createAppController(services));
  const isRestored = useStore(appController.store, (state) => state.isRestored);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => appController.startApp(), [appController]);
  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <AppContext value={appController}>{isReady ? children : null}</AppContext>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
