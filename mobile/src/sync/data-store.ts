import type {
  CreateMutation,
  DeleteMutation,
  Mutation,
  UpdateMutation,
} from '@classroom/domain/mutation';
import type { SyncResponse } from '@classroom/domain/sync-response';

/** One account's rows on the backend. Each method rejects with a `RequestError`. */
export interface DataStore {
  listRows: () => Promise<SyncResponse>;
  createRows: (mutation: CreateMutation) => Promise<SyncResponse>;
  updateRows: (mutation: UpdateMutation) => Promise<SyncResponse>;
  deleteRow: (mutation: DeleteMutation) => Promise<SyncResponse>;
}

export function sendMutation(dataStore: DataStore, mutation: Mutation): Promise<SyncResponse> {
  switch (mutation.operation) {
    case 'create':
      return dataStore.createRows(mutation);
    case 'update':
      return dataStore.updateRows(mutation);
    case 'delete':
      return dataStore.deleteRow(mutation);
  }
}
