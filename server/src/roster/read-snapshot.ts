import type { Snapshot } from '@classroom/domain/snapshot';
import type { SyncResponse } from '@classroom/domain/sync-response';
import { sql } from 'kysely';

import { getAuthenticatedRow } from '../auth/auth-sessions';
import { hashToken } from '../auth/tokens';
import type { Database } from '../database/database';

/** Returns all rows of the account that `token` belongs to, in one statement. */
export async function readSnapshot(database: Database, token: string): Promise<SyncResponse> {
  const result = await sql<{ snapshot: Snapshot; server_time: Date }>`
    select read_snapshot(account_id) as snapshot, clock_timestamp() as server_time
    from authenticate_token(${hashToken(token)})
  `.execute(database);
  const row = getAuthenticatedRow(result);
  return { snapshot: row.snapshot, rejections: [], serverTime: row.server_time.toISOString() };
}
