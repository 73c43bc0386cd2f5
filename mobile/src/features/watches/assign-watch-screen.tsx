import type { Student, Watch } from '@classroom/domain/snapshot';
import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useRoster, useRosterCommands } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { ActionRow } from '../../ui/action-row';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { RowText } from '../../ui/row-text';
import { Screen } from '../../ui/screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { useRouteWatch } from '../navigation/use-route-rows';
import { useRunOnce } from '../navigation/use-run-once';
import { createWatchMoveConfirmation } from './create-watch-move-confirmation';
import { DuplicateLabelNote } from './duplicate-label-note';
import { StudentPicker } from './student-picker';
import { formatWatchName } from './watch-labels';

export function AssignWatchScreen(): ReactNode {
  const watch = useRouteWatch();
  return watch ? <WatchAssignment watch={watch} /> : <MissingRowScreen rowKind="watch" />;
}

function WatchAssignment({ watch }: { watch: Watch }): ReactNode {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const { requestConfirmation } = useServices();
  const { assignWatches } = useRosterCommands();
  const currentStudent = useRoster(({ snapshot }) => findStudentByWatchId(snapshot, watch.id));
  const { runOnce } = useRunOnce();

  async function handleSelect(student: Student): Promise<void> {
    const isMove = currentStudent && currentStudent.id !== student.id;
    if (isMove && !(await requestConfirmation(createWatchMoveConfirmation(currentStudent)))) return;
    runOnce(() => {
      assignWatches([{ studentId: student.id, watchId: watch.id }]);
      router.back();
    });
  }

  return (
    <Screen>
      <ModalHeader action={{ label: 'Done', onPress: () => router.back() }} />
      <ListGroup>
        <ListRow minHeight={68} paddingRight={8}>
          <IconTile icon={WatchIcon} />
          <RowText title={formatWatchName(watch)} subtitle="Paired to your account" />
          <IconButton
            icon={Pencil}
            label="Edit label"
            size={20}
            onPress={() => router.navigate(`/watches/${watch.id}/label`)}
          />
        </ListRow>
        <ActionRow
          icon={Info}
          label="Watch details"
          onPress={() => router.replace(`/watches/${watch.id}`)}
        />
      </ListGroup>
      <DuplicateLabelNote watchId={watch.id} label={watch.label} />
      <StudentPicker
        classId={classId}
        selectedStudentId={currentStudent?.id}
        onSelect={(student) => void handleSelect(student)}
      />
    </Screen>
  );
}
