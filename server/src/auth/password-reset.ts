import type { Account } from '@classroom/domain/account';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { hashPassword } from './passwords';
import { deleteEmailRateLimits } from './rate-limiter';
import { generateToken, hashToken } from './tokens';

export const RESET_TOKEN_LIFETIME_MINUTES = 30;

/** Returns a new reset token for the account with `email`, or undefined if there is no account. */
export async function createResetToken(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const token = generateToken();
  const { numAffectedRows } = await sql`
    insert into reset_tokens (token_hash, account_id, expires_at)
    select ${hashToken(token)}, id, now() + make_interval(mins => ${RESET_TOKEN_LIFETIME_MINUTES})
    from accounts where email = ${email}
  `.execute(database);
  return numAffectedRows ? token : undefined;
}

/** Returns the account of an unused, unexpired reset `token`, without consuming the token. */
export function findAccountByResetToken(
  database: Database,
  token: string,
): Promise<Account | undefined> {
  return database
    .selectFrom('reset_tokens')
    .innerJoin('accounts', 'accounts.id', 'reset_tokens.account_id')
    .select(['id', 'email'])
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', sql<Date>`now()`)
    .executeTakeFirst();
}

/**
 * Sets the password of `account`, revokes its auth sessions and reset tokens, and clears its rate
 * limits. Returns false and changes nothing if a concurrent reset has revoked `token`.
 */
export async function resetPassword(
  database: Database,
  { account, token, password }: { account: Account; token: string; password: string },
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('accounts').where('id', '=', account.id).forUpdate().execute();
    if (!(await findAccountByResetToken(transaction, token))) {
      return false;
    }
    await transaction
      .updateTable('accounts')
      .set({ password_hash: passwordHash })
      .where('id', '=', account.id)
      .execute();
    await transaction.deleteFrom('reset_tokens').where('account_id', '=', account.id).execute();
    await transaction.deleteFrom('auth_sessions').where('account_id', '=', account.id).execute();
    await deleteEmailRateLimits(transaction, account.email);
    return true;
  });
}
