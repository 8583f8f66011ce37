-- Up Migration

alter table companies
  add column office_email text,
  add column webhook_url text,
  add column webhook_secret text,
  -- Numbers the receipts. It is raised under this row's lock, so they commit in order and a cursor
  -- skips none.
  add column receipt_count bigint not null default 0;

-- One row per revision. The first of an opening holds its list and all its counted scans; each later
-- one holds only what changed, so a late scan costs the same whatever the booking's size.
create table receipts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  position bigint not null,
  booking_id uuid not null references bookings,
  opening integer not null,
  revision integer not null,
  cause text not null check (cause in ('close', 'late_scan', 'second_close')),
  created_at timestamptz not null,
  order_number text not null,
  etd date not null,
  receive_id uuid,
  expected_codes json,
  scans json,
  -- About how many cartons the whole revision lists, so that a page of receipts has a bounded size.
  size integer not null,
  mailed boolean not null default false,
  unique (company_id, position),
  unique (booking_id, revision),
  foreign key (company_id, receive_id) references receives
);

create table reopenings (
  booking_id uuid not null references bookings,
  opening integer not null,
  reason text not null,
  reopened_at timestamptz not null,
  primary key (booking_id, opening)
);

-- A receipt is here from its first failed delivery until one succeeds.
create table webhook_failures (
  receipt_id uuid primary key references receipts,
  attempts integer not null default 1,
  error text not null,
  failed_at timestamptz not null
);
