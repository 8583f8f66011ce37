-- Up Migration

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  mfa_required boolean not null default false,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  email text not null unique,
  display_name text not null,
  -- Null until the invitation is accepted.
  password_hash text,
  mfa_required boolean not null default false,
  -- Encrypted with SECRET_KEY.
  authenticator_secret bytea,
  -- The time step of the last accepted code: a code works once.
  authenticator_step integer not null default 0,
  disabled boolean not null default false,
  created_at timestamptz not null default now()
);

create index users_of_company on users (company_id);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);

create index sessions_of_user on sessions (user_id);

create table challenges (
  token_hash text primary key,
  user_id uuid not null references users,
  method text not null check (method in ('authenticator', 'email')),
  -- Set when the code is mailed.
  code_hash text,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table account_links (
  token_hash text primary key,
  user_id uuid not null references users,
  purpose text not null check (purpose in ('invite', 'reset', 'enrol')),
  -- The encrypted secret that the page offers, until a code confirms it.
  offered_secret bytea not null,
  expires_at timestamptz not null
);

create table platform_keys (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  key_hash text not null unique,
  ending text not null,
  created_at timestamptz not null,
  revoked_at timestamptz
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
