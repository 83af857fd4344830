create table time_entries (
  id uuid primary key default gen_random_uuid(),
  -- Null for time that belongs to no ticket, such as travel.
  ticket_id uuid references tickets,
  user_id uuid not null references users,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  minutes integer not null
    generated always as (round(extract(epoch from "end" - start) / 60)) stored,
  billable boolean not null,
  description text not null,
  invoice_id uuid,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  constraint time_entries_min_duration check (minutes >= 1),
  constraint time_entries_max_duration check ("end" - start <= interval '16 hours'),
  constraint time_entries_billable_has_ticket check (not billable or ticket_id is not null),
  constraint time_entries_invoiced_is_billable check (invoice_id is null or billable)
);

create index on time_entries (user_id, start);
create index on time_entries (start);

call track_ticket_records('time_entries');

-- The values that an entry had before each correction or its removal.
-- `time_entry_id` has no foreign key, so that these rows outlive the entry.
create table time_entry_corrections (
  id bigint primary key generated always as identity,
  time_entry_id uuid not null,
  ticket_id uuid references tickets,
  user_id uuid not null references users,
  start timestamptz(3) not null,
  "end" timestamptz(3) not null,
  minutes integer not null,
  billable boolean not null,
  description text not null,
  is_removal boolean not null,
  corrected_by uuid not null references users,
  corrected_at timestamptz(3) not null
);

create index on time_entry_corrections (user_id, start);

create table timesheet_approvals (
  user_id uuid not null references users,
  week_start date not null check (extract(isodow from week_start) = 1),
  -- These entries are locked. Any other entry in the week arrived late.
  entry_ids uuid[] not null,
  approved_by uuid not null references users,
  approved_at timestamptz(3) not null,
  primary key (user_id, week_start)
);

create index on timesheet_approvals (week_start);

create index tickets_visit_end on tickets (assignee_id, coalesce(scheduled_end, scheduled_start))
  where scheduled_start is not null;
