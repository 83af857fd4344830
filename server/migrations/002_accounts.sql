create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null check (name <> ''),
  role text not null check (role in ('tech', 'admin')),
  is_contractor boolean not null default false,
  signature_html text not null default '',
  active boolean not null default true,
  password_hash text not null,
  must_change_password boolean not null default false,
  temporary_password_expires_at timestamptz(3),
  created_at timestamptz(3) not null
);

call track_list('profile', 'users');
call track_list('colleagues', 'users');

-- Keyed by address and not by user, so an unknown address locks as a known one does.
create table sign_in_failures (
  email text primary key,
  failure_count integer not null,
  lock_count integer not null default 0,
  locked_until timestamptz(3),
  last_failed_at timestamptz(3) not null
);

create table sign_in_challenges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  code_seed text not null,
  expires_at timestamptz(3) not null
);

create index on sign_in_challenges (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text not null default '',
  -- The refresh token last exchanged. Only it and its successors are valid.
  current_token_id uuid,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null,
  ended_at timestamptz(3)
);

create index on sessions (user_id);

create table session_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  predecessor_id uuid,
  access_token_hash text not null unique,
  refresh_token_hash text not null unique,
  access_expires_at timestamptz(3) not null
);

create index on session_tokens (session_id);

-- Tells every server process to check a user's open sockets.
-- The trigger's argument names the column that holds the user's id.
create function notify_session_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify('session_changed', to_jsonb(old) ->> tg_argv[0]);
  return null;
end $$;

create trigger notify_session_changed after update of ended_at or delete on sessions
for each row when (old.ended_at is null)
execute function notify_session_changed('user_id');

create trigger notify_session_changed after update of active, role on users
for each row when (old.active <> new.active or old.role <> new.role)
execute function notify_session_changed('id');

create table idempotency_keys (
  user_id uuid not null references users,
  key text not null,
  request_hash text not null,
  response json not null,
  created_at timestamptz(3) not null,
  primary key (user_id, key)
);

create table audit_events (
  id bigint primary key generated always as identity,
  actor_id uuid references users,
  category text not null check (category in ('sign_in', 'account', 'deletion', 'money')),
  summary text not null,
  created_at timestamptz(3) not null
);

create index on audit_events (category, id);

create table business (
  is_singleton boolean primary key default true check (is_singleton),
  name text not null default '',
  abn text not null default '',
  address text not null default '',
  phone text not null default '',
  time_zone text not null default 'Australia/Sydney',
  hourly_rate_cents integer not null default 0 check (hourly_rate_cents >= 0),
  payment_terms_days integer not null default 14 check (payment_terms_days >= 0),
  bank_account_name text not null default '',
  bank_bsb text not null default '',
  bank_account_number text not null default ''
);

insert into business default values;

call track_list('business', 'business');
