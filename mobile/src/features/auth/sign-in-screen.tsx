import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAppController } from '../../services/app-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { AuthPage } from './auth-page';
import { CredentialsForm } from './credentials-form';

export function SignInScreen(): ReactNode {
  const { auth } = useAppController();
  const isExpired = useStore(
    auth.store,
    (state) => state.status === 'signedOut' && state.isExpired,
  );
  const [email, setEmail] = useState('');

  return (
    <AuthPage
      hasNativeHeader={false}
      title={'Your whole room,\nat a glance'}
      subtitle="Sign in to see your classes."
    >
      {isExpired ? (
        <Banner
          icon={LogOut}
          message="You were signed out. Sign in again, and any unsent changes will sync."
        />
      ) : null}
      <CredentialsForm mode="signIn" onEmailChange={setEmail} onSubmit={auth.signIn} />
      <Button
        label="Forgot password"
        variant="plain"
        isCompact
        onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
      />
      <Button
        label="Create account"
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/create-account', params: { email } })}
      />
    </AuthPage>
  );
}
