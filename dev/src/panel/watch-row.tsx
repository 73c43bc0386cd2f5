import { getShortId } from '@classroom/mobile/src/bluetooth/watch-protocol';
import { IconButton } from '@classroom/mobile/src/ui/icon-button';
import { ListRow } from '@classroom/mobile/src/ui/list-row';
import { RowText } from '@classroom/mobile/src/ui/row-text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { YStack } from 'tamagui';

import type { SimulatedWatch } from '../simulator/simulator-state';
import type { WatchSimulator } from '../simulator/watch-simulator';
import { StatePicker } from './state-picker';
import { WatchControls } from './watch-controls';

interface WatchRowProps {
  simulator: WatchSimulator;
  watch: SimulatedWatch;
  isConnected: boolean;
}

function getStatusText({ watch, isConnected }: WatchRowProps): string {
  if (!watch.isInRange) return 'Out of range';
  if (!isConnected) return 'Advertising';
  return watch.isSilent ? 'Silent' : 'Connected';
}

export function WatchRow(props: WatchRowProps): ReactNode {
  const { simulator, watch } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const shortId = getShortId(watch.serial ?? watch.deviceId);

  return (
    <YStack role="group" aria-label={shortId}>
      <ListRow gap={0} paddingRight={0}>
        <RowText title={shortId} subtitle={getStatusText(props)} />
        <StatePicker
          selectedState={watch.activityState}
          onSelect={(activityState) =>
            simulator.updateWatch(watch.id, { activityState, isAutomatic: false })
          }
        />
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={isExpanded ? 'Hide controls' : 'Show controls'}
          color="muted"
          size={20}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListRow>
      {isExpanded ? <WatchControls simulator={simulator} watch={watch} /> : null}
    </YStack>
  );
}
