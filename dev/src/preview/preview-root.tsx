import { Application } from '@classroom/mobile/src/application';
import { AppThemeProvider } from '@classroom/mobile/src/ui/theme/app-theme-provider';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { SimulatorPanel } from '../panel/simulator-panel';
import { ConfirmationDialog } from './confirmation-dialog';
import type { Preview } from './preview';
import { ToastView } from './toast-view';

/** Stays above modal screens, which iOS presents over every view of the root. */
function Overlay({ children }: PropsWithChildren): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function PreviewRoot({ preview }: { preview: Preview }): ReactNode {
  const { launchCount, isPanelHidden } = useStore(preview.store);

  return (
    <SafeAreaProvider>
      {launchCount > 0 ? <Application key={launchCount} services={preview.services} /> : null}
      <AppThemeProvider>
        <Overlay>
          {isPanelHidden ? null : <SimulatorPanel preview={preview} />}
          <ToastView feedback={preview.feedback} />
        </Overlay>
        <ConfirmationDialog feedback={preview.feedback} />
      </AppThemeProvider>
    </SafeAreaProvider>
  );
}
