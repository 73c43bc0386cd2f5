import { type Credentials, signInSchema, signUpSchema } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import { MIN_PASSWORD_LENGTH } from '@classroom/domain/limits';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { AuthFailure, AuthResult } from '../../auth/auth-controller';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { PasswordField } from '../../ui/password-field';
import { describeAuthFailure } from './describe-auth-failure';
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

type FailureMessages = Partial<Record<'email' | 'password' | 'form', string>>;

function getFailureMessages(failure: AuthFailure | null): FailureMessages {
  if (!failure) return {};
  const message = describeAuthFailure(failure);
  const code = failure.kind === 'refused' ? failure.code : null;
  if (code === API_ERRORS.emailTaken.code) return { email: message };
  if (code === API_ERRORS.invalidCredentials.code) return { password: message };
  return { form: message };
}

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
  const { status, failure, sendRequest, clearFailure } = useAuthRequest();
  const failureMessages = getFailureMessages(failure);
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
