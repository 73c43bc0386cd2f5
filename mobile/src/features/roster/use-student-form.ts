import { displayNameSchema } from '@classroom/domain/names';
import type { Student } from '@classroom/domain/snapshot';
import { revalidateLogic, useField, useForm } from '@tanstack/react-form';
import { z } from 'zod';

import type { StringField } from '../../ui/form-text-field';

export type StudentFields = Pick<Student, 'displayName' | 'watchId'>;

const studentFieldsSchema = z.object({
  displayName: displayNameSchema,
  watchId: z.string().nullable(),
});

export interface StudentForm {
  displayNameField: StringField;
  watchId: string | null;
  setWatchId: (watchId: string | null) => void;
  hasUnsavedEdits: boolean;
  /** Calls `onValid` with the normalized fields, or shows the validation error. */
  submitForm: (onValid: (fields: StudentFields) => void) => void;
  resetForm: () => void;
}

export function useStudentForm(initialFields: StudentFields): StudentForm {
  const onSubmitMeta: { onValid?: (fields: StudentFields) => void } = {};
  const form = useForm({
    defaultValues: initialFields,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: studentFieldsSchema },
    onSubmitMeta,
    onSubmit: ({ value, meta }) => meta.onValid?.(studentFieldsSchema.parse(value)),
  });
  const displayNameField = useField({ form, name: 'displayName' });
  const watchIdField = useField({ form, name: 'watchId' });
  const watchId = watchIdField.state.value;

  return {
    displayNameField,
    watchId,
    setWatchId: (value) => watchIdField.handleChange(value),
    hasUnsavedEdits:
      displayNameField.state.value !== initialFields.displayName ||
      watchId !== initialFields.watchId,
    submitForm: (onValid) => {
      if (!form.state.isSubmitting) void form.handleSubmit({ onValid });
    },
    resetForm: () => form.reset(),
  };
}
