import { mock } from 'node:test';

import { Client } from 'pg';

/** Returns how many statements this process sends to PostgreSQL while `action` runs. */
export async function countStatements(action: () => Promise<unknown>) {
  const querySpy = mock.method(Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.callCount();
  } finally {
    querySpy.mock.restore();
  }
}
