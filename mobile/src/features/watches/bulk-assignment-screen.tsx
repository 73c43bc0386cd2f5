import type { Class } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import WatchIcon from 'lucide-react-native/icons/watch';
import { type ReactNode, useDeferredValue, useState } from 'react';

import { useAccountServices, useClassMonitor, useSnapshot } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-count';
import { InlineMessage } from '../../ui/inline-message';
import { ListGroup } from '../../ui/list-group';
import { PageHeading } from '../../ui/page-heading';
import { Screen } from '../../ui/screen';
import { useConfirmClassSessionEnd } from '../class-session/use-confirm-class-session-end';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { NoticeScreen } from '../navigation/notice-screen';
import { useRouteClass } from '../navigation/use-route-rows';
import { useRunOnce } from '../navigation/use-run-once';
import { OfflineBanner } from '../sync/offline-banner';
import { ProposalRow } from './proposal-row';
import { proposeWatchAssignments } from './propose-watch-assignments';
import { reviseAssignmentPlan } from './revise-assignment-plan';

export function BulkAssignmentScreen(): ReactNode {
  const classRow = useRouteClass();
  return classRow ? <BulkAssignment classRow={classRow} /> : <MissingRowScreen rowKind="class" />;
}

function BulkAssignment({ classRow }: { classRow: Class }): ReactNode {
  const { showToast } = useServices();
  const { classMonitor, rosterSync } = useAccountServices();
  // Deferred, so that the confirmed proposals stay visible while the screen closes.
  const snapshot = useDeferredValue(useSnapshot());
  const [initialPlan] = useState(() => proposeWatchAssignments(snapshot, classRow.id));
  const [excludedStudentIds, setExcludedStudentIds] = useState<string[]>([]);
  const { proposals, studentsWithoutWatch } = reviseAssignmentPlan(
    initialPlan,
    snapshot,
    excludedStudentIds,
  );
  const runningClassId = useClassMonitor((state) => state.runningClassId);
  const confirmClassSessionEnd = useConfirmClassSessionEnd();
  const { runOnce } = useRunOnce();
  const includedProposals = proposals.filter(
    ({ student }) => !excludedStudentIds.includes(student.id),
  );
  const countLabel = formatCount(includedProposals.length, 'watch');

  function handleToggle(studentId: string): void {
    setExcludedStudentIds((ids) =>
      ids.includes(studentId) ? ids.filter((id) => id !== studentId) : [...ids, studentId],
    );
  }

  async function handleConfirm(): Promise<void> {
    const isRunningClassAffected = includedProposals.some(
      ({ previousStudent }) => previousStudent?.classId === runningClassId,
    );
    if (isRunningClassAffected) {
      if (!(await confirmClassSessionEnd('It is using watches that you are handing out.'))) return;
      classMonitor.endClassSession();
    }
    runOnce(() => {
      rosterSync.commands.assignWatches(
        includedProposals.map(({ student, watch }) => ({
          studentId: student.id,
          watchId: watch.id,
        })),
      );
      showToast({ kind: 'success', message: `Assigned ${countLabel}` });
      router.back();
    });
  }

  if (proposals.length === 0) {
    return (
      <NoticeScreen
        icon={WatchIcon}
        title="Nothing to hand out"
        message={
          studentsWithoutWatch.length > 0
            ? 'You have no spare watches. Pair more to cover everyone.'
            : 'Every student in this class has a watch.'
        }
        action={{
          label: 'Pair watches',
          onPress: () => router.replace(`/pairing?classId=${classRow.id}`),
        }}
      />
    );
  }

  return (
    <Screen
      footer={
        <Button
          label={`Hand out ${countLabel}`}
          isDisabled={includedProposals.length === 0}
          onPress={() => void handleConfirm()}
        />
      }
    >
      <ModalHeader closeLabel="Cancel" />
      <PageHeading title={classRow.name} subtitle="Uncheck anyone who is away today." />
      <OfflineBanner />
      <ListGroup>
        {proposals.map((proposal) => (
          <ProposalRow
            key={proposal.student.id}
            proposal={proposal}
            isIncluded={includedProposals.includes(proposal)}
            onToggle={() => handleToggle(proposal.student.id)}
          />
        ))}
      </ListGroup>
      {studentsWithoutWatch.length > 0 ? (
        <InlineMessage
          kind="note"
          message={`No watch left for ${studentsWithoutWatch.map(({ displayName }) => displayName).join(', ')}.`}
        />
      ) : null}
    </Screen>
  );
}
