import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppController } from '../../services/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const isSignedIn = useStore(useAppController().store, (state) => state.accountServices !== null);

  return (
    <Screen hasNativeHeader={false}>
      <EmptyState
        illustration={<IconIllustration icon={SearchX} />}
        title="This link doesn’t lead anywhere"
        message="It may be out of date or mistyped."
      >
        <Button
          label="Go to the start"
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
