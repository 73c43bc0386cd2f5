import type { Student } from '@classroom/domain/snapshot';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import {
  useAccountServices,
  useClassMonitor,
  useWatchMonitor,
} from '../../services/account-context';
import { Banner } from '../../ui/banner';
import { formatApproximateDuration } from '../../ui/format-time';
import { BluetoothBanner } from '../watch-status/bluetooth-banner';
import { useBluetoothProblem } from '../watch-status/use-bluetooth-problem';
import { OfflineBanner } from '../sync/offline-banner';
import { MissingWatchesBanner } from '../watches/missing-watches-banner';
import { NoReadingsBanner } from './no-readings-banner';

interface DashboardBannersProps {
  classId: string;
  students: Student[];
}

export function DashboardBanners({ classId, students }: DashboardBannersProps): ReactNode {
  const isSessionRunning = useClassMonitor((state) => state.runningClassId === classId);
  const hasWatches = students.some(({ watchId }) => watchId !== null);
  const bluetoothProblem = useBluetoothProblem();
  // Once some students have watches, the offer to equip the rest gives way to more urgent things.
  const isOfferHidden = hasWatches && (isSessionRunning || bluetoothProblem !== null);

  return (
    <YStack gap={8}>
      {hasWatches ? <BluetoothBanner /> : null}
      {hasWatches ? <NoReadingsBanner students={students} /> : null}
      <BackgroundGapBanner />
      <ConnectionLimitBanner students={students} />
      {isOfferHidden ? null : <MissingWatchesBanner classId={classId} />}
      <OfflineBanner />
      {/* An empty last child makes `gap` also separate the last banner from the cards. */}
      <YStack />
    </YStack>
  );
}

function BackgroundGapBanner(): ReactNode {
  const { classMonitor } = useAccountServices();
  const backgroundGapMs = useClassMonitor((state) => state.backgroundGapMs);
  if (backgroundGapMs === null) return null;

  return (
    <Banner
      icon={Clock}
      message={`No data for ${formatApproximateDuration(backgroundGapMs)} while the app was in the background. Keep it open to stay live.`}
      onDismiss={classMonitor.dismissBackgroundGap}
    />
  );
}

function ConnectionLimitBanner({ students }: { students: Student[] }): ReactNode {
  const overLimitWatchIds = useWatchMonitor((state) => state.overLimitWatchIds);
  const displayNames = students
    .filter(({ watchId }) => watchId !== null && overLimitWatchIds.includes(watchId))
    .map(({ displayName }) => displayName);
  if (displayNames.length === 0) return null;

  return (
    <Banner
      icon={BluetoothOff}
      kind="warning"
      message={`This device can’t connect more watches at once. Not connected: ${displayNames.join(', ')}.`}
    />
  );
}
