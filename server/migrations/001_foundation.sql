create extension if not exists pg_trgm;

-- Formats instants inside JSON as JavaScript does, and leaves other values alone.
create function to_api_value(value anyelement) returns anyelement
language sql immutable as 'select value';

-- Without this overload, a date would be cast to an instant.
create function to_api_value(value date) returns date
language sql immutable as 'select value';

create function to_api_value(value timestamptz) returns text
language sql stable
as $$ select to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

create table list_revisions (
  name text primary key,
  revision uuid not null default gen_random_uuid()
);

create function revise_list() returns trigger language plpgsql as $$
begin
  update list_revisions set revision = gen_random_uuid() where name = tg_argv[0];
  return null;
end $$;

-- Gives the synced list `list_name` a new revision on every write to `source_table`.
create procedure track_list(list_name text, source_table regclass) language plpgsql as $$
begin
  insert into list_revisions (name) values (list_name) on conflict do nothing;
  execute format(
    'create trigger %I after insert or update or delete on %s
     for each statement execute function revise_list(%L)',
    'revise_' || list_name, source_table, list_name
  );
end $$;
