// Runs before the tests, so that a missing prerequisite is one line instead of many failures.
import { runScript } from '@classroom/dev/scripts/run-script';

import { findChromium } from './find-chromium';

const MIN_POSTGRES_VERSION = 15;

async function readPostgresSettings() {
  // Imported here because loading it throws if DATABASE_URL is not a URL.
  const { ADMIN_DATABASE_URL, runQuery } = await import('./test-database');
  const [settings] = await runQuery(
    ADMIN_DATABASE_URL,
    `select current_setting('server_version_num')::int / 10000 as "version",
            current_setting('is_superuser')::boolean as "isSuperuser"`,
  );
  return settings;
}

async function checkPostgres() {
  const { version, isSuperuser } = await readPostgresSettings().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  if (version < MIN_POSTGRES_VERSION) {
    throw new Error(
      `The tests need PostgreSQL ${MIN_POSTGRES_VERSION} or later, found ${version}.`,
    );
  }
  if (!isSuperuser) {
    throw new Error('The tests create databases and roles, so DATABASE_URL must name a superuser.');
  }
}

runScript(async () => {
  findChromium();
  await checkPostgres();
});
