import type { Watch } from '@classroom/domain/snapshot';
import { findStudentByWatchId } from '@classroom/domain/snapshot-queries';
import type { ReactNode } from 'react';

import { getSignalBarCount } from '../../bluetooth/signal-bars';
import type { DiscoveredWatch } from '../../bluetooth/watch-monitor';
import { useRoster } from '../../services/account-context';
import { useWatchLink } from '../../services/use-watch-link';
import { ListGroup } from '../../ui/list-group';
import { Section } from '../../ui/section';
import { formatStudentWithClass } from '../watches/format-student-with-class';
import { sortWatches } from '../watches/watch-labels';
import { WatchRow } from './watch-row';

interface OwnedWatchListProps {
  discoveredWatches: DiscoveredWatch[];
  onSelect: (watchId: string) => void;
}

/** Lists all of the account's watches: a connected watch does not advertise, so no scan finds it. */
export function OwnedWatchList({ discoveredWatches, onSelect }: OwnedWatchListProps): ReactNode {
  const watches = useRoster((state) => state.snapshot.watches);
  if (watches.length === 0) return null;

  return (
    <Section title="Your watches">
      <ListGroup>
        {sortWatches(watches).map((watch) => (
          <OwnedWatchRow
            key={watch.id}
            watch={watch}
            advertisedRssi={
              discoveredWatches.find(({ watchId }) => watchId === watch.id)?.rssi ?? null
            }
            onSelect={onSelect}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface OwnedWatchRowProps extends Pick<OwnedWatchListProps, 'onSelect'> {
  watch: Watch;
  advertisedRssi: number | null;
}

function OwnedWatchRow({ watch, advertisedRssi, onSelect }: OwnedWatchRowProps): ReactNode {
  const signalBarCount = useWatchLink(watch.id, ({ rssi }) =>
    getSignalBarCount(rssi ?? advertisedRssi),
  );
  const assignment = useRoster(({ snapshot }) => {
    const student = findStudentByWatchId(snapshot, watch.id);
    return student ? formatStudentWithClass(snapshot, student) : 'Unassigned';
  });

  return (
    <WatchRow
      isOwned
      title={watch.shortId}
      subtitle={watch.label ? `${watch.label} · ${assignment}` : assignment}
      signalBarCount={signalBarCount}
      onPress={() => onSelect(watch.id)}
    />
  );
}
