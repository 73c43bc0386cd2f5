import type { Class, Student } from '@classroom/domain/snapshot';
import { router, Stack } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { MAX_HEADER_FONT_SCALE } from '../../ui/header-button';
import { IconButton } from '../../ui/icon-button';
import { Heading } from '../../ui/heading';
import { CLASS_COLORS } from '../../ui/theme/palettes';
import { useScreenPadding } from '../../ui/use-screen-padding';
import { ClassSessionControls } from '../class-session/class-session-controls';
import { StateCounts } from './state-counts';

const MIN_SINGLE_ROW_WIDTH = 1120;
const MIN_TWO_ROW_WIDTH = 740;
// The native header centers its title, so the two trailing buttons cost their width on both sides.
const NATIVE_HEADER_BUTTONS_WIDTH = 220;

interface DashboardHeaderProps {
  classRow: Class;
  students: Student[];
  onRevealCard: (cardIndex: number) => void;
}

/** The title, counts and session controls, in as few rows as the window's width allows. */
export function DashboardHeader({
  classRow,
  students,
  onRevealCard,
}: DashboardHeaderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const padding = useScreenPadding();
  const hasStudents = students.length > 0;

  if (hasStudents && width >= MIN_SINGLE_ROW_WIDTH * fontScale) {
    return (
      <XStack alignItems="center" gap={16} paddingTop={padding.top} paddingBottom={4}>
        <Stack.Screen options={{ title: classRow.name, headerShown: false }} />
        <XStack alignItems="center" flexShrink={1}>
          <IconButton icon={ChevronLeft} label="Back" size={28} onPress={() => router.back()} />
          <ClassTitle classRow={classRow} isLarge />
        </XStack>
        <StateCounts students={students} isLarge onRevealCard={onRevealCard} />
        <XStack alignItems="center" gap={8} marginLeft="auto">
          <ClassSessionControls classId={classRow.id} isLarge />
          <HeaderActions classId={classRow.id} />
        </XStack>
      </XStack>
    );
  }

  const isTwoRows = width >= MIN_TWO_ROW_WIDTH * fontScale;
  return (
    <>
      <Stack.Screen
        options={{
          title: classRow.name,
          headerShown: true,
          headerTitle: () => (
            <YStack maxWidth={width - NATIVE_HEADER_BUTTONS_WIDTH}>
              <ClassTitle classRow={classRow} isLarge={false} />
            </YStack>
          ),
          headerRight: () => <HeaderActions classId={classRow.id} />,
        }}
      />
      {hasStudents ? (
        <YStack
          flexDirection={isTwoRows ? 'row' : 'column'}
          columnGap={12}
          rowGap={6}
          paddingBottom={4}
        >
          <YStack flexGrow={1} justifyContent="center">
            <StateCounts students={students} isLarge={false} onRevealCard={onRevealCard} />
          </YStack>
          <YStack
            flexGrow={1}
            padding={6}
            paddingLeft={16}
            borderRadius="$card"
            backgroundColor="$surface"
          >
            <ClassSessionControls classId={classRow.id} isLarge={false} />
          </YStack>
        </YStack>
      ) : null}
    </>
  );
}

function ClassTitle({ classRow, isLarge }: { classRow: Class; isLarge: boolean }): ReactNode {
  const dotSize = isLarge ? 14 : 10;

  return (
    <XStack alignItems="center" gap={8} flexShrink={1}>
      <YStack
        width={dotSize}
        height={dotSize}
        borderRadius={dotSize}
        backgroundColor={CLASS_COLORS[classRow.color]}
      />
      <Heading
        variant={isLarge ? 'title' : 'strong'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {classRow.name}
      </Heading>
    </XStack>
  );
}

function HeaderActions({ classId }: { classId: string }): ReactNode {
  return (
    <XStack paddingHorizontal={4}>
      <IconButton
        icon={Users}
        label="Roster"
        onPress={() => router.navigate(`/classes/${classId}/roster`)}
      />
      <IconButton
        icon={Ellipsis}
        label="Dashboard options"
        onPress={() => router.navigate(`/classes/${classId}/options`)}
      />
    </XStack>
  );
}
