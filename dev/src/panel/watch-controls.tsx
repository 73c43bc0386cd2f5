import { getSignalBarCount } from '@classroom/mobile/src/bluetooth/signal-bars';
import { ActionRow } from '@classroom/mobile/src/ui/action-row';
import { Section } from '@classroom/mobile/src/ui/section';
import { SegmentedControl } from '@classroom/mobile/src/ui/segmented-control';
import { SwitchRow } from '@classroom/mobile/src/ui/switch-row';
import Radar from 'lucide-react-native/icons/radar';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { YStack } from 'tamagui';

import type { SimulatedWatch } from '../simulator/simulator-state';
import type { WatchSimulator } from '../simulator/watch-simulator';

// One RSSI for each number of signal bars.
const RSSI_VALUES = [-88, -75, -65, -55];

interface WatchControlsProps {
  simulator: WatchSimulator;
  watch: SimulatedWatch;
}

export function WatchControls({ simulator, watch }: WatchControlsProps): ReactNode {
  const barCount = getSignalBarCount(watch.rssi);
  const selectedRssi = RSSI_VALUES.find((rssi) => getSignalBarCount(rssi) === barCount);

  return (
    <>
      <YStack paddingHorizontal={12} paddingVertical={4}>
        <Section title="Signal in dBm">
          <SegmentedControl
            segments={RSSI_VALUES.map((rssi) => ({ value: String(rssi), label: `−${-rssi}` }))}
            selectedValue={String(selectedRssi)}
            onSelect={(rssi) => simulator.updateWatch(watch.id, { rssi: Number(rssi) })}
          />
        </Section>
      </YStack>
      <SwitchRow
        icon={Shuffle}
        title="Automatic"
        subtitle="Changes state at random"
        isOn={watch.isAutomatic}
        onChange={(isAutomatic) => simulator.updateWatch(watch.id, { isAutomatic })}
      />
      <SwitchRow
        icon={Radar}
        title="In range"
        subtitle="Off drops the connection"
        isOn={watch.isInRange}
        onChange={(isInRange) => simulator.updateWatch(watch.id, { isInRange })}
      />
      <SwitchRow
        icon={VolumeX}
        title="Silent"
        subtitle="Connects but sends nothing"
        isOn={watch.isSilent}
        onChange={(isSilent) => simulator.updateWatch(watch.id, { isSilent })}
      />
      <ActionRow
        icon={Trash}
        label="Remove watch"
        isDestructive
        onPress={() => simulator.removeWatch(watch.id)}
      />
    </>
  );
}
