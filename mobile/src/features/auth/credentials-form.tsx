import { type Credentials, signInSchema, signUpSchema } from '@classroom/domain/account';
import { MIN_PASSWORD_LENGTH } from '@classroom/domain/limits';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { AuthResult } from '../../auth/auth-controller';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { PasswordField } from '../../ui/password-field';
import { EmailField } from './email-field';
import { useAuthRequest } from './use-auth-request';

const FORM_MODES = {
  signIn: {
    schema: signInSchema,
    submitLabel: 'Sign in',
    passwordProps: { autoComplete: 'current-password' },
  },
  signUp: {
    schema: signUpSchema,
    submitLabel: 'Create account',
    passwordProps: {
      autoComplete: 'new-password',
      placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
    },
  },
} as const;

interface CredentialsFormProps {
  mode: keyof typeof FORM_MODES;
  initialEmail?: string;
  onEmailChange?: (email: string) => void;
  onSubmit: (credentials: Credentials) => Promise<AuthResult>;
}

export function CredentialsForm({
  mode,
  initialEmail = '',
  onEmailChange,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { schema, submitLabel, passwordProps } = FORM_MODES[mode];
  const passwordInputRef = useRef<TextInput>(null);
  const { status, failureMessages, sendRequest, clearFailure } = useAuthRequest();
  const form = useForm({
    defaultValues: { email: initialEmail, password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: {
      onChange: ({ formApi }) => {
        clearFailure();
        onEmailChange?.(formApi.state.values.email);
      },
    },
    onSubmit: ({ value }) => sendRequest(() => onSubmit(schema.parse(value))),
  });
  const handleSubmit = (): void => void form.handleSubmit();

  return (
    <>
      <form.Field name="email">
        {(field) => (
          <EmailField
            field={field}
            errorMessage={failureMessages.email}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInputRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            {...passwordProps}
            ref={passwordInputRef}
            field={field}
            errorMessage={failureMessages.password}
            enterKeyHint="go"
            onSubmitEditing={handleSubmit}
          />
        )}
      </form.Field>
      {failureMessages.form ? <InlineMessage kind="error" message={failureMessages.form} /> : null}
      <Button label={submitLabel} isBusy={status === 'pending'} onPress={handleSubmit} />
    </>
  );
}
