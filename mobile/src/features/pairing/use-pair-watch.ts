import { MAX_WATCHES_PER_ACCOUNT } from '@classroom/domain/limits';
import { useState } from 'react';

import { useAccountServices } from '../../services/account-context';
import { suggestWatchLabel } from '../watches/watch-labels';

export interface PairingAttempt {
  deviceId: string;
  status: 'connecting' | 'failed' | 'limitExceeded';
}

interface PairWatchResult {
  attempt: PairingAttempt | null;
  /** Resolves to the id of the account's watch, or to null if pairing did not succeed. */
  pairWatch: (deviceId: string) => Promise<string | null>;
}

/** Identifies a discovered watch and registers it to the account, one watch at a time. */
export function usePairWatch(): PairWatchResult {
  const { watchMonitor, rosterSync } = useAccountServices();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);

  async function pairWatch(deviceId: string): Promise<string | null> {
    if (attempt?.status === 'connecting') return null;
    if (rosterSync.store.getState().snapshot.watches.length >= MAX_WATCHES_PER_ACCOUNT) {
      setAttempt({ deviceId, status: 'limitExceeded' });
      return null;
    }

    setAttempt({ deviceId, status: 'connecting' });
    const result = await watchMonitor.pairing.identifyWatch(deviceId);
    if (result.status === 'failed') {
      setAttempt({ deviceId, status: 'failed' });
      return null;
    }

    setAttempt(null);
    const { hardwareId, shortId } = result;
    const { watches } = rosterSync.store.getState().snapshot;
    const ownedWatch = watches.find((watch) => watch.hardwareId === hardwareId);
    if (ownedWatch) return ownedWatch.id;
    return rosterSync.commands.createWatch({
      hardwareId,
      shortId,
      label: suggestWatchLabel(watches),
    });
  }

  return { attempt, pairWatch };
}
