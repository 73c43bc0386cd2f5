import { userInfo } from 'node:os';

/**
 * Returns `databaseUrl` with the user that psql would choose if it names none. The pg package
 * falls back to $USER instead, which is unset in many containers.
 */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) {
    return databaseUrl;
  }
  url.searchParams.set('user', userInfo().username);
  return url.href;
}
