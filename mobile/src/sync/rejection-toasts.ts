import {
  MAX_CLASSES_PER_ACCOUNT,
  MAX_STUDENTS_PER_ACCOUNT,
  MAX_STUDENTS_PER_CLASS,
  MAX_WATCHES_PER_ACCOUNT,
} from '@classroom/domain/limits';
import type { Mutation, TableName } from '@classroom/domain/mutation';
import type { Rejection, RejectionCode } from '@classroom/domain/sync-response';

import type { Toast } from '../device/toast';
import { listRowIds, type OutboxEntry } from './outbox-entry';

const REJECTION_REASONS: Record<Exclude<RejectionCode, 'limit_exceeded'>, string> = {
  duplicate_name: 'That name is already in use.',
  row_not_found: 'Deleted on another device.',
  row_changed: 'Changed on another device.',
  class_not_found: 'The class no longer exists.',
  watch_not_found: 'It is no longer paired.',
};

export const LIMIT_REASONS: Record<TableName, string> = {
  classes: `The limit is ${MAX_CLASSES_PER_ACCOUNT} classes.`,
  students: `The limit is ${MAX_STUDENTS_PER_CLASS} per class, ${MAX_STUDENTS_PER_ACCOUNT} in all.`,
  watches: `The limit is ${MAX_WATCHES_PER_ACCOUNT} watches.`,
};

/** Returns one toast that names the rejected rows of `entry`, or null if there are none. */
export function createRejectionToast(
  { mutation, rowNames }: OutboxEntry,
  rejections: Rejection[],
): Toast | null {
  const [firstRejection] = rejections;
  if (!firstRejection) return null;

  const hasOneCause = rejections.every((rejection) => rejection.code === firstRejection.code);
  const code = hasOneCause ? firstRejection.code : 'row_changed';
  const reason =
    code === 'limit_exceeded' ? LIMIT_REASONS[mutation.table] : REJECTION_REASONS[code];

  const rejectedRowIds = new Set<string | undefined>(rejections.map(({ rowId }) => rowId));
  const rowIds = listRowIds(mutation);
  const rejectedRowNames = rowNames.filter((_name, index) => rejectedRowIds.has(rowIds[index]));
  return createFailureToast({ mutation, rowNames: rejectedRowNames }, reason);
}

export function createFailureToast({ mutation, rowNames }: OutboxEntry, reason: string): Toast {
  const message = `Couldn’t ${describeAction(mutation)} ${formatNames(rowNames)}. ${reason}`;
  return { kind: 'error', message };
}

function describeAction(mutation: Mutation): string {
  const isWatch = mutation.table === 'watches';
  if (mutation.operation === 'create') return isWatch ? 'pair' : 'add';
  if (mutation.operation === 'delete') return isWatch ? 'forget' : 'delete';

  const fields = Object.keys(mutation.rows[0] ?? {});
  if (fields.includes('watchId')) return 'set a watch for';
  if (fields.includes('sortIndex')) return 'move';
  if (fields.includes('color')) return 'change';
  return 'rename';
}

function formatNames(names: string[]): string {
  const shownNames = names.length > 2 ? [names[0], `${names.length - 1} others`] : names;
  // Initials such as "A.B." would double the period that follows.
  return shownNames.join(' and ').replace(/\.$/, '');
}
