create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null,
  ticket_id uuid references tickets,
  title text not null,
  body text not null,
  created_at timestamptz(3) not null
);
