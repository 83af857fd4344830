create table attachments (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  file_name text not null check (file_name <> ''),
  mime_type text not null,
  size_bytes integer not null check (size_bytes >= 0),
  storage_key text not null,
  -- Null for a file that came by mail.
  uploaded_by uuid references users,
  created_at timestamptz(3) not null
);

call track_ticket_records('attachments');
