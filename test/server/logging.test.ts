import { beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { PASSWORD } from './support/api-client';
import { NEW_PASSWORD, requestResetLink } from './support/reset-links';
import { buildStudentRow, createAccountWithRoster } from './support/roster-fixtures';

const STUDENT_NAME = 'Private Nickname';

let logText: string;
let privateValues: Record<string, string>;

beforeAll(async () => {
  const server = await startTestServer();
  const account = await createAccountWithRoster(server.url);
  const resetLink = await requestResetLink(server, account.email);
  await resetLink.openPage();
  await account.sendRequest('GET', `/unknown/${account.email}?token=${resetLink.token}`);
  await account.sendRequest('POST', '/v1/auth/sign-in', { body: `{"password":${PASSWORD}` });
  // The failed cast makes PostgreSQL quote the name in its error message.
  await server.database.query(
    'alter table students add check (display_name::integer > 0) not valid',
  );
  await account.createRows('students', [
    buildStudentRow(account.rowIds.classes, { displayName: STUDENT_NAME }),
  ]);
  await resetLink.submitForm();
  await server.stop();

  logText = server.logLines.join('');
  privateValues = {
    email: account.email,
    password: PASSWORD,
    newPassword: NEW_PASSWORD,
    token: account.token,
    resetToken: resetLink.token,
    studentName: STUDENT_NAME,
    ipAddress: '2001:db8',
  };
});

test.each(['email', 'password', 'newPassword', 'token', 'resetToken', 'studentName', 'ipAddress'])(
  'the log holds no %s',
  (name) => {
    expect(logText).not.toContain(privateValues[name]);
  },
);

test('the log holds the route of a request', () => {
  expect(logText).toContain('"req":{"method":"GET","route":"/reset-password"}');
});

test('the log holds the SQLSTATE of a database error', () => {
  expect(logText).toContain('"type":"DatabaseError","code":"22P02"');
});
