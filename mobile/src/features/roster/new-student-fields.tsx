import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useRosterCommands } from '../../services/account-context';
import { InlineMessage } from '../../ui/inline-message';
import { ModalHeader } from '../navigation/modal-header';
import { StudentNameField } from './student-name-field';
import type { StudentFields, StudentForm } from './use-student-form';
import { WatchPicker } from './watch-picker';

/** Adds one student after another. The keyboard stays up for the next name. */
export function NewStudentFields({
  classId,
  form,
}: {
  classId: string;
  form: StudentForm;
}): ReactNode {
  const { createStudents, assignWatches } = useRosterCommands();
  const nameInputRef = useRef<TextInput>(null);
  const [addedNames, setAddedNames] = useState<string[]>([]);

  function addStudent({ displayName, watchId }: StudentFields): void {
    const [studentId] = createStudents(classId, [displayName]);
    if (studentId && watchId) assignWatches([{ studentId, watchId }]);
    setAddedNames([...addedNames, displayName]);
    form.resetForm();
    // Deferred, because the submit event can still blur the field.
    setTimeout(() => nameInputRef.current?.focus(), 0);
  }

  function handleAdd(): void {
    const isRepeatedSubmit = addedNames.length > 0 && !form.hasUnsavedEdits;
    if (!isRepeatedSubmit) form.submitForm(addStudent);
  }

  return (
    <>
      <ModalHeader closeLabel="Close" action={{ label: 'Add', onPress: handleAdd }} />
      <StudentNameField
        ref={nameInputRef}
        field={form.displayNameField}
        classId={classId}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={handleAdd}
      />
      {addedNames.length > 0 ? (
        <InlineMessage kind="success" message={`Added ${addedNames.join(', ')}`} />
      ) : null}
      <WatchPicker selectedWatchId={form.watchId} onSelect={form.setWatchId} />
    </>
  );
}
