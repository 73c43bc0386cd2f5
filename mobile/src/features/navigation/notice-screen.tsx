import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Screen } from '../../ui/screen';
import { ModalHeader } from './modal-header';

const GO_BACK_ACTION = { label: 'Go back', onPress: (): void => router.back() };

interface NoticeScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces a modal that has nothing to show or edit, and says why. */
export function NoticeScreen({
  icon,
  title,
  message,
  action = GO_BACK_ACTION,
}: NoticeScreenProps): ReactNode {
  return (
    <Screen>
      <ModalHeader closeLabel="Close" />
      <EmptyState illustration={<IconIllustration icon={icon} />} title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </Screen>
  );
}
