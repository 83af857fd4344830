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
  created_at timestamptz(3) not null
);

call track_list('profile', 'users');
call track_list('colleagues', 'users');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz(3) not null,
  ended_at timestamptz(3)
);

create index on sessions (user_id);

create table session_tokens (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null references sessions on delete cascade,
  access_token_hash text not null unique,
  refresh_token_hash text not null unique,
  access_expires_at timestamptz(3) not null
);

create index on session_tokens (session_id);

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
