import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { XStack } from 'tamagui';

import { useAccountServices } from '../../services/account-context';
import { type SessionTimes, useSessionTimes } from '../../services/use-session-times';
import { Button } from '../../ui/button';
import { formatTimeOfDay } from '../../ui/format-time';
import { Icon } from '../../ui/icon';
import { TABULAR_FIGURES, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowWindow } from '../../ui/use-window-size';
import { SessionTimer } from './session-timer';
import { useConfirmSessionEnd } from './use-confirm-session-end';

// Start and End share one position, so a double tap would otherwise press both.
const DOUBLE_TAP_INTERVAL_MS = 400;

interface SessionControlsProps {
  classId: string;
  isLarge: boolean;
}

export function SessionControls({ classId, isLarge }: SessionControlsProps): ReactNode {
  const { classMonitor, clock } = useAccountServices();
  const sessionTimes = useSessionTimes(classId);
  const confirmSessionEnd = useConfirmSessionEnd();
  const endedAtMs = sessionTimes?.endedAtMs;

  function isDoubleTap(): boolean {
    const lastTapAtMs = endedAtMs ?? sessionTimes?.startedAtMs ?? -Infinity;
    return clock.getNowMs() - lastTapAtMs < DOUBLE_TAP_INTERVAL_MS;
  }

  async function handleStart(): Promise<void> {
    if (isDoubleTap()) return;
    if (await confirmSessionEnd('Only one session runs at a time.')) {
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
      <SessionStatus classId={classId} sessionTimes={sessionTimes} isLarge={isLarge} />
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

function SessionStatus({
  classId,
  sessionTimes,
  isLarge,
}: SessionControlsProps & { sessionTimes: SessionTimes | null }): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const layout = isNarrow
    ? undefined
    : ({ flexDirection: 'row', alignItems: 'center', gap: 8 } as const);
  const timer = (
    <Text
      variant={isLarge ? 'largeTitle' : 'heading'}
      color={sessionTimes ? '$text' : '$muted'}
      style={TABULAR_FIGURES}
    >
      {sessionTimes ? <SessionTimer sessionTimes={sessionTimes} /> : '00:00'}
    </Text>
  );

  if (sessionTimes && sessionTimes.endedAtMs !== null) {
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
        {sessionTimes ? `since ${formatTimeOfDay(sessionTimes.startedAtEpochMs)}` : 'Not started'}
      </Text>
    </View>
  );
}
