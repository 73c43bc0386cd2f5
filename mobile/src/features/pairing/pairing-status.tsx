import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { DiscoveredWatch } from '../../bluetooth/watch-monitor';
import { useWatchMonitor } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { Heading } from '../../ui/heading';
import { Text } from '../../ui/text';
import { PERMISSION_EXPLANATION, useBluetoothProblem } from '../watch-status/use-bluetooth-problem';

interface PairingStatusProps {
  hasScanEnded: boolean;
  discoveredWatches: DiscoveredWatch[];
}

/** The top of the Pairing screen: what the scan is doing, or why it cannot run. */
export function PairingStatus({ hasScanEnded, discoveredWatches }: PairingStatusProps): ReactNode {
  const { openSystemSettings } = useServices();
  const problem = useBluetoothProblem();
  const isRequestingPermission = useWatchMonitor(
    (state) => state.bluetoothStatus === 'requestingPermission',
  );
  const hasConnectedWatch = useWatchMonitor((state) =>
    Object.values(state.linksByWatchId).some(({ connection }) => connection === 'connected'),
  );

  if (problem) {
    const { icon, title, explanation, settingsPage } = problem;
    return (
      <EmptyState
        illustration={<IconIllustration icon={icon} />}
        title={title}
        message={explanation}
      >
        {settingsPage ? (
          <Button label="Open Settings" onPress={() => openSystemSettings(settingsPage)} />
        ) : (
          <Button label="Go back" onPress={() => router.back()} />
        )}
      </EmptyState>
    );
  }

  if (isRequestingPermission) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={Bluetooth} />}
        title="Waiting for your permission"
        message={PERMISSION_EXPLANATION}
      />
    );
  }

  if (hasScanEnded && discoveredWatches.length === 0 && !hasConnectedWatch) {
    return (
      <EmptyState
        illustration={<IconIllustration icon={WatchIcon} />}
        title="No watches nearby."
        message="Wake the watch and keep it within a few meters."
      />
    );
  }

  return (
    <YStack alignItems="center" gap={2}>
      <IconIllustration
        icon={hasScanEnded ? Bluetooth : BluetoothSearching}
        isPulsing={!hasScanEnded}
      />
      <Heading textAlign="center" marginTop={10}>
        {hasScanEnded ? 'Scan finished' : 'Looking for watches…'}
      </Heading>
      <Text variant="footnote" color="$muted" textAlign="center">
        {hasScanEnded
          ? 'Missing a watch? Wake it and scan again.'
          : 'Wake each watch and keep it close.'}
      </Text>
    </YStack>
  );
}
