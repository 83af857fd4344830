-- There are no foreign keys, because a new ticket adds a row for every user and
-- each check would lock that user's row. Users and tickets are never deleted.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  type text not null,
  ticket_id uuid,
  title text not null,
  body text not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3)
);

create index on notifications (user_id, created_at, id);

create table muted_notification_types (
  user_id uuid not null references users,
  type text not null,
  primary key (user_id, type)
);

-- The installation that each sign-in connects from.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  token uuid not null
);

-- A notification is replayed to an installation until it has a receipt.
create table notification_receipts (
  notification_id uuid not null references notifications on delete cascade,
  push_token uuid not null,
  primary key (notification_id, push_token)
);

-- These triggers publish to every server process: see push/pushHub.js.
create function publish_notification() returns trigger language plpgsql as $$
begin
  perform pg_notify(
    'notification_created', json_build_object('id', new.id, 'userId', new.user_id)::text
  );
  return null;
end $$;

create trigger publish after insert on notifications
for each row execute function publish_notification();

-- NOTIFY holds a global lock through its transaction's commit, which would make
-- ticket writes commit one at a time. They queue here for push/changePublisher.js.
create unlogged table ticket_changes (payload text not null);

create function get_access_fields(ticket tickets) returns json language sql stable
as $$ select json_build_object('assigneeId', ticket.assignee_id, 'deleted', ticket.deleted) $$;

create function queue_ticket_change() returns trigger language plpgsql as $$
begin
  insert into ticket_changes values (json_build_object(
    'id', new.id,
    'before', get_access_fields(coalesce(old, new)),
    'after', get_access_fields(new)
  )::text);
  return null;
end $$;

create trigger queue_change after insert or update on tickets
for each row execute function queue_ticket_change();

create function publish_list_change() returns trigger language plpgsql as $$
begin
  notify sync_needed;
  return null;
end $$;

create trigger publish after update on list_revisions
for each statement execute function publish_list_change();
