import type { Account, AuthSession } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import { type QueryResult, sql } from 'kysely';

import type { Database } from '../database/database';
import { HttpError } from '../http/http-error';
import { generateToken, hashToken } from './tokens';

export interface AccountRow extends Account {
  password_hash: string;
}

/**
 * Starts an auth session for `account`. Throws `invalid_credentials` if a password reset or a
 * deletion has made `account` stale since it was read.
 */
export async function createAuthSession(
  database: Database,
  account: AccountRow,
): Promise<AuthSession> {
  const token = generateToken();
  const { numAffectedRows } = await sql`
    insert into auth_sessions (token_hash, account_id)
    select ${hashToken(token)}, id from accounts
    where id = ${account.id} and password_hash = ${account.password_hash}
    for share
  `.execute(database);
  if (!numAffectedRows) {
    throw new HttpError(API_ERRORS.invalidCredentials);
  }
  return { token, account: { id: account.id, email: account.email } };
}

/** Returns the row of a statement that selects from `authenticate_token`, or throws `invalid_token`. */
export function getAuthenticatedRow<Row>({ rows: [row] }: QueryResult<Row>): Row {
  if (!row) {
    throw new HttpError(API_ERRORS.invalidToken);
  }
  return row;
}

/** Returns the account that `token` belongs to, or throws `invalid_token`. */
export async function authenticateToken(database: Database, token: string): Promise<AccountRow> {
  const result = await sql<AccountRow>`
    select id, email, password_hash
    from authenticate_token(${hashToken(token)}) join accounts on id = account_id
  `.execute(database);
  return getAuthenticatedRow(result);
}

export async function deleteAuthSession(database: Database, token: string): Promise<void> {
  await database.deleteFrom('auth_sessions').where('token_hash', '=', hashToken(token)).execute();
}
