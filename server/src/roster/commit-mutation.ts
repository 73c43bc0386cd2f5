import { applyMutation } from '@classroom/domain/apply-mutation';
import type { Mutation } from '@classroom/domain/mutation';
import type { Snapshot } from '@classroom/domain/snapshot';
import type { Rejection, SyncResponse } from '@classroom/domain/sync-response';
import { sql } from 'kysely';

import { getAuthenticatedRow } from '../auth/auth-sessions';
import { hashToken } from '../auth/tokens';
import type { Database } from '../database/database';
import { diffAccountData } from './diff-account-data';

interface AccountDataRow {
  account_id: string;
  snapshot: Snapshot;
  timestamps: [fieldKey: string, timestampMs: number][];
  recorded_rejections: Rejection[] | null;
  server_time: Date;
}

/**
 * Applies `mutation` to the account that `token` belongs to, in one transaction. A repeated
 * `mutationId` changes nothing and gets the rejections of its first attempt.
 */
export function commitMutation(
  database: Database,
  token: string,
  mutation: Mutation,
): Promise<SyncResponse> {
  return database.transaction().execute(async (transaction) => {
    const result = await sql<AccountDataRow>`
      select *
      from authenticate_token(${hashToken(token)}),
        lock_account_data(account_id, ${mutation.mutationId})
    `.execute(transaction);
    const row = getAuthenticatedRow(result);
    const serverTime = row.server_time.toISOString();
    if (row.recorded_rejections) {
      return { snapshot: row.snapshot, rejections: row.recorded_rejections, serverTime };
    }

    const previousData = { snapshot: row.snapshot, fieldTimestamps: new Map(row.timestamps) };
    const nextData = applyMutation(previousData, mutation, row.server_time.getTime());
    await sql`
      select write_account_changes(
        ${row.account_id},
        ${mutation.mutationId},
        ${JSON.stringify(diffAccountData(previousData, nextData))},
        ${JSON.stringify(nextData.rejections)}
      )
    `.execute(transaction);
    return { snapshot: nextData.snapshot, rejections: nextData.rejections, serverTime };
  });
}
