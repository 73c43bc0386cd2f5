import { MAX_DISPLAY_NAME_LENGTH } from '@classroom/domain/limits';
import { areNamesEqual } from '@classroom/domain/names';
import type { ComponentProps, ReactNode } from 'react';
import { YStack } from 'tamagui';

import { useClassStudents } from '../../services/use-class-students';
import { FormTextField } from '../../ui/form-text-field';
import { InlineMessage } from '../../ui/inline-message';

interface StudentNameFieldProps extends Omit<ComponentProps<typeof FormTextField>, 'label'> {
  classId: string;
  /** Undefined for a new student. */
  studentId?: string;
}

export function StudentNameField({
  classId,
  studentId,
  ...fieldProps
}: StudentNameFieldProps): ReactNode {
  const isRepeated = useClassStudents(classId).some(
    ({ id, displayName }) =>
      id !== studentId && areNamesEqual(displayName, fieldProps.field.state.value),
  );

  return (
    <YStack gap={8}>
      <FormTextField
        label="Initials or nickname"
        placeholder="For example, AB"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...fieldProps}
      />
      {isRepeated ? (
        <InlineMessage
          kind="note"
          message="Another student in this class has this name. Their cards will look alike."
        />
      ) : null}
    </YStack>
  );
}
