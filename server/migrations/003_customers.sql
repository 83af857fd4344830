create table customers (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  search_name text not null generated always as (lower(name)) stored,
  -- Not unique: a contractor's entry is never matched to an existing customer.
  email text not null default '',
  phone text not null default '',
  phone_digits text not null default '',
  site_address text not null default '',
  suburb text not null default '',
  -- A contractor could type a real customer's email or phone, so nothing is matched to it.
  has_unverified_contact boolean not null default false,
  -- A merged customer's row stays, so that their id, email and phone lead to the survivor.
  merged_into_id uuid references customers check (merged_into_id <> id),
  created_at timestamptz(3) not null
);

create index on customers (email);
create index on customers (name, id);
create index on customers (merged_into_id) where merged_into_id is not null;
create index on customers using gin (search_name gin_trgm_ops);
create index on customers using gin (phone_digits gin_trgm_ops);
