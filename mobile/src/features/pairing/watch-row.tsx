import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { SignalBars } from '../../ui/signal-bars';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme/use-palette';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowWindow } from '../../ui/use-window-size';

interface WatchRowProps {
  title: string;
  subtitle: string;
  signalBarCount: number;
  onPress: () => void;
  isOwned?: boolean;
  isBusy?: boolean;
}

export function WatchRow({
  title,
  subtitle,
  signalBarCount,
  onPress,
  isOwned = false,
  isBusy = false,
}: WatchRowProps): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable aria-busy={isBusy} onPress={onPress}>
      <ListRow minHeight={64}>
        {isNarrow ? null : <IconTile icon={WatchIcon} />}
        <YStack flex={1}>
          <XStack flexWrap="wrap" alignItems="center" columnGap={8}>
            <Text variant="strong">{title}</Text>
            {isOwned ? (
              <YStack
                paddingHorizontal={8}
                paddingVertical={2}
                borderRadius="$field"
                backgroundColor="$accentTint"
              >
                <Text variant="caption" fontFamily="$semibold" color="$accent">
                  Already yours
                </Text>
              </YStack>
            ) : null}
          </XStack>
          <Text variant="footnote" color="$muted">
            {subtitle}
          </Text>
        </YStack>
        {signalBarCount > 0 ? <SignalBars barCount={signalBarCount} color={palette.text} /> : null}
        {isBusy ? <Spinner /> : <Icon icon={ChevronRight} color="muted" />}
      </ListRow>
    </Touchable>
  );
}
