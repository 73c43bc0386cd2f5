import type { Class } from '@classroom/domain/snapshot';

import { useServices } from '../../services/app-context';
import { useClassStudents } from '../../services/use-class-students';
import { formatCount } from '../../ui/format-count';

/** Returns a function that asks whether to delete `classRow`. */
export function useConfirmClassDeletion(classRow: Class): () => Promise<boolean> {
  const { requestConfirmation } = useServices();
  const studentCount = useClassStudents(classRow.id).length;

  return () =>
    requestConfirmation({
      title: `Delete ${classRow.name}?`,
      message:
        studentCount === 0
          ? 'This can’t be undone.'
          : `This also deletes its ${formatCount(studentCount, 'student')} and unassigns their watches. It can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
}
