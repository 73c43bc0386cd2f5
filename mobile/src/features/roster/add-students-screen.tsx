import { MAX_STUDENTS_PER_ACCOUNT, MAX_STUDENTS_PER_CLASS } from '@classroom/domain/limits';
import { getRemainingStudentCapacity } from '@classroom/domain/snapshot-queries';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { useRoster, useRosterCommands } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-count';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { NoticeScreen } from '../navigation/notice-screen';
import { MissingRowScreen } from '../navigation/missing-row-screen';
import { useDiscardGuard } from '../navigation/use-discard-guard';
import { useRouteClass } from '../navigation/use-route-rows';
import { OfflineBanner } from '../sync/offline-banner';
import { NewStudentFields } from './new-student-fields';
import { PastedRosterFields } from './pasted-roster-fields';
import { usePastedRoster } from './use-pasted-roster';
import { type StudentFields, useStudentForm } from './use-student-form';

type InputMode = 'single' | 'paste';

const INPUT_MODES: { value: InputMode; label: string }[] = [
  { value: 'single', label: 'One by one' },
  { value: 'paste', label: 'Paste a list' },
];
const EMPTY_FIELDS: StudentFields = { displayName: '', watchId: null };

export function AddStudentsScreen(): ReactNode {
  const classRow = useRouteClass();
  const capacity = useRoster(({ snapshot }) =>
    getRemainingStudentCapacity(snapshot, classRow?.id ?? ''),
  );
  if (!classRow) return <MissingRowScreen rowKind="class" />;
  if (capacity > 0) return <AddStudents classId={classRow.id} capacity={capacity} />;

  return (
    <NoticeScreen
      icon={Users}
      title="No room for more students"
      message={`A class holds up to ${MAX_STUDENTS_PER_CLASS} students, and an account up to ${MAX_STUDENTS_PER_ACCOUNT}.`}
    />
  );
}

function AddStudents({ classId, capacity }: { classId: string; capacity: number }): ReactNode {
  const { showToast } = useServices();
  const { createStudents } = useRosterCommands();
  const [inputMode, setInputMode] = useState<InputMode>('single');
  // Both inputs live here, so switching between them loses nothing.
  const form = useStudentForm(EMPTY_FIELDS);
  const pastedRoster = usePastedRoster({ classId, capacity });
  const { finishEditing } = useDiscardGuard({
    hasUnsavedEdits: form.hasUnsavedEdits || pastedRoster.text.trim() !== '',
  });
  const { validNames } = pastedRoster;
  const countLabel = formatCount(validNames.length, 'student');

  function addPastedStudents(): void {
    createStudents(classId, validNames);
    showToast({ kind: 'success', message: `Added ${countLabel}` });
  }

  function handleAddPasted(): void {
    if (form.hasUnsavedEdits) {
      addPastedStudents();
      pastedRoster.setText('');
      setInputMode('single');
      return;
    }
    finishEditing(() => {
      addPastedStudents();
      router.back();
    });
  }

  const addPastedButton = (
    <Button
      label={validNames.length > 0 ? `Add ${countLabel}` : 'Add students'}
      isDisabled={validNames.length === 0}
      onPress={handleAddPasted}
    />
  );

  return (
    <Screen footer={inputMode === 'paste' ? addPastedButton : null}>
      <SegmentedControl segments={INPUT_MODES} selectedValue={inputMode} onSelect={setInputMode} />
      <OfflineBanner />
      {inputMode === 'paste' ? (
        <PastedRosterFields pastedRoster={pastedRoster} onSubmit={handleAddPasted} />
      ) : (
        <NewStudentFields classId={classId} form={form} />
      )}
    </Screen>
  );
}
