import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { HeaderButton } from '../../ui/header-button';

interface ModalHeaderProps {
  /** The label of the leading button, which closes the modal. Omit it for no such button. */
  closeLabel?: string;
  action?: { label: string; onPress: () => void };
}

/** Sets the buttons of the current modal's native header. */
export function ModalHeader({ closeLabel, action }: ModalHeaderProps): ReactNode {
  return (
    <Stack.Screen
      options={{
        headerBackVisible: false,
        headerLeft: () =>
          closeLabel ? <HeaderButton label={closeLabel} onPress={() => router.back()} /> : null,
        headerRight: () => (action ? <HeaderButton {...action} isPrimary /> : null),
      }}
    />
  );
}
