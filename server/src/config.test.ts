import { expect, test } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/classroom',
  SMTP_URL: 'smtps://mail.school.example',
  MAIL_FROM: 'Class Glance <no-reply@school.example>',
  PUBLIC_URL: 'https://classroom.school.example',
};

test('has a default for each optional variable', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: [],
    CORS_ORIGIN: [],
    LOG_LEVEL: 'info',
  });
});

test('names every missing variable in one error', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/s);
});

test.each([
  ['PORT', '', 3000],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['CORS_ORIGIN', 'http://localhost:8081/', ['http://localhost:8081']],
  ['DATABASE_URL', 'postgresql:///classroom?host=/tmp', 'postgresql:///classroom?host=/tmp'],
])('parses %s=%s', (name, value, expectedValue) => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, [name]: value });

  expect(config).toHaveProperty(name, expectedValue);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/classroom'],
  ['SMTP_URL', 'mail.school.example:587'],
  ['MAIL_FROM', 'Class Glance'],
  ['PUBLIC_URL', 'classroom.school.example'],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGIN', 'localhost'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} must`);
});

test('omits the password of an invalid URL from the error', () => {
  const environment = { ...REQUIRED_VARIABLES, SMTP_URL: 'imap://user:secret@mail.school.example' };

  expect(() => parseConfig(environment)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
