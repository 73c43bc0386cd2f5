import { IconButton } from '@classroom/mobile/src/ui/icon-button';
import { RowText } from '@classroom/mobile/src/ui/row-text';
import { SegmentedControl } from '@classroom/mobile/src/ui/segmented-control';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XStack, YStack } from 'tamagui';

import { FloatingSurface } from '../preview/floating-surface';
import type { Preview } from '../preview/preview';
import { DeviceControls } from './device-controls';
import { FeedbackLog } from './feedback-log';
import { SampleAccountButton } from './sample-account-button';
import { WatchList } from './watch-list';

const MARGIN = 8;
const MAX_WIDTH = 374;

type TabName = 'watches' | 'device' | 'log';
const TABS: { value: TabName; label: string }[] = [
  { value: 'watches', label: 'Watches' },
  { value: 'device', label: 'Device' },
  { value: 'log', label: 'Log' },
];

interface PanelDrawerProps {
  preview: Preview;
  onClose: () => void;
}

/** Not modal: the app stays visible and usable beside or above it. */
export function PanelDrawer({ preview, onClose }: PanelDrawerProps): ReactNode {
  const [tabName, setTabName] = useState<TabName>('watches');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <FloatingSurface
      role="complementary"
      aria-label="Simulator"
      position="absolute"
      top={height > width ? '38%' : insets.top + MARGIN}
      bottom={insets.bottom + MARGIN}
      left={insets.left + MARGIN}
      width={Math.min(MAX_WIDTH, width - 2 * MARGIN)}
      backgroundColor="$background"
      overflow="hidden"
    >
      <YStack paddingHorizontal={12} paddingVertical={8} gap={8}>
        <XStack alignItems="center" marginTop={4} marginLeft={6} marginRight={-4}>
          <RowText title="Simulator" subtitle={preview.apiUrl ?? 'In-memory backend'} />
          <IconButton icon={X} label="Close simulator" onPress={onClose} />
        </XStack>
        <SegmentedControl segments={TABS} selectedValue={tabName} onSelect={setTabName} />
      </YStack>
      <ScrollView key={tabName} contentContainerStyle={{ padding: 12, paddingTop: 4, gap: 12 }}>
        {tabName === 'watches' ? (
          <>
            <SampleAccountButton preview={preview} onSignedIn={onClose} />
            <WatchList simulator={preview.simulator} />
          </>
        ) : null}
        {tabName === 'device' ? <DeviceControls preview={preview} /> : null}
        {tabName === 'log' ? <FeedbackLog feedback={preview.feedback} /> : null}
      </ScrollView>
    </FloatingSurface>
  );
}
