import { isInvalidTokenFailure, type RequestFailure } from '@classroom/domain/request-error';
import type { SyncResponse } from '@classroom/domain/sync-response';

import type { Toast } from '../device/toast';
import type { OutboxEntry } from './outbox-entry';
import { createFailureToast, createRejectionToast } from './rejection-toasts';
import { renameDuplicateClass } from './rename-duplicate-class';
import {
  applyResponse,
  removeFirstEntry,
  type RequestTiming,
  type SyncDocument,
} from './sync-document';

const RETRYABLE_STATUSES = [408, 429];

export type RequestResult =
  | { action: 'commit'; syncDocument: SyncDocument; toast: Toast | null }
  | { action: 'retry' }
  | { action: 'signIn' };

interface CompletedRequest {
  /** The document when the request ended, with any edits made while it was in flight. */
  syncDocument: SyncDocument;
  /** The first outbox entry, or undefined if the request was a list. */
  sentEntry: OutboxEntry | undefined;
  timing: RequestTiming;
}

export function evaluateResponse(
  response: SyncResponse,
  { syncDocument, sentEntry, timing }: CompletedRequest,
): RequestResult {
  const createCommit = (baseDocument: SyncDocument, toast: Toast | null): RequestResult => ({
    action: 'commit',
    syncDocument: applyResponse(baseDocument, response, timing),
    toast,
  });
  if (!sentEntry) return createCommit(syncDocument, null);

  const rename = renameDuplicateClass(syncDocument, response);
  if (rename) return createCommit(rename.syncDocument, rename.toast);

  const toast = createRejectionToast(sentEntry, response.rejections);
  return createCommit(removeFirstEntry(syncDocument), toast);
}

export function evaluateFailure(
  failure: RequestFailure,
  { syncDocument, sentEntry }: CompletedRequest,
): RequestResult {
  if (isInvalidTokenFailure(failure)) return { action: 'signIn' };

  const isPermanent = failure.kind === 'refused' && !RETRYABLE_STATUSES.includes(failure.status);
  if (!sentEntry || !isPermanent) return { action: 'retry' };

  const toast = createFailureToast(sentEntry, 'The change was refused.');
  return { action: 'commit', syncDocument: removeFirstEntry(syncDocument), toast };
}
