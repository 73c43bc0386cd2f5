import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { useAccountServices, useRoster } from '../../services/account-context';
import { ActionRow } from '../../ui/action-row';
import { formatCount } from '../../ui/format-count';
import { IconTile } from '../../ui/icon-tile';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { RowText } from '../../ui/row-text';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { OfflineBanner } from '../sync/offline-banner';
import { MEDICAL_NOTICE, PRIVACY_NOTE } from './notices';
import { useSignOut } from './use-sign-out';

export function SettingsScreen(): ReactNode {
  const { account } = useAccountServices();
  const pendingMutationCount = useRoster((state) => state.pendingMutationCount);
  const signOut = useSignOut();
  const syncStatus =
    pendingMutationCount === 0
      ? 'All your changes are synced'
      : `${formatCount(pendingMutationCount, 'change')} waiting to sync`;

  return (
    <Screen>
      <OfflineBanner />
      <Section title="Account">
        <ListGroup>
          <InfoRow icon={User} title={account.email} text={syncStatus} />
          <ActionRow icon={LogOut} label="Sign out" onPress={() => void signOut()} />
        </ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <InfoRow icon={ShieldCheck} title="Privacy" text={PRIVACY_NOTE} />
          <InfoRow icon={Info} title="A care-coordination tool" text={MEDICAL_NOTICE} />
        </ListGroup>
      </Section>
      <ListGroup>
        <ActionRow
          icon={Trash}
          label="Delete account"
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
    </Screen>
  );
}

function InfoRow({
  icon,
  title,
  text,
}: {
  icon: LucideIcon;
  title: string;
  text: string;
}): ReactNode {
  return (
    <ListRow alignItems="flex-start" paddingVertical={16}>
      <IconTile icon={icon} />
      <RowText title={title} subtitle={text} />
    </ListRow>
  );
}
