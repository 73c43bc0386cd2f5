import { router, Stack } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useRoster } from '../../services/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Screen } from '../../ui/screen';
import { FirstLoadState } from '../sync/first-load-state';

/** Replaces a screen whose row is not in the roster. */
export function MissingRowScreen({
  rowKind,
}: {
  rowKind: 'class' | 'student' | 'watch';
}): ReactNode {
  const isLoaded = useRoster((state) => state.loadStatus === 'loaded');

  return (
    <Screen>
      {/* Header options outlive the component that set them. */}
      <Stack.Screen options={{ headerTitle: () => null, headerRight: undefined }} />
      {isLoaded ? (
        <EmptyState
          illustration={<IconIllustration icon={SearchX} />}
          title={`This ${rowKind} was removed`}
          message="It may have happened on another device that uses your account."
        >
          {rowKind === 'class' ? (
            <Button label="Back to classes" onPress={() => router.dismissTo('/')} />
          ) : (
            <Button label="Go back" onPress={() => router.back()} />
          )}
        </EmptyState>
      ) : (
        <FirstLoadState />
      )}
    </Screen>
  );
}
