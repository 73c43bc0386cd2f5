import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { useRoster } from '../../services/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useSnapshotRefresh } from './use-snapshot-refresh';

/** Shown while the device has no snapshot of the account yet. */
export function FirstLoadState(): ReactNode {
  const hasFailed = useRoster((state) => state.loadStatus === 'failed');
  const { isRefreshing, refreshSnapshot } = useSnapshotRefresh();

  if (hasFailed) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={CloudOff} />}
        title="Can’t load your classes"
        message="Check your connection. Once they have loaded, they work offline too."
      >
        <Button label="Try again" isBusy={isRefreshing} onPress={refreshSnapshot} />
      </EmptyState>
    );
  }

  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={16} paddingBottom={40}>
      <Spinner size="large" />
      <Text color="$muted">Loading your classes…</Text>
    </YStack>
  );
}
