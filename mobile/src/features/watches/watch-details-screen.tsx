import type { Watch } from '@classroom/domain/snapshot';
import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { useAccountServices, useRoster } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { ActionRow } from '../../ui/action-row';
import { ListGroup } from '../../ui/list-group';
import { SheetScreen } from '../../ui/sheet-screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useRouteWatch } from '../navigation/use-route-rows';
import { BluetoothBanner } from '../watch-status/bluetooth-banner';
import { useBluetoothProblem } from '../watch-status/use-bluetooth-problem';
import { DuplicateLabelNote } from './duplicate-label-note';
import { formatWatchName } from './watch-labels';
import { WatchLinkRows } from './watch-link-rows';
import { WatchStateCard } from './watch-state-card';

export function WatchDetailsScreen(): ReactNode {
  const watch = useRouteWatch();
  return watch ? <WatchDetails watch={watch} /> : <MissingRowScreen rowKind="watch" />;
}

function WatchDetails({ watch }: { watch: Watch }): ReactNode {
  const { requestConfirmation, showToast } = useServices();
  const { watchMonitor, rosterSync } = useAccountServices();
  const student = useRoster(({ snapshot }) => findStudentByWatchId(snapshot, watch.id));
  const bluetoothProblem = useBluetoothProblem();

  function handleReconnect(): void {
    watchMonitor.reconnectWatch(watch.id);
    // An absent watch gets no connection attempt, so nothing else on screen would respond.
    showToast(
      bluetoothProblem
        ? { kind: 'error', message: bluetoothProblem.title }
        : { kind: 'success', message: 'Looking for the watch…' },
    );
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Forget ${formatWatchName(watch)}?`,
      message:
        'It is removed from your account and from its student. You can pair it again at any time.',
      confirmLabel: 'Forget',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    router.back();
    rosterSync.commands.deleteWatch(watch.id);
  }

  return (
    <SheetScreen title={formatWatchName(watch)} onDone={() => router.back()}>
      <WatchStateCard watchId={watch.id} title={student?.displayName ?? 'Unassigned'} />
      <BluetoothBanner />
      <DuplicateLabelNote watchId={watch.id} label={watch.label} />
      <WatchLinkRows watchId={watch.id} />
      <ListGroup>
        <ActionRow icon={RefreshCw} label="Reconnect" onPress={handleReconnect} />
        {student ? (
          <ActionRow
            icon={Unlink}
            label="Unassign"
            onPress={() =>
              rosterSync.commands.assignWatches([{ studentId: student.id, watchId: null }])
            }
          />
        ) : (
          <ActionRow
            icon={UserPlus}
            label="Assign to student…"
            onPress={() => router.replace(`/watches/${watch.id}/assign`)}
          />
        )}
        <ActionRow
          icon={Tag}
          label="Edit label"
          onPress={() => router.navigate(`/watches/${watch.id}/label`)}
        />
        <ActionRow
          icon={Trash}
          label="Forget watch"
          isDestructive
          onPress={() => void handleDelete()}
        />
      </ListGroup>
    </SheetScreen>
  );
}
