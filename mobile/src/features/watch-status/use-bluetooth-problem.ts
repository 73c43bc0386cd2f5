import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type { BluetoothStatus } from '../../bluetooth/watch-monitor';
import { useWatchMonitor } from '../../services/account-context';
import type { SystemSettingsPage } from '../../services/services';

export const PERMISSION_EXPLANATION =
  'The app uses Bluetooth to hear from your students’ watches. Movement data stays on the watch.';

interface BluetoothProblem {
  icon: LucideIcon;
  /** `title` and `explanation` fill the Pairing screen; `bannerMessage` is for other screens. */
  title: string;
  explanation: string;
  bannerMessage: string;
  /** Where the user can fix the problem; null if they cannot. */
  settingsPage: SystemSettingsPage | null;
}

const PROBLEMS_BY_STATUS: Partial<Record<BluetoothStatus, BluetoothProblem>> = {
  denied: {
    icon: BluetoothOff,
    title: 'Allow Bluetooth to find watches',
    explanation: PERMISSION_EXPLANATION,
    bannerMessage: 'No live data: the app isn’t allowed to use Bluetooth.',
    settingsPage: 'app',
  },
  poweredOff: {
    icon: BluetoothOff,
    title: 'Turn on Bluetooth to find watches.',
    explanation: 'The search starts as soon as it’s on.',
    bannerMessage: 'No live data: Bluetooth is off. Turn it on to reconnect.',
    settingsPage: 'bluetooth',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Turn on Location to find watches',
    explanation:
      'This version of Android needs it for Bluetooth searches. The app never reads where you are.',
    bannerMessage: 'Location is off. Android needs it on to find the watches.',
    settingsPage: 'location',
  },
  scanFailed: {
    icon: BluetoothOff,
    title: 'Bluetooth couldn’t search',
    explanation: 'The app keeps trying. If this stays, turn Bluetooth off and on again.',
    bannerMessage: 'Bluetooth can’t search for watches. Turn it off and on again.',
    settingsPage: 'bluetooth',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'This device can’t connect to watches',
    explanation:
      'It has no Bluetooth Low Energy. You can still build classes here and use them on another device.',
    bannerMessage:
      'No live data: this device has no Bluetooth Low Energy. Use another phone or tablet.',
    settingsPage: null,
  },
};

/** Returns why Bluetooth cannot be used, or null if nothing is known to be wrong. */
export function useBluetoothProblem(): BluetoothProblem | null {
  return useWatchMonitor((state) => PROBLEMS_BY_STATUS[state.bluetoothStatus] ?? null);
}
