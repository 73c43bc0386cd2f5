import { createHash } from 'node:crypto';

import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database';
import { HttpError } from '../http/http-error';

// Each limit allows `points` requests in `duration` seconds. A whole school can share one IP address.
const IP_ADDRESS_LIMIT = { keyPrefix: 'ip', points: 300, duration: 60 };
const PASSWORD_LIMIT = { keyPrefix: 'password', points: 10, duration: 15 * 60 };
const RESET_LINK_LIMIT = { keyPrefix: 'reset', points: 5, duration: 15 * 60 };

/** The `consume` methods count one request, and throw `too_many_attempts` past the limit. */
export interface RateLimiter {
  consumeRequest: (ipAddress: string) => Promise<void>;
  consumePasswordAttempt: (email: string, ipAddress: string) => Promise<void>;
  clearPasswordAttempts: (email: string, ipAddress: string) => Promise<void>;
  consumeResetLinkRequest: (email: string, ipAddress: string) => Promise<void>;
}

function hashKeyPart(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Counts an IPv6 client by its /64 network, in which it can choose any address. */
function getIpAddressKey(ipAddress: string): string {
  const isIpv6 = ipaddr.isValid(ipAddress) && ipaddr.process(ipAddress).kind() === 'ipv6';
  return hashKeyPart(isIpv6 ? ipaddr.IPv6.parse(ipAddress).parts.slice(0, 4).join(':') : ipAddress);
}

function getEmailKey(email: string, ipAddress: string): string {
  return `${hashKeyPart(email)}:${getIpAddressKey(ipAddress)}`;
}

function createRateLimitError(retryDelayMs: number): HttpError {
  const retryDelaySeconds = Math.max(1, Math.ceil(retryDelayMs / 1000));
  const minuteCount = Math.ceil(retryDelaySeconds / 60);
  const delayText = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  const message = `Too many attempts. Try again in ${delayText}.`;
  return new HttpError(
    { status: 429, code: 'too_many_attempts', message },
    { 'Retry-After': retryDelaySeconds },
  );
}

async function consumePoint(limiter: RateLimiterPostgres, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
  }
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const storeOptions = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  const ipAddressLimiter = new RateLimiterPostgres({ ...storeOptions, ...IP_ADDRESS_LIMIT });
  const passwordLimiter = new RateLimiterPostgres({ ...storeOptions, ...PASSWORD_LIMIT });
  const resetLinkLimiter = new RateLimiterPostgres({ ...storeOptions, ...RESET_LINK_LIMIT });

  return {
    consumeRequest: (ipAddress) => consumePoint(ipAddressLimiter, getIpAddressKey(ipAddress)),
    consumePasswordAttempt: (email, ipAddress) =>
      consumePoint(passwordLimiter, getEmailKey(email, ipAddress)),
    clearPasswordAttempts: async (email, ipAddress) => {
      await passwordLimiter.delete(getEmailKey(email, ipAddress));
    },
    consumeResetLinkRequest: (email, ipAddress) =>
      consumePoint(resetLinkLimiter, getEmailKey(email, ipAddress)),
  };
}

/** Deletes the counters of `email` for every IP address. */
export async function deleteEmailRateLimits(database: Database, email: string): Promise<void> {
  await database
    .deleteFrom('rate_limits')
    .where('key', 'like', `%:${hashKeyPart(email)}:%`)
    .execute();
}
