import type { ReactNode } from 'react';

import { useAccountServices, useWatchMonitor } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import type { SystemSettingsPage } from '../../services/services';
import { Banner } from '../../ui/banner';
import { useBluetoothProblem } from './use-bluetooth-problem';

export function BluetoothBanner(): ReactNode {
  const { openSystemSettings } = useServices();
  const { watchMonitor } = useAccountServices();
  const isDenied = useWatchMonitor((state) => state.bluetoothStatus === 'denied');
  const problem = useBluetoothProblem();
  if (!problem) return null;

  // On a second Android device the permission was never requested, so a prompt comes first.
  async function enableBluetooth(page: SystemSettingsPage): Promise<void> {
    const isGranted = isDenied && (await watchMonitor.requestPermission());
    if (!isGranted) openSystemSettings(page);
  }

  const { icon, bannerMessage, settingsPage } = problem;
  const label = isDenied ? 'Allow Bluetooth' : 'Open Settings';
  return (
    <Banner
      kind="warning"
      icon={icon}
      message={bannerMessage}
      action={
        settingsPage ? { label, onPress: () => void enableBluetooth(settingsPage) } : undefined
      }
    />
  );
}
