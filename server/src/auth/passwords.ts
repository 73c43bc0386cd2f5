import { hash, verify } from '@node-rs/argon2';

/** Returns an argon2id hash with the library's defaults: 19 MiB, 2 iterations, 1 thread. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/**
 * Returns whether `password` matches `passwordHash`. An undefined hash costs the same computation,
 * so that the response time does not reveal whether an email has an account.
 */
export async function verifyPassword(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
