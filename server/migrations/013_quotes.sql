create table quotes (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  number text not null unique check (number ~ '^QUO-\d{4}-\d{4,}$'),
  status text not null check (status in ('sent', 'accepted', 'declined', 'withdrawn')),
  lines jsonb not null check (jsonb_array_length(lines) > 0),
  subtotal_cents integer not null check (subtotal_cents > 0),
  gst_cents integer not null check (gst_cents = round(subtotal_cents * 0.10)),
  total_cents integer not null check (total_cents = subtotal_cents + gst_cents),
  seller jsonb not null,
  buyer jsonb not null,
  reference text not null,
  issue_date date not null,
  -- The last date, in the business's time zone, on which the customer can answer.
  expiry_date date not null check (expiry_date >= issue_date),
  -- The secret in the customer's link. It is not hashed, because every copy of the PDF prints it.
  token text not null unique,
  sent_by uuid not null references users,
  answered_at timestamptz(3),
  -- Null when the customer answered from their link.
  answered_by uuid references users,
  answer_comment text not null default '',
  invoice_id uuid unique,
  created_at timestamptz(3) not null,
  foreign key (invoice_id, ticket_id) references invoices (id, ticket_id),
  constraint quotes_invoiced_is_accepted check (invoice_id is null or status = 'accepted')
);

create index quotes_uninvoiced on quotes (ticket_id) where status = 'accepted' and invoice_id is null;

call track_ticket_records('quotes');

create trigger keep_immutable
before delete or update of
  ticket_id, number, lines, subtotal_cents, seller, buyer, reference, issue_date, expiry_date
on quotes for each row execute function refuse_change();
