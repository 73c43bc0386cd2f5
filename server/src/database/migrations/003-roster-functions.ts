import { type Kysely, sql } from 'kysely';

// Each function is one round trip whose query plans PostgreSQL caches. None filters by owner_id:
// the row-level security policies do.

const READ_FUNCTIONS = sql`
  create function format_iso_time(instant timestamptz) returns text
  language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

  create function read_snapshot(account_id uuid) returns json
  language plpgsql as $$
  begin
    perform set_account_scope(account_id);
    return json_build_object(
      'classes', (
        select coalesce(json_agg(class), '[]') from (
          select id, name, color,
            format_iso_time(created_at) as "createdAt", format_iso_time(updated_at) as "updatedAt"
          from classes
        ) as class
      ),
      'students', (
        select coalesce(json_agg(student), '[]') from (
          select id, class_id as "classId", display_name as "displayName",
            sort_index as "sortIndex", watch_id as "watchId",
            format_iso_time(updated_at) as "updatedAt"
          from students
        ) as student
      ),
      'watches', (
        select coalesce(json_agg(watch), '[]') from (
          select id, hardware_id as "hardwareId", short_id as "shortId", label,
            format_iso_time(created_at) as "createdAt"
          from watches
        ) as watch
      )
    );
  end $$;

  -- Waits for the account's other mutations, then returns what applying mutation_id needs. Returns
  -- no row for a deleted account. recorded_rejections is null unless the mutation is a repeat.
  create function lock_account_data(account_id uuid, mutation_id uuid)
  returns table (snapshot json, timestamps json, recorded_rejections jsonb, server_time timestamptz)
  language plpgsql rows 1 as $$
  begin
    perform from accounts where id = account_id for no key update;
    if not found then
      return;
    end if;

    perform set_account_scope(account_id);
    snapshot := read_snapshot(account_id);
    select coalesce(json_agg(json_build_array(field_key, timestamp_ms)), '[]') into timestamps
    from field_timestamps;
    select rejections into recorded_rejections from applied_mutations where id = mutation_id;
    server_time := clock_timestamp();
    return next;
  end $$;
`;

const WRITE_FUNCTION = sql`
  -- Writes an AccountChanges object and records mutation_id as applied.
  create function write_account_changes(
    account_id uuid, mutation_id uuid, changes jsonb, mutation_rejections jsonb
  ) returns void
  language plpgsql as $$
  begin
    perform set_account_scope(account_id);

    delete from students
    where id = any(array(select jsonb_array_elements_text(changes #> '{students,deletedKeys}')::uuid));
    delete from classes
    where id = any(array(select jsonb_array_elements_text(changes #> '{classes,deletedKeys}')::uuid));
    delete from watches
    where id = any(array(select jsonb_array_elements_text(changes #> '{watches,deletedKeys}')::uuid));
    delete from field_timestamps
    where field_key = any(array(select jsonb_array_elements_text(changes #> '{timestamps,deletedKeys}')));

    insert into classes (id, name, color, created_at, updated_at)
    select * from jsonb_to_recordset(changes #> '{classes,upsertedRows}')
      as (id uuid, name text, color text, "createdAt" timestamptz, "updatedAt" timestamptz)
    on conflict (owner_id, id) do update
    set name = excluded.name, color = excluded.color, updated_at = excluded.updated_at;

    insert into watches (id, hardware_id, short_id, label, created_at)
    select * from jsonb_to_recordset(changes #> '{watches,upsertedRows}')
      as (id uuid, "hardwareId" text, "shortId" text, label text, "createdAt" timestamptz)
    on conflict (owner_id, id) do update
    set label = excluded.label;

    insert into students (id, class_id, display_name, sort_index, watch_id, updated_at)
    select * from jsonb_to_recordset(changes #> '{students,upsertedRows}')
      as (id uuid, "classId" uuid, "displayName" text, "sortIndex" integer, "watchId" uuid,
        "updatedAt" timestamptz)
    on conflict (owner_id, id) do update
    set display_name = excluded.display_name, sort_index = excluded.sort_index,
      watch_id = excluded.watch_id, updated_at = excluded.updated_at;

    insert into field_timestamps (field_key, timestamp_ms)
    select * from jsonb_to_recordset(changes #> '{timestamps,upsertedRows}')
      as ("fieldKey" text, "timestampMs" bigint)
    on conflict (owner_id, field_key) do update
    set timestamp_ms = excluded.timestamp_ms;

    insert into applied_mutations (id, rejections) values (mutation_id, mutation_rejections);
  end $$;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await READ_FUNCTIONS.execute(database);
  await WRITE_FUNCTION.execute(database);
}
