import type { TestServer } from '../../support/test-server';
import { createApiClient } from './api-client';

export const NEW_PASSWORD = 'a different password';

/** Requests a reset link for `email`, and returns what a browser can do with the mailed link. */
export async function requestResetLink(server: TestServer, email: string) {
  const client = createApiClient(server.url);
  await client.requestPasswordReset(email);
  const mail = await server.waitForMail(email);
  const url = new URL(mail.link ?? '');
  const token = url.searchParams.get('token') ?? '';

  return {
    mail,
    token,
    openPage: () => client.sendRequest('GET', `${url.pathname}${url.search}`),
    submitForm: (password = NEW_PASSWORD, confirmation = password) =>
      client.sendRequest('POST', url.pathname, {
        body: new URLSearchParams({ token, password, confirmation }).toString(),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      }),
  };
}
