import { MAX_WATCHES_PER_ACCOUNT } from '@classroom/domain/limits';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import type { DiscoveredWatch } from '../../bluetooth/watch-monitor';
import { ListGroup } from '../../ui/list-group';
import { RowError } from '../../ui/row-error';
import { Section } from '../../ui/section';
import { UNREACHABLE_WATCH_HINT } from '../watch-status/connection-labels';
import { type PairingAttempt, usePairWatch } from './use-pair-watch';
import { WatchRow } from './watch-row';

const ATTEMPT_TEXTS: Record<
  PairingAttempt['status'] | 'idle',
  { subtitle: string; errorMessage?: string }
> = {
  idle: { subtitle: 'Tap to pair' },
  connecting: { subtitle: 'Connecting…' },
  failed: {
    subtitle: 'Tap to try again',
    errorMessage: `Couldn’t connect. ${UNREACHABLE_WATCH_HINT}`,
  },
  limitExceeded: {
    subtitle: 'Not paired',
    errorMessage: `An account holds up to ${MAX_WATCHES_PER_ACCOUNT} watches. Forget one first.`,
  },
};

interface NewWatchListProps {
  discoveredWatches: DiscoveredWatch[];
  onPaired: (watchId: string) => void;
}

export function NewWatchList({ discoveredWatches, onPaired }: NewWatchListProps): ReactNode {
  const { attempt, pairWatch } = usePairWatch();
  const newWatches = discoveredWatches.filter(({ watchId }) => watchId === null);
  if (newWatches.length === 0) return null;

  async function handlePair(deviceId: string): Promise<void> {
    const watchId = await pairWatch(deviceId);
    if (watchId !== null) onPaired(watchId);
  }

  return (
    <Section title="New nearby">
      <ListGroup>
        {newWatches.map(({ deviceId, shortId, rssi }) => {
          const status = attempt?.deviceId === deviceId ? attempt.status : 'idle';
          const { subtitle, errorMessage } = ATTEMPT_TEXTS[status];
          return (
            <YStack key={deviceId}>
              <WatchRow
                title={shortId ?? 'New watch'}
                subtitle={subtitle}
                signalBarCount={getSignalBarCount(rssi)}
                isBusy={status === 'connecting'}
                onPress={() => void handlePair(deviceId)}
              />
              {errorMessage ? <RowError message={errorMessage} /> : null}
            </YStack>
          );
        })}
      </ListGroup>
    </Section>
  );
}
