import type { ComponentProps, ReactNode } from 'react';

import { FormTextField } from '../../ui/form-text-field';

export function EmailField(props: Omit<ComponentProps<typeof FormTextField>, 'label'>): ReactNode {
  return (
    <FormTextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      // iOS offers saved passwords only next to a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
