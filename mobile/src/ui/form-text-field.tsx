import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from './text-field';

/** The part of a TanStack Form field that a text field needs. */
export interface StringField {
  state: { value: string; meta: { errors: ({ message: string } | undefined)[] } };
  handleChange: (value: string) => void;
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  field: StringField;
}

/** Binds a `TextField` to `field`. A validation error takes precedence over `errorMessage`. */
export function FormTextField({ field, errorMessage, ...props }: FormTextFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      value={field.state.value}
      onChangeText={(value) => field.handleChange(value)}
      errorMessage={field.state.meta.errors[0]?.message ?? errorMessage}
    />
  );
}
