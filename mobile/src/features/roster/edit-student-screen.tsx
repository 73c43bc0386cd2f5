import type { Student } from '@classroom/domain/snapshot';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { useRosterCommands } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { ActionRow } from '../../ui/action-row';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { ModalHeader } from '../navigation/modal-header';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useRouteStudent } from '../navigation/use-route-rows';
import { createStudentDeletionConfirmation } from './create-student-deletion-confirmation';
import { StudentNameField } from './student-name-field';
import { type StudentFields, useStudentForm } from './use-student-form';
import { WatchPicker } from './watch-picker';

export function EditStudentScreen(): ReactNode {
  const student = useRouteStudent();
  return student ? <StudentEditor student={student} /> : <MissingRowScreen rowKind="student" />;
}

function StudentEditor({ student }: { student: Student }): ReactNode {
  const { requestConfirmation } = useServices();
  const { renameStudent, assignWatches, deleteStudent } = useRosterCommands();
  const [initialFields] = useState({ displayName: student.displayName, watchId: student.watchId });
  const form = useStudentForm(initialFields);
  const { finishEditing } = useDiscardGuard(form);

  // Only edited fields are saved, so a change that arrived from another device meanwhile survives.
  function saveStudent({ displayName, watchId }: StudentFields): void {
    finishEditing(() => {
      if (displayName !== initialFields.displayName) renameStudent(student.id, displayName);
      if (watchId !== initialFields.watchId) assignWatches([{ studentId: student.id, watchId }]);
      router.back();
    });
  }

  async function handleDelete(): Promise<void> {
    if (!(await requestConfirmation(createStudentDeletionConfirmation(student)))) return;
    finishEditing(() => {
      router.back();
      deleteStudent(student.id);
    });
  }

  const handleSave = (): void => form.submitForm(saveStudent);
  const handleUnassign = (): void =>
    form.submitForm((fields) => saveStudent({ ...fields, watchId: null }));

  return (
    <Screen>
      <ModalHeader closeLabel="Cancel" action={{ label: 'Save', onPress: handleSave }} />
      <StudentNameField
        field={form.displayNameField}
        classId={student.classId}
        studentId={student.id}
        enterKeyHint="done"
        onSubmitEditing={handleSave}
      />
      <WatchPicker
        studentId={student.id}
        selectedWatchId={form.watchId}
        onSelect={form.setWatchId}
      />
      <ListGroup>
        {initialFields.watchId ? (
          <ActionRow icon={Unlink} label="Unassign watch" onPress={handleUnassign} />
        ) : null}
        <ActionRow
          icon={Trash}
          label="Delete student"
          isDestructive
          onPress={() => void handleDelete()}
        />
      </ListGroup>
    </Screen>
  );
}
