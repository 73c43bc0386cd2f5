import { useState } from 'react';

import { useAccountServices } from '../../services/account-context';

export function useSnapshotRefresh(): { isRefreshing: boolean; refreshSnapshot: () => void } {
  const { rosterSync } = useAccountServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshSnapshot(): void {
    setIsRefreshing(true);
    void rosterSync.refreshSnapshot().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshSnapshot };
}
