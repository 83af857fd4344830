create table messages (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  direction text not null check (direction in ('inbound', 'outbound')),
  -- 'enquiry', 'reply', 'auto_reply', or a generated mail such as 'invoice'.
  kind text not null,
  -- The invoice, payment or quote that a generated mail is about.
  document_id uuid,
  author_id uuid references users,
  from_name text not null,
  from_email text not null,
  "to" text[] not null,
  cc text[] not null,
  subject text not null,
  body_html text not null default '',
  signature_html text not null default '',
  text text not null default '',
  quoted_text text not null default '',
  attachment_ids uuid[] not null default '{}',
  send_state text not null check (send_state in ('queued', 'sent', 'failed')),
  failure_reason text,
  -- Its document was cancelled before delivery, so it can't be retried.
  withdrawn boolean not null default false,
  -- Addresses that SMTP accepted, which a later attempt skips.
  accepted_recipients text[] not null default '{}',
  -- Not unique: some senders reuse a Message-ID.
  provider_message_id text,
  -- The References header of an outbound mail, oldest first.
  thread_message_ids text[] not null default '{}',
  created_at timestamptz(3) not null,
  check (direction = 'outbound' or send_state = 'sent'),
  check (direction = 'inbound' or cardinality("to") > 0),
  check (send_state <> 'failed' or failure_reason is not null)
);

create index on messages (provider_message_id);

call track_ticket_records('messages');

-- Generated attachments, such as an invoice's PDF. As rows, they roll back with their message.
create table message_files (
  message_id uuid not null references messages,
  file_name text not null,
  mime_type text not null,
  content bytea not null,
  primary key (message_id, file_name)
);

create table drafts (
  ticket_id uuid not null references tickets,
  user_id uuid not null references users,
  body_html text not null,
  updated_at timestamptz(3) not null,
  primary key (ticket_id, user_id)
);

create table saved_replies (
  id uuid primary key default gen_random_uuid(),
  title text not null check (title <> ''),
  body_html text not null
);

call track_list('savedReplies', 'saved_replies');

-- Every distinct mail that arrived, with the key of its raw file.
create table inbound_mails (
  id uuid primary key default gen_random_uuid(),
  content_hash text not null unique,
  storage_key text not null unique,
  size_bytes bigint not null,
  sender_email text not null default '',
  subject text not null default '',
  outcome text not null check (outcome in ('created', 'appended', 'auto-reply', 'bounce', 'set-aside')),
  ticket_id uuid references tickets,
  message_id uuid references messages,
  reason text,
  dismissed boolean not null default false,
  created_at timestamptz(3) not null,
  check ((outcome = 'set-aside') = (reason is not null))
);

create index on inbound_mails (created_at, id) where outcome = 'set-aside' and not dismissed;

create table blocked_senders (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  created_at timestamptz(3) not null
);

create table mailbox (
  is_singleton boolean primary key default true check (is_singleton),
  -- The account and folder that the position below belongs to.
  source text,
  uid_validity bigint,
  last_uid bigint,
  -- When UIDVALIDITY changes, mail that arrived after this instant is read again.
  rescan_after timestamptz(3),
  last_read_at timestamptz(3),
  last_error text,
  failing_since timestamptz(3),
  admins_notified boolean not null default false
);

insert into mailbox default values;
