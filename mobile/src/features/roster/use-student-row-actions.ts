import type { Student } from '@classroom/domain/snapshot';
import { listClassStudents } from '@classroom/domain/snapshot-queries';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { useAccountServices } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { createStudentDeletionConfirmation } from './create-student-deletion-confirmation';

interface StudentRowActions {
  requestDeletion: () => void;
  /** The screen reader's alternatives to dragging and swiping. */
  accessibilityProps: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useStudentRowActions({
  student,
  isFirst,
  isLast,
}: {
  student: Student;
  isFirst: boolean;
  isLast: boolean;
}): StudentRowActions {
  const { requestConfirmation } = useServices();
  const { store, commands } = useAccountServices().rosterSync;

  function moveStudent(offset: number): void {
    const studentIds = listClassStudents(store.getState().snapshot, student.classId).map(
      ({ id }) => id,
    );
    const index = studentIds.indexOf(student.id);
    commands.reorderStudents(reorderItems(studentIds, index, index + offset));
    AccessibilityInfo.announceForAccessibility(
      `Position ${index + offset + 1} of ${studentIds.length}`,
    );
  }

  function requestDeletion(): void {
    void requestConfirmation(createStudentDeletionConfirmation(student)).then((isConfirmed) => {
      if (isConfirmed) commands.deleteStudent(student.id);
    });
  }

  return {
    requestDeletion,
    accessibilityProps: {
      accessibilityActions: [
        ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
        ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
        { name: 'delete', label: 'Delete' },
      ],
      onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
        if (actionName === 'moveUp') moveStudent(-1);
        if (actionName === 'moveDown') moveStudent(1);
        if (actionName === 'delete') requestDeletion();
      },
    },
  };
}
