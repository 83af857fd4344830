create table attachments (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  file_name text not null check (file_name <> ''),
  mime_type text not null,
  size_bytes integer not null check (size_bytes >= 0),
  storage_key text not null,
  -- A pending or failed upload exists only on the phone that holds the file.
  upload_state text not null default 'uploaded' check (upload_state = 'uploaded'),
  -- Both are null for a file that came by mail.
  uploaded_by uuid references users,
  content_hash text,
  created_at timestamptz(3) not null
);

call track_ticket_records('attachments');

-- Files that may be on disk, and that no committed record refers to.
create table pending_files (
  storage_key text primary key,
  created_at timestamptz(3) not null
);
