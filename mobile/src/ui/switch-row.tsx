import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { YStack } from 'tamagui';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { RowText } from './row-text';
import { usePalette } from './theme/use-palette';
import { Touchable } from './touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: one large touch target, and one element for screen readers. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow paddingVertical={12}>
        <Icon icon={icon} color={isOn ? 'accent' : 'muted'} />
        <RowText title={title} subtitle={subtitle} />
        <YStack
          width={TRACK_WIDTH}
          padding={TRACK_PADDING}
          borderRadius="$card"
          backgroundColor={isOn ? '$accent' : '$border'}
        >
          <Animated.View
            style={{
              width: THUMB_SIZE,
              height: THUMB_SIZE,
              borderRadius: THUMB_SIZE / 2,
              backgroundColor: palette.surface,
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 150,
            }}
          />
        </YStack>
      </ListRow>
    </Touchable>
  );
}
