import { expect, test } from 'vitest';

import { newPasswordSchema, passwordResetSchema } from './account';

test('normalizes a pasted email', () => {
  expect(passwordResetSchema.parse({ email: ' Teacher@School.Example\n' })).toEqual({
    email: 'teacher@school.example',
  });
});

test.each([
  { email: ' ', message: 'Enter your email.' },
  { email: 'teacher@school', message: 'Enter an email like name@school.org.' },
  { email: `${'a'.repeat(250)}@school.example`, message: 'Use 254 characters or fewer.' },
])('answers an invalid email with "$message"', ({ email, message }) => {
  expect(passwordResetSchema.safeParse({ email }).error?.issues).toMatchObject([{ message }]);
});

test.each([
  { length: 7, isValid: false },
  { length: 8, isValid: true },
  { length: 128, isValid: true },
  { length: 129, isValid: false },
])('validates a new password of $length code points as $isValid', ({ length, isValid }) => {
  expect(newPasswordSchema.safeParse('🦊'.repeat(length)).success).toBe(isValid);
});

test.each([
  { kind: 'a NUL character', password: 'pass\u0000word' },
  { kind: 'a pasted line break', password: 'password\n' },
])('rejects a password with $kind', ({ password }) => {
  expect(newPasswordSchema.safeParse(password).error?.issues).toMatchObject([
    { message: 'This has a hidden control character. Type it again.' },
  ]);
});

test('keeps the outer spaces of a password', () => {
  expect(newPasswordSchema.parse(' password ')).toBe(' password ');
});
