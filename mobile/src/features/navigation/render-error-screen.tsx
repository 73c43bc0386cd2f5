import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Screen } from '../../ui/screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen hasNativeHeader={false}>
      <EmptyState
        illustration={<IconIllustration icon={TriangleAlert} />}
        title="Something went wrong"
        message="Your classes and any running session are safe."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
