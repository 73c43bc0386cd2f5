import { ListGroup } from '@classroom/mobile/src/ui/list-group';
import { Section } from '@classroom/mobile/src/ui/section';
import { SegmentedControl } from '@classroom/mobile/src/ui/segmented-control';
import { SwitchRow } from '@classroom/mobile/src/ui/switch-row';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview/preview';
import type { SimulatedDevice } from '../simulator/simulator-state';

const PERMISSIONS: { value: SimulatedDevice['permission']; label: string }[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'prompt', label: 'Asking' },
  { value: 'denied', label: 'Denied' },
];

export function DeviceControls({ preview }: { preview: Preview }): ReactNode {
  const { simulator, deviceStatus } = preview;
  const { adapterState, permission, isLocationEnabled } = useStore(simulator.store);
  const { isOnline, isForeground } = useStore(deviceStatus);

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Wifi}
          title="Network"
          subtitle="Off makes every request fail"
          isOn={isOnline}
          onChange={(isOn) => deviceStatus.setState({ isOnline: isOn })}
        />
        <SwitchRow
          icon={Smartphone}
          title="Foreground"
          subtitle="Off is like leaving the app"
          isOn={isForeground}
          onChange={(isOn) => deviceStatus.setState({ isForeground: isOn })}
        />
        <SwitchRow
          icon={Bluetooth}
          title="Bluetooth"
          subtitle="Off drops every watch"
          isOn={adapterState === 'PoweredOn'}
          onChange={(isOn) =>
            simulator.updateDevice({ adapterState: isOn ? 'PoweredOn' : 'PoweredOff' })
          }
        />
        <SwitchRow
          icon={MapPin}
          title="Location"
          subtitle="Older Android needs it to scan"
          isOn={isLocationEnabled}
          onChange={(isOn) => simulator.updateDevice({ isLocationEnabled: isOn })}
        />
      </ListGroup>
      <Section title="Bluetooth permission">
        <SegmentedControl
          segments={PERMISSIONS}
          selectedValue={permission}
          onSelect={(value) => simulator.updateDevice({ permission: value })}
        />
      </Section>
    </>
  );
}
