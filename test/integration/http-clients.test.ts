import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';
import { createHttpDataStore } from '@classroom/mobile/src/api/http-data-store';
import getPort from 'get-port';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const API_ERROR_BODY = '{"code":"too_many_attempts","message":"Try again later."}';
const PORTAL_PAGE = '<html><body>Accept the Wi-Fi terms</body></html>';
const UNAVAILABLE = { failure: { kind: 'unavailable' } };

async function startMockServer(handleRequest: RequestListener) {
  const port = await getPort({ host: '127.0.0.1' });
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${port}`;
}

function startFixedResponseServer(status: number, body: string) {
  return startMockServer((_request, response) => response.writeHead(status).end(body));
}

function listRows(apiUrl: string) {
  return createHttpDataStore({ apiUrl, token: 'token' }).listRows();
}

test('treats a 4xx response with the error body of the API as a refusal', async () => {
  const apiUrl = await startFixedResponseServer(429, API_ERROR_BODY);

  await expect(listRows(apiUrl)).rejects.toMatchObject({
    failure: {
      kind: 'refused',
      status: 429,
      code: 'too_many_attempts',
      message: 'Try again later.',
    },
  });
});

test.each([
  { status: 200, kind: 'a portal page', body: PORTAL_PAGE },
  { status: 200, kind: 'foreign JSON', body: '{"captive":true}' },
  { status: 200, kind: 'truncated JSON', body: '{"snapshot":{"classes":[' },
  { status: 401, kind: 'a portal page', body: PORTAL_PAGE },
  { status: 403, kind: 'foreign JSON', body: '{"message":"Forbidden"}' },
  { status: 500, kind: 'the error body of the API', body: API_ERROR_BODY },
  { status: 502, kind: 'no body', body: '' },
])('treats status $status with $kind as unavailable', async ({ status, body }) => {
  const apiUrl = await startFixedResponseServer(status, body);

  await expect(listRows(apiUrl)).rejects.toMatchObject(UNAVAILABLE);
});

test('treats a portal page in response to a password reset as unavailable', async () => {
  const authService = createHttpAuthService(await startFixedResponseServer(200, PORTAL_PAGE));

  const request = authService.requestPasswordReset('teacher@school.example');

  await expect(request).rejects.toMatchObject(UNAVAILABLE);
});

test('does not follow a redirect', async () => {
  const handleRequest = vi.fn<RequestListener>((_request, response) =>
    response.writeHead(302, { Location: '/portal' }).end(),
  );

  await Promise.allSettled([listRows(await startMockServer(handleRequest))]);

  expect(handleRequest).toHaveBeenCalledOnce();
});

test('ignores a trailing slash in the API URL', async () => {
  const handleRequest = vi.fn<RequestListener>((_request, response) => response.end());

  await Promise.allSettled([listRows(`${await startMockServer(handleRequest)}/`)]);

  expect(handleRequest.mock.calls[0]?.[0].url).toBe('/v1/snapshot');
});

test('treats a dropped connection as offline', async () => {
  const apiUrl = await startMockServer((request) => request.socket.destroy());

  await expect(listRows(apiUrl)).rejects.toMatchObject({ failure: { kind: 'offline' } });
});

// These mocks ignore the abort signal, as the body of Expo's fetch does on Android.
describe.each([
  ['headers', () => new Promise<Response>(() => {})],
  ['body', async () => new Response(new ReadableStream())],
])('while waiting for the %s', (_title, mockFetch) => {
  test.each([
    { elapsedMs: 14_999, expectedFailures: [] },
    { elapsedMs: 15_000, expectedFailures: ['timeout'] },
  ])('reports $expectedFailures after $elapsedMs ms', async ({ elapsedMs, expectedFailures }) => {
    vi.useFakeTimers().stubGlobal('fetch', mockFetch);
    onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
    const failures: string[] = [];

    listRows('http://127.0.0.1').catch((error) => failures.push(error.failure.kind));
    await vi.advanceTimersByTimeAsync(elapsedMs);

    expect(failures).toEqual(expectedFailures);
  });
});
