import { type SyncResponse, syncResponseSchema } from '@classroom/domain/sync-response';

import type { DataStore } from '../sync/data-store';
import { type ApiRequest, requestJson } from './api-request';

export function createHttpDataStore({
  apiUrl,
  token,
}: {
  apiUrl: string;
  token: string;
}): DataStore {
  const requestRows = (request: ApiRequest): Promise<SyncResponse> =>
    requestJson(apiUrl, { ...request, token }, syncResponseSchema);

  return {
    listRows: () => requestRows({ method: 'GET', path: '/v1/snapshot' }),
    createRows: ({ table, mutationId, updatedAt, rows }) =>
      requestRows({ method: 'POST', path: `/v1/${table}`, body: { mutationId, updatedAt, rows } }),
    updateRows: ({ table, mutationId, updatedAt, rows }) =>
      requestRows({ method: 'PATCH', path: `/v1/${table}`, body: { mutationId, updatedAt, rows } }),
    deleteRow: ({ table, mutationId, updatedAt, rowId }) => {
      const query = new URLSearchParams({ mutationId, updatedAt }).toString();
      return requestRows({ method: 'DELETE', path: `/v1/${table}/${rowId}?${query}` });
    },
  };
}
