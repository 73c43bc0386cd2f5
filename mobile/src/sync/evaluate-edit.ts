import { type Mutation, mutationSchema } from '@classroom/domain/mutation';
import { replayMutations } from '@classroom/domain/replay-mutations';
import type { Snapshot } from '@classroom/domain/snapshot';

import type { Toast } from '../device/toast';
import { createOutboxEntry, listRowIds, type OutboxEntry } from './outbox-entry';
import { createFailureToast, createRejectionToast, LIMIT_REASONS } from './rejection-toasts';

type EditResult =
  | { status: 'accepted'; entry: OutboxEntry; snapshot: Snapshot }
  | { status: 'refused'; toast: Toast }
  | { status: 'unchanged' };

/** Validates a new mutation and applies it to `visibleSnapshot`, the rows that screens show. */
export function evaluateEdit(input: Mutation, visibleSnapshot: Snapshot): EditResult {
  if (listRowIds(input).length === 0) return { status: 'unchanged' };

  const { data: mutation, error } = mutationSchema.safeParse(input);
  if (error) {
    const reason = error.issues[0]?.message ?? error.message;
    const toast = createFailureToast(createOutboxEntry(input, visibleSnapshot), reason);
    return { status: 'refused', toast };
  }

  const entry = createOutboxEntry(mutation, visibleSnapshot);
  const { snapshot, rejections } = replayMutations(visibleSnapshot, [mutation]);
  if (rejections.some(({ code }) => code === 'limit_exceeded')) {
    return { status: 'refused', toast: createFailureToast(entry, LIMIT_REASONS[mutation.table]) };
  }
  if (snapshot !== visibleSnapshot) return { status: 'accepted', entry, snapshot };

  const toast = createRejectionToast(entry, rejections);
  return toast ? { status: 'refused', toast } : { status: 'unchanged' };
}
