-- Up Migration

create table bookings (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  reference text not null,
  order_number text not null,
  etd date not null,
  reviewed boolean not null default false,
  status text not null default 'open' check (status in ('open', 'closed', 'withdrawn')),
  -- Rises with each reopening, so that a close can say which opening it belongs to.
  opening integer not null default 1,
  -- Rises with every change to the booking, its list or its scans.
  version integer not null default 1,
  -- The last numbers given to rows of expected_cartons and of scans. They are taken under this
  -- row's lock, so they commit in order and a phone can ask for "everything after n".
  list_version integer not null default 0,
  scan_version integer not null default 0,
  -- Changes after a restore from backup, when the numbers above no longer mean what phones remember.
  epoch integer not null default 0,
  expected_count integer not null default 0,
  -- Expected cartons that have a counted scan, late ones included.
  scanned_count integer not null default 0,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  -- When the server closed or withdrew it.
  ended_at timestamptz,
  unique (company_id, reference),
  check ((status = 'open') = (ended_at is null))
) with (fillfactor = 70);

create index bookings_at_dock on bookings (company_id, coalesce(ended_at, 'infinity'));

-- expected_cartons and scans have no foreign keys: a check per row would double the cost of a bulk
-- insert, every write holds the booking's row lock, and bookings and users are never deleted.

create table expected_cartons (
  company_id uuid not null,
  booking_id uuid not null,
  position integer not null,
  version integer not null,
  -- A carton taken off the list stays, so that phones learn of it.
  removed boolean not null default false,
  code text collate "C" not null,
  primary key (code, company_id, booking_id)
);

-- The condition on the two feed indexes keeps them to queries that compare versions. With stale
-- statistics the planner would otherwise look a code up by walking all of its booking.
create index expected_cartons_feed on expected_cartons (booking_id, version)
  where version is not null;

create table scans (
  id uuid not null,
  user_id uuid not null,
  company_id uuid not null,
  -- Null in a tombstone, which an undo leaves when it arrives before its scan.
  booking_id uuid,
  scanned_at timestamptz,
  received_at timestamptz not null,
  version integer,
  -- Arrived while the booking was closed or withdrawn: part of the reconciled tally only.
  late boolean not null default false,
  -- counted: stands for its carton. duplicate: another scan does, and this one may take its place.
  -- lapsed: a duplicate that could not take the place of a scan that was undone.
  state text not null check (state in ('counted', 'duplicate', 'lapsed', 'undone')),
  code text collate "C",
  raw_value text,
  source text,
  result text,
  other_booking_ref text,
  -- The ids of undos that were refused, so that a repeat of one is refused too.
  refused_undos uuid[],
  primary key (id, user_id)
);

create unique index scans_count_once on scans (booking_id, code) where state = 'counted';
create index scans_feed on scans (booking_id, version) where version is not null;
create index scans_duplicates on scans (booking_id, code) where state = 'duplicate';
create index scans_overs on scans (booking_id) where state = 'counted' and result <> 'matched';

create table receives (
  id uuid not null,
  company_id uuid not null references companies,
  booking_id uuid not null references bookings,
  opening integer not null,
  -- Null for the receive that closed the opening; otherwise the error that it was refused with.
  refusal text check (refusal in ('booking_closed', 'booking_withdrawn', 'booking_reopened')),
  closed_by uuid not null references users,
  closed_at timestamptz not null,
  received_at timestamptz not null,
  expected_count integer not null,
  scanned_count integer not null,
  short_count integer not null,
  over_count integer not null,
  short_codes text[] not null,
  over_codes text[] not null,
  note text,
  primary key (company_id, id)
);

create unique index receives_close_once on receives (booking_id, opening) where refusal is null;
create index receives_of_booking on receives (booking_id);
