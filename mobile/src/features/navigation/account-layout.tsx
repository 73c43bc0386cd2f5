import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '../../services/account-context';
import { useAppController } from '../../services/app-context';
import { usePalette } from '../../ui/theme/use-palette';
import { AlertPlayer } from '../dashboard/alert-player';
import { createModalOptions, createSheetOptions, createStackOptions } from './screen-options';

const OPTIONS_BY_ROUTE_NAME = {
  index: { title: 'Classes', headerShown: false },
  settings: { title: 'Settings' },
  'delete-account': createModalOptions('Delete account'),
  pairing: { title: 'Pair watches' },
  'classes/new': createModalOptions('New class'),
  'classes/[classId]/edit': createModalOptions('Edit class'),
  'classes/[classId]/menu': createSheetOptions(0.65),
  'classes/[classId]/options': createSheetOptions(0.75),
  // iOS 26 starts the back gesture anywhere by default, which would capture a row's swipe.
  'classes/[classId]/roster': { title: 'Roster', fullScreenGestureEnabled: false },
  'classes/[classId]/add-students': createModalOptions('Add student'),
  'classes/[classId]/assign-watches': createModalOptions('Hand out watches'),
  'classes/[classId]/summary/index': createModalOptions('Session summary'),
  // Full screen, so that no other student shows behind it.
  'classes/[classId]/summary/[studentId]': {
    title: 'Session summary',
    presentation: 'fullScreenModal',
  },
  'students/[studentId]': createModalOptions('Edit student'),
  'watches/[watchId]/index': createSheetOptions(0.8),
  'watches/[watchId]/assign': createModalOptions('Assign to student…'),
  'watches/[watchId]/label': createModalOptions('Watch label'),
} as const;

export function AccountLayout(): ReactNode {
  const accountServices = useStore(useAppController().store, (state) => state.accountServices);
  const palette = usePalette();
  if (!accountServices) return null;

  return (
    <AccountContext value={accountServices}>
      <AlertPlayer />
      <Stack screenOptions={createStackOptions(palette)}>
        {Object.entries(OPTIONS_BY_ROUTE_NAME).map(([name, options]) => (
          <Stack.Screen key={name} name={name} options={options} />
        ))}
      </Stack>
    </AccountContext>
  );
}
