create table invoices (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  number text unique,
  status text not null check (status in ('draft', 'sent', 'paid', 'void')),
  created_at timestamptz(3) not null
);

call track_ticket_records('invoices');
