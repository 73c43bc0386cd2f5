import { Button } from '@classroom/mobile/src/ui/button';
import { InlineMessage } from '@classroom/mobile/src/ui/inline-message';
import LogIn from 'lucide-react-native/icons/log-in';
import { type ReactNode, useState, useTransition } from 'react';

import type { Preview } from '../preview/preview';

interface SampleAccountButtonProps {
  preview: Preview;
  onSignedIn: () => void;
}

export function SampleAccountButton({ preview, onSignedIn }: SampleAccountButtonProps): ReactNode {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handlePress(): void {
    startTransition(() =>
      preview
        .signInToSampleAccount()
        .then(onSignedIn, (error: unknown) => setErrorMessage(String(error))),
    );
  }

  return (
    <>
      <Button
        label="Sign in to the sample account"
        icon={LogIn}
        isCompact
        isBusy={isPending}
        onPress={handlePress}
      />
      {errorMessage ? <InlineMessage kind="error" message={errorMessage} /> : null}
    </>
  );
}
