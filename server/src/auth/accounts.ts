import type { AuthSession, Credentials } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';

import type { Database } from '../database/database';
import { HttpError } from '../http/http-error';
import { type AccountRow, createAuthSession } from './auth-sessions';
import { hashPassword, verifyPassword } from './passwords';
import { deleteEmailRateLimits } from './rate-limiter';

export async function signUp(
  database: Database,
  { email, password }: Credentials,
): Promise<AuthSession> {
  const account = await database
    .insertInto('accounts')
    .values({ email, password_hash: await hashPassword(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) {
    throw new HttpError(API_ERRORS.emailTaken);
  }
  return createAuthSession(database, account);
}

export async function signIn(
  database: Database,
  { email, password }: Credentials,
): Promise<AuthSession> {
  const account = await database
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(password, account?.password_hash);
  if (!account || !isPasswordCorrect) {
    throw new HttpError(API_ERRORS.invalidCredentials);
  }
  return createAuthSession(database, account);
}

/** Deletes `account` and, through the foreign keys, every row that it owns. */
export async function deleteAccount(
  database: Database,
  account: AccountRow,
  password: string,
): Promise<void> {
  if (!(await verifyPassword(password, account.password_hash))) {
    throw new HttpError(API_ERRORS.wrongPassword);
  }
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('accounts').where('id', '=', account.id).execute();
    await deleteEmailRateLimits(transaction, account.email);
  });
}
