import type { Student } from '@classroom/domain/snapshot';
import { findWatch } from '@classroom/domain/snapshot-queries';
import { router } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactNode } from 'react';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { XStack } from 'tamagui';

import { useRoster } from '../../services/account-context';
import { useWatchLink } from '../../services/use-watch-link';
import { ConnectionDot } from '../../ui/connection-dot';
import { ContentColumn } from '../../ui/content-column';
import { Icon } from '../../ui/icon';
import { RowSeparator } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CONNECTION_LABELS } from '../watch-status/connection-labels';
import { formatWatchName } from '../watches/watch-labels';
import { SwipeToDelete } from './swipe-to-delete';
import { useStudentRowActions } from './use-student-row-actions';

const DRAG_DELAY_MS = 100;

interface StudentRowProps {
  student: Student;
  isFirst: boolean;
  isLast: boolean;
}

export function StudentRow({ student, isFirst, isLast }: StudentRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const watch = useRoster(({ snapshot }) => findWatch(snapshot, student.watchId));
  const connection = useWatchLink(student.watchId, (link) => link.connection);
  const { requestDeletion, accessibilityProps } = useStudentRowActions({
    student,
    isFirst,
    isLast,
  });
  const isConnected = connection === 'connected';
  const details = watch ? [formatWatchName(watch), CONNECTION_LABELS[connection]] : ['No watch'];
  const topRadius = isFirst || isDragged ? '$card' : 0;
  const bottomRadius = isLast || isDragged ? '$card' : 0;

  return (
    <ContentColumn
      overflow="hidden"
      backgroundColor="$surface"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {isFirst || isDragged ? null : (
        <RowSeparator position="absolute" left={0} right={0} zIndex={1} />
      )}
      <SwipeToDelete label={`Delete ${student.displayName}`} onDelete={requestDeletion}>
        {({ isRevealed }) => (
          <XStack minHeight={60} backgroundColor={isDragged ? '$accentTint' : '$surface'}>
            <Touchable
              {...accessibilityProps}
              aria-label={[student.displayName, ...details].join(', ')}
              onPress={isRevealed ? undefined : () => router.navigate(`/students/${student.id}`)}
              onLongPress={startDrag}
              style={{
                flex: 1,
                paddingLeft: 16,
                paddingVertical: 8,
                ...(isDragged && { opacity: 1 }),
              }}
            >
              <Text variant="strong">{student.displayName}</Text>
              <XStack alignItems="center" gap={6}>
                {watch ? <ConnectionDot isConnected={isConnected} /> : null}
                <Text variant="footnote" color="$muted">
                  {isConnected ? details[0] : details.join(' · ')}
                </Text>
              </XStack>
            </Touchable>
            {/* Screen readers reorder with the row's actions instead. */}
            <Touchable
              accessible={false}
              importantForAccessibility="no"
              aria-label={`Reorder ${student.displayName}`}
              delayLongPress={DRAG_DELAY_MS}
              onLongPress={startDrag}
              style={{ paddingHorizontal: 16 }}
            >
              <Icon icon={GripHorizontal} color="muted" />
            </Touchable>
          </XStack>
        )}
      </SwipeToDelete>
    </ContentColumn>
  );
}
