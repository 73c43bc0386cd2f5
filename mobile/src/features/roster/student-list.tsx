import type { Student } from '@classroom/domain/snapshot';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListReorderEvent,
  reorderItems,
} from 'react-native-reorderable-list';

import { useRosterCommands } from '../../services/account-context';
import { ContentColumn } from '../../ui/content-column';
import { useScreenPadding } from '../../ui/use-screen-padding';
import { StudentRow } from './student-row';

const DRAG_ACTIVATION_OFFSET = 4;

interface StudentListProps {
  students: Student[];
  header: ReactElement;
}

export function StudentList({ students, header }: StudentListProps): ReactNode {
  const { reorderStudents } = useRosterCommands();
  const padding = useScreenPadding();
  // Only vertical movement activates the drag, which leaves horizontal movement to a row's swipe
  // and to the back gesture.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET]),
  );

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    reorderStudents(reorderItems(students, from, to).map(({ id }) => id));
  }

  return (
    <ReorderableList
      data={students}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <StudentRow student={item} isFirst={index === 0} isLast={index === students.length - 1} />
      )}
      onReorder={handleReorder}
      panGesture={panGesture}
      shouldUpdateActiveItem
      cellAnimations={{ opacity: 1 }}
      ListHeaderComponent={<ContentColumn>{header}</ContentColumn>}
      contentContainerStyle={{ ...padding.horizontal, paddingVertical: 8 }}
    />
  );
}
