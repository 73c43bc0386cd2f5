import { z } from 'zod';

import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { controlCharacterCheck, countCodePoints, rawLengthCheck } from './names';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, { error: 'Enter your email.', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: `Use ${MAX_EMAIL_LENGTH} characters or fewer.`, abort: true })
  .regex(z.regexes.email, 'Enter an email like name@school.org.');

const passwordSchema = z
  .string()
  .check(rawLengthCheck)
  .normalize('NFC')
  .min(1, { error: 'Enter your password.', abort: true })
  .check(controlCharacterCheck)
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
  );

export const newPasswordSchema = passwordSchema
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .meta({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH });

export const signInSchema = z.strictObject({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.strictObject({ email: emailSchema, password: newPasswordSchema });
export const passwordResetSchema = z.strictObject({ email: emailSchema });
export const deleteAccountSchema = z.strictObject({ password: passwordSchema });

export const accountSchema = z.object({ id: z.uuid(), email: z.string() });
export const authSessionSchema = z.object({ token: z.string(), account: accountSchema });

export type Credentials = z.infer<typeof signInSchema>;
export type Account = z.infer<typeof accountSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
