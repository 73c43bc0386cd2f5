import { ActionRow } from '@classroom/mobile/src/ui/action-row';
import { ListGroup } from '@classroom/mobile/src/ui/list-group';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { WatchSimulator } from '../simulator/watch-simulator';
import { WatchRow } from './watch-row';

export function WatchList({ simulator }: { simulator: WatchSimulator }): ReactNode {
  const { watches, connectedWatchIds } = useStore(simulator.store);

  return (
    <ListGroup>
      {watches.map((watch) => (
        <WatchRow
          key={watch.id}
          simulator={simulator}
          watch={watch}
          isConnected={connectedWatchIds.includes(watch.id)}
        />
      ))}
      <ActionRow
        icon={Plus}
        label="Add watch"
        onPress={() => simulator.addWatch({ isAutomatic: true })}
      />
    </ListGroup>
  );
}
