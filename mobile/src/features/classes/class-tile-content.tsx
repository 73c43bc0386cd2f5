import type { ClassColor } from '@classroom/domain/snapshot';
import type { LucideIcon } from 'lucide-react-native';
import Users from 'lucide-react-native/icons/users';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { formatCount } from '../../ui/format-count';
import { StateGlyph } from '../../ui/state-glyph';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import { CLASS_COLORS, ON_CLASS_COLOR } from '../../ui/theme/palettes';
import { useIsNarrowWindow } from '../../ui/window-size-hooks';
import type { ClassCounts } from './use-class-counts';

const MAX_LARGE_NAME_LENGTH = 16;

interface ClassTileContentProps extends ClassCounts {
  name: string;
  color: ClassColor;
  subtitle?: ReactNode;
  /** Whether the tile fills the height of its grid cell. */
  isStretched?: boolean;
}

/** What a class tile shows, on Home, in its menu and as the Class editor's preview. */
export function ClassTileContent({
  name,
  color,
  subtitle,
  studentCount,
  connectedCount,
  isStretched = false,
}: ClassTileContentProps): ReactNode {
  return (
    <YStack
      flexGrow={isStretched ? 1 : 0}
      justifyContent="space-between"
      gap={16}
      minHeight={140}
      padding={18}
      borderRadius="$tile"
      backgroundColor={CLASS_COLORS[color]}
    >
      <YStack paddingRight={36}>
        <Text
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          color={ON_CLASS_COLOR}
        >
          {name}
        </Text>
        {subtitle ? (
          <Text fontFamily="$medium" color={ON_CLASS_COLOR} style={TABULAR_FIGURES}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      <XStack alignItems="center">
        <XStack flexWrap="wrap" flexShrink={1} gap={8}>
          <CountChip icon={Users} label={formatCount(studentCount, 'student')} />
          <CountChip icon={WatchIcon} label={`${connectedCount} connected`} />
        </XStack>
        <TileOrnament />
      </XStack>
    </YStack>
  );
}

function CountChip({ icon: ChipIcon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <XStack
      alignItems="center"
      gap={6}
      paddingHorizontal={10}
      paddingVertical={4}
      borderRadius="$tile"
      backgroundColor="rgba(0, 0, 0, 0.2)"
    >
      <ChipIcon color={ON_CLASS_COLOR} size={15} />
      <Text variant="label" color={ON_CLASS_COLOR}>
        {label}
      </Text>
    </XStack>
  );
}

function TileOrnament(): ReactNode {
  const isNarrow = useIsNarrowWindow();
  if (isNarrow) return null;

  return (
    <YStack marginLeft="auto" opacity={0.35}>
      <StateGlyph state="low" color={ON_CLASS_COLOR} width={48} />
    </YStack>
  );
}
