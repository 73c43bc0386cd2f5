import ChevronRight from 'lucide-react-native/icons/chevron-right';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { formatSignalLabel, SignalBars } from '../../ui/signal-bars';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme/use-palette';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowWindow } from '../../ui/window-size-hooks';

const OWNED_LABEL = 'Already yours';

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
  const spokenParts = [title, ...(isOwned ? [OWNED_LABEL] : []), subtitle];
  if (signalBarCount > 0) spokenParts.push(formatSignalLabel(signalBarCount));

  return (
    <Touchable aria-label={spokenParts.join(', ')} aria-busy={isBusy} onPress={onPress}>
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
                  {OWNED_LABEL}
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
