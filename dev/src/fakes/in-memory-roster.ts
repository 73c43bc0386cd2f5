import { type AccountData, applyMutation } from '@classroom/domain/apply-mutation';
import type { Mutation } from '@classroom/domain/mutation';
import { EMPTY_SNAPSHOT } from '@classroom/domain/snapshot';
import type { Rejection, SyncResponse } from '@classroom/domain/sync-response';

/** One account's rows. */
export interface InMemoryRoster {
  listRows: () => SyncResponse;
  commitMutation: (mutation: Mutation) => SyncResponse;
}

export function createInMemoryRoster(getNowMs: () => number): InMemoryRoster {
  let data: AccountData = { snapshot: EMPTY_SNAPSHOT, fieldTimestamps: new Map() };
  const rejectionsByMutationId = new Map<string, Rejection[]>();

  function buildResponse(rejections: Rejection[], serverTimeMs: number): SyncResponse {
    return {
      snapshot: data.snapshot,
      rejections,
      serverTime: new Date(serverTimeMs).toISOString(),
    };
  }

  function commitMutation(mutation: Mutation): SyncResponse {
    const serverTimeMs = getNowMs();
    const recordedRejections = rejectionsByMutationId.get(mutation.mutationId);
    if (recordedRejections) return buildResponse(recordedRejections, serverTimeMs);

    const { rejections, ...nextData } = applyMutation(data, mutation, serverTimeMs);
    data = nextData;
    rejectionsByMutationId.set(mutation.mutationId, rejections);
    return buildResponse(rejections, serverTimeMs);
  }

  return { listRows: () => buildResponse([], getNowMs()), commitMutation };
}
