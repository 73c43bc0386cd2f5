import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      created_at timestamptz not null default now()
    );

    -- 120 days is longer than a summer break.
    create function get_auth_session_expiry() returns timestamptz
    language sql stable
    return now() + interval '120 days';

    create table auth_sessions (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null default get_auth_session_expiry()
    );
    create index on auth_sessions (account_id);

    create table reset_tokens (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on reset_tokens (account_id);

    -- rate-limiter-flexible requires these columns in this order. expire is in epoch milliseconds.
    create table rate_limits (
      key text primary key,
      points integer not null default 0,
      expire bigint
    );

    -- Returns the account of an unexpired auth session, or no row. Extends the session at most once
    -- an hour, so that most reads write nothing.
    create function authenticate_token(bearer_token_hash bytea) returns table (account_id uuid)
    language plpgsql rows 1 as $$
    declare
      auth_session auth_sessions;
    begin
      select * into auth_session from auth_sessions
      where token_hash = bearer_token_hash and expires_at > now();
      if not found then
        return;
      end if;

      if auth_session.expires_at < get_auth_session_expiry() - interval '1 hour' then
        -- A reset or a deletion locks the account before its auth sessions. The reverse deadlocks.
        perform from accounts where id = auth_session.account_id for no key update;
        update auth_sessions set expires_at = get_auth_session_expiry()
        where token_hash = bearer_token_hash;
      end if;

      account_id := auth_session.account_id;
      return next;
    end $$;
  `.execute(database);
}
