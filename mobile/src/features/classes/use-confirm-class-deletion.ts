import type { Class } from '@classroom/domain/snapshot';

import { useClassMonitor } from '../../services/account-context';
import { useServices } from '../../services/app-context';
import { useClassStudents } from '../../services/use-class-students';
import { formatCount } from '../../ui/format-count';

/** Returns a function that asks whether to delete `classRow`. */
export function useConfirmClassDeletion(classRow: Class): () => Promise<boolean> {
  const { requestConfirmation } = useServices();
  const studentCount = useClassStudents(classRow.id).length;
  const isSessionRunning = useClassMonitor((state) => state.runningClassId === classRow.id);
  const message =
    studentCount === 0
      ? 'This can’t be undone.'
      : `This also deletes its ${formatCount(studentCount, 'student')} and unassigns their watches. It can’t be undone.`;

  return () =>
    requestConfirmation({
      title: `Delete ${classRow.name}?`,
      message: isSessionRunning ? `Its session ends without a summary. ${message}` : message,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
}
