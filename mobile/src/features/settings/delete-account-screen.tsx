import { deleteAccountSchema } from '@classroom/domain/account';
import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { AuthResult } from '../../auth/auth-controller';
import { useAccountServices } from '../../services/account-context';
import { useAppController } from '../../services/app-context';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { PasswordField } from '../../ui/password-field';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/heading';
import { Text } from '../../ui/text';
import { useAuthRequest } from '../auth/use-auth-request';
import { ModalHeader } from '../navigation/modal-header';

export function DeleteAccountScreen(): ReactNode {
  const { auth, services } = useAppController();
  const { account } = useAccountServices();
  const { status, failureMessages, sendRequest, clearFailure } = useAuthRequest();

  async function deleteAccount(password: string): Promise<AuthResult> {
    const result = await auth.deleteAccount(password);
    if (result.status === 'success')
      services.showToast({ kind: 'success', message: 'Account deleted' });
    return result;
  }

  const form = useForm({
    defaultValues: { password: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: deleteAccountSchema },
    listeners: { onChange: clearFailure },
    onSubmit: ({ value }) => sendRequest(() => deleteAccount(value.password)),
  });

  return (
    <Screen>
      <ModalHeader closeLabel="Cancel" />
      <YStack gap={8} padding={20} borderRadius="$card" backgroundColor="$surface">
        <Heading>This can’t be undone</Heading>
        <Text color="$muted">
          {`It removes ${account.email} with all its classes, students and paired watches. Enter your password to confirm.`}
        </Text>
      </YStack>
      <form.Field name="password">
        {(field) => (
          <PasswordField
            field={field}
            errorMessage={failureMessages.password}
            autoComplete="current-password"
            enterKeyHint="done"
          />
        )}
      </form.Field>
      {failureMessages.form ? <InlineMessage kind="error" message={failureMessages.form} /> : null}
      <Button
        label="Delete my account"
        variant="destructive"
        isBusy={status === 'pending'}
        onPress={() => void form.handleSubmit()}
      />
    </Screen>
  );
}
