import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useRoster } from '../../services/account-context';
import { Banner } from '../../ui/banner';

export function OfflineBanner(): ReactNode {
  const isOffline = useRoster((state) => state.isOffline && state.loadStatus === 'loaded');

  return isOffline ? <Banner icon={CloudOff} message="Offline – changes will sync." /> : null;
}
