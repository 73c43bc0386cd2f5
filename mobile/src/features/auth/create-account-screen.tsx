import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppController } from '../../services/app-context';
import { AuthPage } from './auth-page';
import { CredentialsForm } from './credentials-form';

export function CreateAccountScreen(): ReactNode {
  const { auth } = useAppController();
  const { email } = useLocalSearchParams<{ email?: string }>();

  return (
    <AuthPage title="Create your account" subtitle="Only your account sees your classes.">
      <CredentialsForm mode="signUp" initialEmail={email} onSubmit={auth.signUp} />
    </AuthPage>
  );
}
