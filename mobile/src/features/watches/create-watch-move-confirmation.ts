import type { Student } from '@classroom/domain/snapshot';

import type { Confirmation } from '../../device/confirmation';

export function createWatchMoveConfirmation({ displayName }: Student): Confirmation {
  return {
    title: `Move watch from ${displayName}?`,
    message: `A watch belongs to one student at a time, so ${displayName} will have no watch.`,
    confirmLabel: 'Move watch',
    cancelLabel: 'Cancel',
    isDestructive: false,
  };
}
