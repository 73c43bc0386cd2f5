import { Pool } from 'pg';

import { addDefaultUser } from './add-default-user';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
// Releases an account's row lock when the instance that holds it hangs or loses its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const NON_LATIN_TEXT = '\u{1F98A}';

/** Returns a pool that replaces a lost connection after reporting it to `onConnectionError`. */
export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: addDefaultUser(databaseUrl),
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));
  return pool;
}

/** Throws if the database is unreachable, or if its encoding cannot store every name. */
export async function verifyConnection(pool: Pool): Promise<void> {
  try {
    await pool.query('select $1::text', [NON_LATIN_TEXT]);
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, whose message is empty.
    const reason = String(error instanceof AggregateError ? error.errors[0] : error);
    throw new Error(`Cannot use the database in DATABASE_URL (${reason})`, { cause: error });
  }
}
