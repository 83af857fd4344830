-- A row, unlike a sequence, rolls back with its transaction, so numbers have no gaps.
create table document_counters (
  prefix text not null,
  year integer not null,
  last_number integer not null,
  primary key (prefix, year)
);

create table invoices (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  number text unique check (number ~ '^INV-\d{4}-\d{4,}$'),
  status text not null check (status in ('draft', 'sent', 'paid', 'void')),
  lines jsonb not null check (jsonb_array_length(lines) > 0),
  subtotal_cents integer not null check (subtotal_cents > 0),
  gst_cents integer not null check (gst_cents = round(subtotal_cents * 0.10)),
  total_cents integer not null check (total_cents = subtotal_cents + gst_cents),
  -- The sums of its adjustment notes and allocations, written only by settleTicket.
  adjusted_cents integer not null default 0,
  paid_cents integer not null default 0 check (paid_cents >= 0),
  balance_cents integer not null check (balance_cents >= 0) generated always as (
    case when status = 'void' then 0 else total_cents + adjusted_cents - paid_cents end
  ) stored,
  seller jsonb,
  buyer jsonb,
  reference text,
  issue_date date,
  due_date date check (due_date >= issue_date),
  sent_at timestamptz(3),
  sent_by uuid references users,
  voided_at timestamptz(3),
  voided_by uuid references users,
  void_reason text,
  created_at timestamptz(3) not null,
  unique (id, ticket_id),
  constraint invoices_issued_fields check (
    num_nonnulls(number, seller, buyer, reference, issue_date, due_date, sent_at)
      = case when status = 'draft' then 0 else 7 end
  ),
  constraint invoices_void_fields check (
    num_nonnulls(voided_at, voided_by, void_reason) = case when status = 'void' then 3 else 0 end
  ),
  constraint invoices_status_matches_balance check (
    case status
      when 'sent' then balance_cents > 0
      when 'paid' then balance_cents = 0
      else paid_cents = 0 and adjusted_cents = 0
    end
  )
);

create index on invoices (issue_date);
create index invoices_unpaid on invoices (due_date) where status = 'sent';
create index invoices_drafts on invoices (created_at) where status = 'draft';

call track_ticket_records('invoices');

alter table time_entries add foreign key (invoice_id, ticket_id) references invoices (id, ticket_id);

create table adjustment_notes (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null,
  invoice_id uuid not null,
  number text not null unique check (number ~ '^ADJ-\d{4}-\d{4,}$'),
  reason text not null check (reason <> ''),
  -- Negative for a reduction.
  subtotal_cents integer not null check (subtotal_cents <> 0),
  gst_cents integer not null check (abs(gst_cents - subtotal_cents * 0.10) < 1),
  total_cents integer not null check (total_cents = subtotal_cents + gst_cents),
  issue_date date not null,
  issued_by uuid not null references users,
  created_at timestamptz(3) not null,
  foreign key (invoice_id, ticket_id) references invoices (id, ticket_id)
);

create index on adjustment_notes (issue_date);

call track_ticket_records('adjustment_notes');

create table payments (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  -- The invoice that it was taken for. `allocations` says what it pays.
  invoice_id uuid,
  method text not null check (method in ('cash', 'card', 'bank_transfer', 'eftpos')),
  amount_cents integer not null check (amount_cents > 0),
  received_cents integer check (received_cents >= amount_cents),
  change_cents integer generated always as (received_cents - amount_cents) stored,
  processor_ref text unique,
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  reference text not null default '',
  -- The date in the business's time zone.
  paid_on date,
  -- Null when the customer paid from a link.
  recorded_by uuid references users,
  reversed_at timestamptz(3),
  reversed_by uuid references users,
  reversal_reason text,
  created_at timestamptz(3) not null,
  unique (id, ticket_id),
  foreign key (invoice_id, ticket_id) references invoices (id, ticket_id)
    on delete set null (invoice_id),
  constraint payments_cash_has_received check ((method = 'cash') = (received_cents is not null)),
  constraint payments_succeeded_has_date check (status <> 'succeeded' or paid_on is not null),
  constraint payments_reversal_fields check (
    num_nonnulls(reversed_at, reversed_by, reversal_reason) in (0, 3)
  ),
  constraint payments_method_fields check (
    case method
      when 'card' then reversed_at is null
      else status = 'succeeded' and processor_ref is null and recorded_by is not null
    end
  )
);

create index on payments (paid_on);

call track_ticket_records('payments');

create table refunds (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null,
  payment_id uuid not null,
  amount_cents integer not null check (amount_cents > 0),
  reason text not null check (reason <> ''),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  processor_ref text,
  refunded_on date not null,
  recorded_by uuid not null references users,
  created_at timestamptz(3) not null,
  foreign key (payment_id, ticket_id) references payments (id, ticket_id)
);

create index on refunds (refunded_on);

call track_ticket_records('refunds');

create table allocations (
  id bigint primary key generated always as identity,
  ticket_id uuid not null,
  payment_id uuid not null,
  invoice_id uuid not null,
  amount_cents integer not null check (amount_cents > 0),
  created_at timestamptz(3) not null,
  unique (payment_id, invoice_id),
  foreign key (payment_id, ticket_id) references payments (id, ticket_id),
  foreign key (invoice_id, ticket_id) references invoices (id, ticket_id)
);

call track_ticket_records('allocations');

create function check_allocation() returns trigger language plpgsql as $$
begin
  perform from payments
  where id = new.payment_id and status = 'succeeded' and reversed_at is null
    and amount_cents >=
      (select sum(amount_cents) from allocations where payment_id = new.payment_id)
      + (select coalesce(sum(amount_cents), 0) from refunds
         where ticket_id = new.ticket_id and payment_id = new.payment_id and status <> 'failed');
  if not found then
    raise check_violation using message = 'allocations exceed the net amount of their payment';
  end if;
  return null;
end $$;

create trigger check_allocation after insert or update on allocations
for each row execute function check_allocation();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise check_violation using message = format('%s on an immutable row of %s', tg_op, tg_table_name);
end $$;

create trigger keep_immutable
before delete or update of
  ticket_id, number, lines, subtotal_cents, seller, buyer, reference, issue_date, due_date
on invoices for each row when (old.status <> 'draft') execute function refuse_change();

create trigger keep_immutable before delete or update on adjustment_notes
for each row execute function refuse_change();

create trigger keep_immutable
before delete or update of ticket_id, method, amount_cents, received_cents on payments
for each row execute function refuse_change();

create trigger keep_immutable before delete or update of payment_id, amount_cents on refunds
for each row execute function refuse_change();
