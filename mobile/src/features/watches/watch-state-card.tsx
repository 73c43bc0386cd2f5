import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { getWatchStatus } from '../../bluetooth/watch-link';
import { useWatchLink } from '../../services/use-watch-link';
import { StateGlyph } from '../../ui/state-glyph';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme/use-palette';
import { getDisplayState } from '../watch-status/card-status';
import { SHORT_STATE_LABELS, useStateAppearance } from '../watch-status/use-state-appearance';

export function WatchStateCard({ watchId, title }: { watchId: string; title: string }): ReactNode {
  const palette = usePalette();
  const { stateColors, statusLabels } = useStateAppearance();
  const status = useWatchLink(watchId, getWatchStatus);
  const displayState = getDisplayState(status);
  const { fill, text } = stateColors[displayState];

  return (
    <XStack
      alignItems="center"
      gap={16}
      paddingHorizontal={20}
      paddingVertical={16}
      borderRadius="$card"
      borderWidth={1}
      borderStyle="dashed"
      borderColor={displayState === 'noData' ? '$border' : 'transparent'}
      backgroundColor={`$${fill}`}
    >
      <YStack flex={1}>
        <Text variant="title" color={`$${text}`}>
          {title}
        </Text>
        <Text variant="strong" color={`$${text}`}>
          {status === 'notConnected' ? SHORT_STATE_LABELS.noData : statusLabels[status]}
        </Text>
      </YStack>
      <StateGlyph state={displayState} color={palette[text]} width={64} />
    </XStack>
  );
}
