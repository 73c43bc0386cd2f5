import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../../services/account-context';
import { useClassConnections } from '../../services/use-class-connections';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { OfflineBanner } from '../sync/offline-banner';
import { NewWatchList } from './new-watch-list';
import { OwnedWatchList } from './owned-watch-list';
import { PairingStatus } from './pairing-status';
import { useBluetoothProblem } from '../watch-status/use-bluetooth-problem';

export function PairingScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const { pairing } = useAccountServices().watchMonitor;
  const navigation = useNavigation();
  const { scanStatus, discoveredWatches } = useStore(pairing.store);
  const bluetoothProblem = useBluetoothProblem();
  const hasScanEnded = scanStatus === 'ended';
  useClassConnections({ classId });

  useEffect(() => {
    pairing.startScan();
    return pairing.closePairing;
  }, [pairing]);

  function handleOpenWatch(watchId: string): void {
    // Pairing can finish after the user has moved on to another screen.
    if (!navigation.isFocused()) return;
    router.navigate({ pathname: `/watches/${watchId}/assign`, params: { classId } });
  }

  const scanButton = hasScanEnded ? (
    <Button label="Scan again" onPress={pairing.startScan} />
  ) : (
    <Button label="Stop scanning" variant="secondary" onPress={pairing.stopScan} />
  );

  return (
    <Screen footer={bluetoothProblem || scanStatus === 'pending' ? null : scanButton}>
      <OfflineBanner />
      <PairingStatus hasScanEnded={hasScanEnded} discoveredWatches={discoveredWatches} />
      {bluetoothProblem ? null : (
        <NewWatchList discoveredWatches={discoveredWatches} onPaired={handleOpenWatch} />
      )}
      <OwnedWatchList discoveredWatches={discoveredWatches} onSelect={handleOpenWatch} />
    </Screen>
  );
}
