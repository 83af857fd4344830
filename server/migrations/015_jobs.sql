-- A process renews the lease of each job that it is running.
create table job_leases (
  job_id bigint primary key,
  renewed_at timestamptz not null
);
