-- The secret in an invoice's Pay now link. It has 128 random bits, and one UUID has only 122.
alter table invoices
  add column pay_token text not null unique default left(encode(sha256(uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())), 'hex'), 32);

alter table payments
  add column pay_token text unique,
  -- Our short link, and the processor's hosted page that it leads to.
  add column pay_url text,
  add column page_url text,
  -- True until the processor says that the page is paid or closed, even on a failed payment.
  add column is_page_open boolean not null default false,
  add column declined boolean not null default false,
  add column failure_reason text
    check (failure_reason in ('cancelled', 'balance_changed', 'expired', 'not_opened'));

create unique index payments_one_pending on payments (invoice_id) where status = 'pending';
create index payments_unsettled on payments (created_at) where status = 'pending' or is_page_open;
create index refunds_pending on refunds (created_at) where status = 'pending';
