create table price_items (
  -- Every phone downloads the whole list, and random ids would not compress.
  id integer primary key generated always as identity,
  code text not null default '',
  description text not null check (description <> ''),
  unit_cents integer not null check (unit_cents >= 0)
);

-- An item is identified by its code or, without one, by its description.
create unique index price_items_code on price_items (lower(code)) where code <> '';
create unique index price_items_description on price_items (lower(description)) where code = '';

call track_list('priceItems', 'price_items');

-- A part holds its own description and price, so the price list can change freely.
create table parts (
  id uuid primary key default gen_random_uuid(),
  ticket_id uuid not null references tickets,
  user_id uuid not null references users,
  description text not null check (description <> ''),
  qty double precision not null check (qty > 0),
  unit_cents integer not null check (unit_cents >= 0),
  invoice_id uuid,
  fitted_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  foreign key (invoice_id, ticket_id) references invoices (id, ticket_id)
);

create index parts_uninvoiced on parts (ticket_id) where invoice_id is null;

call track_ticket_records('parts');
