create table users (
  id uuid primary key default gen_random_uuid(),
  phone text not null unique,
  nickname text not null,
  avatar jsonb,
  staff boolean not null default false,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  -- Null once the user is deleted, so that their devices can be told to erase their copies.
  user_id uuid references users on delete set null,
  token_hash bytea not null unique,
  created_at timestamptz not null default now(),
  used_at timestamptz not null default now()
);
create index on sessions (user_id);

-- One live code for each number and purpose.
create table sms_codes (
  id uuid not null unique,
  phone text not null,
  purpose text not null,
  code_hash bytea not null,
  sent_at timestamptz not null default now(),
  primary key (phone, purpose)
);

-- Wrong guesses since a number's last right one. A new code does not reset them.
create table code_failures (
  phone text primary key,
  failures integer not null default 0,
  locked_until timestamptz not null default now()
);

create table rate_counters (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);
