import type { Student } from '@classroom/domain/snapshot';

import type { Confirmation } from '../../device/confirmation';

export function createStudentDeletionConfirmation({ displayName, watchId }: Student): Confirmation {
  return {
    title: `Delete ${displayName}?`,
    message: watchId
      ? 'Their watch stays paired, ready for another student.'
      : 'This can’t be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  };
}
