import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useAccountServices } from '../../services/account-context';
import { useAppController, usePreference } from '../../services/app-context';
import { Banner } from '../../ui/banner';

export function InitialsHint(): ReactNode {
  const { account } = useAccountServices();
  const { preferences } = useAppController();
  const dismissedAccountIds = usePreference('hintDismissedAccountIds');
  if (dismissedAccountIds.includes(account.id)) return null;

  return (
    <Banner
      icon={ShieldCheck}
      message="Use initials or nicknames to keep your students private."
      onDismiss={() =>
        preferences.updatePreferences({
          hintDismissedAccountIds: [...dismissedAccountIds, account.id],
        })
      }
    />
  );
}
