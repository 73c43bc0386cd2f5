/** The keys of one account's cached data. Sign-out removes every one of them. */
export function getAccountStorageKeys(accountId: string): { roster: string; deviceIds: string } {
  return { roster: `roster.${accountId}`, deviceIds: `device-ids.${accountId}` };
}
