import type { Student } from '@classroom/domain/snapshot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';

import { getWatchStatus } from '../../bluetooth/watch-link';
import { useWatchMonitor } from '../../services/account-context';
import { selectWatchLink } from '../../services/use-watch-link';
import { Banner } from '../../ui/banner';
import { useBluetoothProblem } from '../watch-status/use-bluetooth-problem';
import { getDisplayState } from '../watch-status/card-status';

// Long enough for a scan, a connection and a first packet.
const GRACE_PERIOD_MS = 10_000;

/** Warns when no student has live data and Bluetooth's state does not explain why. */
export function NoReadingsBanner({ students }: { students: Student[] }): ReactNode {
  const bluetoothProblem = useBluetoothProblem();
  const hasLiveWatch = useWatchMonitor((state) =>
    students.some(
      ({ watchId }) =>
        getDisplayState(getWatchStatus(selectWatchLink(state, watchId))) !== 'noData',
    ),
  );

  return hasLiveWatch || bluetoothProblem ? null : <DelayedWarning />;
}

function DelayedWarning(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <Banner
      icon={TriangleAlert}
      kind="warning"
      message="No watch is reporting. Check that the watches are on, nearby and not connected to another device."
    />
  ) : null;
}
