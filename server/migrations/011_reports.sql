create index time_entries_uninvoiced on time_entries (ticket_id) include (created_at, start, minutes)
  where billable and invoice_id is null;

create index invoices_voided on invoices (voided_at) where voided_at is not null;

-- Each user's statement of the business's cash. Their latest row holds their balance.
create table cash_entries (
  id bigint primary key generated always as identity,
  user_id uuid not null references users,
  kind text not null check (kind in ('payment', 'reversal', 'refund', 'hand_in', 'undone_hand_in')),
  -- Negative when the cash left the user.
  amount_cents integer not null check (amount_cents <> 0),
  balance_cents bigint not null,
  payment_id uuid references payments,
  undone_entry_id bigint unique references cash_entries,
  recorded_by uuid not null references users,
  created_at timestamptz(3) not null,
  check ((amount_cents > 0) = (kind in ('payment', 'undone_hand_in'))),
  check ((payment_id is not null) = (kind in ('payment', 'reversal', 'refund'))),
  check ((undone_entry_id is not null) = (kind = 'undone_hand_in'))
);

create index on cash_entries (user_id, id);

create trigger keep_immutable before delete or update on cash_entries
for each row execute function refuse_change();
