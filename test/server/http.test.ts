import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { type ApiClient, createAccount } from './support/api-client';

let client: ApiClient;

beforeAll(async () => {
  const server = await startTestServer({ CORS_ORIGIN: 'https://preview.example' });
  client = await createAccount(server.url);
  return server.stop;
});

test('the health check succeeds', async () => {
  const response = await client.sendRequest('GET', '/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

describe.each(['/v1/snapshot', '/reset-password', '/unknown'])('GET %s', (path) => {
  test.each([
    ['cache-control', 'no-store'],
    ['content-security-policy', "default-src 'none'"],
    ['referrer-policy', 'no-referrer'],
    ['strict-transport-security', 'max-age=31536000'],
    ['x-content-type-options', 'nosniff'],
  ])('has the header %s: %s', async (name, value) => {
    const { headers } = await client.sendRequest('GET', path);

    expect(headers[name]).toContain(value);
  });
});

test.each([
  ['https://preview.example', 'https://preview.example'],
  ['https://other.example', undefined],
])('a preflight from %s gets the allowed origin %s', async (origin, allowedOrigin) => {
  const headers = { origin, 'access-control-request-method': 'PATCH' };

  const response = await client.sendRequest('OPTIONS', '/v1/students', { headers });

  expect(response.headers['access-control-allow-origin']).toBe(allowedOrigin);
});

describe('OpenAPI document', () => {
  test('lists every API path', async () => {
    const { body } = await client.sendRequest('GET', '/openapi.json');

    expect(Object.keys(body.paths).sort()).toEqual([
      '/health',
      '/v1/auth/delete-account',
      '/v1/auth/password-reset',
      '/v1/auth/sign-in',
      '/v1/auth/sign-out',
      '/v1/auth/sign-up',
      '/v1/classes',
      '/v1/classes/{id}',
      '/v1/snapshot',
      '/v1/students',
      '/v1/students/{id}',
      '/v1/watches',
      '/v1/watches/{id}',
    ]);
  });

  test('has the bounds of the route schemas', async () => {
    const { body } = await client.sendRequest('GET', '/openapi.json');

    const { schema } = body.paths['/v1/classes'].post.requestBody.content['application/json'];
    expect(schema.properties.rows.items.properties.name).toMatchObject({
      minLength: 1,
      maxLength: 40,
    });
  });
});
