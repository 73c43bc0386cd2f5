import { passwordResetSchema } from '@classroom/domain/account';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';

import { useAppController } from '../../services/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconIllustration } from '../../ui/icon-illustration';
import { InlineMessage } from '../../ui/inline-message';
import { Screen } from '../../ui/screen';
import { AuthPage } from './auth-page';
import { EmailField } from './email-field';
import { useAuthRequest } from './use-auth-request';

export function PasswordResetScreen(): ReactNode {
  const { auth } = useAppController();
  const params = useLocalSearchParams<{ email?: string }>();
  const [submittedEmail, setSubmittedEmail] = useState('');
  const { status, failureMessages, sendRequest, clearFailure } = useAuthRequest();
  const form = useForm({
    defaultValues: { email: params.email ?? '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: passwordResetSchema },
    listeners: { onChange: clearFailure },
    onSubmit: async ({ value }) => {
      const { email } = passwordResetSchema.parse(value);
      setSubmittedEmail(email);
      await sendRequest(() => auth.requestPasswordReset(email));
    },
  });
  const handleSubmit = (): void => void form.handleSubmit();

  if (status === 'success') {
    return (
      <Screen>
        <EmptyState
          illustration={<IconIllustration icon={MailCheck} />}
          title="Check your email"
          message={`If ${submittedEmail} has an account, a reset link is on its way. It works once, for 30 minutes.`}
        >
          <Button label="Back to sign in" onPress={() => router.back()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <AuthPage title="Reset your password" subtitle="We’ll email you a link to choose a new one.">
      <form.Field name="email">
        {(field) => <EmailField field={field} enterKeyHint="send" onSubmitEditing={handleSubmit} />}
      </form.Field>
      {failureMessages.form ? <InlineMessage kind="error" message={failureMessages.form} /> : null}
      <Button label="Send reset link" isBusy={status === 'pending'} onPress={handleSubmit} />
    </AuthPage>
  );
}
