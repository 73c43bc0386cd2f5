import { randomInt, randomUUID } from 'node:crypto';

import type { TableName } from '@classroom/domain/mutation';
import type { Snapshot } from '@classroom/domain/snapshot';

export const PASSWORD = 'correct horse battery';

export type ApiClient = ReturnType<typeof createApiClient>;

interface RequestOptions {
  /** A string is sent as it is, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function generateEmail() {
  return `${randomUUID()}@school.example`;
}

/** Returns an address in the IPv6 documentation range, so that tests share no rate limit. */
function generateIpAddress() {
  return `2001:db8:${randomInt(10_000)}:${randomInt(10_000)}::1`;
}

export function createMutationMetadata() {
  return { mutationId: randomUUID(), updatedAt: new Date().toISOString() };
}

/** Returns a client that reports `ipAddress` in X-Forwarded-For, as a reverse proxy would. */
export function createApiClient(url: string, { token = '', ipAddress = generateIpAddress() } = {}) {
  async function sendRequest(method: string, path: string, { body, headers }: RequestOptions = {}) {
    const response = await fetch(`${url}${path}`, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'x-forwarded-for': ipAddress,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJson ? JSON.parse(text) : text,
    };
  }

  function sendAuthRequest(action: string, body?: object) {
    return sendRequest('POST', `/v1/auth/${action}`, { body });
  }

  return {
    sendRequest,
    signUp: (email: string, password = PASSWORD) => sendAuthRequest('sign-up', { email, password }),
    signIn: (email: string, password = PASSWORD) => sendAuthRequest('sign-in', { email, password }),
    signOut: () => sendAuthRequest('sign-out'),
    requestPasswordReset: (email: string) => sendAuthRequest('password-reset', { email }),
    deleteAccount: (password = PASSWORD) => sendAuthRequest('delete-account', { password }),

    listRows: () => sendRequest('GET', '/v1/snapshot'),
    getSnapshot: async (): Promise<Snapshot> =>
      (await sendRequest('GET', '/v1/snapshot')).body.snapshot,
    createRows: (table: TableName, rows: object[], metadata = createMutationMetadata()) =>
      sendRequest('POST', `/v1/${table}`, { body: { ...metadata, rows } }),
    updateRows: (table: TableName, rows: object[], metadata = createMutationMetadata()) =>
      sendRequest('PATCH', `/v1/${table}`, { body: { ...metadata, rows } }),
    deleteRow: (table: TableName, id: string, metadata = createMutationMetadata()) =>
      sendRequest('DELETE', `/v1/${table}/${id}?${new URLSearchParams(metadata)}`),
  };
}

/** Creates an account with `PASSWORD`, and returns a client that is signed in to it. */
export async function createAccount(url: string, email = generateEmail()) {
  const { body } = await createApiClient(url).signUp(email);
  const { token, account } = body;
  return { ...createApiClient(url, { token }), token, email, id: account.id };
}
