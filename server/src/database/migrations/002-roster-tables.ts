import { type Kysely, sql } from 'kysely';

const TABLE_NAMES = ['classes', 'watches', 'students', 'field_timestamps', 'applied_mutations'];

export async function up(database: Kysely<unknown>): Promise<void> {
  // Unique and foreign key checks bypass row-level security, so every key includes owner_id.
  await sql`
    create table classes (
      owner_id uuid not null references accounts on delete cascade,
      id uuid not null,
      name text not null,
      color text not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      primary key (owner_id, id)
    );

    create table watches (
      owner_id uuid not null references accounts on delete cascade,
      id uuid not null,
      hardware_id text not null,
      short_id text not null,
      label text,
      created_at timestamptz not null,
      primary key (owner_id, id),
      unique (owner_id, hardware_id)
    );

    create table students (
      owner_id uuid not null,
      id uuid not null,
      class_id uuid not null,
      display_name text not null,
      sort_index integer not null,
      watch_id uuid,
      updated_at timestamptz not null,
      primary key (owner_id, id),
      foreign key (owner_id, class_id) references classes on delete cascade,
      foreign key (owner_id, watch_id) references watches on delete set null (watch_id),
      -- Deferred, so that two students can swap watches in one transaction.
      unique (owner_id, watch_id) deferrable initially deferred
    );

    create table field_timestamps (
      owner_id uuid not null references accounts on delete cascade,
      field_key text collate "C" not null,
      timestamp_ms bigint not null,
      primary key (owner_id, field_key)
    );

    create table applied_mutations (
      owner_id uuid not null references accounts on delete cascade,
      id uuid not null,
      rejections jsonb not null,
      applied_at timestamptz not null default now(),
      primary key (owner_id, id)
    );
    create index on applied_mutations (applied_at);

    create function get_current_account_id() returns uuid
    language sql stable
    return nullif(current_setting('app.account_id', true), '')::uuid;

    -- Restricts the rest of the transaction to the rows of account_id. Policies apply to neither a
    -- table's owner nor a superuser, so it switches to a built-in role that both may assume.
    create function set_account_scope(account_id uuid) returns void
    language plpgsql as $$
    begin
      perform
        set_config('app.account_id', account_id::text, true),
        set_config('role', 'pg_database_owner', true);
    end $$;
  `.execute(database);

  for (const tableName of TABLE_NAMES) {
    const table = sql.table(tableName);
    await sql`
      alter table ${table} alter owner_id set default get_current_account_id();
      alter table ${table} enable row level security;
      create policy owner_only on ${table} using (owner_id = get_current_account_id());
      grant select, insert, update, delete on ${table} to pg_database_owner;
    `.execute(database);
  }
}
