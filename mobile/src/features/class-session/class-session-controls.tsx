import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { useAccountServices } from '../../services/account-context';
import {
  type ClassSessionTimes,
  useClassSessionTimes,
} from '../../services/use-class-session-times';
import { Button } from '../../ui/button';
import { formatTimeOfDay } from '../../ui/format-time';
import { Icon } from '../../ui/icon';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowWindow } from '../../ui/window-size-hooks';
import { ClassSessionTimer } from './class-session-timer';
import { useConfirmClassSessionEnd } from './use-confirm-class-session-end';

// Start and End share one position, so a double tap would otherwise press both.
const DOUBLE_TAP_INTERVAL_MS = 400;

interface ClassSessionControlsProps {
  classId: string;
  isLarge: boolean;
}

export function ClassSessionControls({ classId, isLarge }: ClassSessionControlsProps): ReactNode {
  const { classMonitor, clock } = useAccountServices();
  const classSessionTimes = useClassSessionTimes(classId);
  const confirmClassSessionEnd = useConfirmClassSessionEnd();
  const endedAtMs = classSessionTimes?.endedAtMs;

  function isDoubleTap(): boolean {
    const lastTapAtMs = endedAtMs ?? classSessionTimes?.startedAtMs ?? -Infinity;
    return clock.getNowMs() - lastTapAtMs < DOUBLE_TAP_INTERVAL_MS;
  }

  async function handleStart(): Promise<void> {
    if (isDoubleTap()) return;
    if (await confirmClassSessionEnd('Only one session runs at a time.')) {
      classMonitor.startClassSession(classId);
    }
  }

  function handleEnd(): void {
    if (isDoubleTap()) return;
    classMonitor.endClassSession();
    router.navigate(`/classes/${classId}/summary`);
  }

  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      justifyContent="space-between"
      columnGap={isLarge ? 16 : 8}
    >
      <ClassSessionStatus
        classId={classId}
        classSessionTimes={classSessionTimes}
        isLarge={isLarge}
      />
      {endedAtMs === null ? (
        <Button
          label="End session"
          icon={Square}
          variant="secondary"
          isCompact={!isLarge}
          onPress={handleEnd}
        />
      ) : (
        <Button
          label="Start session"
          icon={Play}
          isCompact={!isLarge}
          onPress={() => void handleStart()}
        />
      )}
    </XStack>
  );
}

function ClassSessionStatus({
  classId,
  classSessionTimes,
  isLarge,
}: ClassSessionControlsProps & { classSessionTimes: ClassSessionTimes | null }): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const layout = isNarrow
    ? undefined
    : ({ flexDirection: 'row', alignItems: 'center', gap: 8 } as const);
  const timer = (
    <Text
      variant={isLarge ? 'largeTitle' : 'heading'}
      color={classSessionTimes ? '$text' : '$muted'}
      style={TABULAR_FIGURES}
    >
      {classSessionTimes ? <ClassSessionTimer classSessionTimes={classSessionTimes} /> : '00:00'}
    </Text>
  );

  if (classSessionTimes && classSessionTimes.endedAtMs !== null) {
    return (
      <Touchable
        aria-label="Session summary"
        onPress={() => router.navigate(`/classes/${classId}/summary`)}
        style={layout}
      >
        {timer}
        <XStack alignItems="center">
          <Text variant="label" color="$accent">
            Summary
          </Text>
          <Icon icon={ChevronRight} color="accent" size={16} />
        </XStack>
      </Touchable>
    );
  }

  return (
    <View accessible role="timer" style={layout}>
      {timer}
      <Text variant="footnote" color="$muted">
        {classSessionTimes
          ? `since ${formatTimeOfDay(classSessionTimes.startedAtEpochMs)}`
          : 'Not started'}
      </Text>
    </View>
  );
}
